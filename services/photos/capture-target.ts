import type { PhotoParent } from '@/domain/photos/pending-photo';
import type { PhotoCategory } from '@/domain/records/photo';
import { settleAll } from '@/domain/settle-all';
import type { Db } from '@/services/database/local-database';
import { findLocalValue, putLocalValue } from '@/services/database/local-values';
import type { GalleryService } from '@/services/device/gallery';
import type { PhotoLibrary } from '@/services/photos/photo-library';

const CAPTURE_TARGET_KEY = 'captureTarget';

const runningCaptures = new Set<Promise<unknown>>();

type CaptureTarget = { readonly parent: PhotoParent; readonly category?: PhotoCategory };

/** Keeps `target` in the database while `capture` runs, in case the system ends the app. */
export async function runWithCaptureTarget(
  db: Db,
  target: CaptureTarget,
  capture: () => Promise<unknown>,
): Promise<void> {
  const runningCapture = putLocalValue(db, CAPTURE_TARGET_KEY, target).then(capture);
  runningCaptures.add(runningCapture);
  try {
    await runningCapture;
  } finally {
    runningCaptures.delete(runningCapture);
    // A later capture, begun while this one was still storing its images, owns the target now.
    if (runningCaptures.size === 0) {
      await putLocalValue(db, CAPTURE_TARGET_KEY, null);
    }
  }
}

/** Resolves when every photo that was taken or chosen so far is saved, or has failed. */
export async function waitForCaptures(): Promise<void> {
  await Promise.allSettled([...runningCaptures]);
}

/** Saves the images of a capture during which the app ended. Returns its parent, if there was one. */
export async function recoverInterruptedCapture(
  db: Db,
  photos: PhotoLibrary,
  gallery: GalleryService,
): Promise<PhotoParent | null> {
  const target = await findLocalValue<CaptureTarget>(db, CAPTURE_TARGET_KEY);
  if (!target) {
    return null;
  }
  await putLocalValue(db, CAPTURE_TARGET_KEY, null);
  const { parent, category } = target;
  const uris = await gallery.takePendingImages();
  await settleAll(
    uris.map((sourceUri) => photos.addPhoto({ ...parent, category, sourceUri, source: 'gallery' })),
  );
  return parent;
}
