import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { Screen } from '@/components/Layout/Screen';
import { ListControls } from '@/components/List/ListControls';
import { RowList } from '@/components/List/RowList';
import type { HeaderProps } from '@/components/Menu/StackHeader';
import { AuditOptionsSheet } from '@/components/screens/Audit/AuditOptionsSheet';
import { AuditProgress } from '@/components/screens/Audit/AuditProgress';
import { AuditRow } from '@/components/screens/Audit/AuditRow';
import { EmptyState } from '@/components/State/EmptyState';
import { QueryView } from '@/components/State/QueryView';
import { AppText } from '@/components/Text/AppText';
import type { Asset } from '@/domain/records/asset';
import type { Job } from '@/domain/records/job';
import { useAudit } from '@/hooks/assets/useAudit';
import { useSubmitJob } from '@/hooks/jobs/useSubmitJob';
import { useGoBack } from '@/hooks/useGoBack';
import { confirmAction } from '@/store/dialog-store';

export function AuditChecklist({
  job,
  ...header
}: HeaderProps & { readonly job: Job }): ReactElement {
  const { t } = useTranslation('assets');
  const router = useRouter();
  const goBack = useGoBack();
  const submitJob = useSubmitJob();
  const { query, entries, markAssets } = useAudit(job);
  const [selectedAsset, setSelectedAsset] = useState<Asset | null>(null);

  async function completeAudit(): Promise<void> {
    const uncheckedAssets = entries.filter(({ result }) => !result).map(({ asset }) => asset);
    if (uncheckedAssets.length > 0) {
      const isConfirmed = await confirmAction({
        title: t('audit.unchecked.title', { count: uncheckedAssets.length }),
        message: t('audit.unchecked.message'),
        confirmLabel: t('audit.unchecked.confirm'),
        cancelLabel: t('audit.unchecked.cancel'),
      });
      if (!isConfirmed) {
        return;
      }
      await markAssets(uncheckedAssets, 'missing');
    }
    if (await submitJob(job)) {
      goBack();
    }
  }

  return (
    <Screen
      {...header}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="barcode-outline"
            label={t('audit.scan')}
            onPress={() => router.navigate(`/job/${job.id}/audit-scan`)}
          />
          <Button label={t('job.complete')} isDisabled={!query.data} onPress={completeAudit} />
        </ButtonRow>
      }
    >
      {entries.length > 0 && (
        <ListControls>
          <AuditProgress entries={entries} />
          <AppText variant="caption" color="secondary">
            {t('audit.instructions')}
          </AppText>
        </ListControls>
      )}
      <QueryView query={query}>
        {() => (
          <RowList
            data={entries}
            keyExtractor={({ asset }) => asset.id}
            renderItem={({ item }) => (
              <AuditRow
                {...item}
                onMark={(action) => markAssets([item.asset], action)}
                onShowOptions={() => setSelectedAsset(item.asset)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="barcode-outline"
                title={t('audit.empty.title')}
                message={t('audit.empty.message')}
              />
            }
          />
        )}
      </QueryView>
      {selectedAsset && (
        <AuditOptionsSheet
          asset={selectedAsset}
          jobId={job.id}
          onMark={(action) => markAssets([selectedAsset], action)}
          onClose={() => setSelectedAsset(null)}
        />
      )}
    </Screen>
  );
}
