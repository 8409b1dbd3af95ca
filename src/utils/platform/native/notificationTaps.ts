import notifee, { EventType, type Event, type Notification } from 'react-native-notify-kit';
import type { Notifications } from '../ports';

/** Registers the library's handlers, and holds a tap until the app subscribes. */
export function listenForTaps(): Notifications['subscribeToTaps'] {
  const listeners = new Set<(poolId: string) => void>();
  const reportedTaps = new Set<string>();
  let pendingPoolId: string | null = null;

  function reportPendingTap(): void {
    const poolId = pendingPoolId;
    if (poolId !== null && listeners.size > 0) {
      pendingPoolId = null;
      listeners.forEach((listener) => listener(poolId));
    }
  }

  function handleTap(notification: Notification | undefined): void {
    const { poolId, fireAtMs } = notification?.data ?? {};
    // The tap that launches the app arrives both as an event and as the initial notification.
    const tapKey = JSON.stringify([notification?.id, fireAtMs]);
    if (typeof poolId === 'string' && !reportedTaps.has(tapKey)) {
      reportedTaps.add(tapKey);
      pendingPoolId = poolId;
      reportPendingTap();
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));

  return (listener) => {
    listeners.add(listener);
    reportPendingTap();
    void notifee.getInitialNotification().then((initial) => handleTap(initial?.notification));
    return () => listeners.delete(listener);
  };
}
