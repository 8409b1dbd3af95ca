import { useCallback, useEffect, useState } from 'react';
import type { NotificationPermission } from '../utils/platform/ports';
import { usePlatform } from './usePlatform';

interface PermissionState {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  requestPermission: () => Promise<NotificationPermission>;
}

/** Rereads the permission on return to the foreground, because the user changes it in the system's settings. */
export function useNotificationPermission(): PermissionState {
  const { notifications, lifecycle } = usePlatform();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    const readPermission = (): void => void notifications.getPermission().then(setPermission);
    readPermission();
    return lifecycle.subscribe(readPermission);
  }, [notifications, lifecycle]);

  const requestPermission = useCallback(async () => {
    const result = await notifications.requestPermission();
    setPermission(result);
    return result;
  }, [notifications]);

  return { permission, requestPermission };
}
