import { offsetPoint, type Point } from '@/domain/geo/point';
import { toMercatorX, toMercatorY } from '@/domain/map/mercator';

export type Tile = { readonly z: number; readonly x: number; readonly y: number };

const MIN_DOWNLOAD_ZOOM = 6;
/** Offline, the map enlarges these tiles for the levels above. */
export const MAX_DOWNLOAD_ZOOM = 17;
/** How many levels below a missing tile react-native-maps looks for one to enlarge. */
const MAX_OVERZOOM_LEVEL_COUNT = 4;
const DOWNLOAD_RADIUS_M = 500;
/** Tiles shrink toward the poles, where the radius alone would take thousands. */
const MAX_RING_COUNT = 5;

export function formatTilePath({ z, x, y }: Tile): string {
  return `${z}/${x}/${y}`;
}

export function formatTileUrl(urlTemplate: string, tile: Tile): string {
  return urlTemplate.replace(/\{([zxy])\}/g, (_, axis: keyof Tile) => String(tile[axis]));
}

function getTileAt({ lat, lng }: Point, z: number): Tile {
  const gridSize = 2 ** z;
  return {
    z,
    x: Math.floor(toMercatorX(lng) * gridSize) % gridSize,
    y: Math.floor(toMercatorY(lat) * gridSize),
  };
}

/** `tile`, then the ancestors that an offline map can enlarge in its place. */
function listFallbackTiles({ z, x, y }: Tile): Tile[] {
  return Array.from({ length: Math.min(z, MAX_OVERZOOM_LEVEL_COUNT) + 1 }, (_, levelCount) => ({
    z: z - levelCount,
    x: x >> levelCount,
    y: y >> levelCount,
  }));
}

/** The tiles of which an offline map needs any one to draw `point` at `zoom`. */
export function listCoveringTiles(point: Point, zoom: number): Tile[] {
  return listFallbackTiles(getTileAt(point, Math.max(0, Math.round(zoom))));
}

/** The tile of `point` at level `z`, with enough rings around it to cover `DOWNLOAD_RADIUS_M`. */
function listTilesAround(point: Point, z: number): Tile[] {
  const gridSize = 2 ** z;
  const radiusDegrees = offsetPoint(point, DOWNLOAD_RADIUS_M, 0).lng - point.lng;
  const ringCount = Math.min(MAX_RING_COUNT, Math.ceil((radiusDegrees / 360) * gridSize));
  const center = getTileAt(point, z);
  const tiles: Tile[] = [];
  for (let x = center.x - ringCount; x <= center.x + ringCount; x += 1) {
    for (let y = center.y - ringCount; y <= center.y + ringCount; y += 1) {
      tiles.push({ z, x: (x + gridSize) % gridSize, y });
    }
  }
  return tiles.filter(({ y }) => y >= 0 && y < gridSize);
}

/** The tiles around `points`, each once. All tiles of a point precede those of the next. */
export function planTileDownload(points: readonly Point[]): Tile[] {
  const tilesByPath = new Map<string, Tile>();
  for (const point of points) {
    for (let z = MIN_DOWNLOAD_ZOOM; z <= MAX_DOWNLOAD_ZOOM; z += 1) {
      listTilesAround(point, z).forEach((tile) => tilesByPath.set(formatTilePath(tile), tile));
    }
  }
  return [...tilesByPath.values()];
}
