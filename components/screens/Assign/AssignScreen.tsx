import { useId, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListControls } from '@/components/List/ListControls';
import { ListRow } from '@/components/List/ListRow';
import { QueryList } from '@/components/List/QueryList';
import { SearchField } from '@/components/List/SearchField';
import { AssignForm } from '@/components/screens/Assign/AssignForm';
import { SelectionBar } from '@/components/screens/Assign/SelectionBar';
import { SelectionScreen } from '@/components/screens/Assign/SelectionScreen';
import { NoSitesState } from '@/components/Site/NoSitesState';
import { EmptyState } from '@/components/State/EmptyState';
import { FirstSyncBanner } from '@/components/State/FirstSyncBanner';
import { StatusPill } from '@/components/Status/StatusPill';
import { JOB_TYPE_ICONS } from '@/constants/appearances';
import type { ImportedSite } from '@/domain/imports/protocol';
import { toComparisonKey } from '@/domain/records/fields';
import { useSelection } from '@/hooks/office/useSelection';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listAssignableSites, listSiteIds } from '@/services/queries/assignable-sites';

type AssignScreenProps = {
  /** Lists only these sites. It must not change while the screen is mounted. */
  readonly importedSites?: readonly ImportedSite[];
};

export function AssignScreen({ importedSites }: AssignScreenProps): ReactElement {
  const { t } = useTranslation(['office', 'sites', 'labels']);
  const selection = useSelection();
  const { selectedIds, setSelected } = selection;
  const [search, setSearch] = useState('');
  const codeKeys = useMemo(
    () => importedSites?.map(({ code }) => toComparisonKey(code)),
    [importedSites],
  );
  // Stands for `codeKeys` in the query keys, which are hashed on every render.
  const scopeId = useId();
  const { query, loadMore } = usePagedQuery({
    key: ['assignableSites', scopeId, search],
    entities: ['site', 'job'],
    query: (db, limit) => listAssignableSites(db, { search, codeKeys }, limit),
  });
  const matchingIds = useLocalQuery({
    key: ['siteIds', scopeId, search],
    entities: ['site'],
    query: (db) => listSiteIds(db, { search, codeKeys }),
  }).data;

  const noMatchState = (
    <EmptyState
      icon="search-outline"
      title={t('sites:noMatch.title')}
      message={t('sites:noMatch.message')}
    />
  );

  return (
    <SelectionScreen
      title={t('assign.title')}
      subtitle={importedSites && t('assign.importedSites')}
      selectedCount={selectedIds.size}
      form={<AssignForm selection={selection} />}
    >
      <ListControls>
        <FirstSyncBanner />
        <SearchField label={t('sites:search')} value={search} onChange={setSearch} />
        <SelectionBar selection={selection} matchingIds={matchingIds} />
      </ListControls>
      <QueryList
        query={query}
        extraData={selectedIds}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, name, code, unfinishedJobTypes } }) => (
          <ListRow
            title={name}
            subtitle={code}
            isChecked={selectedIds.has(id)}
            onPress={() => setSelected([id], !selectedIds.has(id))}
          >
            {unfinishedJobTypes.length > 0 &&
              unfinishedJobTypes.map((type) => (
                <StatusPill
                  key={type}
                  fill="slate"
                  icon={JOB_TYPE_ICONS[type]}
                  label={t('assign.openJob', { type: t(`labels:jobType.${type}`) })}
                />
              ))}
          </ListRow>
        )}
        onEndReached={loadMore}
        ListEmptyComponent={search === '' ? <NoSitesState /> : noMatchState}
      />
    </SelectionScreen>
  );
}
