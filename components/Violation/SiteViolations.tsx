import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/Card/Divider';
import { SwitchRow } from '@/components/Card/SwitchRow';
import { RowList } from '@/components/List/RowList';
import { EmptyState } from '@/components/State/EmptyState';
import { QueryView } from '@/components/State/QueryView';
import { ViolationRow } from '@/components/Violation/ViolationRow';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listSiteViolations } from '@/services/queries/violations';

export function SiteViolations({ siteId }: { readonly siteId: string }): ReactElement {
  const { t } = useTranslation('violations');
  const [showsVoided, setShowsVoided] = useState(false);
  const query = useLocalQuery({
    key: ['siteViolations', siteId],
    entities: ['violation'],
    query: (db) => listSiteViolations(db, siteId),
  });
  const allViolations = query.data ?? [];
  const openViolations = allViolations.filter(({ voidReason }) => voidReason === null);
  const voidedCount = allViolations.length - openViolations.length;
  return (
    <QueryView query={query}>
      {() => (
        <RowList
          data={showsVoided ? allViolations : openViolations}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ViolationRow violation={item} />}
          ListHeaderComponent={
            voidedCount === 0 ? null : (
              <>
                <SwitchRow
                  label={t('showVoided', { total: voidedCount })}
                  value={showsVoided}
                  onChange={setShowsVoided}
                />
                <Divider />
              </>
            )
          }
          ListEmptyComponent={
            <EmptyState
              icon="shield-checkmark-outline"
              title={t('empty.title')}
              message={t('empty.message')}
            />
          }
        />
      )}
    </QueryView>
  );
}
