import type { ReactElement } from 'react';
import { SelectControl } from '@/dev/panel/controls';
import type { PermissionName } from '@/dev/stand-ins/device-state';
import { setDeviceState, useDeviceStore } from '@/dev/stand-ins/device-store';

const PERMISSIONS: readonly { name: PermissionName; label: string }[] = [
  { name: 'camera', label: 'Camera' },
  { name: 'location', label: 'Location' },
  { name: 'motion', label: 'Motion' },
  { name: 'notifications', label: 'Notifications' },
];

export function PermissionControls(): ReactElement {
  const permissions = useDeviceStore((state) => state.permissions);
  return (
    <fieldset>
      <legend>Permissions</legend>
      {PERMISSIONS.map(({ name, label }) => (
        <SelectControl
          key={name}
          label={label}
          options={['undetermined', 'granted', 'denied']}
          value={permissions[name]}
          onChange={(status) => setDeviceState({ permissions: { [name]: status } })}
        />
      ))}
    </fieldset>
  );
}
