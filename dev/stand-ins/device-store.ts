import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import {
  DEFAULT_DEVICE_STATE,
  DEVICE_STATE_KEY,
  type DeviceState,
  type DeviceStatePatch,
} from '@/dev/stand-ins/device-state';

function applyPatch(state: DeviceState, patch: DeviceStatePatch = {}): DeviceState {
  return { ...state, ...patch, permissions: { ...state.permissions, ...patch.permissions } };
}

export const useDeviceStore = create<DeviceState>()(
  persist(() => DEFAULT_DEVICE_STATE, {
    name: DEVICE_STATE_KEY,
    merge: (stored, state) => applyPatch(state, stored as DeviceStatePatch | undefined),
  }),
);

export const getDeviceState = useDeviceStore.getState;

export function setDeviceState(patch: DeviceStatePatch): void {
  useDeviceStore.setState((state) => applyPatch(state, patch));
}
