import pLimit from 'p-limit';
import { formatTilePath, formatTileUrl, type Tile } from '@/domain/map/tiles';
import type { FileService } from '@/services/device/files';
import type { TileSource } from '@/services/map/tile-cache';

const MAX_CONCURRENT_DOWNLOADS = 4;
/** A server may lack single tiles or a whole level. A longer run of failures is an outage. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 150;

type TileDownloadOutcome = 'completed' | 'incomplete' | 'limitReached' | 'cancelled';

type TileDownloadOptions = {
  readonly files: FileService;
  readonly source: TileSource;
  readonly tiles: readonly Tile[];
  /** No request starts once this many bytes have been stored. */
  readonly maxByteCount: number;
  readonly signal: AbortSignal;
  readonly onProgress: (fraction: number) => void;
};

/** Stores those of `tiles` that are not cached yet, so a second call resumes the first. */
export async function downloadTiles({
  files,
  source,
  tiles,
  maxByteCount,
  signal,
  onProgress,
}: TileDownloadOptions): Promise<TileDownloadOutcome> {
  let byteCount = 0;
  let cachedCount = 0;
  let failureCount = 0;
  let consecutiveFailureCount = 0;

  async function cacheTile(tile: Tile): Promise<void> {
    if (
      signal.aborted ||
      byteCount >= maxByteCount ||
      consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT
    ) {
      return;
    }
    const path = `${source.cachePath}/${formatTilePath(tile)}`;
    try {
      if ((await files.findUri(path)) === null) {
        // No headers: the tile server is a third party, and must never see the access token.
        const tileByteCount = await files.downloadFile(
          formatTileUrl(source.urlTemplate, tile),
          path,
        );
        byteCount += tileByteCount;
      }
      cachedCount += 1;
      consecutiveFailureCount = 0;
    } catch {
      failureCount += 1;
      consecutiveFailureCount += 1;
    }
    onProgress((cachedCount + failureCount) / tiles.length);
  }

  const limitDownloads = pLimit(MAX_CONCURRENT_DOWNLOADS);
  await Promise.all(tiles.map((tile) => limitDownloads(cacheTile, tile)));
  if (signal.aborted) {
    return 'cancelled';
  }
  if (cachedCount === tiles.length) {
    return 'completed';
  }
  return byteCount >= maxByteCount ? 'limitReached' : 'incomplete';
}
