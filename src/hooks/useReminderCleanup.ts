import { useEffect } from 'react';
import { selectAppPhase, selectExpiredSessionEmail } from '../store/session/selectors';
import { useAppSelector } from './useAppStore';
import { usePlatform } from './usePlatform';

/** Cancels the reminders once the user has signed out. They stay when the session has only expired. */
export function useReminderCleanup(): void {
  const { notifications } = usePlatform();
  const hasSignedOut = useAppSelector(
    (state) => selectAppPhase(state) === 'signedOut' && selectExpiredSessionEmail(state) === null,
  );

  useEffect(() => {
    if (hasSignedOut) {
      notifications.replaceScheduled([]).catch(() => undefined);
    }
  }, [notifications, hasSignedOut]);
}
