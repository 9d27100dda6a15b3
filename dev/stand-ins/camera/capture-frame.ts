export type FrameSource = HTMLVideoElement | HTMLImageElement;

function drawFrame(source: FrameSource): OffscreenCanvasRenderingContext2D {
  const canvas =
    source instanceof HTMLVideoElement
      ? new OffscreenCanvas(source.videoWidth, source.videoHeight)
      : new OffscreenCanvas(source.naturalWidth, source.naturalHeight);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  return context;
}

export function capturePixels(source: FrameSource): ImageData {
  const context = drawFrame(source);
  return context.getImageData(0, 0, context.canvas.width, context.canvas.height);
}

/** Returns an object URL. */
export async function captureJpeg(source: FrameSource): Promise<string> {
  return URL.createObjectURL(await drawFrame(source).canvas.convertToBlob({ type: 'image/jpeg' }));
}
