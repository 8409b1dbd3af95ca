import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PoolGate } from '../../components/PoolGate';
import { ReadErrorState } from '../../components/ReadErrorState';
import { RestoreButton } from '../../components/readings/RestoreButton';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/tokens';
import { VirtualList } from '../../components/VirtualList';
import { useDeletedReadings } from '../../hooks/useDeletedReadings';
import type { PoolContext } from '../../hooks/usePoolContext';
import { useTimeContext } from '../../hooks/useTimeContext';
import { describeReadingStamp, describeReadingValues } from '../../utils/readings/readingLabels';
import { getRestoreDayCount, RESTORE_PERIOD_DAYS } from '../../utils/readings/readingTime';
import type { Reading } from '../../utils/records/types';
import { formatCount } from '../../utils/text';
import type { RootScreenProps } from '../navigation/routes';

const TITLE = 'Deleted readings';

export function DeletedReadingsScreen({ route }: RootScreenProps<'DeletedReadings'>): ReactElement {
  return (
    <PoolGate requiredRole="owner" poolId={route.params.poolId} title={TITLE}>
      {(context) => <DeletedReadings {...context} />}
    </PoolGate>
  );
}

function DeletedReadings({ pool, units }: PoolContext): ReactElement {
  const { status, readings, retry } = useDeletedReadings(pool.id);
  const timeContext = useTimeContext();
  const getDayCount = ({ deletedAt }: Reading) =>
    deletedAt ? getRestoreDayCount(deletedAt, timeContext.now.at) : 0;

  if (readings.length === 0) {
    return (
      <Screen title={TITLE} subtitle={pool.name}>
        {status === 'loading' && <Skeleton />}
        {status === 'error' && <ReadErrorState onRetry={retry} />}
        {status === 'ready' && (
          <EmptyState
            icon={ArchiveRestore}
            title="Nothing to restore"
            message={`A reading that you delete stays here for ${RESTORE_PERIOD_DAYS} days.`}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen title={TITLE} subtitle={pool.name} isScrollable={false}>
      <VirtualList
        data={readings}
        keyExtractor={(reading) => reading.id}
        contentContainerStyle={styles.content}
        renderItem={({ item: reading }) => (
          <Card style={styles.card}>
            <Column gap="xs">
              <Text variant="bodyStrong">{describeReadingStamp(reading, timeContext)}</Text>
              <Text variant="secondary">{describeReadingValues(reading, units)}</Text>
            </Column>
            <Row justify="space-between" wrap>
              <Text variant="secondary" color="textMuted">
                {formatCount(getDayCount(reading), 'day')} left to restore
              </Text>
              <RestoreButton key={reading.id} reading={reading} />
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  card: { marginBottom: SPACING.md },
});
