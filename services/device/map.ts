import type { ComponentType, ReactElement, Ref } from 'react';
import type { Point } from '@/domain/geo/point';
import type { Region } from '@/domain/geo/region';

export type MapMarker = {
  /** Changes whenever `content` looks different: the native map draws a marker only once. */
  readonly key: string;
  readonly point: Point;
  readonly accessibilityLabel: string;
  /** A square view, `sizePx` wide, centred on `point`. */
  readonly content: ReactElement;
  readonly sizePx: number;
  readonly zIndex: number;
  readonly onPress?: () => void;
};

export type MapCircle = {
  readonly key: string;
  readonly center: Point;
  readonly radiusM: number;
  readonly strokeColor: string;
  readonly fillColor: string;
};

export type MapLine = {
  readonly key: string;
  readonly points: readonly Point[];
  readonly color: string;
};

export type MapTiles = {
  readonly urlTemplate: string;
  /** A `FileService` path under which tiles are stored as `{z}/{x}/{y}`. */
  readonly cachePath: string;
  readonly isOffline: boolean;
};

export type MapHandle = { moveTo(region: Region): void };

export type MapViewProps = {
  readonly ref?: Ref<MapHandle>;
  readonly initialRegion: Region;
  readonly baseLayer: 'standard' | 'satellite';
  readonly tiles: MapTiles | null;
  readonly markers: readonly MapMarker[];
  readonly circles: readonly MapCircle[];
  readonly lines: readonly MapLine[];
  readonly isInteractive: boolean;
  /** Called when a pan or zoom ends. */
  readonly onRegionChange?: (region: Region) => void;
  /** Called for a press that is not on a marker. */
  readonly onPress?: (point: Point) => void;
};

export type MapService = {
  /** False in an Android build without a Google Maps key, where mounting `View` crashes. */
  readonly isAvailable: boolean;
  /** Fills its parent. */
  readonly View: ComponentType<MapViewProps>;
};
