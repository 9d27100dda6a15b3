import type { Point } from '@/domain/geo/point';
import { toMercatorX, toMercatorY } from '@/domain/map/mercator';
import { MAX_LEVEL, sortByMortonCode, toGridCoordinate } from '@/domain/map/morton';

/** An inclusive rectangle of the grid that has `2 ** level` cells a side. */
export type CellWindow = {
  readonly level: number;
  readonly minColumn: number;
  readonly maxColumn: number;
  readonly minRow: number;
  readonly maxRow: number;
};

type CellVisitor = (column: number, row: number, start: number, end: number) => void;

/** The grid coordinates and the prefix sums of `coordinates`, both in `order`. */
function buildAxis(coordinates: Float64Array, order: Uint32Array): [Int32Array, Float64Array] {
  const gridCoordinates = new Int32Array(order.length);
  const prefixSums = new Float64Array(order.length + 1);
  let sum = 0;
  for (let position = 0; position < order.length; position += 1) {
    const coordinate = coordinates[order[position] ?? 0] ?? 0;
    sum += coordinate;
    gridCoordinates[position] = toGridCoordinate(coordinate);
    prefixSums[position + 1] = sum;
  }
  return [gridCoordinates, prefixSums];
}

/** Binary search in `[start, end)`, where the values without `bit` precede those with it. */
function findFirstWithBit(values: Int32Array, bit: number, start: number, end: number): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (((values[middle] ?? 0) & bit) === 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/**
 * Pins in Morton order. The pins of any quadtree cell are then one range `[start, end)`, whose
 * count and centroid take constant time.
 */
export class PinIndex<Pin extends Point> {
  private readonly order: Uint32Array;
  private readonly columns: Int32Array;
  private readonly rows: Int32Array;
  private readonly xPrefixSums: Float64Array;
  private readonly yPrefixSums: Float64Array;

  constructor(readonly pins: readonly Pin[]) {
    const xs = new Float64Array(pins.length);
    const ys = new Float64Array(pins.length);
    pins.forEach(({ lat, lng }, index) => {
      xs[index] = toMercatorX(lng);
      ys[index] = toMercatorY(lat);
    });
    this.order = sortByMortonCode(xs, ys);
    [this.columns, this.xPrefixSums] = buildAxis(xs, this.order);
    [this.rows, this.yPrefixSums] = buildAxis(ys, this.order);
  }

  sumX(start: number, end: number): number {
    return (this.xPrefixSums[end] ?? 0) - (this.xPrefixSums[start] ?? 0);
  }

  sumY(start: number, end: number): number {
    return (this.yPrefixSums[end] ?? 0) - (this.yPrefixSums[start] ?? 0);
  }

  /** The pin at `position` in Morton order. */
  getPin(position: number): Pin {
    const pin = this.pins[this.order[position] ?? -1];
    if (!pin) {
      throw new RangeError(`position ${position} is outside an index of ${this.pins.length} pins.`);
    }
    return pin;
  }

  /** Calls `visit` for each cell of `window` that holds pins. */
  visitCells(
    { level, minColumn, maxColumn, minRow, maxRow }: CellWindow,
    visit: CellVisitor,
  ): void {
    const { columns, rows } = this;
    const cellShift = MAX_LEVEL - level;

    function visitRange(start: number, end: number, columnOffset: number): void {
      const column = ((columns[start] ?? 0) >> cellShift) + columnOffset;
      const row = (rows[start] ?? 0) >> cellShift;
      const columnDifference = column ^ (((columns[end - 1] ?? 0) >> cellShift) + columnOffset);
      const rowDifference = row ^ ((rows[end - 1] ?? 0) >> cellShift);
      // The smallest quadtree node that holds the range is `2 ** height` cells a side.
      const height = 32 - Math.clz32(columnDifference | rowDifference);
      if (
        column >> height < minColumn >> height ||
        column >> height > maxColumn >> height ||
        row >> height < minRow >> height ||
        row >> height > maxRow >> height
      ) {
        return;
      }
      if (height === 0) {
        visit(column, row, start, end);
        return;
      }
      // Morton order splits a node by row first, then by column.
      const coordinates = rowDifference >> (height - 1) === 1 ? rows : columns;
      const middle = findFirstWithBit(coordinates, 1 << (cellShift + height - 1), start, end);
      visitRange(start, middle, columnOffset);
      visitRange(middle, end, columnOffset);
    }

    // Columns outside the grid belong to the copies of the world across the antimeridian.
    for (let world = minColumn >> level; world <= maxColumn >> level; world += 1) {
      if (columns.length > 0) {
        visitRange(0, columns.length, world << level);
      }
    }
  }
}
