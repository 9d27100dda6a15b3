import { z } from 'zod';
import {
  allowNull,
  baseRecordSchema,
  idSchema,
  identifierSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '@/domain/records/fields';

export const PHOTO_PARENT_TYPES = ['asset', 'violation', 'survey', 'message', 'install'] as const;
export type PhotoParentType = (typeof PHOTO_PARENT_TYPES)[number];

/** `install` is any photo of the job itself: a Wi-Fi install or a failed visit. */
export const PHOTO_PARENT_ENTITIES = {
  asset: 'asset',
  violation: 'violation',
  survey: 'surveyResponse',
  message: 'message',
  install: 'job',
} as const satisfies Record<PhotoParentType, string>;

export const PHOTO_CATEGORIES = [
  'overview',
  'equipment',
  'label',
  'mount',
  'power',
  'grounding',
  'damage',
  'access',
  'other',
] as const;
export type PhotoCategory = (typeof PHOTO_CATEGORIES)[number];

export const PHOTO_SOURCES = ['camera', 'gallery'] as const;
export type PhotoSource = (typeof PHOTO_SOURCES)[number];

/** The `fieldKey` of a job's failed-visit photos. */
export const FAILED_VISIT_FIELD_KEY = 'failedVisit';

export const photoSchema = baseRecordSchema.extend({
  parentType: z.enum(PHOTO_PARENT_TYPES),
  parentId: idSchema,
  /** For a survey photo, the answer key of its field. */
  fieldKey: allowNull(identifierSchema),
  /** The id of the stored file: the photo's own id, or for a copy, the original's `fileId`. */
  fileId: idSchema,
  /** Null until the server has stored the file. */
  remoteUrl: allowNull(z.string()),
  caption: optionalTextSchema,
  category: z.enum(PHOTO_CATEGORIES).default('other'),
  source: z.enum(PHOTO_SOURCES).default('camera'),
  lat: allowNull(latitudeSchema),
  lng: allowNull(longitudeSchema),
  takenAt: instantSchema,
  authorId: idSchema,
  voidReason: allowNull(requiredTextSchema),
  deletedAt: allowNull(instantSchema),
});
export type Photo = z.infer<typeof photoSchema>;

export function getPhotoRemoteUrl(photoId: string): string {
  return `/photos/${photoId}`;
}

export function isActivePhoto(photo: Photo): boolean {
  return photo.voidReason === null && photo.deletedAt === null;
}
