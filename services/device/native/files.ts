import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileService } from '@/services/device/files';

function getEntry(path: string): File | Directory {
  const { isDirectory } = Paths.info(Paths.join(Paths.document, path));
  return isDirectory ? new Directory(Paths.document, path) : new File(Paths.document, path);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Fills a temporary file and then renames it to `path`, which so never holds a partial file. */
async function storeFile(path: string, fill: (temporary: File) => unknown): Promise<File> {
  const temporary = new File(Paths.cache, randomUUID());
  const destination = new File(Paths.document, path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  try {
    await fill(temporary);
    await temporary.move(destination, { overwrite: true });
    return destination;
  } catch (error) {
    deleteIfExists(temporary);
    throw error;
  }
}

export const nativeFiles: FileService = {
  async importFile(sourceUri, path) {
    await storeFile(path, (temporary) => new File(sourceUri).move(temporary));
  },
  async downloadFile(url, path, { headers, onProgress, signal } = {}) {
    const file = await storeFile(path, (temporary) =>
      File.downloadFileAsync(url, temporary, {
        headers,
        signal,
        onProgress: onProgress && (({ bytesWritten }) => onProgress(bytesWritten)),
      }),
    );
    return file.size;
  },
  async writeFile(path, content) {
    await storeFile(path, (temporary) => {
      temporary.create();
      temporary.write(content);
    });
  },
  async findUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  async getByteCount(path) {
    const entry = getEntry(path);
    return entry.exists ? (entry.size ?? 0) : 0;
  },
  remove: async (path) => deleteIfExists(getEntry(path)),
  async appendToForm(form, fieldName, { uri, name, mimeType }) {
    // React Native's XMLHttpRequest streams such a part from disk. The DOM types lack it.
    form.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },
};
