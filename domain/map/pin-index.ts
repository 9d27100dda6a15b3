import type { Point } from '@/domain/geo/point';
import { toMercatorX, toMercatorY } from '@/domain/map/mercator';
import { MAX_LEVEL, sortByMortonCode } from '@/domain/map/morton';

const CODE_COUNT = 4 ** MAX_LEVEL;

/** An inclusive rectangle of the grid that has `2 ** level` cells a side. */
export type CellWindow = {
  readonly level: number;
  readonly minColumn: number;
  readonly maxColumn: number;
  readonly minRow: number;
  readonly maxRow: number;
};

type CellVisitor = (column: number, row: number, start: number, end: number) => void;

/**
 * Pins in Morton order. The pins of any quadtree cell are then one range `[start, end)`, whose
 * count and centroid take constant time.
 */
export class PinIndex<Pin extends Point> {
  private readonly order: Uint32Array;
  private readonly codes: Float64Array;
  private readonly xPrefixSums: Float64Array;
  private readonly yPrefixSums: Float64Array;

  constructor(readonly pins: readonly Pin[]) {
    const xs = new Float64Array(pins.length);
    const ys = new Float64Array(pins.length);
    pins.forEach(({ lat, lng }, index) => {
      xs[index] = toMercatorX(lng);
      ys[index] = toMercatorY(lat);
    });
    ({ order: this.order, codes: this.codes } = sortByMortonCode(xs, ys));
    this.xPrefixSums = this.buildPrefixSums(xs);
    this.yPrefixSums = this.buildPrefixSums(ys);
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
    const { level, minColumn, maxColumn, minRow, maxRow } = window;
    const gridSize = 1 << level;
    const cellCodeCount = CODE_COUNT / (gridSize * gridSize);

    /** The node is `size` cells a side, and holds the non-empty range `[start, end)`. */
    const visitNode = (
      column: number,
      row: number,
      size: number,
      start: number,
      end: number,
    ): void => {
      if (size === 1) {
        visit(column, row, start, end);
        return;
      }
      const childSize = size >> 1;
      const childCodeCount = childSize * childSize * cellCodeCount;
      const codeCount = 4 * childCodeCount;
      const firstCode = Math.floor((this.codes[start] ?? 0) / codeCount) * codeCount;
      let childStart = start;
      while (childStart < end) {
        const quadrant = Math.floor(((this.codes[childStart] ?? 0) - firstCode) / childCodeCount);
        const childEnd = this.findCode(
          firstCode + (quadrant + 1) * childCodeCount,
          childStart,
          end,
        );
        const childColumn = column + (quadrant & 1) * childSize;
        const childRow = row + (quadrant >> 1) * childSize;
        if (
          childColumn <= maxColumn &&
          childColumn + childSize > minColumn &&
          childRow <= maxRow &&
          childRow + childSize > minRow
        ) {
          visitNode(childColumn, childRow, childSize, childStart, childEnd);
        }
        childStart = childEnd;
      }
    };

    // Columns outside the grid belong to the copies of the world across the antimeridian.
    const firstColumn = Math.floor(minColumn / gridSize) * gridSize;
    for (
      let column = firstColumn;
      column <= maxColumn && this.pins.length > 0;
      column += gridSize
    ) {
      visitNode(column, 0, gridSize, 0, this.pins.length);
    }
  }

  /** The first position in `[start, end)` whose code is at least `code`, or `end`. */
  private findCode(code: number, start: number, end: number): number {
    const { codes } = this;
    if ((codes[end - 1] ?? 0) < code) {
      return end;
    }
    let low = start;
    let high = end;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((codes[middle] ?? 0) < code) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }

  private buildPrefixSums(values: Float64Array): Float64Array {
    const sums = new Float64Array(values.length + 1);
    for (let position = 0; position < values.length; position += 1) {
      sums[position + 1] = (sums[position] ?? 0) + (values[this.order[position] ?? 0] ?? 0);
    }
    return sums;
  }
}
