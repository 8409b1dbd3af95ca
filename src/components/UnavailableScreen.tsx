import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { capitalize } from '../utils/text';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Replaces a screen whose record was deleted, or whose access was revoked, while it was open. */
export function UnavailableScreen({
  recordName,
}: {
  recordName: 'property' | 'pool' | 'reading' | 'addition';
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title={capitalize(recordName)}>
      <EmptyState
        icon={SearchX}
        title={`This ${recordName} isn’t available`}
        message="It was deleted, or you no longer have access to it."
      >
        <Button label="Go back" variant="tonal" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
