import { BrowserArScene } from '@/dev/stand-ins/ar/BrowserArScene';
import { BrowserDatePicker } from '@/dev/stand-ins/BrowserDatePicker';
import { BrowserCameraPreview } from '@/dev/stand-ins/camera/BrowserCameraPreview';
import { browserDatabase } from '@/dev/stand-ins/database';
import { getDeviceState, setDeviceState } from '@/dev/stand-ins/device-store';
import { browserDocuments } from '@/dev/stand-ins/documents';
import { browserFiles } from '@/dev/stand-ins/files';
import { browserGallery } from '@/dev/stand-ins/gallery';
import { browserLocation } from '@/dev/stand-ins/location';
import { BrowserMapView } from '@/dev/stand-ins/map/BrowserMapView';
import { browserMotion } from '@/dev/stand-ins/motion';
import { createBrowserNetwork } from '@/dev/stand-ins/network';
import { createBrowserPermission } from '@/dev/stand-ins/permission';
import { browserPush, receivePush, tapPush } from '@/dev/stand-ins/push';
import { browserSecureStore } from '@/dev/stand-ins/secure-store';
import { createBrowserSystem } from '@/dev/stand-ins/system';
import type { DeviceServices } from '@/services/device/device-services';
import { nativeImages } from '@/services/device/native/images';
import { nativeRandom } from '@/services/device/native/random';

/** Simulates a phone in the browser and exposes its controls as `window.mastlineDevice`. */
export function createBrowserServices({ serverUrl }: { serverUrl: string }): DeviceServices {
  window.mastlineDevice = {
    getState: getDeviceState,
    setState: setDeviceState,
    receivePush,
    tapPush,
  };
  return {
    ar: { isSupported: async () => getDeviceState().isArSupported, Scene: BrowserArScene },
    camera: { permission: createBrowserPermission('camera'), Preview: BrowserCameraPreview },
    database: browserDatabase,
    DatePicker: BrowserDatePicker,
    documents: browserDocuments,
    files: browserFiles,
    gallery: browserGallery,
    images: nativeImages,
    location: browserLocation,
    map: {
      get isAvailable() {
        return getDeviceState().isMapAvailable;
      },
      View: BrowserMapView,
    },
    motion: browserMotion,
    network: createBrowserNetwork(serverUrl),
    push: browserPush,
    random: nativeRandom,
    secureStore: browserSecureStore,
    system: createBrowserSystem(serverUrl),
  };
}
