import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetRow } from '@/components/Asset/AssetRow';
import { Screen } from '@/components/Layout/Screen';
import { ListControls } from '@/components/List/ListControls';
import { QueryList } from '@/components/List/QueryList';
import { SearchField } from '@/components/List/SearchField';
import { EmptyState } from '@/components/State/EmptyState';
import { FirstSyncBanner } from '@/components/State/FirstSyncBanner';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { searchAssets } from '@/services/queries/asset-search';

export function AssetSearchScreen(): ReactElement {
  const { t } = useTranslation('assets');
  const [search, setSearch] = useState('');
  const { query, loadMore } = usePagedQuery({
    key: ['assetSearch', search],
    entities: ['asset', 'wifiDetail', 'site'],
    query: (db, limit) => searchAssets(db, search, limit),
  });
  const emptyKey = search.trim() === '' ? 'blank' : 'noMatch';
  return (
    <Screen title={t('search.title')}>
      <ListControls>
        <SearchField label={t('search.field')} value={search} onChange={setSearch} />
        <FirstSyncBanner />
      </ListControls>
      <QueryList
        query={query}
        keyExtractor={({ asset }) => asset.id}
        renderItem={({ item }) => <AssetRow {...item} />}
        onEndReached={loadMore}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t(`search.${emptyKey}.title`)}
            message={t(`search.${emptyKey}.message`)}
          />
        }
      />
    </Screen>
  );
}
