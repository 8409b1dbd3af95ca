import { useCallback, useEffect, useState } from 'react';
import { selectAreRemindersEnabled, selectRetestReminders } from '../store/preferences/selectors';
import { buildReminders } from '../utils/compliance/reminders';
import { createSerialQueue } from '../utils/createSerialQueue';
import type { ScheduledNotification } from '../utils/platform/ports';
import { HOUR_MS } from '../utils/time/localTime';
import { useAppSelector } from './useAppStore';
import { useCorrectedClock } from './useCorrectedClock';
import { useIsFirstSync } from './useIsFirstSync';
import { usePlatform } from './usePlatform';
import { usePoolStates } from './usePoolStates';
import { useTimeContext } from './useTimeContext';

/** Keeps the phone's scheduled notifications equal to what the records call for. */
export function useReminderScheduler(): void {
  const { notifications, clock } = usePlatform();
  const poolStates = usePoolStates();
  const areTestRemindersEnabled = useAppSelector(selectAreRemindersEnabled);
  const retestReminders = useAppSelector(selectRetestReminders);
  const isFirstSync = useIsFirstSync();
  const getNow = useCorrectedClock();
  // Extends the scheduled window hourly, and on return to the foreground or from the permission prompt.
  const { now: refreshedAt } = useTimeContext(HOUR_MS);
  const [enqueueUpdate] = useState(createSerialQueue);

  const replaceScheduled = useCallback(
    (reminders: ScheduledNotification[]) => {
      // Updates run in order. A failed one is repeated by the next change or refresh.
      enqueueUpdate(() => notifications.replaceScheduled(reminders)).catch(() => undefined);
    },
    [enqueueUpdate, notifications],
  );

  useEffect(() => {
    // Every downloaded batch changes a pool's latest reading, and would reschedule every notification.
    if (isFirstSync) {
      return;
    }
    const pools = poolStates
      .filter((state) => state.canLog)
      .map(({ pool, summary, property }) => ({ pool, summary, propertyName: property.name }));
    replaceScheduled(
      buildReminders({ pools, areTestRemindersEnabled, retestReminders, nowMs: getNow().at, zone: clock }),
    );
  }, [
    replaceScheduled,
    clock,
    isFirstSync,
    poolStates,
    areTestRemindersEnabled,
    retestReminders,
    getNow,
    refreshedAt,
  ]);
}
