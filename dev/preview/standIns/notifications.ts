import type { Notifications, ScheduledNotification } from '../../../src/utils/platform/ports';
import { readSetting, writeSetting } from '../deviceSettings';

const DELIVERY_INTERVAL_MS = 500;
const BANNER_DURATION_MS = 20_000;

function showBanner({ title, body }: ScheduledNotification, onTap: () => void): void {
  const banner = Object.assign(document.createElement('button'), { className: 'notification-banner' });
  banner.setAttribute('aria-label', `Notification: ${title}`);
  banner.append(Object.assign(document.createElement('strong'), { textContent: title }), body);
  banner.onclick = () => {
    banner.remove();
    onTap();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

function takeDueNotifications(): ScheduledNotification[] {
  const scheduled = readSetting('scheduledNotifications');
  const due = scheduled.filter(({ fireAtMs }) => fireAtMs <= Date.now());
  if (due.length > 0) {
    const remaining = scheduled.filter((notification) => !due.includes(notification));
    writeSetting('scheduledNotifications', remaining);
  }
  return due;
}

/** Shows each notification, when it is due, as a banner at the top of the page. */
export function createNotifications(): Notifications {
  const tapListeners = new Set<(poolId: string) => void>();

  setInterval(() => {
    for (const notification of takeDueNotifications()) {
      showBanner(notification, () => tapListeners.forEach((listener) => listener(notification.poolId)));
    }
  }, DELIVERY_INTERVAL_MS);

  return {
    getPermission: () => Promise.resolve(readSetting('notificationPermission')),
    requestPermission() {
      if (readSetting('notificationPermission') === 'undetermined') {
        writeSetting('notificationPermission', readSetting('notificationPromptAnswer'));
      }
      return Promise.resolve(readSetting('notificationPermission'));
    },
    // Stands for a user who opens the system settings and allows notifications there.
    openSettings: () => Promise.resolve(writeSetting('notificationPermission', 'granted')),
    replaceScheduled: (notifications) =>
      Promise.resolve(writeSetting('scheduledNotifications', notifications)),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
