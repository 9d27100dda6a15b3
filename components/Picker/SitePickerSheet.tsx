import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/Card/LinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { SearchField } from '@/components/List/SearchField';
import { Sheet } from '@/components/Overlay/Sheet';
import { EmptyState } from '@/components/State/EmptyState';
import { QueryView } from '@/components/State/QueryView';
import type { Site } from '@/domain/records/site';
import { useSiteCount } from '@/hooks/sites/useSiteCount';
import { useSiteList } from '@/hooks/sites/useSiteList';

type SitePickerSheetProps = {
  readonly title?: string;
  readonly onSelect: (site: Site) => void;
  /** Also called after `onSelect`. */
  readonly onClose: () => void;
};

// Its state is inside the sheet's portal, so that typed text is not rendered a frame late.
function SiteOptions({ onSelect }: Pick<SitePickerSheetProps, 'onSelect'>): ReactElement {
  const { t } = useTranslation('sites');
  const [search, setSearch] = useState('');
  const { query, loadMore } = useSiteList(search);
  const siteCount = useSiteCount(search) ?? 0;
  const emptyKey = search.trim() === '' ? 'empty' : 'noMatch';
  return (
    <>
      <SearchField label={t('search')} value={search} onChange={setSearch} />
      <QueryView query={query}>
        {(sites) =>
          sites.length === 0 ? (
            <EmptyState
              icon="business-outline"
              title={t(`${emptyKey}.title`)}
              message={t(`${emptyKey}.message`)}
            />
          ) : (
            <RowGroup>
              {sites.map((site) => (
                <LinkRow
                  key={site.id}
                  label={site.name}
                  detail={site.code}
                  onPress={() => onSelect(site)}
                />
              ))}
              {siteCount > sites.length && (
                <LinkRow variant="action" label={t('showMore')} onPress={loadMore} />
              )}
            </RowGroup>
          )
        }
      </QueryView>
    </>
  );
}

export function SitePickerSheet({ title, onSelect, onClose }: SitePickerSheetProps): ReactElement {
  const { t } = useTranslation('sites');

  function selectSite(site: Site): void {
    onSelect(site);
    onClose();
  }

  return (
    <Sheet isFullHeight title={title ?? t('choose')} onClose={onClose}>
      <SiteOptions onSelect={selectSite} />
    </Sheet>
  );
}
