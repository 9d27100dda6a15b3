import * as Location from 'expo-location';
import type { HeadingReading, LocationService, PositionReading } from '@/services/device/location';
import { createPermission } from '@/services/device/native/permission';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1_000,
  // With the default, a phone that stands still gets no further fix.
  distanceInterval: 0,
};

const UNKNOWN_HEADING = -1;
/** The upper bound of each calibration level, as documented for iOS. Android states none. */
const HEADING_ACCURACY_DEGREES: Readonly<Record<number, number>> = { 1: 50, 2: 35, 3: 20 };

function toPositionReading({
  coords,
  timestamp,
  mocked,
}: Location.LocationObject): PositionReading {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
    timestampMs: timestamp,
    isMocked: mocked ?? false,
  };
}

function toHeadingReading({
  trueHeading,
  accuracy,
}: Location.LocationHeadingObject): HeadingReading {
  return {
    // Android adds a westerly declination without wrapping, so other negative values are valid.
    trueHeadingDegrees: trueHeading === UNKNOWN_HEADING ? null : (trueHeading + 360) % 360,
    accuracyDegrees: HEADING_ACCURACY_DEGREES[accuracy] ?? null,
  };
}

export const nativeLocation: LocationService = {
  permission: createPermission(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  async isApproximate() {
    const { granted, android, ios } = await Location.getForegroundPermissionsAsync();
    return granted && (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced');
  },
  isEnabled: Location.hasServicesEnabledAsync,
  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
      listener(toPositionReading(location)),
    );
    return () => subscription.remove();
  },
  async watchHeading(listener) {
    const subscription = await Location.watchHeadingAsync((heading) =>
      listener(toHeadingReading(heading)),
    );
    return () => subscription.remove();
  },
};
