import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '@/domain/geo/point';
import { planTileDownload } from '@/domain/map/tiles';
import { useDevice } from '@/hooks/useDevice';
import { useSession } from '@/hooks/useSession';
import { downloadTiles } from '@/services/map/download-tiles';
import { MAX_TILE_CACHE_BYTES, getTileDirectory, type TileSource } from '@/services/map/tile-cache';
import { showErrorToast, showSuccessToast } from '@/store/toasts';

export type TileDownload = {
  /** Null while no download runs. */
  readonly percent: number | null;
  readonly startDownload: (source: TileSource, points: readonly Point[]) => Promise<void>;
  readonly cancelDownload: () => void;
};

/** A download of the tiles around some points. Unmounting, as at sign-out, cancels it. */
export function useTileDownload(): TileDownload {
  const { t } = useTranslation('map');
  const { files } = useDevice();
  const { user } = useSession();
  const [abortController, setAbortController] = useState<AbortController | null>(null);
  const [percent, setPercent] = useState(0);
  useEffect(() => () => abortController?.abort(), [abortController]);

  async function startDownload(source: TileSource, points: readonly Point[]): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    setAbortController(controller);
    setPercent(0);
    try {
      const outcome = await downloadTiles({
        files,
        source,
        signal,
        tiles: planTileDownload(points),
        maxByteCount: MAX_TILE_CACHE_BYTES - (await files.getByteCount(getTileDirectory(user.id))),
        onProgress: (fraction) => !signal.aborted && setPercent(Math.floor(fraction * 100)),
      });
      if (outcome === 'completed') {
        showSuccessToast(t('tiles.outcome.completed'));
      } else if (outcome !== 'cancelled') {
        showErrorToast(t(`tiles.outcome.${outcome}`));
      }
    } finally {
      setAbortController((current) => (current === controller ? null : current));
    }
  }

  return {
    percent: abortController ? percent : null,
    startDownload,
    cancelDownload: () => setAbortController(null),
  };
}
