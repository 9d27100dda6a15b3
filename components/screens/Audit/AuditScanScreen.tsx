import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { LabelScanner } from '@/components/Capture/LabelScanner';
import { QueryScreen } from '@/components/Layout/QueryScreen';
import { Screen } from '@/components/Layout/Screen';
import { ListControls } from '@/components/List/ListControls';
import { AuditProgress } from '@/components/screens/Audit/AuditProgress';
import { isInServiceAt } from '@/domain/assets/job-work';
import type { Job } from '@/domain/records/job';
import { useAudit } from '@/hooks/assets/useAudit';
import { useOpenScannedAsset } from '@/hooks/assets/useOpenScannedAsset';
import type { LabelHandler } from '@/hooks/capture/useLabelReader';
import { useGoBack } from '@/hooks/useGoBack';
import { useRecord } from '@/hooks/useRecord';
import { useSession } from '@/hooks/useSession';
import { findAssetByLabel } from '@/services/queries/assets';
import { showSuccessToast } from '@/store/toasts';

/** Confirms the site's assets one after another, and leaves only for a label that is not one. */
function AuditScanner({ job }: { readonly job: Job }): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const { store } = useSession();
  const goBack = useGoBack();
  const { entries, markAssets } = useAudit(job);
  const openScannedAsset = useOpenScannedAsset({ siteId: job.siteId, jobId: job.id });

  const handleLabel: LabelHandler = async (label) => {
    const asset = await findAssetByLabel(store.db, label);
    if (!asset || !isInServiceAt(asset, job.siteId)) {
      return openScannedAsset(label);
    }
    await markAssets([asset], 'confirmed');
    showSuccessToast(t('audit.confirmed', { serial: asset.serial }));
    return 'accepted';
  };

  return (
    <Screen title={t('audit.scan')} footer={<Button label={t('common:done')} onPress={goBack} />}>
      <ListControls>
        <AuditProgress entries={entries} />
      </ListControls>
      <LabelScanner onLabel={handleLabel} />
    </Screen>
  );
}

export function AuditScanScreen(): ReactElement {
  const { t } = useTranslation('assets');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen title={t('audit.scan')} query={useRecord('job', id)}>
      {(job) => <AuditScanner job={job} />}
    </QueryScreen>
  );
}
