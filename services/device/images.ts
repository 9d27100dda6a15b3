export type JpegOptions = { readonly maxEdgePx: number; readonly quality: number };

export type ImageService = {
  /** Writes an upright JPEG copy, never enlarged, to a temporary file and returns its URI. */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<string>;
};
