import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  measureHeight,
  roundMeasurement,
  type HeightMeasurement,
} from '@/domain/ar/measure-height';
import type { Vector3 } from '@/domain/ar/ray';

const BASE: Vector3 = [3, -1.4, -2];

/** A point relative to `BASE`. */
function getPoint(x: number, y: number, z: number): Vector3 {
  return [BASE[0] + x, BASE[1] + y, BASE[2] + z];
}

function measureScene(target: Vector3, origin: Vector3, cameraPosition = origin) {
  const direction: Vector3 = [target[0] - origin[0], target[1] - origin[1], target[2] - origin[2]];
  return measureHeight(
    { position: BASE, cameraPosition },
    { origin, direction },
  ) as HeightMeasurement;
}

it('measures a known height from any side', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 20, max: 2000 }),
      fc.integer({ min: 0, max: 628 }),
      (heightCm, centiradians) => {
        const heightM = heightCm / 100;
        const [distanceM, angle] = [2 + heightM * 0.7, centiradians / 100];
        const camera = getPoint(distanceM * Math.cos(angle), 1.5, distanceM * Math.sin(angle));
        expect(measureScene(getPoint(0, heightM, 0), camera).heightM).toBeCloseTo(heightM, 6);
      },
    ),
    { seed: 3 },
  );
});

it('allows stepping back between the taps', () => {
  const result = measureScene(getPoint(0, 30, 0), getPoint(0, 1.5, 30), getPoint(2, 1.5, 0));
  expect(result.heightM).toBeCloseTo(30, 6);
});

it('estimates more uncertainty for a base tapped from farther away', () => {
  const [top, camera] = [getPoint(0, 7.5, 0), getPoint(0, 1.5, 12)];
  expect(measureScene(top, camera).uncertaintyM).toBeGreaterThan(
    2 * measureScene(top, camera, getPoint(0, 1.5, 2)).uncertaintyM,
  );
});

it('estimates an uncertainty that covers a base tap 0.25 degrees off', () => {
  const camera = getPoint(0, 1.5, 8);
  const hitDistanceM = 1.5 / Math.tan(Math.atan2(1.5, 8) - (0.25 * Math.PI) / 180);
  const base = { position: getPoint(0, 0, 8 - hitDistanceM), cameraPosition: camera };
  const result = measureHeight(base, {
    origin: camera,
    direction: [0, 6, -8],
  }) as HeightMeasurement;
  expect(Math.abs(result.heightM - 7.5)).toBeLessThan(result.uncertaintyM);
});

it.each([
  ['tooSteep', getPoint(0, 7.5, 0), getPoint(0, 1.5, 2)],
  ['tooSteep', getPoint(0, 7.5, 0), getPoint(0, 1.5, 0)],
  ['tooFar', getPoint(0, 30, 0), getPoint(0, 1.5, 60)],
  ['offTarget', getPoint(4, 7.5, 0), getPoint(0, 1.5, 8)],
  ['offTarget', getPoint(0, 7.5, 16), getPoint(0, 1.5, 8)],
  ['belowBase', getPoint(0, -1, 0), getPoint(0, 1.5, 8)],
])('reports %s for a tap on %j from %j', (problem, target, camera) => {
  expect(measureScene(target, camera)).toEqual({ problem });
});

it('rounds an imperial measurement to whole inches', () => {
  expect(roundMeasurement(5.631, 'imperial')).toBe(5.6388);
});
