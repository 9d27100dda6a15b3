import type { Point } from '@/domain/geo/point';
import { fromMercatorX, fromMercatorY } from '@/domain/map/mercator';
import { MAX_LEVEL } from '@/domain/map/morton';
import type { CellWindow, PinIndex } from '@/domain/map/pin-index';
import type { Viewport } from '@/domain/map/viewport';

/** The centres of two markers are at least this far apart. */
export const MARKER_SPACING_PX = 48;
/** On screen, a cell is between one and two times this size. */
const MIN_CELL_SIZE_PX = 60;

type PinRange<Pin extends Point> = {
  readonly index: PinIndex<Pin>;
  readonly start: number;
  readonly end: number;
};

/** One marker. Its anchors are its pins from the earliest index, and it stands at their centroid. */
export type Cluster<Pin extends Point> = Point & {
  readonly pinCount: number;
  readonly anchorCount: number;
  /** The first range holds anchors. */
  readonly ranges: readonly [PinRange<Pin>, ...PinRange<Pin>[]];
};

/** A cluster under construction, at the Mercator position `x`, `y`. */
type Group<Pin extends Point> = {
  x: number;
  y: number;
  pinCount: number;
  anchorCount: number;
  /** The position of the anchors' index in `indexes`. */
  readonly rank: number;
  readonly ranges: [PinRange<Pin>, ...PinRange<Pin>[]];
};

function getCellWindow({ x, y, width, height, worldSizePx }: Viewport): CellWindow {
  const idealLevel = Math.floor(Math.log2(worldSizePx / MIN_CELL_SIZE_PX));
  const level = Math.max(0, Math.min(MAX_LEVEL, idealLevel));
  const gridSize = 1 << level;
  // The margin includes the markers that reach into the view from outside it.
  const halfWidth = (width + MARKER_SPACING_PX) / 2 / worldSizePx;
  const halfHeight = (height + MARKER_SPACING_PX) / 2 / worldSizePx;
  const minColumn = Math.floor((x - Math.min(halfWidth, 0.5)) * gridSize);
  return {
    level,
    minColumn,
    maxColumn: Math.min(Math.floor((x + halfWidth) * gridSize), minColumn + gridSize - 1),
    minRow: Math.max(0, Math.floor((y - halfHeight) * gridSize)),
    maxRow: Math.min(gridSize - 1, Math.floor((y + halfHeight) * gridSize)),
  };
}

/** Merges two groups into the one of the lower rank, and returns it. */
function mergeGroups<Pin extends Point>(target: Group<Pin>, source: Group<Pin>): Group<Pin> {
  if (source.rank < target.rank) {
    return mergeGroups(source, target);
  }
  if (source.rank === target.rank) {
    target.anchorCount += source.anchorCount;
    const weight = source.anchorCount / target.anchorCount;
    target.x += (source.x - target.x) * weight;
    target.y += (source.y - target.y) * weight;
  }
  target.pinCount += source.pinCount;
  source.ranges.forEach((range) => target.ranges.push(range));
  return target;
}

/** A group for each cell of `window` that holds pins, in row order. */
function groupByCell<Pin extends Point>(
  indexes: readonly PinIndex<Pin>[],
  window: CellWindow,
): Group<Pin>[] {
  const { minColumn, maxColumn, minRow, maxRow } = window;
  const columnCount = maxColumn - minColumn + 1;
  const cells = new Array<Group<Pin> | undefined>(columnCount * (maxRow - minRow + 1));
  indexes.forEach((index, rank) => {
    index.visitCells(window, (column, row, start, end) => {
      const pinCount = end - start;
      const worldOffset = column >> window.level;
      const group: Group<Pin> = {
        x: index.sumX(start, end) / pinCount + worldOffset,
        y: index.sumY(start, end) / pinCount,
        pinCount,
        anchorCount: pinCount,
        rank,
        ranges: [{ index, start, end }],
      };
      const cellIndex = (row - minRow) * columnCount + column - minColumn;
      const cell = cells[cellIndex];
      cells[cellIndex] = cell ? mergeGroups(cell, group) : group;
    });
  });
  return cells.filter((cell) => cell !== undefined);
}

function findOverlapIndex(
  groups: readonly Group<Point>[],
  { x, y }: Group<Point>,
  minDistance: number,
): number {
  return groups.findLastIndex(
    (other) =>
      Math.abs(other.y - y) < minDistance &&
      (other.x - x) * (other.x - x) + (other.y - y) * (other.y - y) < minDistance * minDistance,
  );
}

function mergeOverlaps<Pin extends Point>(cells: Group<Pin>[], minDistance: number): Group<Pin>[] {
  const groups: Group<Pin>[] = [];
  for (let group of cells) {
    // A merge moves the centroid, which can then overlap another group.
    let overlapIndex = findOverlapIndex(groups, group, minDistance);
    while (overlapIndex !== -1) {
      group = groups.splice(overlapIndex, 1).reduce(mergeGroups, group);
      overlapIndex = findOverlapIndex(groups, group, minDistance);
    }
    groups.push(group);
  }
  return groups;
}

/**
 * The markers for the pins of `indexes` in `viewport`. The cost depends on the size of the view,
 * and only logarithmically on the number of pins.
 */
export function clusterPins<Pin extends Point>(
  indexes: readonly PinIndex<Pin>[],
  viewport: Viewport,
): Cluster<Pin>[] {
  const cells = groupByCell(indexes, getCellWindow(viewport));
  return mergeOverlaps(cells, MARKER_SPACING_PX / viewport.worldSizePx).map(
    ({ x, y, pinCount, anchorCount, ranges }) => ({
      lat: fromMercatorY(y),
      lng: fromMercatorX(x),
      pinCount,
      anchorCount,
      ranges,
    }),
  );
}
