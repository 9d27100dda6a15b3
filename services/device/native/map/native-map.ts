import { Platform } from 'react-native';
import type { MapService } from '@/services/device/map';
import { NativeMapView } from '@/services/device/native/map/NativeMapView';

/** iOS uses Apple Maps, which needs no key. Google Maps without one crashes the Android app. */
export function createNativeMap(hasGoogleMapsKey: boolean): MapService {
  const isAvailable = Platform.OS !== 'android' || hasGoogleMapsKey;
  return { isAvailable, View: isAvailable ? NativeMapView : () => null };
}
