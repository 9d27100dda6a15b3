import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { AssignScreen } from '@/components/screens/Assign/AssignScreen';
import { EmptyState } from '@/components/State/EmptyState';
import { Banner } from '@/components/Status/Banner';
import { ProgressCard } from '@/components/Status/ProgressCard';
import type { ImportResponse } from '@/domain/imports/protocol';
import { useGoBack } from '@/hooks/useGoBack';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** The site, and its primary candidate or its history entry. */
const RECORD_COUNT_PER_SITE = 2;

type SavedImportScreenProps = { readonly response: ImportResponse };

export function SavedImportScreen({ response }: SavedImportScreenProps): ReactElement {
  const { created, updated, unchanged, problems, sites } = response;
  const { t } = useTranslation(['office', 'common']);
  const { sync } = useSession();
  const goBack = useGoBack();
  const pulledRecordCount = useSyncStatus((status) => status.pulledRecordCount);
  const [isAssigning, setIsAssigning] = useState(false);
  const { mutate: pullSites, data: outcome } = useMutation({
    mutationFn: () => sync.requestSync(),
  });
  useEffect(() => pullSites(), [pullSites]);

  if (isAssigning) {
    return <AssignScreen importedSites={sites} />;
  }

  const changeCount = created + updated;
  const footer = outcome ? (
    <ButtonRow>
      <Button variant="secondary" label={t('common:done')} onPress={goBack} />
      <Button
        label={t('import.saved.assign')}
        isDisabled={outcome !== 'completed'}
        onPress={() => setIsAssigning(true)}
      />
    </ButtonRow>
  ) : (
    <ProgressCard
      label={t('import.saved.pulling')}
      fraction={changeCount > 0 ? pulledRecordCount / (changeCount * RECORD_COUNT_PER_SITE) : null}
    />
  );

  return (
    <ScrollScreen title={t('import.title')} footer={footer}>
      {outcome && outcome !== 'completed' && (
        <Banner tone="warning" title={t('import.saved.notPulled')}>
          <Button variant="secondary" label={t('common:retry')} onPress={() => pullSites()} />
        </Banner>
      )}
      <EmptyState
        icon="checkmark-done-outline"
        title={t('import.saved.title', { count: changeCount })}
        message={t('import.saved.counts', {
          created,
          updated,
          unchanged,
          skipped: problems.length,
        })}
      />
    </ScrollScreen>
  );
}
