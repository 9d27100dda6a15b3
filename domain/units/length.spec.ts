import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatDistance, formatLength, parseLength } from '@/domain/units/length';

const unitSystems = fc.constantFrom('metric', 'imperial');

describe('parseLength', () => {
  it.each([
    [`18' 6"`, 5.6388],
    [`18'6`, 5.6388],
    [`18'-6"`, 5.6388],
    ['18’ 6”', 5.6388],
    [`18' 6''`, 5.6388],
    ['18 ft 6 in', 5.6388],
    ['18FT 6IN', 5.6388],
    ['18 pies 6 pulgadas', 5.6388],
    ['18,5 feet', 5.6388],
    [`18' 6 1/2"`, 5.6515],
    [`11/16"`, 0.01746],
    ['40 in', 1.016],
    [`40''`, 1.016],
    ['5,6', 5.6],
    ['5.6m', 5.6],
    ['5.6 metres', 5.6],
    ['560 cm', 5.6],
    ['-10 ft', -3.048],
  ])('reads %j as %d m', (text, value) => {
    expect(parseLength(text, 'metric')).toEqual({ isValid: true, value });
  });

  it('reads a bare number as feet in imperial units', () => {
    expect(parseLength('18.5', 'imperial')).toEqual({ isValid: true, value: 5.6388 });
  });

  it('asks which reading of 1,250 m is meant', () => {
    expect(parseLength('1,250 m', 'metric')).toMatchObject({
      problems: [{ code: 'ambiguous_number' }],
    });
  });

  it.each(['', 'm', 'ft', 'tall', '18 6', '5 m 3 ft', '6 in 18 ft', `1/0"`])(
    'rejects %j',
    (text) => {
      expect(parseLength(text, 'metric')).toMatchObject({ problems: [{ code: 'invalid_length' }] });
    },
  );

  it('reads what formatLength writes, within its rounding', () => {
    const lengths = fc.double({ min: -100, max: 4500, noNaN: true });
    fc.assert(
      fc.property(lengths, unitSystems, (metres, units) => {
        const tolerance = metres < 0 ? 0.016 : 0.0051;
        const parsed = parseLength(formatLength(metres, units), units);
        expect(Math.abs(parsed.value - metres)).toBeLessThan(tolerance);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('gives a finite number or a problem for any text', () => {
    const texts = fc.string({ unit: fc.constantFrom(...`0189.,'"/- ftinmc`) });
    fc.assert(
      fc.property(texts, unitSystems, (text, units) => {
        const result = parseLength(text, units);
        expect(result.isValid ? Number.isFinite(result.value) : result.problems.length > 0).toBe(
          true,
        );
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('formatLength', () => {
  it.each([
    [5.6388, 'metric', '5.64 m'],
    [5.6388, 'imperial', '18 ft 6 in'],
    [0.1016, 'imperial', '4 in'],
    [1.8287, 'imperial', '6 ft'],
  ] as const)('writes %d m in %s units as %j', (metres, units, expected) => {
    expect(formatLength(metres, units)).toBe(expected);
  });
});

describe('formatDistance', () => {
  it.each([
    [400.4, 'metric', '400 m'],
    [1240, 'metric', '1.2 km'],
    [150, 'imperial', '492 ft'],
    [1609.344, 'imperial', '1 mi'],
  ] as const)('writes %d m in %s units as %j', (metres, units, expected) => {
    expect(formatDistance(metres, units)).toBe(expected);
  });
});
