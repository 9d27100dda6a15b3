import type { PermissionName } from '@/dev/stand-ins/device-state';
import { getDeviceState, setDeviceState } from '@/dev/stand-ins/device-store';
import type { Permission } from '@/services/device/permission';

export function createBrowserPermission(name: PermissionName): Permission {
  return {
    getStatus: async () => getDeviceState().permissions[name],
    async request() {
      if (getDeviceState().permissions[name] === 'undetermined') {
        setDeviceState({ permissions: { [name]: 'granted' } });
      }
      return getDeviceState().permissions[name];
    },
  };
}
