import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { ImageService } from '@/services/device/images';

export const nativeImages: ImageService = {
  async encodeJpeg(sourceUri, { maxEdgePx, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    let original: ImageRef | undefined;
    let resized: ImageRef | undefined;
    try {
      // Only a rendered image has its EXIF orientation applied, and so its true width and height.
      original = await context.renderAsync();
      const { width, height } = original;
      if (Math.max(width, height) > maxEdgePx) {
        const longEdge = width >= height ? { width: maxEdgePx } : { height: maxEdgePx };
        resized = await context.resize(longEdge).renderAsync();
      }
      const image = resized ?? original;
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return uri;
    } finally {
      resized?.release();
      original?.release();
      context.release();
    }
  },
};
