import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import type { FileService } from '@/services/device/files';
import type { ImageService } from '@/services/device/images';

function getByteCount(path: string): number {
  const stats = fs.statSync(path, { throwIfNoEntry: false });
  return stats?.isDirectory()
    ? fs.readdirSync(path).reduce((total, name) => total + getByteCount(join(path, name)), 0)
    : (stats?.size ?? 0);
}

/** The app's storage in `directory`. A URI is an absolute path. */
export function createNodeFileService(directory: string): FileService {
  function preparePath(path: string) {
    fs.mkdirSync(dirname(join(directory, path)), { recursive: true });
    return join(directory, path);
  }
  return {
    importFile: async (sourceUri, path) => fs.renameSync(sourceUri, preparePath(path)),
    async downloadFile(url, path, { headers, onProgress, signal } = {}) {
      const content = Buffer.from(await (await fetch(url, { headers, signal })).arrayBuffer());
      onProgress?.(content.length);
      fs.writeFileSync(preparePath(path), content);
      return content.length;
    },
    writeFile: async (path, content) => fs.writeFileSync(preparePath(path), content),
    findUri: async (path) => (fs.existsSync(join(directory, path)) ? join(directory, path) : null),
    getByteCount: async (path) => getByteCount(join(directory, path)),
    remove: async (path) => fs.rmSync(join(directory, path), { recursive: true, force: true }),
    appendToForm: async (form, fieldName, { uri, name, mimeType }) =>
      form.append(fieldName, new Blob([fs.readFileSync(uri)], { type: mimeType }), name),
  };
}

/** Copies the source unchanged, so that a test can compare the bytes that reach the server. */
export function createNodeImageService(directory: string): ImageService {
  return {
    async encodeJpeg(sourceUri) {
      const uri = join(directory, `${randomUUID()}.jpg`);
      fs.copyFileSync(sourceUri, uri);
      return uri;
    },
  };
}
