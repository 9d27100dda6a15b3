import type { DeviceState } from '@/dev/stand-ins/device-state';
import { getDeviceState } from '@/dev/stand-ins/device-store';
import type { Unsubscribe } from '@/services/device/subscription';

const SAMPLE_INTERVAL_MS = 200;

/** Like a real sensor, it delivers no sample synchronously and repeats unchanged values. */
export function sampleSensor(listener: (state: DeviceState) => void): Unsubscribe {
  const timer = setInterval(() => listener(getDeviceState()), SAMPLE_INTERVAL_MS);
  return () => clearInterval(timer);
}
