import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '@/hooks/useDevice';
import { useSession } from '@/hooks/useSession';
import { getTileDirectory } from '@/services/map/tile-cache';

/** The first element of the key of each query that reads the tile cache. */
export const TILE_CACHE_KEY = 'tileCache';

type TileCache = { readonly byteCount: number; readonly clearTiles: () => Promise<void> };

/** The size is measured again each time `isEnabled` becomes true. */
export function useTileCache(isEnabled: boolean): TileCache {
  const { files } = useDevice();
  const queryClient = useQueryClient();
  const directory = getTileDirectory(useSession().user.id);
  const { data: byteCount = 0 } = useQuery({
    queryKey: [TILE_CACHE_KEY, directory],
    queryFn: () => files.getByteCount(directory),
    enabled: isEnabled,
  });

  async function clearTiles(): Promise<void> {
    await files.remove(directory);
    await queryClient.invalidateQueries({ queryKey: [TILE_CACHE_KEY] });
  }

  return { byteCount, clearTiles };
}
