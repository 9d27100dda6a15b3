/** The depth of the quadtree. A cell at this level is at most 2.4 m wide. */
export const MAX_LEVEL = 24;

const GRID_SIZE = 1 << MAX_LEVEL;
const DIGIT_BIT_COUNT = 12;
const DIGIT_MASK = (1 << DIGIT_BIT_COUNT) - 1;

/** The column or row at `MAX_LEVEL` of a Mercator x or y. */
export function toGridCoordinate(coordinate: number): number {
  return Math.min(GRID_SIZE - 1, (coordinate * GRID_SIZE) | 0);
}

/** Moves bit n of a 12-bit `value` to bit 2n. */
function spreadBits(value: number): number {
  let bits = (value | (value << 8)) & 0x00ff00ff;
  bits = (bits | (bits << 4)) & 0x0f0f0f0f;
  bits = (bits | (bits << 2)) & 0x33333333;
  return (bits | (bits << 1)) & 0x55555555;
}

function interleaveBits(column: number, row: number): number {
  return spreadBits(column) | (spreadBits(row) << 1);
}

/** One stable counting-sort pass over `order`, by the digit of `keys` at `shift`. */
function sortByDigit(order: Uint32Array, keys: Uint32Array, shift: number): Uint32Array {
  const offsets = new Uint32Array(DIGIT_MASK + 2);
  for (let index = 0; index < keys.length; index += 1) {
    const nextDigit = (((keys[index] ?? 0) >>> shift) & DIGIT_MASK) + 1;
    offsets[nextDigit] = (offsets[nextDigit] ?? 0) + 1;
  }
  for (let digit = 1; digit <= DIGIT_MASK; digit += 1) {
    offsets[digit] = (offsets[digit] ?? 0) + (offsets[digit - 1] ?? 0);
  }
  const sortedOrder = new Uint32Array(order.length);
  for (let position = 0; position < order.length; position += 1) {
    const index = order[position] ?? 0;
    const digit = ((keys[index] ?? 0) >>> shift) & DIGIT_MASK;
    const offset = offsets[digit] ?? 0;
    sortedOrder[offset] = index;
    offsets[digit] = offset + 1;
  }
  return sortedOrder;
}

/** The indexes of the Mercator positions `xs`, `ys`, radix-sorted along the Morton curve. */
export function sortByMortonCode(xs: Float64Array, ys: Float64Array): Uint32Array {
  // Bitwise operators work on 32 bits, so each code is sorted as two 24-bit halves.
  const lowHalves = new Uint32Array(xs.length);
  const highHalves = new Uint32Array(xs.length);
  let order: Uint32Array = new Uint32Array(xs.length);
  for (let index = 0; index < xs.length; index += 1) {
    const column = toGridCoordinate(xs[index] ?? 0);
    const row = toGridCoordinate(ys[index] ?? 0);
    lowHalves[index] = interleaveBits(column & DIGIT_MASK, row & DIGIT_MASK);
    highHalves[index] = interleaveBits(column >>> DIGIT_BIT_COUNT, row >>> DIGIT_BIT_COUNT);
    order[index] = index;
  }
  for (const halves of [lowHalves, highHalves]) {
    order = sortByDigit(sortByDigit(order, halves, 0), halves, DIGIT_BIT_COUNT);
  }
  return order;
}
