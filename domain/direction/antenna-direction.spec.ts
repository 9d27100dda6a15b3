import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { Vector3 } from '@/domain/ar/ray';
import { measureDowntilt, toAzimuth } from '@/domain/direction/antenna-direction';
import { toRadians } from '@/domain/geo/point';

function buildGravity(downtiltDegrees: number, rollDegrees = 0): Vector3 {
  const [tilt, roll] = [toRadians(downtiltDegrees), toRadians(rollDegrees)];
  const inPlane = -9.81 * Math.cos(tilt);
  return [inPlane * Math.sin(roll), inPlane * Math.cos(roll), -9.81 * Math.sin(tilt)];
}

it('wraps a heading that rounds to 360', () => {
  expect(toAzimuth(359.6)).toBe(0);
});

it.each<[string, Vector3, number]>([
  ['upright', [0, -9.81, 0], 0],
  ['lying on its back', [0, 0, -9.81], 90],
  ['lying on its screen', [0, 0, 9.81], -90],
])('reads the downtilt of a phone that is %s', (_, gravity, degrees) => {
  expect(measureDowntilt([gravity])).toEqual({ degrees, accuracyDegrees: 1 });
});

it('reads the same downtilt however the phone is rolled', () => {
  const tilts = fc.integer({ min: -90, max: 90 });
  const property = fc.property(tilts, fc.integer({ min: 0, max: 359 }), (tilt, roll) => {
    expect(measureDowntilt([buildGravity(tilt, roll)])?.degrees).toBe(tilt);
  });
  fc.assert(property, { seed: 1 });
});

it('widens the accuracy by the spread of the samples', () => {
  const samples = [buildGravity(2), buildGravity(8)];
  expect(measureDowntilt(samples)).toEqual({ degrees: 5, accuracyDegrees: 4 });
});
