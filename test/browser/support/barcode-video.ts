import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const WIDTH = 640;
const HEIGHT = 480;
const NEUTRAL_CHROMA = 128;

/** Writes a one-frame Y4M video of a Code 128 barcode, for Chromium's fake camera. */
export async function writeBarcodeVideo(path: string, payload: string) {
  const wasmBytes = await readFile(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBytes).buffer } });
  const { image } = await writeBarcode(payload, { format: 'Code128', scale: 3 });
  const luma = await sharp(await image.arrayBuffer())
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white', withoutEnlargement: true })
    .greyscale()
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(path, [header, luma, Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA)]);
}
