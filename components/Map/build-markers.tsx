import type { TFunction } from 'i18next';
import { ClusterSymbol } from '@/components/Map/ClusterSymbol';
import { PinSymbol, type PinSymbolProps } from '@/components/Map/PinSymbol';
import { POSITION_SYMBOL_SIZE_PX, PositionSymbol } from '@/components/Map/PositionSymbol';
import { MARKER_Z_INDEXES, getPinAppearance } from '@/constants/map-style';
import { TOUCH_TARGET } from '@/constants/theme';
import { getPlannedPoint, toPoint, type Point } from '@/domain/geo/point';
import { findRepresentativePin, getAnchorPin } from '@/domain/map/cluster-members';
import type { Cluster } from '@/domain/map/cluster-pins';
import type { MapPin } from '@/domain/map/map-pin';
import { countSiteStatuses } from '@/domain/map/site-statuses';
import type { Candidate } from '@/domain/records/candidate';
import type { Site } from '@/domain/records/site';
import type { MapMarker } from '@/services/device/map';

export function buildPinMarker(
  id: string,
  point: Point,
  accessibilityLabel: string,
  symbol: PinSymbolProps,
): MapMarker {
  const { layer, fill, icon, extraCount, isSelected } = symbol;
  const restingZIndex = layer === 'site' ? MARKER_Z_INDEXES.site : MARKER_Z_INDEXES.pin;
  return {
    key: [id, fill, icon, extraCount, isSelected].join(':'),
    point,
    accessibilityLabel,
    content: <PinSymbol {...symbol} />,
    sizePx: TOUCH_TARGET,
    zIndex: isSelected ? MARKER_Z_INDEXES.selected : restingZIndex,
  };
}

export function buildPositionMarker(point: Point, t: TFunction<'map'>): MapMarker {
  return {
    key: 'position',
    point,
    accessibilityLabel: t('yourPosition'),
    content: <PositionSymbol />,
    sizePx: POSITION_SYMBOL_SIZE_PX,
    zIndex: MARKER_Z_INDEXES.position,
  };
}

/** Unclustered markers for a map of one site. */
export function buildSiteMarkers(
  site: Site,
  candidates: readonly Candidate[],
  t: TFunction<'map'>,
): MapMarker[] {
  const { id, name } = site;
  const pins: MapPin[] = [
    { id, name, layer: 'site', variant: null, ...getPlannedPoint(site) },
    ...candidates.map((candidate): MapPin => ({
      id: candidate.id,
      name,
      layer: 'candidate',
      variant: candidate.kind,
      ...(toPoint(candidate.surveyedLat, candidate.surveyedLng) ?? getPlannedPoint(candidate)),
    })),
  ];
  return pins.map((pin) =>
    buildPinMarker(pin.id, pin, t(`pin.${pin.layer}`, { name }), {
      ...getPinAppearance(pin),
      // Grey would mean that the site has no job.
      ...(pin.layer === 'site' && { fill: 'blue' }),
      layer: pin.layer,
    }),
  );
}

export function buildClusterMarker(
  cluster: Cluster<MapPin>,
  selectedPinId: string | undefined,
  t: TFunction<'map'>,
): MapMarker {
  const { pinCount } = cluster;
  const pin = findRepresentativePin(cluster);
  if (!pin) {
    const statusCounts = countSiteStatuses(cluster);
    return {
      key: `cluster:${getAnchorPin(cluster).id}:${pinCount}:${JSON.stringify(statusCounts)}`,
      point: cluster,
      accessibilityLabel: t('cluster', { count: pinCount }),
      content: <ClusterSymbol pinCount={pinCount} statusCounts={statusCounts} />,
      sizePx: TOUCH_TARGET,
      zIndex: MARKER_Z_INDEXES.pin,
    };
  }
  const extraCount = pinCount - 1;
  const pinLabel = t(`pin.${pin.layer}`, { name: pin.name });
  const label = extraCount > 0 ? `${pinLabel}, ${t('moreHere', { count: extraCount })}` : pinLabel;
  return buildPinMarker(pin.id, pin, label, {
    ...getPinAppearance(pin),
    layer: pin.layer,
    extraCount,
    isSelected: pin.id === selectedPinId,
  });
}
