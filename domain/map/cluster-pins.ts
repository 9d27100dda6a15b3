import type { Point } from '@/domain/geo/point';
import { fromMercator } from '@/domain/map/mercator';
import { MAX_LEVEL } from '@/domain/map/morton';
import type { CellWindow, PinIndex } from '@/domain/map/pin-index';
import type { Viewport } from '@/domain/map/viewport';

/** The centres of two markers are at least this far apart. */
export const MARKER_SPACING_PX = 48;
/** On screen, a cell is between one and two times this size. */
const MIN_CELL_SIZE_PX = 60;

/** A node of a linked list, so that merging two groups copies nothing. */
export type PinRange<Pin extends Point> = {
  readonly index: PinIndex<Pin>;
  readonly start: number;
  readonly end: number;
  next: PinRange<Pin> | null;
};

/** One marker. Its anchors are its pins from the earliest index, and it stands at their centroid. */
export type Cluster<Pin extends Point> = Point & {
  readonly pinCount: number;
  readonly anchorCount: number;
  /** Holds anchors. */
  readonly firstRange: PinRange<Pin>;
};

/** A cluster under construction, at the Mercator position `x`, `y`. */
type Group<Pin extends Point> = {
  x: number;
  y: number;
  /** The largest `y` of the groups placed so far. It ends a search at rows that are too far up. */
  maxY: number;
  pinCount: number;
  anchorCount: number;
  /** The position of the anchors' index in `indexes`. */
  readonly rank: number;
  readonly firstRange: PinRange<Pin>;
  lastRange: PinRange<Pin>;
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
  target.lastRange.next = source.firstRange;
  target.lastRange = source.lastRange;
  return target;
}

/** The cells of `window` in row order. A cell without pins has no group. */
function groupByCell<Pin extends Point>(
  indexes: readonly PinIndex<Pin>[],
  window: CellWindow,
): (Group<Pin> | undefined)[] {
  const { level, minColumn, maxColumn, minRow, maxRow } = window;
  const columnCount = maxColumn - minColumn + 1;
  const cells = new Array<Group<Pin> | undefined>(columnCount * (maxRow - minRow + 1));
  indexes.forEach((index, rank) => {
    index.visitCells(window, (column, row, start, end) => {
      const pinCount = end - start;
      const range = { index, start, end, next: null };
      const cellIndex = (row - minRow) * columnCount + column - minColumn;
      const group = cells[cellIndex];
      if (group) {
        group.pinCount += pinCount;
        group.lastRange.next = range;
        group.lastRange = range;
        return;
      }
      const worldOffset = column >> level;
      cells[cellIndex] = {
        x: index.sumX(start, end) / pinCount + worldOffset,
        y: index.sumY(start, end) / pinCount,
        maxY: Infinity,
        pinCount,
        anchorCount: pinCount,
        rank,
        firstRange: range,
        lastRange: range,
      };
    });
  });
  return cells;
}

/** Removes from `groups` and returns the last one that is within `minDistance` of `group`. */
function takeOverlappingGroup<Pin extends Point>(
  groups: Group<Pin>[],
  { x, y }: Group<Pin>,
  minDistance: number,
): Group<Pin> | null {
  for (let index = groups.length - 1; index >= 0; index -= 1) {
    const other = groups[index];
    if (!other || other.maxY < y - minDistance) {
      break;
    }
    if ((other.x - x) * (other.x - x) + (other.y - y) * (other.y - y) < minDistance * minDistance) {
      groups.splice(index, 1);
      return other;
    }
  }
  return null;
}

/** The cells at the edges reach beyond the view. A lone pin out there needs no marker. */
function isHiddenPin({ x, y, pinCount }: Group<Point>, viewport: Viewport): boolean {
  const { width, height, worldSizePx } = viewport;
  return (
    pinCount === 1 &&
    (2 * Math.abs(x - viewport.x) * worldSizePx > width + MARKER_SPACING_PX ||
      2 * Math.abs(y - viewport.y) * worldSizePx > height + MARKER_SPACING_PX)
  );
}

/** Merges the groups of `cells` until no two are closer than `MARKER_SPACING_PX`. */
function mergeOverlaps<Pin extends Point>(
  cells: readonly (Group<Pin> | undefined)[],
  viewport: Viewport,
): Group<Pin>[] {
  const minDistance = MARKER_SPACING_PX / viewport.worldSizePx;
  const groups: Group<Pin>[] = [];
  let maxY = 0;
  for (let cellIndex = 0; cellIndex < cells.length; cellIndex += 1) {
    let group = cells[cellIndex];
    if (group && !isHiddenPin(group, viewport)) {
      // A merge moves the centroid, which can then overlap another group.
      let other = takeOverlappingGroup(groups, group, minDistance);
      while (other) {
        group = mergeGroups(other, group);
        other = takeOverlappingGroup(groups, group, minDistance);
      }
      maxY = Math.max(maxY, group.y);
      group.maxY = maxY;
      groups.push(group);
    }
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
  return mergeOverlaps(cells, viewport).map(({ x, y, pinCount, anchorCount, firstRange }) => {
    const { lat, lng } = fromMercator(x, y);
    return { lat, lng, pinCount, anchorCount, firstRange };
  });
}
