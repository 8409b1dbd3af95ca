import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRetestReminder } from '../../hooks/useRetestReminder';
import { useTimeContext } from '../../hooks/useTimeContext';
import { formatEpochTime } from '../../utils/time/formatTime';

/** Sets or cancels the reminder for `retestAtMs`. With nothing left to mix, it opens a new reading. */
export function RetestButton({
  poolId,
  retestAtMs,
}: {
  poolId: string;
  retestAtMs: number | null;
}): ReactElement {
  const navigation = useNavigation();
  const timeContext = useTimeContext();
  const { fireAtMs, schedule, cancel } = useRetestReminder(poolId);
  const scheduling = useAsyncAction(schedule);
  if (fireAtMs !== null) {
    return (
      <Button
        label={`Cancel reminder (${formatEpochTime(fireAtMs, timeContext)})`}
        icon={BellOff}
        variant="outline"
        onPress={cancel}
      />
    );
  }
  if (retestAtMs === null) {
    return (
      <Button
        label="Log a new reading"
        icon={TestTube}
        variant="tonal"
        onPress={() => navigation.navigate('ReadingEntry', { poolId })}
      />
    );
  }
  return (
    <>
      {scheduling.error !== null && <FieldError message="Couldn’t set the reminder. Try again." />}
      <Button
        label="Remind me to retest"
        icon={Bell}
        variant="tonal"
        onPress={() => scheduling.run(retestAtMs)}
      />
    </>
  );
}
