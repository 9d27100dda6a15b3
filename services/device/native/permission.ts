import type { PermissionResponse } from 'expo';
import type { Permission } from '@/services/device/permission';

type PermissionQuery = () => Promise<PermissionResponse>;

export function createPermission(
  getPermission: PermissionQuery,
  requestPermission: PermissionQuery,
): Permission {
  return {
    getStatus: async () => (await getPermission()).status,
    async request() {
      // On Android every request pauses the activity, even one that shows no prompt.
      const current = await getPermission();
      return current.granted ? current.status : (await requestPermission()).status;
    },
  };
}
