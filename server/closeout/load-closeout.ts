import { and, eq, isNull } from 'drizzle-orm';
import { listLatestSubmissions } from '@/domain/forms/latest-surveys';
import type { Asset } from '@/domain/records/asset';
import type { Candidate } from '@/domain/records/candidate';
import type { FormTemplate } from '@/domain/records/form-template';
import type { Job } from '@/domain/records/job';
import type { JobAsset, JobAssetAction } from '@/domain/records/job-asset';
import type { Org } from '@/domain/records/org';
import type { Site } from '@/domain/records/site';
import type { SurveyResponse } from '@/domain/records/survey-response';
import type { Violation } from '@/domain/records/violation';
import type { WifiDetail } from '@/domain/records/wifi-detail';
import type { UnitOfWork } from '@/domain/sync/unit-of-work';
import type { Database } from '@/server/database/connection';
import { getRecordColumns } from '@/server/database/record-tables';
import { jobAssets } from '@/server/database/schema/assets';
import { users } from '@/server/database/schema/orgs';
import { violations } from '@/server/database/schema/sites';
import { loadRecord } from '@/server/records/load-record';

export type CloseoutSurvey = {
  readonly survey: SurveyResponse;
  readonly template: FormTemplate;
  readonly candidate: Candidate;
};

export type CloseoutAsset = Asset & {
  readonly wifi: WifiDetail | null;
  /** What this job did with the asset. */
  readonly jobActions: readonly JobAssetAction[];
};

export type Closeout = {
  readonly org: Org;
  readonly job: Job;
  readonly site: Site;
  /** The primary first. `surveys` has the same order. */
  readonly candidates: readonly Candidate[];
  readonly surveys: readonly CloseoutSurvey[];
  readonly assets: readonly CloseoutAsset[];
  readonly violations: readonly Violation[];
  getUserName(userId: string | null): string;
};

const AUDIT_ACTIONS: readonly JobAssetAction[] = ['confirmed', 'missing'];

/** An audit can mark an asset missing and then find it, so only its last result counts. */
function listJobActions(entries: readonly JobAsset[], assetId: string): JobAssetAction[] {
  const actions = entries.filter((entry) => entry.assetId === assetId).map(({ action }) => action);
  const auditResult = actions.findLast((action) => AUDIT_ACTIONS.includes(action));
  return [...new Set(actions)].filter(
    (action) => action === auditResult || !AUDIT_ACTIONS.includes(action),
  );
}

/** The assets that the job worked on, then the site's other active assets. */
async function loadAssets(
  database: Database,
  records: UnitOfWork,
  job: Job,
): Promise<CloseoutAsset[]> {
  const entries = await database
    .select()
    .from(jobAssets)
    .where(eq(jobAssets.jobId, job.id))
    .orderBy(jobAssets.updatedAt, jobAssets.stamp);
  const activeAssets = (await records.listRecords('asset', 'siteId', job.siteId))
    .filter(({ status }) => status === 'active')
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
  const ids = [
    ...new Set([...entries.map(({ assetId }) => assetId), ...activeAssets.map(({ id }) => id)]),
  ];
  await records.prefetch(
    ids.flatMap((value) => [
      { entity: 'asset', field: 'id', value },
      { entity: 'wifiDetail', field: 'id', value },
    ]),
  );
  return ids
    .flatMap((id) => records.peekRecord('asset', id) ?? [])
    .map((asset) => ({
      ...asset,
      wifi: records.peekRecord('wifiDetail', asset.id),
      jobActions: listJobActions(entries, asset.id),
    }));
}

async function loadSurveys(
  records: UnitOfWork,
  job: Job,
  candidates: readonly Candidate[],
): Promise<CloseoutSurvey[]> {
  const submissions = listLatestSubmissions(
    await records.listRecords('surveyResponse', 'jobId', job.id),
  );
  const surveys: CloseoutSurvey[] = [];
  for (const candidate of candidates) {
    const survey = submissions.find(({ candidateId }) => candidateId === candidate.id);
    if (survey) {
      surveys.push({
        survey,
        candidate,
        template: await loadRecord(records, 'formTemplate', survey.templateId),
      });
    }
  }
  return surveys;
}

function getCandidateSortKey({ kind, label }: Candidate): string {
  return kind === 'primary' ? '' : label;
}

export async function loadCloseout(
  database: Database,
  records: UnitOfWork,
  jobId: string,
): Promise<Closeout> {
  const job = await loadRecord(records, 'job', jobId);
  const candidates = (await records.listRecords('candidate', 'siteId', job.siteId)).sort(
    (first, second) => getCandidateSortKey(first).localeCompare(getCandidateSortKey(second)),
  );
  const orgUsers = await database
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(eq(users.orgId, job.orgId));
  return {
    job,
    candidates,
    org: await loadRecord(records, 'org', job.orgId),
    site: await loadRecord(records, 'site', job.siteId),
    surveys: await loadSurveys(records, job, candidates),
    assets: await loadAssets(database, records, job),
    violations: await database
      .select(getRecordColumns(violations))
      .from(violations)
      .where(and(eq(violations.siteId, job.siteId), isNull(violations.voidReason)))
      .orderBy(violations.createdAt, violations.id),
    getUserName: (userId) => orgUsers.find(({ id }) => id === userId)?.name ?? '',
  };
}
