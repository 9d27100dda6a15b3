import sharp from 'sharp';
import { ApiError } from '@/server/http/api-error';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_MEGAPIXELS = 50;
/** A progressive file is decoded whole, at up to 6 bytes a pixel. */
const MAX_PROGRESSIVE_MEGAPIXELS = 13;
const THUMBNAIL_EDGE_PX = 400;
const THUMBNAIL_QUALITY = 75;
/** By default sharp also fails on warnings, which the intact files of some cameras raise. */
const DECODER_OPTIONS = { failOn: 'error' } as const;

function rejectFile(): never {
  throw new ApiError('invalid', 'file: The file is not a complete JPEG image.');
}

/** An upright JPEG without metadata, from the bytes or the path of a JPEG. */
export function scaleJpeg(
  source: Buffer | string,
  maxEdgePx: number,
  quality: number,
): Promise<Buffer> {
  return sharp(source, DECODER_OPTIONS)
    .autoOrient()
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality })
    .toBuffer();
}

export function createThumbnail(jpeg: Buffer): Promise<Buffer> {
  return scaleJpeg(jpeg, THUMBNAIL_EDGE_PX, THUMBNAIL_QUALITY);
}

export async function assertValidJpeg(bytes: Buffer): Promise<void> {
  // Checked first, so that an upload never reaches the decoder of another format.
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    rejectFile();
  }
  const { width, height, isProgressive } = await sharp(bytes, {
    ...DECODER_OPTIONS,
    limitInputPixels: false,
  })
    .metadata()
    .catch(rejectFile);
  const maxMegapixels = isProgressive ? MAX_PROGRESSIVE_MEGAPIXELS : MAX_MEGAPIXELS;
  if (width * height > maxMegapixels * 1_000_000) {
    const subject = isProgressive ? 'A progressive JPEG' : 'A photo';
    throw new ApiError(
      'limit',
      `${subject} is limited to ${maxMegapixels} megapixels; this one is ${width} by ${height} pixels.`,
    );
  }
  // Scaling decodes every block, which finds a truncated or corrupt file.
  await createThumbnail(bytes).catch(rejectFile);
}
