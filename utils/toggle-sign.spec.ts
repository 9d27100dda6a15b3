import { expect, it } from 'vitest';
import { toggleSign } from '@/utils/toggle-sign';

it.each([
  ['67', '-67'],
  ['-67', '67'],
  ['+5,6', '-5,6'],
  ['', '-'],
])('turns %j into %j', (text, expected) => {
  expect(toggleSign(text)).toBe(expected);
});
