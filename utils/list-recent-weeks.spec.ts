import { expect, it } from 'vitest';
import { listRecentWeeks } from '@/utils/list-recent-weeks';

const getMarchInstant = (day: number) => new Date(2027, 2, day).toISOString();

it('ends with the week from Monday that contains a Sunday', () => {
  expect(listRecentWeeks(new Date(2027, 2, 14, 23), 2)).toEqual([
    { start: getMarchInstant(1), end: getMarchInstant(8) },
    { start: getMarchInstant(8), end: getMarchInstant(15) },
  ]);
});
