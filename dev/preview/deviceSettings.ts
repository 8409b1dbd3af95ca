/**
 * The state of the simulated phone. It is in localStorage, so that it survives a reload and so that the
 * panel beside the phone and the end-to-end tests can change it.
 */
import type {
  NotificationPermission,
  Receipt,
  ScheduledNotification,
  Unsubscribe,
} from '../../src/utils/platform/ports';

export interface DeviceSettings {
  isAirplaneMode: boolean;
  /** Makes the key-value storage reject reads or writes. */
  storageFault: 'none' | 'read' | 'write';
  fontScale: number;
  purchaseOutcome: 'purchased' | 'pending' | 'cancelled' | 'refused';
  receipts: Receipt[];
  notificationPermission: NotificationPermission;
  /** The user's answer when the app asks for permission. */
  notificationPromptAnswer: 'granted' | 'denied';
  scheduledNotifications: ScheduledNotification[];
}

export type SettingName = keyof DeviceSettings;

export const DEFAULT_SETTINGS: DeviceSettings = {
  isAirplaneMode: false,
  storageFault: 'none',
  fontScale: 1,
  purchaseOutcome: 'purchased',
  receipts: [],
  notificationPermission: 'undetermined',
  notificationPromptAnswer: 'granted',
  scheduledNotifications: [],
};

export function getSettingKey(name: SettingName): string {
  return `device.${name}`;
}

export function readSetting<Name extends SettingName>(name: Name): DeviceSettings[Name] {
  const json = localStorage.getItem(getSettingKey(name));
  return json === null ? DEFAULT_SETTINGS[name] : (JSON.parse(json) as DeviceSettings[Name]);
}

export function writeSetting<Name extends SettingName>(name: Name, value: DeviceSettings[Name]): void {
  const key = getSettingKey(name);
  localStorage.setItem(key, JSON.stringify(value));
  // The browser sends `storage` to every window but the one that wrote.
  window.dispatchEvent(new StorageEvent('storage', { key }));
}

export function subscribeToSetting(name: SettingName, listener: () => void): Unsubscribe {
  const handleStorage = (event: StorageEvent): void => {
    if (event.key === getSettingKey(name)) {
      listener();
    }
  };
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
