import { fromBufferPromise, type Entry, type ZipFile } from 'yauzl';
import { createSizeLimitError } from '@/server/http/api-error';
import { readChunks } from '@/server/imports/formats/read-chunks';
import { ImportFileError } from '@/server/imports/import-file-error';
import { MAX_UNPACKED_BYTES, assertCountLimit } from '@/server/imports/limits';

export type ArchiveEntry = {
  readonly byteCount: number;
  readChunks(): AsyncIterable<Buffer>;
};

/** By lower-case path, in archive order. */
export type Archive = ReadonlyMap<string, ArchiveEntry>;

const MAX_ENTRY_COUNT = 10_000;

function rejectArchive(): never {
  throw new ImportFileError('damaged_file', { format: 'XLSX/KMZ' });
}

async function listEntries(zipFile: ZipFile): Promise<Entry[]> {
  const entries: Entry[] = [];
  for await (const entry of zipFile.eachEntry()) {
    entries.push(entry);
  }
  return entries;
}

async function* readEntry(zipFile: ZipFile, entry: Entry): AsyncGenerator<Buffer> {
  try {
    for await (const chunk of await zipFile.openReadStreamPromise(entry)) {
      yield* readChunks(chunk);
    }
  } catch {
    rejectArchive();
  }
}

export async function openArchive(bytes: Buffer): Promise<Archive> {
  const zipFile = await fromBufferPromise(bytes).catch(rejectArchive);
  assertCountLimit(zipFile.entryCount, MAX_ENTRY_COUNT, 'files in an archive');
  const entries = await listEntries(zipFile).catch(rejectArchive);
  // The declared sizes can be trusted: yauzl fails a stream as soon as it exceeds its own.
  if (entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > MAX_UNPACKED_BYTES) {
    throw createSizeLimitError('The unpacked size of an XLSX or KMZ file', MAX_UNPACKED_BYTES);
  }
  return new Map(
    entries.map((entry) => [
      entry.fileName.toLowerCase(),
      { byteCount: entry.uncompressedSize, readChunks: () => readEntry(zipFile, entry) },
    ]),
  );
}
