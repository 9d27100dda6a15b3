import { expect, it } from 'vitest';
import { createRepeatFilter } from '@/utils/repeat-filter';

it('passes a value once while it keeps repeating, and again after a pause', () => {
  const isNew = createRepeatFilter(1000);
  expect([0, 600, 1200, 2200].map((timeMs) => isNew('A', timeMs))).toEqual([
    true,
    false,
    false,
    true,
  ]);
});

it('filters alternating values separately', () => {
  const isNew = createRepeatFilter(1000);
  expect([...'ABAB'].map((value) => isNew(value, 0))).toEqual([true, true, false, false]);
});
