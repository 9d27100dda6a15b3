import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { Screen } from '@/components/Layout/Screen';
import { ListControls } from '@/components/List/ListControls';
import { QueryList } from '@/components/List/QueryList';
import { SearchField } from '@/components/List/SearchField';
import { NoSitesState } from '@/components/Site/NoSitesState';
import { EmptyState } from '@/components/State/EmptyState';
import { FirstSyncBanner } from '@/components/State/FirstSyncBanner';
import { isOfficeRole } from '@/domain/records/user';
import { useRecentPosition } from '@/hooks/location/useRecentPosition';
import { useSiteCount } from '@/hooks/sites/useSiteCount';
import { useSiteList } from '@/hooks/sites/useSiteList';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { SiteRow } from '@/components/screens/Sites/SiteRow';

export function SitesScreen(): ReactElement {
  const { t } = useTranslation(['sites', 'common']);
  const { user } = useSession();
  const [search, setSearch] = useState('');
  const { query, loadMore } = useSiteList(search);
  const position = useRecentPosition();
  const hasCompletedFirstSync = useSyncStatus((status) => status.hasCompletedFirstSync);
  const hasSites = useSiteCount() !== 0;
  const hasOfficeActions = isOfficeRole(user.role) && hasSites;

  const importButton = (
    <Button
      variant="link"
      icon="document-attach-outline"
      label={t('import')}
      onPress={() => router.navigate('/office/import')}
    />
  );
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="people-outline"
        label={t('assign')}
        onPress={() => router.navigate('/office/assign')}
      />
      <Button
        icon="add"
        label={t('newSite')}
        onPress={() => router.navigate('/office/site-editor')}
      />
    </ButtonRow>
  );
  const emptyState = hasSites ? (
    <EmptyState icon="search-outline" title={t('noMatch.title')} message={t('noMatch.message')} />
  ) : (
    <NoSitesState />
  );

  return (
    <Screen
      isTab
      title={t('common:tabs.sites')}
      actions={hasOfficeActions && importButton}
      footer={hasOfficeActions && footer}
    >
      <ListControls>
        <FirstSyncBanner />
        {hasSites && <SearchField label={t('search')} value={search} onChange={setSearch} />}
      </ListControls>
      <QueryList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SiteRow site={item} position={position} />}
        onEndReached={loadMore}
        ListEmptyComponent={hasCompletedFirstSync ? emptyState : null}
      />
    </Screen>
  );
}
