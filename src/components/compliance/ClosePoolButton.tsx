import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../Button';

export function ClosePoolButton({ poolId }: { poolId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Record a closure"
      variant="dangerOutline"
      size="small"
      onPress={() => navigation.navigate('ClosePool', { poolId })}
    />
  );
}
