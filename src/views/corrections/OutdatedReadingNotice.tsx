import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { PoolContext } from '../../hooks/usePoolContext';
import { useTimeContext } from '../../hooks/useTimeContext';
import { getReadingLocator } from '../../utils/readings/readingLocator';
import type { Reading } from '../../utils/records/types';
import { formatAge } from '../../utils/time/formatTime';
import { DAY_MS } from '../../utils/time/localTime';
import type { RootScreenProps } from '../navigation/routes';

/** Warns that the water has probably changed since `reading`. */
export function OutdatedReadingNotice({
  poolContext,
  reading,
}: {
  poolContext: PoolContext;
  reading: Reading;
}): ReactElement | null {
  const navigation = useNavigation<RootScreenProps<'Corrections'>['navigation']>();
  const ageMs = useTimeContext().now.at - Date.parse(reading.takenAt);
  const { latestReading } = poolContext.summary;
  const newerReading = latestReading?.id === reading.id ? null : latestReading;
  if (!newerReading && ageMs <= DAY_MS) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={Clock}
      title={newerReading ? 'There is a newer reading' : 'This reading is over a day old'}
      message={`This test was made ${formatAge(ageMs)}. The water may have changed, so don’t dose from it.`}
    >
      {newerReading && (
        <Button
          label="Use the newest reading"
          variant="outline"
          size="small"
          onPress={() => navigation.replace('Corrections', getReadingLocator(newerReading))}
        />
      )}
      {poolContext.role !== 'viewer' && (
        <Button
          label="Retest now"
          variant="outline"
          size="small"
          onPress={() => navigation.navigate('ReadingEntry', { poolId: reading.poolId })}
        />
      )}
    </Notice>
  );
}
