import { getDeviceState } from '@/dev/stand-ins/device-store';
import { createBrowserPermission } from '@/dev/stand-ins/permission';
import { sampleSensor } from '@/dev/stand-ins/sample-sensor';
import type { LocationService } from '@/services/device/location';

const CACHED_FIX_AGE_MS = 45 * 60_000;
const APPROXIMATE_ACCURACY_M = 2_000;
const HEADING_ACCURACY_DEGREES = 20;

export const browserLocation: LocationService = {
  permission: createBrowserPermission('location'),
  isApproximate: async () => getDeviceState().isApproximate,
  isEnabled: async () => getDeviceState().isLocationEnabled,
  async watchPosition(listener) {
    if (getDeviceState().permissions.location !== 'granted') {
      throw new Error('watchPosition requires the location permission');
    }
    const cachedTimestampMs = Date.now() - CACHED_FIX_AGE_MS;
    return sampleSensor((state) => {
      if (!state.position || state.gpsMode === 'none' || !state.isLocationEnabled) return;
      listener({
        lat: state.position.lat,
        lng: state.position.lng,
        accuracyM: state.isApproximate ? APPROXIMATE_ACCURACY_M : state.gpsAccuracyM,
        timestampMs: state.gpsMode === 'cached' ? cachedTimestampMs : Date.now(),
        isMocked: state.isMocked,
      });
    });
  },
  async watchHeading(listener) {
    return sampleSensor(({ headingDegrees, permissions }) =>
      listener({
        trueHeadingDegrees: permissions.location === 'granted' ? headingDegrees : null,
        accuracyDegrees: HEADING_ACCURACY_DEGREES,
      }),
    );
  },
};
