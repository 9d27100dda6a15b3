import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobAssetsSection } from '@/components/Asset/JobAssetsSection';
import { QueryScreen } from '@/components/Layout/QueryScreen';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { AuditChecklist } from '@/components/screens/Audit/AuditChecklist';
import { Banner } from '@/components/Status/Banner';
import { canWorkOnJob } from '@/domain/jobs/job-state';
import { useRecord } from '@/hooks/useRecord';
import { useSession } from '@/hooks/useSession';

export function AuditScreen(): ReactElement {
  const { t } = useTranslation(['assets', 'labels']);
  const { user } = useSession();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRecord('job', id);
  const site = useRecord('site', query.data?.siteId).data;
  const header = { title: t('labels:jobType.asset_audit'), subtitle: site?.name };
  return (
    <QueryScreen title={header.title} query={query}>
      {(job) =>
        canWorkOnJob(job, user.id) ? (
          <AuditChecklist {...header} job={job} />
        ) : (
          <ScrollScreen {...header}>
            <Banner tone="info" title={t('job.readOnly')} />
            <JobAssetsSection job={job} />
          </ScrollScreen>
        )
      }
    </QueryScreen>
  );
}
