import { prepareZXingModule, readBarcodes, type ReadInputBarcodeFormat } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import type { BarcodeRead } from '@/services/device/camera';

/** expo-camera's name for each ZXing format that a phone scans. */
export const BARCODE_FORMAT_NAMES: Partial<Record<ReadInputBarcodeFormat, string>> = {
  QRCode: 'qr',
  DataMatrix: 'datamatrix',
  PDF417: 'pdf417',
  Aztec: 'aztec',
  Code128: 'code128',
  Code39: 'code39',
  Code93: 'code93',
  Codabar: 'codabar',
  ITF: 'itf14',
  EAN13: 'ean13',
  EAN8: 'ean8',
  UPCA: 'upc_a',
  UPCE: 'upc_e',
};

const formatNames = new Map(Object.entries(BARCODE_FORMAT_NAMES));

// Metro resolves the import to the asset's URL. The default location is a CDN.
prepareZXingModule({ overrides: { locateFile: () => String(wasmUrl) } });

export async function decodeBarcode(frame: ImageData): Promise<BarcodeRead | null> {
  // The Plain mode keeps control characters, such as GS1's separator.
  const [result] = await readBarcodes(frame, { textMode: 'Plain', maxNumberOfSymbols: 1 });
  if (!result) return null;
  const format = formatNames.get(result.format) ?? formatNames.get(result.symbology);
  return format ? { payload: result.text, format } : null;
}
