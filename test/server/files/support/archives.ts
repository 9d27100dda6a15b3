import { buffer } from 'node:stream/consumers';
import { fromBufferPromise } from 'yauzl';
import { generateZip } from '@/server/exports/formats/zip';

/** A file's content is its text, or a list of chunks. */
export function buildZip(files: Record<string, string | string[]>) {
  const entries = Object.entries(files).map(([path, content]) => ({
    path,
    generateContent: () => [content].flat(),
  }));
  return buffer(generateZip(entries));
}

export async function readZip(bytes: Buffer) {
  const zipFile = await fromBufferPromise(bytes);
  const files: Record<string, Buffer> = {};
  for await (const entry of zipFile.eachEntry()) {
    files[entry.fileName] = await buffer(await zipFile.openReadStreamPromise(entry));
  }
  return files;
}
