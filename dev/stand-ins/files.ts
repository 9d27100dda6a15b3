import { createStore, delMany, get, getMany, keys, set } from 'idb-keyval';
import { getDeviceState } from '@/dev/stand-ins/device-store';
import type { DownloadOptions, FileService } from '@/services/device/files';

const blobStore = createStore('mastline-files', 'files');
const objectUrlsByPath = new Map<string, string>();

async function fetchBlob(
  url: string,
  { headers, onProgress, signal }: DownloadOptions = {},
): Promise<Blob> {
  const response = await fetch(url, { headers, signal });
  if (!response.ok)
    throw new Error(`Unable to download a file: response has status ${response.status}`);
  if (!onProgress) return response.blob();

  let byteCount = 0;
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller): void {
      byteCount += chunk.length;
      onProgress(byteCount);
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body?.pipeThrough(counter), response).blob();
}

async function storeBlob(path: string, blob: Blob): Promise<void> {
  await set(path, blob, blobStore);
  objectUrlsByPath.delete(path);
}

async function listFilePaths(fileOrDirectory: string): Promise<string[]> {
  const paths = await keys<string>(blobStore);
  return paths.filter((path) => path === fileOrDirectory || path.startsWith(`${fileOrDirectory}/`));
}

export const browserFiles: FileService = {
  importFile: async (sourceUri, path) => storeBlob(path, await fetchBlob(sourceUri)),
  async downloadFile(url, path, options) {
    if (getDeviceState().isOffline) throw new TypeError('Network request failed');
    const blob = await fetchBlob(url, options);
    await storeBlob(path, blob);
    return blob.size;
  },
  writeFile: (path, content) => storeBlob(path, new Blob([new Uint8Array(content)])),
  async findUri(path) {
    const blob = await get<Blob>(path, blobStore);
    if (!blob) return null;
    const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob);
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  },
  async getByteCount(path) {
    const blobs = await getMany<Blob | undefined>(await listFilePaths(path), blobStore);
    return blobs.reduce((total, blob) => total + (blob?.size ?? 0), 0);
  },
  remove: async (path) => delMany(await listFilePaths(path), blobStore),
  async appendToForm(form, fieldName, { uri, name, mimeType }) {
    form.append(fieldName, new File([await fetchBlob(uri)], name, { type: mimeType }));
  },
};
