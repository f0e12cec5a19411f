import { useEffect, useState } from 'react';

import type { NotificationPermission } from '../lib/services';
import { useServices } from './useServices';

export interface PermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  requestPermission: () => void;
}

/** Reads the permission again on foreground, because the user may have changed it in Settings. */
export function useNotificationPermission(): PermissionState {
  const { lifecycle, notifications } = useServices();
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    const readPermission = (): void => void notifications.getPermission().then(setPermission);
    readPermission();
    return lifecycle.onForeground(readPermission);
  }, [lifecycle, notifications]);

  return { permission, requestPermission: () => void notifications.requestPermission().then(setPermission) };
}
