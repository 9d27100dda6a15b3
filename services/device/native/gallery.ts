import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { GalleryService } from '@/services/device/gallery';

function getImageUris(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

/** The system's photo picker, which needs no permission. */
export const nativeGallery: GalleryService = {
  async pickImages(selectionLimit) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
      quality: 1,
    });
    // The picker of older Android versions ignores selectionLimit.
    return getImageUris(result).slice(0, selectionLimit);
  },
  async takePendingImages() {
    const result = await getPendingResultAsync();
    if (!result) return [];
    if ('code' in result) {
      throw new Error(`The pending image pick failed with ${result.code}: ${result.message}`);
    }
    return getImageUris(result);
  },
};
