import { useTranslation } from 'react-i18next';
import { getBearingDegrees, getDistanceM, type Point } from '@/domain/geo/point';
import { formatDistance } from '@/domain/units/length';
import { useUnits } from '@/hooks/useUnits';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
/** Within the GPS error a bearing is noise. */
const MIN_BEARING_DISTANCE_M = 10;

/** Formats the way from one point to another, such as `400 m · NE 45°`. */
export function useDirectionText(): (from: Point, to: Point) => string {
  const { t } = useTranslation('map');
  const units = useUnits();
  return (from, to) => {
    const distanceM = getDistanceM(from, to);
    const distance = formatDistance(distanceM, units);
    if (distanceM < MIN_BEARING_DISTANCE_M) {
      return distance;
    }
    const bearingDegrees = Math.round(getBearingDegrees(from, to)) % 360;
    const compassPoint = COMPASS_POINTS[Math.round(bearingDegrees / 45)] ?? 'n';
    return `${distance} · ${t(`compass.${compassPoint}`)} ${bearingDegrees}°`;
  };
}
