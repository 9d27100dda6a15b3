import type { Point } from '@/domain/geo/point';
import type { PendingPhoto } from '@/domain/photos/pending-photo';
import type { PhotoCategory } from '@/domain/records/photo';
import { createToolRoute } from '@/hooks/createToolRoute';

export type Shot = {
  readonly uri: string;
  readonly category: PhotoCategory;
  readonly position: Point | null;
};

export type CameraInput = {
  readonly title?: string;
  readonly category: PhotoCategory;
  /** The camera closes after this many shots. */
  readonly limit: number;
  readonly addShot: (shot: Shot) => Promise<PendingPhoto>;
  readonly updatePhoto: (photo: PendingPhoto) => Promise<void>;
};

/** Hands over each shot as it is taken, so the tool has no result that a killed app could lose. */
export const cameraRoute = createToolRoute<CameraInput, void>('/tools/camera');
