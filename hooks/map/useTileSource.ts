import { useOrg } from '@/hooks/useOrg';
import { useSession } from '@/hooks/useSession';
import { getTileSource, type TileSource } from '@/services/map/tile-cache';

/** Null unless an admin has named a tile server. */
export function useTileSource(): TileSource | null {
  const { user } = useSession();
  const urlTemplate = useOrg()?.tileUrlTemplate;
  return urlTemplate ? getTileSource(user.id, urlTemplate) : null;
}
