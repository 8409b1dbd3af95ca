import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useIsFirstSync } from '../hooks/useIsFirstSync';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { FirstSyncNotice } from './FirstSyncNotice';
import { Skeleton } from './Skeleton';

/** The content of a tab that needs a pool, while there is none. */
export function NoPoolsState({ message }: { message: string }): ReactElement {
  const navigation = useNavigation();
  const isFirstSync = useIsFirstSync();
  if (isFirstSync) {
    return (
      <>
        <FirstSyncNotice />
        <Skeleton />
      </>
    );
  }
  return (
    <EmptyState title="No pools yet" message={message}>
      <Button
        label="Go to Properties"
        onPress={() => navigation.navigate('Tabs', { screen: 'PropertiesTab' })}
      />
    </EmptyState>
  );
}
