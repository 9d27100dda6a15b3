import { getDistanceM, type Point } from '@/domain/geo/point';
import type { ImportProblemCode } from '@/domain/imports/problems';

const REGION_RADIUS_M = 1_000_000;
const MIN_UNUSUAL_DISTANCE_M = 500_000;
/** How many times nearer to the other sites a corrected point must be than the point as written. */
const MIN_DISTANCE_RATIO = 4;
const MAX_SAMPLE_SIZE = 500;
/** Almost no network is built outside these latitudes. */
const MIN_USUAL_LAT = -56;
const MAX_USUAL_LAT = 72;

export function isUsualLatitude(degrees: number): boolean {
  return degrees >= MIN_USUAL_LAT && degrees <= MAX_USUAL_LAT;
}

function getMedian(values: number[]): number {
  return values.sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

/** The centre of the region that holds most of `points`, or null if no region does. */
export function findRegionCenter(points: readonly Point[]): Point | null {
  const step = Math.ceil(points.length / MAX_SAMPLE_SIZE);
  const sample = points.filter((_, index) => index % step === 0);
  const center = {
    lat: getMedian(sample.map(({ lat }) => lat)),
    lng: getMedian(sample.map(({ lng }) => lng)),
  };
  const nearbyPoints = sample.filter((point) => getDistanceM(point, center) <= REGION_RADIUS_M);
  return nearbyPoints.length > sample.length / 2 ? center : null;
}

/** Detects a valid position that is more likely a mistake. `center` is that of the other sites. */
export function findUnusualPosition(point: Point, center: Point | null): ImportProblemCode | null {
  const distanceM = center ? getDistanceM(point, center) : Infinity;
  if (distanceM < MIN_UNUSUAL_DISTANCE_M) {
    return null;
  }
  const maxDistanceM = Math.min(REGION_RADIUS_M, distanceM / MIN_DISTANCE_RATIO);
  const isNearCenter = (lat: number, lng: number): boolean =>
    center !== null && getDistanceM({ lat, lng }, center) <= maxDistanceM;

  const { lat, lng } = point;
  if (isUsualLatitude(lng) && (!isUsualLatitude(lat) || isNearCenter(lng, lat))) {
    return 'row_looks_swapped';
  }
  const south = -Math.abs(lat);
  const west = -Math.abs(lng);
  return isNearCenter(lat, west) || isNearCenter(south, lng) || isNearCenter(south, west)
    ? 'minus_looks_missing'
    : null;
}
