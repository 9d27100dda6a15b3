import type { Point } from '@/domain/geo/point';
import type { BarcodeRead } from '@/services/device/camera';
import type { PermissionStatus } from '@/services/device/permission';
import type { PushData } from '@/services/device/push';

export type PermissionName = 'camera' | 'location' | 'motion' | 'notifications';

/** The simulated phone's hardware and surroundings. */
export type DeviceState = {
  readonly isOffline: boolean;
  /** Null gives no fix. */
  readonly position: Point | null;
  readonly gpsAccuracyM: number;
  /** `cached` reports only an old fix, and `none` reports nothing. */
  readonly gpsMode: 'live' | 'cached' | 'none';
  readonly isMocked: boolean;
  readonly isApproximate: boolean;
  readonly isLocationEnabled: boolean;
  /** A request grants an undetermined permission. */
  readonly permissions: Readonly<Record<PermissionName, PermissionStatus>>;
  readonly isArSupported: boolean;
  /** Makes the AR scene throw while it renders. */
  readonly isArBroken: boolean;
  /** A `stalled` statement waits until the mode changes. */
  readonly databaseMode: 'working' | 'stalled' | 'failing';
  /** The distance from the camera to the pole of the AR scene. */
  readonly poleDistanceM: number;
  readonly isMapAvailable: boolean;
  /** Null means that true north is unknown. */
  readonly headingDegrees: number | null;
  /** How far below the horizon the back of the upright phone faces. */
  readonly downtiltDegrees: number;
  /** Read by the scanner for as long as it is set. */
  readonly barcodeInView: BarcodeRead | null;
  /** The result of a gallery pick during which the system ended the app. */
  readonly pendingImageUris: readonly string[];
  readonly settingsOpenCount: number;
  readonly isPanelHidden: boolean;
};

export type DeviceStatePatch = Partial<Omit<DeviceState, 'permissions'>> & {
  readonly permissions?: Partial<DeviceState['permissions']>;
};

declare global {
  interface Window {
    /** Controls the simulated phone from browser tests and the console. */
    mastlineDevice: {
      getState(): DeviceState;
      setState(patch: DeviceStatePatch): void;
      receivePush(data: PushData): void;
      tapPush(data: PushData): void;
    };
  }
}

/** The localStorage key. Its value is `{state: DeviceStatePatch, version: 0}` as JSON. */
export const DEVICE_STATE_KEY = 'mastline-device';

export const DEFAULT_DEVICE_STATE: DeviceState = {
  isOffline: false,
  position: null,
  gpsAccuracyM: 5,
  gpsMode: 'live',
  isMocked: false,
  isApproximate: false,
  isLocationEnabled: true,
  permissions: {
    camera: 'undetermined',
    location: 'undetermined',
    motion: 'undetermined',
    notifications: 'undetermined',
  },
  isArSupported: true,
  isArBroken: false,
  databaseMode: 'working',
  poleDistanceM: 8,
  isMapAvailable: true,
  headingDegrees: 120,
  downtiltDegrees: 4,
  barcodeInView: null,
  pendingImageUris: [],
  settingsOpenCount: 0,
  isPanelHidden: false,
};
