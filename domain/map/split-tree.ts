/**
 * A binary tree over positions in Morton order. A range's split is the first position in the second
 * half of the smallest quadtree node that holds the range.
 */
export type SplitTree = {
  readonly rootSplit: number;
  /** By a range's split, the splits of its two halves. */
  readonly leftSplits: Int32Array;
  readonly rightSplits: Int32Array;
};

/** The number of bits up to the highest one that differs from the previous position's. */
function getDifferenceHeight(coordinates: Int32Array, position: number): number {
  return 32 - Math.clz32((coordinates[position - 1] ?? 0) ^ (coordinates[position] ?? 0));
}

/** Builds the Cartesian tree of the differences between neighbours, in linear time. */
export function buildSplitTree(columns: Int32Array, rows: Int32Array): SplitTree {
  const heights = new Uint8Array(columns.length);
  const leftSplits = new Int32Array(columns.length);
  const rightSplits = new Int32Array(columns.length);
  // The path from the root to the last split.
  const path: number[] = [];
  for (let split = 1; split < columns.length; split += 1) {
    // Morton order divides a node by row first, then by column.
    const height = Math.max(
      2 * getDifferenceHeight(rows, split) + 1,
      2 * getDifferenceHeight(columns, split),
    );
    heights[split] = height;
    let parent = path.pop();
    while (parent !== undefined && (heights[parent] ?? 0) < height) {
      leftSplits[split] = parent;
      parent = path.pop();
    }
    if (parent !== undefined) {
      rightSplits[parent] = split;
      path.push(parent);
    }
    path.push(split);
  }
  return { rootSplit: path[0] ?? 0, leftSplits, rightSplits };
}
