import { chooseFiles } from '@/dev/stand-ins/choose-files';
import { getDeviceState, setDeviceState } from '@/dev/stand-ins/device-store';
import type { GalleryService } from '@/services/device/gallery';

export const browserGallery: GalleryService = {
  async pickImages(selectionLimit) {
    const files = await chooseFiles({ accept: 'image/*', multiple: selectionLimit > 1 });
    return files.slice(0, selectionLimit).map((file) => URL.createObjectURL(file));
  },
  async takePendingImages() {
    const { pendingImageUris } = getDeviceState();
    setDeviceState({ pendingImageUris: [] });
    return [...pendingImageUris];
  },
};
