import {
  ASSET_TYPE_ICONS,
  JOB_STATUS_APPEARANCES,
  SEVERITY_APPEARANCES,
  type Appearance,
} from '@/constants/appearances';
import type { IconName } from '@/constants/icon-name';
import { FILLS, PALETTES } from '@/constants/theme';
import type { MapLayer, PinKind } from '@/domain/map/map-pin';

const GEOFENCE_FILL_ALPHA_HEX = '24';

export const GEOFENCE_COLORS = {
  strokeColor: PALETTES.light.icon,
  fillColor: `${PALETTES.light.icon}${GEOFENCE_FILL_ALPHA_HEX}`,
};
export const SURVEY_LINE_COLOR = FILLS.amber;

export const MARKER_Z_INDEXES = { position: 1, pin: 2, site: 3, selected: 4 } as const;

export const MAP_LAYER_ICONS: Record<MapLayer, IconName> = {
  site: 'business-outline',
  candidate: 'flag-outline',
  asset: 'cube-outline',
  violation: 'warning-outline',
};

export const NO_JOB_APPEARANCE: Appearance = { fill: 'grey', icon: 'business' };

export function getPinAppearance({ layer, variant }: PinKind): Appearance {
  switch (layer) {
    case 'site':
      return variant ? JOB_STATUS_APPEARANCES[variant] : NO_JOB_APPEARANCE;
    case 'candidate':
      return { fill: 'teal', icon: variant === 'primary' ? 'flag' : 'flag-outline' };
    case 'asset':
      return { fill: 'blue', icon: ASSET_TYPE_ICONS[variant] };
    case 'violation':
      return { fill: SEVERITY_APPEARANCES[variant].fill, icon: 'alert' };
  }
}
