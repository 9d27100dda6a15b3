import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { MAP_LAYERS, type MapPin } from '@/domain/map/map-pin';
import { PinIndex } from '@/domain/map/pin-index';
import type { MapPreferences } from '@/hooks/map/useMapPreferences';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { PIN_ENTITIES, loadPins } from '@/services/queries/map-pins';
import type { LocalQueryMeta } from '@/store/query-client';

type PinStatus = 'ready' | 'loading' | 'failed' | 'noSites' | 'noLayers';

type LayerResults = {
  /** In the order of `MAP_LAYERS`. */
  readonly layerIndexes: readonly (PinIndex<MapPin> | undefined)[];
  readonly isError: boolean;
};

type PinIndexes = { readonly indexes: readonly PinIndex<MapPin>[]; readonly status: PinStatus };

function combineResults(results: UseQueryResult<PinIndex<MapPin>>[]): LayerResults {
  return {
    layerIndexes: results.map(({ data }) => data),
    isError: results.some(({ isError }) => isError),
  };
}

/**
 * The indexes of the layers that are on. Every layer stays loaded, so a toggle reads nothing. A
 * change reloads only the layers that it affects, and only once the screen is focused.
 */
export function usePinIndexes(preferences: MapPreferences): PinIndexes {
  const { store } = useSession();
  const isFocused = useIsFocused();
  const hasCompletedFirstSync = useSyncStatus((status) => status.hasCompletedFirstSync);
  const { layerIndexes, isError } = useQueries({
    queries: MAP_LAYERS.map((layer) => ({
      queryKey: ['pinIndex', layer],
      queryFn: async ({ signal }: { readonly signal: AbortSignal }) =>
        new PinIndex(await loadPins(store.db, layer, signal)),
      meta: { topics: PIN_ENTITIES[layer] } satisfies LocalQueryMeta,
      staleTime: Infinity,
      enabled: isFocused,
    })),
    combine: combineResults,
  });
  const indexes = useMemo(
    () => MAP_LAYERS.flatMap((layer, rank) => (preferences[layer] && layerIndexes[rank]) || []),
    [layerIndexes, preferences],
  );

  function getStatus(): PinStatus {
    if (isError) {
      return 'failed';
    }
    if (!hasCompletedFirstSync || layerIndexes.includes(undefined)) {
      return 'loading';
    }
    if (layerIndexes.every((index) => index?.pins.length === 0)) {
      return 'noSites';
    }
    return indexes.length === 0 ? 'noLayers' : 'ready';
  }

  return { indexes, status: getStatus() };
}
