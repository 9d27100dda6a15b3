import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetRow } from '@/components/Asset/AssetRow';
import { Divider } from '@/components/Card/Divider';
import { SwitchRow } from '@/components/Card/SwitchRow';
import { RowList } from '@/components/List/RowList';
import { EmptyState } from '@/components/State/EmptyState';
import { QueryView } from '@/components/State/QueryView';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listSiteAssets } from '@/services/queries/assets';

type SiteAssetsProps = { readonly siteId: string; readonly jobId?: string };

export function SiteAssets({ siteId, jobId }: SiteAssetsProps): ReactElement {
  const { t } = useTranslation('assets');
  const [showsDecommissioned, setShowsDecommissioned] = useState(false);
  const query = useLocalQuery({
    key: ['siteAssets', siteId],
    entities: ['asset'],
    query: (db) => listSiteAssets(db, siteId),
  });
  const allAssets = query.data ?? [];
  const currentAssets = allAssets.filter(({ status }) => status !== 'decommissioned');
  const decommissionedAssets = allAssets.filter(({ status }) => status === 'decommissioned');
  return (
    <QueryView query={query}>
      {() => (
        <RowList
          data={showsDecommissioned ? [...decommissionedAssets, ...currentAssets] : currentAssets}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <AssetRow asset={item} jobId={jobId} />}
          ListHeaderComponent={
            decommissionedAssets.length === 0 ? null : (
              <>
                <SwitchRow
                  label={t('list.showDecommissioned', { total: decommissionedAssets.length })}
                  value={showsDecommissioned}
                  onChange={setShowsDecommissioned}
                />
                <Divider />
              </>
            )
          }
          ListEmptyComponent={
            <EmptyState
              icon="cube-outline"
              title={t('list.empty.title')}
              message={t('list.empty.message')}
            />
          }
        />
      )}
    </QueryView>
  );
}
