import { expect, it } from 'vitest';
import { getColumnCount } from '@/utils/get-column-count';

it.each([
  [['Yes', 'No'], 2],
  [['Low', 'Medium', 'High'], 3],
  [['CSV', 'Excel', 'GeoJSON', 'KML'], 2],
  [['Clearance', 'Grounding', 'Attachment spacing'], 2],
  [['36', '40', '44', '48', '149', '153'], 5],
])('lays out %j in %i columns', (labels, expectedCount) => {
  expect(getColumnCount(labels)).toBe(expectedCount);
});
