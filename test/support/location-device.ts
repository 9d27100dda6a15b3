import { onTestFinished, vi } from 'vitest';
import type { PositionReading } from '@/services/device/location';
import type { LocationDevice } from '@/services/location/watch-fix';
import { SITE_POINT } from '@/test/support/push-items';

const DEFAULT_SETTINGS = { isGranted: true, isEnabled: true, isApproximate: false };

/** A GPS that the test drives, under fake timers. */
export function createLocationDevice(initialSettings: Partial<typeof DEFAULT_SETTINGS> = {}) {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const settings = { ...DEFAULT_SETTINGS, ...initialSettings };
  const positionListeners = new Set<(reading: PositionReading) => void>();
  const foregroundListeners = new Set<(isForeground: boolean) => void>();
  const device: LocationDevice = {
    location: {
      permission: {
        getStatus: async () => (settings.isGranted ? 'granted' : 'denied'),
        request: vi.fn(),
      },
      isEnabled: async () => settings.isEnabled,
      isApproximate: async () => settings.isApproximate,
      watchHeading: vi.fn(),
      async watchPosition(listener) {
        positionListeners.add(listener);
        return () => positionListeners.delete(listener);
      },
    },
    system: {
      serverUrl: '',
      appVersion: '',
      getTimeMs: () => Date.now(),
      openSettings: vi.fn(),
      watchForeground(listener) {
        foregroundListeners.add(listener);
        return () => foregroundListeners.delete(listener);
      },
    },
  };
  return {
    device,
    settings,
    getWatchCount: () => positionListeners.size,
    returnToForeground: () => foregroundListeners.forEach((listener) => listener(true)),
    /** Waits for watches that are starting, then delivers a reading. */
    async emitReading(fields: Partial<PositionReading> = {}) {
      await vi.advanceTimersByTimeAsync(0);
      const reading = { ...SITE_POINT, accuracyM: 5, isMocked: false, timestampMs: Date.now() };
      positionListeners.forEach((listener) => listener({ ...reading, ...fields }));
    },
  };
}
