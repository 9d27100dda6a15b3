import { Paths } from 'expo-file-system';
import type { ReactElement } from 'react';
import { UrlTile } from 'react-native-maps';
import type { MapTiles } from '@/services/device/map';

/** Android's tile provider mishandles a `file://` URI. */
function toAbsolutePath(path: string): string {
  return decodeURIComponent(Paths.join(Paths.document, path).replace('file://', ''));
}

export function NativeTiles({ urlTemplate, cachePath, isOffline }: MapTiles): ReactElement {
  return (
    <UrlTile
      urlTemplate={urlTemplate}
      tileCachePath={toAbsolutePath(cachePath)}
      offlineMode={isOffline}
      zIndex={-1}
    />
  );
}
