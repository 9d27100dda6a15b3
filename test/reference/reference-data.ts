import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Reads published data that the repository does not hold. docs/files.md lists its sources. */
export function readReferenceFile(relativePath: string) {
  const directory = process.env.REFERENCE_DATA_DIR;
  if (!directory) {
    throw new Error(
      'REFERENCE_DATA_DIR must name the directory that holds winnforum/ and site-lists/.',
    );
  }
  return readFileSync(path.join(directory, relativePath));
}
