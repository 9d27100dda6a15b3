import { expect, it } from 'vitest';
import { formatByteCount } from '@/utils/format-byte-count';

it.each([
  [0, '0 MB'],
  [12_340_000, '12.3 MB'],
  [1_500_000_000, '1.5 GB'],
])('writes %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
