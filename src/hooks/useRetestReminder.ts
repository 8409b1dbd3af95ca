import { retestReminderSet } from '../store/preferences/slice';
import { selectRetestReminders } from '../store/preferences/selectors';
import { selectPoolSummary } from '../store/records/selectors';
import { isRetestPending } from '../utils/compliance/reminders';
import { formatInlineDateTime } from '../utils/time/formatTime';
import { getZonedInstant } from '../utils/time/localTime';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useConfirm } from './useConfirm';
import { usePlatform } from './usePlatform';
import { useTimeContext } from './useTimeContext';
import { useToast } from './useToast';

interface RetestReminder {
  /** Null when no reminder is pending. */
  fireAtMs: number | null;
  /** Asks for the permission if needed, and tells the user the outcome. */
  schedule: (fireAtMs: number) => Promise<void>;
  cancel: () => void;
}

export function useRetestReminder(poolId: string): RetestReminder {
  const dispatch = useAppDispatch();
  const { notifications, clock } = usePlatform();
  const confirm = useConfirm();
  const showToast = useToast();
  const timeContext = useTimeContext();
  const summary = useAppSelector((state) => selectPoolSummary(state, poolId));
  const storedMs = useAppSelector((state) => selectRetestReminders(state)[poolId]);

  async function schedule(fireAtMs: number): Promise<void> {
    if ((await notifications.requestPermission()) === 'granted') {
      dispatch(retestReminderSet({ poolId, fireAtMs }));
      const instant = getZonedInstant(fireAtMs, clock);
      showToast(`Reminder set for ${formatInlineDateTime(instant, timeContext)}`);
      return;
    }
    const shouldOpenSettings = await confirm({
      title: 'Notifications are off',
      message: 'Allow notifications for Clearwell in your phone’s settings, then set the reminder again.',
      confirmLabel: 'Open settings',
    });
    if (shouldOpenSettings) {
      await notifications.openSettings();
    }
  }

  return {
    fireAtMs:
      storedMs !== undefined && isRetestPending(storedMs, summary, timeContext.now.at) ? storedMs : null,
    schedule,
    cancel: () => dispatch(retestReminderSet({ poolId, fireAtMs: null })),
  };
}
