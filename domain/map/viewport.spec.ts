import { describe, expect, it } from 'vitest';
import { fitRegion, getZoom, toViewport } from '@/domain/map/viewport';

describe('fitRegion', () => {
  it('spans the antimeridian when that is narrower', () => {
    const region = fitRegion(
      [179, -177].map((lng) => ({ lat: 0, lng })),
      0,
      1,
    );
    expect(region).toMatchObject({ lng: -179, lngDelta: 4 });
  });

  it('spans the minimum radius around a single point', () => {
    expect(fitRegion([{ lat: 60, lng: 10 }], 1112, 1)).toMatchObject({
      latDelta: expect.closeTo(0.02, 4),
      lngDelta: expect.closeTo(0.04, 4),
    });
  });

  it('does not extend past a pole', () => {
    const { lat, latDelta } = fitRegion(
      [90, 0].map((lat) => ({ lat, lng: 0 })),
      300,
    );
    expect(lat + latDelta / 2).toBeLessThanOrEqual(90);
  });
});

describe('toViewport', () => {
  it('takes the zoom from the side that limits the region', () => {
    const region = { lat: 0, lng: 0, latDelta: 0.01, lngDelta: 360 / 2 ** 10 };
    expect(getZoom(toViewport(region, { width: 512, height: 512 }))).toBe(11);
  });
});
