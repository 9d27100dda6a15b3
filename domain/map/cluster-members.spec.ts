import { describe, expect, it } from 'vitest';
import { offsetPoint } from '@/domain/geo/point';
import { findExpansionRegion, findRepresentativePin } from '@/domain/map/cluster-members';
import { clusterPins } from '@/domain/map/cluster-pins';
import { MAP_LAYERS } from '@/domain/map/map-pin';
import { PinIndex } from '@/domain/map/pin-index';
import { countSiteStatuses } from '@/domain/map/site-statuses';
import { fitRegion, toViewport } from '@/domain/map/viewport';

const ORIGIN = { lat: 39.7525, lng: -104.995 };
const SIZE = { width: 390, height: 780 };
const OVERVIEW = toViewport(fitRegion([ORIGIN], 5000), SIZE);

const buildPin = (layer, eastM = 0) => ({ layer, ...offsetPoint(ORIGIN, eastM, 0) });

function buildClusters(pins, viewport = OVERVIEW) {
  const indexes = MAP_LAYERS.map(
    (layer) => new PinIndex(pins.filter((pin) => pin.layer === layer)),
  );
  return clusterPins(indexes, viewport);
}

describe('findRepresentativePin', () => {
  it('returns the only site among pins of other layers', () => {
    const site = buildPin('site');
    const [cluster] = buildClusters([buildPin('asset', -20), site, buildPin('candidate')]);
    expect(findRepresentativePin(cluster)).toBe(site);
  });

  it.each([
    ['site', 'site'],
    ['candidate', 'asset'],
  ])('returns null for the layers %s and %s', (...layers) => {
    const [cluster] = buildClusters(layers.map((layer) => buildPin(layer)));
    expect(findRepresentativePin(cluster)).toBeNull();
  });
});

describe('findExpansionRegion', () => {
  it.each([10, 100, 1000])('separates two pins that are %i m apart', (distanceM) => {
    const pins = [buildPin('asset'), buildPin('asset', distanceM)];
    const region = findExpansionRegion(buildClusters(pins)[0], OVERVIEW);
    expect(buildClusters(pins, toViewport(region, SIZE))).toHaveLength(2);
  });

  it('returns null for pins at one spot', () => {
    const [cluster] = buildClusters([buildPin('asset'), buildPin('asset', 1)]);
    expect(findExpansionRegion(cluster, OVERVIEW)).toBeNull();
  });

  it('returns null at the highest zoom', () => {
    const [cluster] = buildClusters([buildPin('asset'), buildPin('asset', 10)]);
    expect(findExpansionRegion(cluster, toViewport(fitRegion([ORIGIN], 20), SIZE))).toBeNull();
  });
});

describe('countSiteStatuses', () => {
  it('counts only the sites that have a job', () => {
    const sites = ['assigned', 'returned', 'assigned', null].map((variant) => ({
      ...buildPin('site'),
      variant,
    }));
    const [cluster] = buildClusters([...sites, { ...buildPin('asset'), variant: 'radio' }]);
    expect(countSiteStatuses(cluster)).toEqual({ assigned: 2, returned: 1 });
  });
});
