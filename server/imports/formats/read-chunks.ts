import { setImmediate } from 'node:timers/promises';

const CHUNK_BYTES = 16 * 1024;

/** Yields to the event loop between chunks, so that parsing a large file delays no other request. */
export async function* readChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
}
