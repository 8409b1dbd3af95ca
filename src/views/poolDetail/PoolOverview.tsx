import { useNavigation } from '@react-navigation/native';
import Biohazard from 'lucide-react-native/icons/biohazard';
import ChartLine from 'lucide-react-native/icons/chart-line';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PoolStatusNotice } from '../../components/compliance/PoolStatusNotice';
import { HeroCard } from '../../components/HeroCard';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { KeyValues } from '../../components/readings/KeyValues';
import { Column } from '../../components/Stack';
import { SyncBanner } from '../../components/SyncBanner';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/tokens';
import type { PoolContext } from '../../hooks/usePoolContext';
import { useTimeContext } from '../../hooks/useTimeContext';
import { formatInlineDateTime } from '../../utils/time/formatTime';
import { getTakenInstant } from '../../utils/time/localTime';

export const PoolOverview = memo(function PoolOverview({ context }: { context: PoolContext }): ReactElement {
  const { pool, role, summary } = context;
  const { latestReading } = summary;
  const navigation = useNavigation();
  const timeContext = useTimeContext();
  const params = { poolId: pool.id };
  const isEditable = role !== 'viewer';
  const openTrends = () => navigation.navigate('Tabs', { screen: 'Trends', params }, { pop: true });
  return (
    <Column>
      <SyncBanner />
      <PoolStatusNotice poolId={pool.id} />
      {latestReading && (
        <HeroCard style={styles.hero}>
          <Text variant="bodyStrong" color="onHero">
            Last tested {formatInlineDateTime(getTakenInstant(latestReading), timeContext)}
          </Text>
          <KeyValues context={context} isOnHero />
        </HeroCard>
      )}
      {(latestReading !== null || isEditable) && (
        <ListGroup>
          {latestReading && <ListRow icon={ChartLine} title="See trends" onPress={openTrends} />}
          {isEditable && !summary.activeClosure && (
            <ListRow
              icon={DoorClosed}
              title="Record a closure"
              onPress={() => navigation.navigate('ClosePool', params)}
            />
          )}
          {isEditable && (
            <ListRow
              icon={Biohazard}
              title={summary.activeIncident ? 'Contamination response' : 'Report contamination'}
              onPress={() => navigation.navigate('Incident', params)}
            />
          )}
        </ListGroup>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({ hero: { gap: SPACING.sm } });
