import { PHOTO_CATEGORIES, type PhotoCategory } from '@/domain/records/photo';

const COMPASS_VIEW = /^(north|east|south|west)/;

/** The category that a photo field's key names, such as `mount` for `mountPhoto`. */
export function inferPhotoCategory(fieldKey: string): PhotoCategory {
  if (COMPASS_VIEW.test(fieldKey)) {
    return 'overview';
  }
  return PHOTO_CATEGORIES.find((category) => fieldKey.startsWith(category)) ?? 'other';
}
