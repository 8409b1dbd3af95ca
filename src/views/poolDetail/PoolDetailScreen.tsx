import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { usePoolContext } from '../../hooks/usePoolContext';
import { describePool } from '../../utils/pools/poolLabels';
import type { RootScreenProps } from '../navigation/routes';
import { ReadingList } from './ReadingList';

export function PoolDetailScreen({ route, navigation }: RootScreenProps<'PoolDetail'>): ReactElement {
  const { poolId } = route.params;
  const context = usePoolContext(poolId);
  if (!context) {
    return <UnavailableScreen recordName="pool" />;
  }
  const { pool, units, role } = context;
  return (
    <Screen
      title={pool.name}
      subtitle={describePool(pool, units)}
      isScrollable={false}
      headerAction={
        role === 'owner' && (
          <IconButton
            icon={Settings}
            label="Pool settings"
            variant="outline"
            onPress={() => navigation.navigate('PoolSettings', { poolId })}
          />
        )
      }
      footer={
        role !== 'viewer' && (
          <Button
            label="Log reading"
            icon={Plus}
            onPress={() => navigation.navigate('ReadingEntry', { poolId })}
          />
        )
      }
    >
      <ReadingList context={context} />
    </Screen>
  );
}
