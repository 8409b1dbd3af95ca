import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useLiveUpdates } from '../../hooks/useLiveUpdates';
import { usePlatform } from '../../hooks/usePlatform';
import { usePurchaseVerification } from '../../hooks/usePurchaseVerification';
import { useReminderScheduler } from '../../hooks/useReminderScheduler';

/** Runs while a user is signed in. It renders nothing, so its updates never render a screen. */
export function BackgroundTasks(): null {
  const navigation = useNavigation();
  const { notifications } = usePlatform();
  useLiveUpdates();
  usePurchaseVerification();
  useReminderScheduler();

  // A push leaves a form that is already open, and its unsaved values, below the new one.
  useEffect(
    () =>
      notifications.subscribeToTaps((poolId) =>
        navigation.dispatch(StackActions.push('ReadingEntry', { poolId })),
      ),
    [notifications, navigation],
  );

  return null;
}
