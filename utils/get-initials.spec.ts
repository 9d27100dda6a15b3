import { expect, it } from 'vitest';
import { getInitials } from '@/utils/get-initials';

it.each([
  ['Dana Whitfield', 'DW'],
  [' maría de la ávila ', 'MÁ'],
  ['Sam', 'S'],
])('gives %j the initials %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
