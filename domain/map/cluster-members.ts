import { getDistanceM, type Point } from '@/domain/geo/point';
import type { Region } from '@/domain/geo/region';
import type { Cluster, PinRange } from '@/domain/map/cluster-pins';
import type { MapPin } from '@/domain/map/map-pin';
import { fitRegion, getZoom, toViewport, type Viewport } from '@/domain/map/viewport';

/** Pins this close to their marker would still overlap at the highest zoom. */
const SAME_SPOT_RADIUS_M = 4;
/** A zoom that every base map reaches. */
const MAX_EXPANSION_ZOOM = 18.5;
const MIN_EXPANSION_RADIUS_M = 12;

export function getAnchorPin<Pin extends Point>({ firstRange }: Cluster<Pin>): Pin {
  return firstRange.index.getPin(firstRange.start);
}

/**
 * The pin that `cluster` is drawn as: its only pin, or its only site. A site nearly always shares
 * its point with a candidate, and its status must still show.
 */
export function findRepresentativePin(cluster: Cluster<MapPin>): MapPin | null {
  const pin = getAnchorPin(cluster);
  return cluster.pinCount === 1 || (cluster.anchorCount === 1 && pin.layer === 'site') ? pin : null;
}

/** The pins of `cluster`, starting with `getAnchorPin(cluster)`. */
export function listClusterPins<Pin extends Point>(cluster: Cluster<Pin>): Pin[] {
  const pins: Pin[] = [];
  for (let range: PinRange<Pin> | null = cluster.firstRange; range; range = range.next) {
    for (let position = range.start; position < range.end; position += 1) {
      pins.push(range.index.getPin(position));
    }
  }
  return pins;
}

/** The region that spreads `cluster` out, or null if zooming cannot separate its pins. */
export function findExpansionRegion(cluster: Cluster<Point>, viewport: Viewport): Region | null {
  const pins = listClusterPins(cluster);
  if (
    getZoom(viewport) >= MAX_EXPANSION_ZOOM ||
    pins.every((pin) => getDistanceM(cluster, pin) < SAME_SPOT_RADIUS_M)
  ) {
    return null;
  }
  const region = fitRegion(pins, MIN_EXPANSION_RADIUS_M);
  // On a small map a padded cluster can fill the view, and a tap must still zoom in by a level.
  const zoomFactor = toViewport(region, viewport).worldSizePx / viewport.worldSizePx;
  const spanFactor = Math.min(1, zoomFactor / 2);
  return {
    ...region,
    latDelta: region.latDelta * spanFactor,
    lngDelta: region.lngDelta * spanFactor,
  };
}
