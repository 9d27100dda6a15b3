import { useEffect, useState } from 'react';
import { useDevice } from '@/hooks/useDevice';
import type { PermissionStatus } from '@/services/device/permission';

export type PermissionName = 'camera' | 'location' | 'motion';

/**
 * Prompts on mount if `shouldRequest`, and checks again when the user returns from the settings.
 * The status is `undetermined` until it is known.
 */
export function usePermission(name: PermissionName, shouldRequest = true): PermissionStatus {
  const device = useDevice();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');
  useEffect(() => {
    const { permission } = device[name];
    const showStatus = (result: Promise<PermissionStatus>): void => {
      result.then(setStatus, () => setStatus('denied'));
    };
    showStatus(shouldRequest ? permission.request() : permission.getStatus());
    return device.system.watchForeground((isForeground) => {
      if (isForeground) {
        showStatus(permission.getStatus());
      }
    });
  }, [device, name, shouldRequest]);
  return status;
}
