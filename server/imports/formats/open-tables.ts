import { isUtf8 } from 'node:buffer';
import { openArchive } from '@/server/imports/formats/archive';
import { listDelimitedTables } from '@/server/imports/formats/delimited';
import { createFeatureTable } from '@/server/imports/formats/feature-table';
import { readGeoJsonFeatures } from '@/server/imports/formats/geojson';
import { readPlacemarks } from '@/server/imports/formats/kml';
import { readChunks } from '@/server/imports/formats/read-chunks';
import type { SourceTable } from '@/server/imports/formats/source-table';
import { WORKBOOK_PATH, listSheetTables } from '@/server/imports/formats/xlsx';
import { ImportFileError } from '@/server/imports/import-file-error';

const SIGNATURE_BYTES = 4096;
const ZIP_SIGNATURE = 'PK\x03\x04';
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0';
const PDF_OR_IMAGE_SIGNATURE = /^(%PDF|\x89PNG|\xff\xd8\xff)/;
const UTF8_BOM = '\xef\xbb\xbf';

async function openArchiveTables(bytes: Buffer): Promise<SourceTable[]> {
  const archive = await openArchive(bytes);
  if (archive.has(WORKBOOK_PATH)) {
    return listSheetTables(archive);
  }
  // A KMZ can keep its placemarks in further files that its main one links to.
  const documents = [...archive].filter(
    ([path]) => path.endsWith('.kml') && !path.startsWith('__macosx/'),
  );
  if (documents.length === 0) {
    throw new ImportFileError('unsupported_format');
  }
  const table = await createFeatureTable(async function* readAllPlacemarks() {
    for (const [, entry] of documents) {
      yield* readPlacemarks(entry.readChunks());
    }
  });
  return [table];
}

async function openTextTables(bytes: Buffer): Promise<SourceTable[]> {
  // UTF-16 text without a byte order mark is valid UTF-8, with NUL bytes.
  if (!isUtf8(bytes) || bytes.subarray(0, 2).includes(0)) {
    throw new ImportFileError('not_utf8');
  }
  const start = bytes.toString('latin1', 0, SIGNATURE_BYTES);
  if (/^\s*<([?!]|(\w+:)?(kml|Document|Folder|html)\b)/.test(start)) {
    if (!/<(\w+:)?(kml|Document|Folder)\b/.test(start)) {
      throw new ImportFileError('unsupported_format');
    }
    const xml = bytes.subarray(start.indexOf('<'));
    return [await createFeatureTable(() => readPlacemarks(readChunks(xml)))];
  }
  if (/^[\s[]*\{/.test(start)) {
    return [await createFeatureTable(() => readGeoJsonFeatures(bytes))];
  }
  return listDelimitedTables(bytes);
}

/** Tells the format by content, because a phone's file picker often loses the name and the type. */
export async function openTables(bytes: Buffer): Promise<SourceTable[]> {
  const start = bytes.toString('latin1', 0, SIGNATURE_BYTES);
  if (start.startsWith(ZIP_SIGNATURE)) {
    return openArchiveTables(bytes);
  }
  if (start.startsWith(COMPOUND_FILE_SIGNATURE)) {
    throw new ImportFileError('legacy_workbook');
  }
  if (PDF_OR_IMAGE_SIGNATURE.test(start)) {
    throw new ImportFileError('unsupported_format');
  }
  return openTextTables(start.startsWith(UTF8_BOM) ? bytes.subarray(UTF8_BOM.length) : bytes);
}
