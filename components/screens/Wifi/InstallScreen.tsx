import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetRow } from '@/components/Asset/AssetRow';
import { WifiCard } from '@/components/Asset/WifiCard';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { Card } from '@/components/Card/Card';
import { Section } from '@/components/Card/Section';
import { QueryScreen } from '@/components/Layout/QueryScreen';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { PhotoGrid } from '@/components/Photo/PhotoGrid';
import { EmptyState } from '@/components/State/EmptyState';
import { QueryView } from '@/components/State/QueryView';
import { Banner } from '@/components/Status/Banner';
import { isInServiceAt } from '@/domain/assets/job-work';
import { WIFI_ASSET_TYPES } from '@/domain/assets/wifi-form';
import { canWorkOnJob } from '@/domain/jobs/job-state';
import type { Job } from '@/domain/records/job';
import { useAssetWork } from '@/hooks/assets/useAssetWork';
import { useSubmitJob } from '@/hooks/jobs/useSubmitJob';
import { useGoBack } from '@/hooks/useGoBack';
import { useRecord } from '@/hooks/useRecord';
import { useSession } from '@/hooks/useSession';

function Install({ job }: { readonly job: Job }): ReactElement {
  const { t } = useTranslation(['assets', 'labels']);
  const router = useRouter();
  const goBack = useGoBack();
  const submitJob = useSubmitJob();
  const isEditable = canWorkOnJob(job, useSession().user.id);
  const site = useRecord('site', job.siteId).data;
  const query = useAssetWork(job);
  const devices = (query.data ?? []).filter(
    ({ asset }) => isInServiceAt(asset, job.siteId) && WIFI_ASSET_TYPES.includes(asset.type),
  );
  const canComplete = devices.some(({ wifiDetail }) => wifiDetail !== null);

  async function completeInstall(): Promise<void> {
    if (await submitJob(job)) {
      goBack();
    }
  }

  return (
    <ScrollScreen
      title={t('labels:jobType.wifi_install')}
      subtitle={site?.name}
      footer={
        isEditable && (
          <ButtonRow>
            <Button
              variant={canComplete ? 'secondary' : 'primary'}
              icon="add"
              label={t('install.addDevice')}
              onPress={() => router.navigate(`/job/${job.id}/device`)}
            />
            {canComplete && <Button label={t('job.complete')} onPress={completeInstall} />}
          </ButtonRow>
        )
      }
    >
      {!isEditable && <Banner tone="info" title={t('job.readOnly')} />}
      <Section title={t('install.devices')}>
        <QueryView query={query}>
          {() =>
            devices.length === 0 ? (
              <Card>
                <EmptyState
                  icon="wifi-outline"
                  title={t('install.empty.title')}
                  message={t('install.empty.message')}
                />
              </Card>
            ) : (
              devices.map(({ asset, wifiDetail }) => (
                <WifiCard
                  key={asset.id}
                  assetId={asset.id}
                  wifiDetail={wifiDetail}
                  jobId={job.id}
                  isEditable={isEditable}
                >
                  <AssetRow asset={asset} jobId={job.id} />
                </WifiCard>
              ))
            )
          }
        </QueryView>
      </Section>
      <Section title={t('install.photos')}>
        <Card>
          <PhotoGrid
            parent={{ parentType: 'install', parentId: job.id, fieldKey: null }}
            category="equipment"
            isEditable={isEditable}
          />
        </Card>
      </Section>
    </ScrollScreen>
  );
}

export function InstallScreen(): ReactElement {
  const { t } = useTranslation('labels');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen title={t('jobType.wifi_install')} query={useRecord('job', id)}>
      {(job) => <Install job={job} />}
    </QueryScreen>
  );
}
