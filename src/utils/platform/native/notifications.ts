import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { createSerialQueue } from '../../createSerialQueue';
import { escapeHtml } from '../../logbook/html/escapeHtml';
import type { NotificationPermission, Notifications, ScheduledNotification } from '../ports';
import { listenForTaps } from './notificationTaps';

const CHANNEL = { id: 'reminders', name: 'Reminders', importance: AndroidImportance.HIGH, sound: 'default' };
const PERMISSION_REQUESTED_KEY = 'hasRequestedNotifications';

/** iOS drops pending notifications beyond 64. */
const MAX_SCHEDULED_COUNT = 64;

/** The library throws for a time that has passed, and scheduling the whole list takes a moment. */
const MIN_LEAD_MS = 1000;

function readPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Android parses a notification's text as HTML, and it contains names that users typed. */
function formatText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

async function scheduleNotification({
  id,
  title,
  body,
  fireAtMs,
  poolId,
}: ScheduledNotification): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id,
      title: formatText(title),
      body: formatText(body),
      data: { poolId, fireAtMs: String(fireAtMs) },
      android: { channelId: CHANNEL.id, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(fireAtMs, Date.now() + MIN_LEAD_MS),
      // The default, an exact alarm, needs a permission that users would have to grant in Settings.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function replaceScheduled(notifications: ScheduledNotification[]): Promise<void> {
  const upcoming = notifications
    .filter(({ fireAtMs }) => fireAtMs > Date.now())
    .sort((first, second) => first.fireAtMs - second.fireAtMs)
    .slice(0, MAX_SCHEDULED_COUNT);
  const scheduledIds = await notifee.getTriggerNotificationIds();
  const obsoleteIds = scheduledIds.filter((id) => !upcoming.some((notification) => notification.id === id));
  await Promise.all(obsoleteIds.map((id) => notifee.cancelTriggerNotification(id)));
  await notifee.createChannel(CHANNEL);
  await Promise.all(upcoming.map(scheduleNotification));
}

/** Must run while the bundle loads, because a tap can arrive before any screen exists. */
export function createNotifications(installation: AsyncStorage): Notifications {
  const enqueue = createSerialQueue();
  return {
    async getPermission() {
      const permission = readPermission(await notifee.getNotificationSettings());
      const hasRequested = (await installation.getItem(PERMISSION_REQUESTED_KEY)) !== null;
      // Android reports `denied` before the app has asked.
      return permission === 'denied' && !hasRequested ? 'undetermined' : permission;
    },
    async requestPermission() {
      const settings = await notifee.requestPermission({ alert: true, sound: true, badge: false });
      await installation.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return readPermission(settings);
    },
    // The library's own function does nothing on iOS.
    openSettings: () => (Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings()),
    replaceScheduled: (notifications) => enqueue(() => replaceScheduled(notifications)),
    subscribeToTaps: listenForTaps(),
  };
}
