import { expect, it } from 'vitest';
import { parseDecimal } from '@/domain/units/decimal';

it.each([
  ['5.6', 5.6],
  ['5,6', 5.6],
  [' 5. ', 5],
  [',5', 0.5],
  ['-67', -67],
  ['−67', -67],
  ['+3', 3],
  ['-0', 0],
  ['0,125', 0.125],
  ['1.250', 1.25],
  ['1,250.5', 1250.5],
  ['1.250,5', 1250.5],
  ['1 250', 1250],
  ['1,250,000', 1_250_000],
])('reads %j as %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ isValid: true, value });
});

it('asks which reading of 1,250 is meant', () => {
  expect(parseDecimal('1,250')).toMatchObject({
    problems: [{ code: 'ambiguous_number', params: { whole: '1250', decimal: '1.250' } }],
  });
});

it.each(['', '-', '.', 'abc', '1e3', '0x10', '1.2.3', '5 6', '--5', '9'.repeat(400)])(
  'rejects %j',
  (text) => {
    expect(parseDecimal(text)).toMatchObject({ problems: [{ code: 'not_a_number' }] });
  },
);
