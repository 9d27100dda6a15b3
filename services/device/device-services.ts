import type { ArService } from '@/services/device/ar';
import type { CameraService } from '@/services/device/camera';
import type { DatabaseService } from '@/services/device/database';
import type { DatePicker } from '@/services/device/date-picker';
import type { DocumentService } from '@/services/device/documents';
import type { FileService } from '@/services/device/files';
import type { GalleryService } from '@/services/device/gallery';
import type { ImageService } from '@/services/device/images';
import type { LocationService } from '@/services/device/location';
import type { MapService } from '@/services/device/map';
import type { MotionService } from '@/services/device/motion';
import type { NetworkService } from '@/services/device/network';
import type { PushService } from '@/services/device/push';
import type { RandomService } from '@/services/device/random';
import type { SecureStoreService } from '@/services/device/secure-store';
import type { SystemService } from '@/services/device/system';

/** Everything that needs a phone. The entry point hands in an implementation. */
export type DeviceServices = {
  readonly ar: ArService;
  readonly camera: CameraService;
  readonly database: DatabaseService;
  readonly DatePicker: DatePicker;
  readonly documents: DocumentService;
  readonly files: FileService;
  readonly gallery: GalleryService;
  readonly images: ImageService;
  readonly location: LocationService;
  readonly map: MapService;
  readonly motion: MotionService;
  readonly network: NetworkService;
  readonly push: PushService;
  readonly random: RandomService;
  readonly secureStore: SecureStoreService;
  readonly system: SystemService;
};
