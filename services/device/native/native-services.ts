import type { DeviceServices } from '@/services/device/device-services';
import { readAppSettings } from '@/services/device/native/app-settings';
import { nativeAr } from '@/services/device/native/ar/native-ar';
import { nativeCamera } from '@/services/device/native/camera';
import { nativeDatabase } from '@/services/device/native/database';
import { nativeDocuments } from '@/services/device/native/documents';
import { nativeFiles } from '@/services/device/native/files';
import { nativeGallery } from '@/services/device/native/gallery';
import { nativeImages } from '@/services/device/native/images';
import { nativeLocation } from '@/services/device/native/location';
import { createNativeMap } from '@/services/device/native/map/native-map';
import { nativeMotion } from '@/services/device/native/motion';
import { NativeDatePicker } from '@/services/device/native/NativeDatePicker';
import { createNativeNetwork } from '@/services/device/native/network';
import { createNativePush } from '@/services/device/native/push';
import { nativeRandom } from '@/services/device/native/random';
import { nativeSecureStore } from '@/services/device/native/secure-store';
import { createNativeSystem } from '@/services/device/native/system';

export function createNativeServices(): DeviceServices {
  const { serverUrl, hasGoogleMapsKey, eas } = readAppSettings();
  return {
    ar: nativeAr,
    camera: nativeCamera,
    database: nativeDatabase,
    DatePicker: NativeDatePicker,
    documents: nativeDocuments,
    files: nativeFiles,
    gallery: nativeGallery,
    images: nativeImages,
    location: nativeLocation,
    map: createNativeMap(hasGoogleMapsKey),
    motion: nativeMotion,
    network: createNativeNetwork(serverUrl),
    push: createNativePush(eas?.projectId),
    random: nativeRandom,
    secureStore: nativeSecureStore,
    system: createNativeSystem(serverUrl),
  };
}
