import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { LinkRow } from '@/components/Card/LinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { ProgressBar } from '@/components/Status/ProgressBar';
import { AppText } from '@/components/Text/AppText';
import { useTileCache } from '@/hooks/map/useTileCache';
import type { TileDownload } from '@/hooks/map/useTileDownload';
import { useTileSource } from '@/hooks/map/useTileSource';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { MAX_TILE_CACHE_BYTES } from '@/services/map/tile-cache';
import { listOpenJobPoints } from '@/services/queries/map-sites';
import { confirmAction } from '@/store/dialog-store';
import { formatByteCount } from '@/utils/format-byte-count';

type OfflineTilesProps = { readonly download: TileDownload };

function DownloadRow({ download }: OfflineTilesProps): ReactElement | null {
  const { t } = useTranslation('map');
  const { user } = useSession();
  const source = useTileSource();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const { data: points } = useLocalQuery({
    key: ['openJobPoints', user.id],
    entities: ['job', 'site'],
    query: (db) => listOpenJobPoints(db, user.id),
  });
  const { percent, startDownload, cancelDownload } = download;

  if (percent !== null) {
    return (
      <Card>
        <AppText variant="bodyStrong">{t('tiles.progress', { percent })}</AppText>
        <ProgressBar label={t('tiles.title')} fraction={percent / 100} />
        <Button variant="secondary" label={t('tiles.cancel')} onPress={cancelDownload} />
      </Card>
    );
  }
  if (!points) {
    return null;
  }
  if (!source || !isOnline || points.length === 0) {
    const reason = isOnline ? 'noJobs' : 'needsSignal';
    return (
      <Card>
        <AppText color="secondary">{t(`tiles.${source ? reason : 'noServer'}`)}</AppText>
      </Card>
    );
  }
  return (
    <LinkRow
      variant="action"
      icon="download-outline"
      label={t('tiles.download')}
      detail={t('tiles.siteCount', { count: points.length })}
      onPress={() => startDownload(source, points)}
    />
  );
}

export function OfflineTilesSection({ download }: OfflineTilesProps): ReactElement {
  const { t } = useTranslation('map');
  const isIdle = download.percent === null;
  const { byteCount, clearTiles } = useTileCache(isIdle);

  async function confirmClear(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('tiles.clearTitle'),
      message: t('tiles.clearMessage'),
      confirmLabel: t('tiles.clearConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await clearTiles();
    }
  }

  return (
    <Section title={t('tiles.title')}>
      <RowGroup>
        <DownloadRow download={download} />
        {isIdle && byteCount > 0 && (
          <LinkRow
            variant="destructive"
            icon="trash-outline"
            label={t('tiles.clear')}
            detail={t('tiles.usage', {
              size: formatByteCount(byteCount),
              limit: formatByteCount(MAX_TILE_CACHE_BYTES),
            })}
            onPress={confirmClear}
          />
        )}
      </RowGroup>
    </Section>
  );
}
