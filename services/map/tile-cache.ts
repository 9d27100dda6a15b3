import type { Point } from '@/domain/geo/point';
import { formatTilePath, listCoveringTiles } from '@/domain/map/tiles';
import type { FileService } from '@/services/device/files';
import type { MapTiles } from '@/services/device/map';
import { getUserDirectory } from '@/services/photos/photo-paths';

export const MAX_TILE_CACHE_BYTES = 250_000_000;

const MAX_DIRECTORY_NAME_LENGTH = 200;

export type TileSource = Omit<MapTiles, 'isOffline'>;

/** Holds a directory for each tile server that the org has used. */
export function getTileDirectory(userId: string): string {
  return `${getUserDirectory(userId)}/tiles`;
}

export function getTileSource(userId: string, urlTemplate: string): TileSource {
  // Without the query string, the cache survives a change of the server's API key.
  const directoryName = urlTemplate
    .replace(/\?.*/, '')
    .replace(/\W+/g, '-')
    .slice(0, MAX_DIRECTORY_NAME_LENGTH);
  return { urlTemplate, cachePath: `${getTileDirectory(userId)}/${directoryName}` };
}

export async function hasCachedTile(
  files: FileService,
  cachePath: string,
  point: Point,
  zoom: number,
): Promise<boolean> {
  const uris = await Promise.all(
    listCoveringTiles(point, zoom).map((tile) =>
      files.findUri(`${cachePath}/${formatTilePath(tile)}`),
    ),
  );
  return uris.some((uri) => uri !== null);
}
