import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseCoordinate, parsePoint, splitCoordinatePair } from '@/domain/geo/parse-coordinate';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 500 };

const getCodes = (result) => (result.isValid ? [] : result.problems.map(({ code }) => code));
const buildDegreesArbitrary = (max) =>
  fc.double({ min: -max, max, noNaN: true }).filter((degrees) => !Object.is(degrees, -0));

describe('parseCoordinate', () => {
  it.each([
    '-104.995',
    ' -104,995 ',
    '−104.995',
    '–104.995°',
    '- 104.995',
    '-1.04995E+02',
    '104.995W',
    '104.995° w',
    'W104.995',
    '-104.995 W',
    '104.995 West',
    '104,995 oeste',
    '104,995° O',
    "104°59.7'W",
    'W 104 59,7',
    '-104-59-42',
    '104-59-42.0-W',
    '-104:59:42',
    '104°59\'42"W',
    '104º 59′ 42″ W',
    '104˚59’42” W',
    "104° 59' 42'' W",
    '104d59m42sW',
    '-104d 59m 42s',
    '104 deg 59 min 42 sec W',
    'W\u00a0104\u00a059\u00a042',
    '1045942W',
  ])('reads the longitude %s', (text) => {
    expect(parseCoordinate(text, 'lng')).toEqual({ isValid: true, value: -104.995 });
  });

  it.each([
    ['39d45m09s', 39.7525],
    ['39d45m09S', -39.7525],
    ['39d45m09s S', -39.7525],
    ['39 45 09 s', -39.7525],
  ])('tells seconds from south in %s', (text, expected) => {
    expect(parseCoordinate(text, 'lat')).toEqual({ isValid: true, value: expected });
  });

  it('keeps the sign of an angle under one degree', () => {
    expect(parseCoordinate('-0 07 30', 'lng')).toEqual({ isValid: true, value: -0.125 });
  });

  it.each([
    ['  ', 'required'],
    ['-', 'invalid_coordinate'],
    ['N', 'invalid_coordinate'],
    ['TBD', 'invalid_coordinate'],
    ['0x20', 'invalid_coordinate'],
    ['39.752.500', 'invalid_coordinate'],
    ['39 60 00', 'invalid_coordinate'],
    ['39 45 60', 'invalid_coordinate'],
    ['39.5 45', 'invalid_coordinate'],
    ['39°09"', 'invalid_coordinate'],
    ['-39.75 N', 'invalid_coordinate'],
    ['N 39.75 S', 'invalid_coordinate'],
    ['39.75 W', 'wrong_hemisphere'],
    ['90.0001', 'too_large'],
    ['90 00 01 S', 'too_small'],
  ])('refuses the latitude "%s" as %s', (text, code) => {
    expect(getCodes(parseCoordinate(text, 'lat'))).toEqual([code]);
  });

  it('reads back any printed number exactly', () => {
    const property = fc.property(buildDegreesArbitrary(180), (value) => {
      expect(parseCoordinate(String(value), 'lng')).toEqual({ isValid: true, value });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reads any degrees, minutes and seconds in each notation', () => {
    const notation = fc.constantFrom('D°M\'X"S', 'S D M X', '-D-M-X', '-D:M:X', 'Dº M′ X″ S');
    const parts = [fc.nat(89), fc.nat(59), fc.nat(5999)] as const;
    const property = fc.property(notation, ...parts, (pattern, degrees, minutes, centiseconds) => {
      const seconds = centiseconds / 100;
      const text = pattern.replace('D', degrees).replace('M', minutes).replace('X', seconds);
      const expected = -(degrees + minutes / 60 + seconds / 3600);
      expect(parseCoordinate(text, 'lat').value).toBeCloseTo(expected, 8);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives a latitude in range or a problem for any text', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0123456789 .,-+°\'":NSEWdms') });
    const property = fc.property(text, (input) => {
      const result = parseCoordinate(input, 'lat');
      return result.isValid ? Math.abs(result.value) <= 90 : result.problems.length === 1;
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('splitCoordinatePair', () => {
  const parsePair = (text: string) => parsePoint(splitCoordinatePair(text));

  it.each([
    '39.7525, -104.995',
    '39.7525,-104.995',
    '39.7525 -104.995',
    '39.7525\t-104.995',
    '39.7525 / -104.995',
    '(39.7525, −104.995)',
    '39,7525; -104,995',
    '39,7525, -104,995',
    '39,7525 -104,995',
    '39,7525,-104,995',
    '39.7525° N, 104.995° W',
    '39.7525, 104.995 W',
    '39°45\'09.0"N 104°59\'42.0"W',
    '104°59\'42"W 39°45\'09"N',
    'N 39 45.15 W 104 59.7',
    'N39.7525W104.995',
    '39 45 09 -104 59 42',
    '394509N1045942W',
    'Lat: 39.7525 Long: -104.995',
    'lng=-104.995, lat=39.7525',
    'POINT (-104.995 39.7525)',
    'SRID=4326;POINT Z(-104.995 39.7525 1600)',
    'geo:39.7525,-104.995',
    'https://www.google.com/maps/@39.7525,-104.995,17z',
    'https://www.google.com/maps/place/x/@39.7,-104.9,17z/data=!3d39.7525!4d-104.995',
  ])('reads %s', (text) => {
    expect(parsePair(text).value).toEqual({ lat: 39.7525, lng: -104.995 });
  });

  it.each(['39.7525', '39,75', '39 45', '39 45 09', '10 20 30 40', '1.5, 2.5, 3.5', 'Denver'])(
    'refuses %s, which is not exactly two coordinates',
    (text) => {
      expect(splitCoordinatePair(text)).toBeNull();
    },
  );

  it('names the axis that is out of range', () => {
    expect(parsePair('-104.995, 39.7525').problems).toEqual([
      { code: 'too_small', field: 'lat', params: { min: -90 } },
    ]);
  });

  it('reads back any printed point exactly', () => {
    const separators = fc.constantFrom(', ', '; ', '\t', ' / ');
    const axes = [buildDegreesArbitrary(90), buildDegreesArbitrary(180)] as const;
    const property = fc.property(...axes, separators, (lat, lng, separator) => {
      expect(parsePair(`${lat}${separator}${lng}`).value).toEqual({ lat, lng });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
