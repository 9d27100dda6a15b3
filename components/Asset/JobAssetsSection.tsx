import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetRow } from '@/components/Asset/AssetRow';
import { WifiCard } from '@/components/Asset/WifiCard';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { ValueRow } from '@/components/Card/ValueRow';
import { StatusPill } from '@/components/Status/StatusPill';
import { JOB_ASSET_ACTION_APPEARANCES } from '@/constants/asset-appearances';
import { AUDIT_RESULTS, getAuditResult, type AssetWork } from '@/domain/assets/job-work';
import { groupBy } from '@/domain/group-by';
import type { Job } from '@/domain/records/job';
import { useAssetWork } from '@/hooks/assets/useAssetWork';

type WorkListProps = { readonly works: readonly AssetWork[] };

function WorkRow({ asset, actions }: AssetWork): ReactElement {
  const { t } = useTranslation('labels');
  return (
    <AssetRow asset={asset}>
      {[...new Set(actions)].map((action) => (
        <StatusPill
          key={action}
          label={t(`jobAssetAction.${action}`)}
          {...JOB_ASSET_ACTION_APPEARANCES[action]}
        />
      ))}
    </AssetRow>
  );
}

function WorkSection({
  title,
  works,
}: WorkListProps & { readonly title: string }): ReactElement | null {
  const touchedWorks = works.filter(({ actions }) => actions.length > 0);
  return touchedWorks.length === 0 ? null : (
    <Section title={title}>
      <RowGroup>
        {touchedWorks.map((work) => (
          <WorkRow key={work.asset.id} {...work} />
        ))}
      </RowGroup>
    </Section>
  );
}

function AuditResults({ works }: WorkListProps): ReactElement {
  const { t } = useTranslation('assets');
  const worksByResult = groupBy(works, ({ actions }) => getAuditResult(actions));
  return (
    <>
      <Section title={t('review.auditResults')}>
        <RowGroup>
          {AUDIT_RESULTS.map((result) => (
            <ValueRow
              key={result}
              label={t(`audit.result.${result}`)}
              value={String(worksByResult.get(result)?.length ?? 0)}
              valueColor={result === 'missing' && worksByResult.has(result) ? 'error' : 'ink'}
            />
          ))}
        </RowGroup>
      </Section>
      <WorkSection
        title={t('review.assets')}
        works={[...AUDIT_RESULTS, null].flatMap((result) => worksByResult.get(result) ?? [])}
      />
    </>
  );
}

function hasWifiResults({ asset, wifiDetail, actions }: AssetWork): boolean {
  return wifiDetail !== null && (asset.status === 'active' || actions.includes('added'));
}

function InstallResults({ works }: WorkListProps): ReactElement {
  const { t } = useTranslation('assets');
  const devices = works.filter(hasWifiResults);
  return (
    <>
      {devices.length > 0 && (
        <Section title={t('review.wifiResults')}>
          {devices.map((work) => (
            <WifiCard key={work.asset.id} assetId={work.asset.id} wifiDetail={work.wifiDetail}>
              <WorkRow {...work} />
            </WifiCard>
          ))}
        </Section>
      )}
      <WorkSection
        title={t('review.assets')}
        works={works.filter((work) => !hasWifiResults(work))}
      />
    </>
  );
}

/** What `job` did to which assets. */
export function JobAssetsSection({ job }: { readonly job: Job }): ReactElement | null {
  const { t } = useTranslation('assets');
  const works = useAssetWork(job).data;
  if (!works) {
    return null;
  }
  switch (job.type) {
    case 'asset_audit':
      return <AuditResults works={works} />;
    case 'wifi_install':
      return <InstallResults works={works} />;
    default:
      return <WorkSection title={t('review.assets')} works={works} />;
  }
}
