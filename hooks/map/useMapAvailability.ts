import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Point } from '@/domain/geo/point';
import { MAX_DOWNLOAD_ZOOM } from '@/domain/map/tiles';
import { TILE_CACHE_KEY } from '@/hooks/map/useTileCache';
import { useTileSource } from '@/hooks/map/useTileSource';
import { useDevice } from '@/hooks/useDevice';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { hasCachedTile } from '@/services/map/tile-cache';

/** `offline` has no cached tiles. `unsupported` is a build that cannot mount a map. */
export type MapUnavailableReason = 'offline' | 'unsupported';

/** Whether a map can be drawn at `point` and `zoom`, or anywhere at all if `point` is null. */
export function useMapAvailability(
  point: Point | null,
  zoom = MAX_DOWNLOAD_ZOOM,
): 'available' | MapUnavailableReason {
  const { map, files } = useDevice();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const cachePath = useTileSource()?.cachePath;
  const { data: hasTiles, isError } = useQuery({
    queryKey: [TILE_CACHE_KEY, cachePath, isOnline, point?.lat, point?.lng, zoom],
    async queryFn() {
      if (isOnline || !cachePath) {
        return isOnline;
      }
      return point
        ? hasCachedTile(files, cachePath, point, zoom)
        : (await files.getByteCount(cachePath)) > 0;
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (!map.isAvailable) {
    return 'unsupported';
  }
  return !isOnline && (hasTiles === false || isError) ? 'offline' : 'available';
}
