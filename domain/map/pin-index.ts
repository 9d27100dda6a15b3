import type { Point } from '@/domain/geo/point';
import { toMercatorX, toMercatorY } from '@/domain/map/mercator';
import { MAX_LEVEL, sortByMortonCode, toGridCoordinate } from '@/domain/map/morton';
import { buildSplitTree, type SplitTree } from '@/domain/map/split-tree';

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
  private readonly splitTree: SplitTree;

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
    this.splitTree = buildSplitTree(this.columns, this.rows);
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
  visitCells(window: CellWindow, visit: CellVisitor): void {
    const { level, minColumn, maxColumn } = window;
    // Columns outside the grid belong to the copies of the world across the antimeridian.
    for (let world = minColumn >> level; world <= maxColumn >> level; world += 1) {
      this.visitWorld(window, world << level, visit);
    }
  }

  private visitWorld(window: CellWindow, columnOffset: number, visit: CellVisitor): void {
    const { level, minColumn, maxColumn, minRow, maxRow } = window;
    const { columns, rows } = this;
    const { rootSplit, leftSplits, rightSplits } = this.splitTree;
    const cellShift = MAX_LEVEL - level;
    // The end of each second half that is still to be visited.
    const pendingEnds: number[] = [];
    let start = 0;
    let split = rootSplit;
    let end = columns.length;
    while (start < end) {
      const column = ((columns[start] ?? 0) >> cellShift) + columnOffset;
      const row = (rows[start] ?? 0) >> cellShift;
      const columnDifference = column ^ (((columns[end - 1] ?? 0) >> cellShift) + columnOffset);
      const rowDifference = row ^ ((rows[end - 1] ?? 0) >> cellShift);
      // The smallest quadtree node that holds the range is `mask + 1` cells a side.
      const mask = 0x7fffffff >> (Math.clz32(columnDifference | rowDifference) - 1);
      const overlapsWindow =
        (column | mask) >= minColumn &&
        (column & ~mask) <= maxColumn &&
        (row | mask) >= minRow &&
        (row & ~mask) <= maxRow;
      if (overlapsWindow && mask > 0) {
        pendingEnds.push(end);
        end = split;
        split = leftSplits[split] ?? 0;
        continue;
      }
      if (overlapsWindow) {
        visit(column, row, start, end);
      }
      start = end;
      split = rightSplits[start] ?? 0;
      end = pendingEnds.pop() ?? start;
    }
  }
}
