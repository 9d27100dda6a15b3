import { expect, it } from 'vitest';
import { formatRadius } from '@/domain/geo/format-radius';
import { parseRadius } from '@/domain/geo/parse-radius';

it.each([1, 150, 100_000])('a radius of %d m is unchanged by an edit in feet', (radiusM) => {
  const text = formatRadius(radiusM, 'imperial');
  expect(parseRadius(text, 'imperial')).toEqual({ isValid: true, value: radiusM });
});
