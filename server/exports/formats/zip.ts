import { Readable, type PassThrough } from 'node:stream';
import { ZipFile } from 'yazl';

export type ZipEntry = {
  readonly path: string;
  /** Set for JPEG and PDF data, which is stored as it is. */
  readonly isCompressed?: boolean;
  /** Called when the archive reaches the entry. */
  generateContent(): Iterable<string> | AsyncIterable<string | Buffer>;
};

const COMPRESSION_LEVEL = 3;

/** Streams an archive at the pace of its reader. An entry that fails makes the whole stream fail. */
export async function* generateZip(entries: readonly ZipEntry[]): AsyncGenerator<Buffer> {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream as PassThrough;
  const failOutput = (error: Error): void => void output.destroy(error);
  zipFile.on('error', failOutput);
  for (const { path, isCompressed, generateContent } of entries) {
    const options = { compressionLevel: isCompressed ? 0 : COMPRESSION_LEVEL };
    zipFile.addReadStreamLazy(path, options, (provideStream) => {
      provideStream(
        null,
        Readable.from(generateContent(), { objectMode: false }).on('error', failOutput),
      );
    });
  }
  zipFile.end();
  yield* output;
}
