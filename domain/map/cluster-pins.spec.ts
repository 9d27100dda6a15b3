import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { offsetPoint } from '@/domain/geo/point';
import { listClusterPins } from '@/domain/map/cluster-members';
import { MARKER_SPACING_PX, clusterPins } from '@/domain/map/cluster-pins';
import { fromMercator, toMercatorX, toMercatorY, wrapLng } from '@/domain/map/mercator';
import { PinIndex } from '@/domain/map/pin-index';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 150 };
const DENVER = { lat: 39.7525, lng: -104.995 };

function buildViewport({ lat, lng }, zoom) {
  const center = { x: toMercatorX(lng), y: toMercatorY(lat) };
  return { ...center, width: 400, height: 800, worldSizePx: 256 * 2 ** zoom };
}

/** The position of `point` in pixels from the centre of `viewport`. */
function getPixelOffset({ lat, lng }, { x, y, worldSizePx }) {
  return {
    x: (wrapLng(lng - fromMercator(x, y).lng) / 360) * worldSizePx,
    y: (toMercatorY(lat) - y) * worldSizePx,
  };
}

function isInView(point, viewport, marginPx = 0) {
  const { x, y } = getPixelOffset(point, viewport);
  return (
    Math.abs(x) <= viewport.width / 2 + marginPx && Math.abs(y) <= viewport.height / 2 + marginPx
  );
}

const pixelOffsets = fc.tuple(
  fc.integer({ min: -500, max: 500 }),
  fc.integer({ min: -700, max: 700 }),
);

/** Up to four layers of pins in and around a view, which often spans the antimeridian. */
const scenes = fc
  .record({
    lat: fc.integer({ min: -60, max: 60 }),
    lng: fc.oneof(fc.constantFrom(-180, 180), fc.double({ min: -180, max: 180, noNaN: true })),
    zoom: fc.integer({ min: 30, max: 215 }).map((tenths) => tenths / 10),
    layers: fc.array(fc.array(pixelOffsets, { maxLength: 150, size: 'max' }), { maxLength: 4 }),
  })
  .map(({ layers, zoom, ...center }) => {
    const viewport = buildViewport(center, zoom);
    const layerPins = layers.map((offsets) =>
      offsets.map(([x, y]) =>
        fromMercator(viewport.x + x / viewport.worldSizePx, viewport.y + y / viewport.worldSizePx),
      ),
    );
    const clusters = clusterPins(
      layerPins.map((pins) => new PinIndex(pins)),
      viewport,
    );
    return { viewport, clusters, pins: layerPins.flat() };
  });

function checkScenes(check) {
  fc.assert(
    fc.property(scenes, (scene) => void check(scene)),
    PROPERTY_OPTIONS,
  );
}

describe('clusterPins', () => {
  it('includes every pin in view', () => {
    checkScenes(({ viewport, clusters, pins }) => {
      const members = new Set(clusters.flatMap(listClusterPins));
      expect(pins.filter((pin) => isInView(pin, viewport) && !members.has(pin))).toEqual([]);
    });
  });

  it('counts each pin once', () => {
    checkScenes(({ clusters }) => {
      const totalCount = clusters.reduce((sum, { pinCount }) => sum + pinCount, 0);
      expect(new Set(clusters.flatMap(listClusterPins)).size).toBe(totalCount);
    });
  });

  it('omits the pins that are more than a cell outside the view', () => {
    checkScenes(({ viewport, clusters }) => {
      const members = clusters.flatMap(listClusterPins);
      expect(members.filter((pin) => !isInView(pin, viewport, 145))).toEqual([]);
    });
  });

  it('omits a lone pin whose marker is outside the view', () => {
    checkScenes(({ viewport, clusters }) => {
      const lonePins = clusters.filter(({ pinCount }) => pinCount === 1);
      const marginPx = MARKER_SPACING_PX / 2 + 0.01;
      expect(lonePins.filter((pin) => !isInView(pin, viewport, marginPx))).toEqual([]);
    });
  });

  it('keeps markers apart', () => {
    checkScenes(({ viewport, clusters }) => {
      const offsets = clusters.map((cluster) => getPixelOffset(cluster, viewport));
      const distances = offsets.flatMap((first, index) =>
        offsets.slice(index + 1).map(({ x, y }) => Math.hypot(x - first.x, y - first.y)),
      );
      expect(Math.min(...distances)).toBeGreaterThan(MARKER_SPACING_PX - 0.01);
    });
  });

  it('counts each pin once in a view that is wider than the world', () => {
    const pins = [-90, 0, 90].flatMap((lat) =>
      [-180, -90, 0, 90, 180].map((lng) => ({ lat, lng })),
    );
    const clusters = clusterPins([new PinIndex(pins)], buildViewport(DENVER, 0));
    expect(clusters.flatMap(listClusterPins)).toHaveLength(pins.length);
  });

  it('merges neighbours across the antimeridian at their midpoint', () => {
    const index = new PinIndex([179.999, -179.997].map((lng) => ({ lat: -17, lng })));
    expect(clusterPins([index], buildViewport({ lat: -17, lng: 179.99 }, 10))).toMatchObject([
      { pinCount: 2, lng: expect.closeTo(-179.999, 6) },
    ]);
  });

  it('keeps coincident pins in one cluster at the highest zoom', () => {
    const index = new PinIndex(Array.from({ length: 5000 }, () => DENVER));
    expect(clusterPins([index], buildViewport(DENVER, 23)).map(({ pinCount }) => pinCount)).toEqual(
      [5000],
    );
  });

  it('places a cluster at the pins of its earliest index', () => {
    const indexes = [new PinIndex([DENVER]), new PinIndex([offsetPoint(DENVER, 30, 30)])];
    expect(clusterPins(indexes, buildViewport(DENVER, 14))).toMatchObject([
      { pinCount: 2, lat: expect.closeTo(DENVER.lat, 7), lng: expect.closeTo(DENVER.lng, 7) },
    ]);
  });
});
