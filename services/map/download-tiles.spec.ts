import { describe, expect, it, vi } from 'vitest';
import { downloadTiles } from '@/services/map/download-tiles';

const TILE_COUNT = 400;
const TILE_BYTE_COUNT = 1000;

function createDownloader() {
  const storedPaths = new Set();
  const failingUrls = new Set();
  const downloadFile = vi.fn(async (url, path) => {
    if (failingUrls.has(url)) {
      throw new Error('Status 404');
    }
    storedPaths.add(path);
    return TILE_BYTE_COUNT;
  });
  const runDownload = (options = {}) =>
    downloadTiles({
      files: { downloadFile, findUri: async (path) => (storedPaths.has(path) ? path : null) },
      source: { urlTemplate: '{z}/{x}/{y}.png', cachePath: 'tiles' },
      tiles: Array.from({ length: TILE_COUNT }, (_, x) => ({ z: 10, x, y: 7 })),
      maxByteCount: Infinity,
      signal: new AbortController().signal,
      onProgress: vi.fn(),
      ...options,
    });
  return { storedPaths, failingUrls, downloadFile, runDownload };
}

describe('downloadTiles', () => {
  it('stores a tile at the path that the map reads, and sends no headers', async () => {
    const { downloadFile, runDownload } = createDownloader();
    expect(await runDownload()).toBe('completed');
    expect(downloadFile).toHaveBeenCalledWith('10/3/7.png', 'tiles/10/3/7');
  });

  it('continues after a missing tile', async () => {
    const { storedPaths, failingUrls, runDownload } = createDownloader();
    failingUrls.add('10/3/7.png');
    expect(await runDownload()).toBe('incomplete');
    expect(storedPaths.size).toBe(TILE_COUNT - 1);
  });

  it('requests no tile that is cached', async () => {
    const { downloadFile, runDownload } = createDownloader();
    await runDownload({ maxByteCount: 20 * TILE_BYTE_COUNT });
    await runDownload();
    expect(downloadFile).toHaveBeenCalledTimes(TILE_COUNT);
  });

  it('starts no request after the size limit', async () => {
    const { storedPaths, runDownload } = createDownloader();
    expect(await runDownload({ maxByteCount: 20 * TILE_BYTE_COUNT })).toBe('limitReached');
    expect(storedPaths.size).toBeLessThan(24);
  });

  it('starts no request after an abort', async () => {
    const { storedPaths, runDownload } = createDownloader();
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    expect(await runDownload(options)).toBe('cancelled');
    expect(storedPaths.size).toBeLessThanOrEqual(4);
  });

  it('stops early during an outage', async () => {
    const { downloadFile, runDownload } = createDownloader();
    downloadFile.mockRejectedValue(new Error('Network request failed'));
    expect(await runDownload()).toBe('incomplete');
    expect(downloadFile.mock.calls.length).toBeLessThan(TILE_COUNT / 2);
  });
});
