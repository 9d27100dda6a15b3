import type { Coords } from 'leaflet';

const TILE_SIZE_PX = 256;

export const MAP_PALETTES = {
  light: {
    land: '#EEEDE8',
    building: '#E2E0D9',
    park: '#CFE6C4',
    water: '#B4D7F0',
    street: '#FFFFFF',
    avenue: '#FBE7B2',
  },
  dark: {
    land: '#23262C',
    building: '#2A2E35',
    park: '#21362B',
    water: '#1A2F45',
    street: '#383D46',
    avenue: '#55503F',
  },
  satellite: {
    land: '#4C5740',
    building: '#6E6C60',
    park: '#2F4A2A',
    water: '#1F3D4A',
    street: '#5F615F',
    avenue: '#85857F',
  },
};

export type MapPalette = (typeof MAP_PALETTES)['light'];

/** One block fills a tile at this zoom, which makes it about 120 m wide. */
const BLOCK_ZOOM = 18;
const MIN_BLOCK_SIZE_PX = 32;
const BLOCKS_PER_AVENUE = 4;
const LOTS_PER_SIDE = 4;

/** A repeatable pseudo-random number in [0, 1), so that neighbouring tiles agree. */
function hashCell(column: number, row: number): number {
  const mixed = Math.imul(column, 374_761_393) + Math.imul(row, 668_265_263);
  return (Math.imul(mixed ^ (mixed >>> 13), 1_274_126_177) >>> 0) / 2 ** 32;
}

/** When zoomed out, the avenues of one level become the streets of the next. */
function getBlockSizePx(zoom: number): number {
  let sizePx = TILE_SIZE_PX * 2 ** (zoom - BLOCK_ZOOM);
  while (sizePx < MIN_BLOCK_SIZE_PX) sizePx *= BLOCKS_PER_AVENUE;
  return sizePx;
}

type Block = { readonly column: number; readonly row: number; readonly sizePx: number };

function drawBuildings(context: CanvasRenderingContext2D, { column, row, sizePx }: Block): void {
  const marginPx = sizePx * 0.12;
  const lotPx = (sizePx - marginPx) / LOTS_PER_SIDE;
  for (let x = 0; x < LOTS_PER_SIDE; x += 1) {
    for (let y = 0; y < LOTS_PER_SIDE; y += 1) {
      const hash = hashCell(column * LOTS_PER_SIDE + x, row * LOTS_PER_SIDE + y);
      if (hash < 0.25) continue;
      const width = lotPx * (0.4 + hash * 0.4);
      const height = lotPx * (0.9 - hash * 0.4);
      context.fillRect(marginPx + x * lotPx, marginPx + y * lotPx, width, height);
    }
  }
}

function drawBlock(context: CanvasRenderingContext2D, block: Block, palette: MapPalette): void {
  const { column, row, sizePx } = block;
  const hash = hashCell(column, row);
  if (hash < 0.1) {
    context.fillStyle = hash < 0.02 ? palette.water : palette.park;
    context.fillRect(0, 0, sizePx, sizePx);
  } else if (sizePx > MIN_BLOCK_SIZE_PX) {
    context.fillStyle = palette.building;
    drawBuildings(context, block);
  }

  // Some streets are omitted, so that blocks vary in size.
  const streetPx = Math.round(sizePx / 18);
  context.fillStyle = palette.street;
  if (hash < 0.8) context.fillRect(0, 0, sizePx, streetPx);
  if (hash < 0.55 || hash >= 0.8) context.fillRect(0, 0, streetPx, sizePx);
  context.fillStyle = palette.avenue;
  if (row % BLOCKS_PER_AVENUE === 0) context.fillRect(0, 0, sizePx, streetPx + 1);
  if (column % BLOCKS_PER_AVENUE === 0) context.fillRect(0, 0, streetPx + 1, sizePx);
}

/** Draws an invented street grid, which needs no tile server. */
export function drawBaseTile(coords: Coords, palette: MapPalette): HTMLCanvasElement {
  const canvas = document.createElement('canvas');
  canvas.width = TILE_SIZE_PX;
  canvas.height = TILE_SIZE_PX;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The tile canvas has no 2d context');

  const sizePx = getBlockSizePx(coords.z);
  const left = coords.x * TILE_SIZE_PX;
  const top = coords.y * TILE_SIZE_PX;
  for (let column = Math.floor(left / sizePx); column * sizePx < left + TILE_SIZE_PX; column += 1) {
    for (let row = Math.floor(top / sizePx); row * sizePx < top + TILE_SIZE_PX; row += 1) {
      context.resetTransform();
      context.translate(column * sizePx - left, row * sizePx - top);
      drawBlock(context, { column, row, sizePx }, palette);
    }
  }
  return canvas;
}
