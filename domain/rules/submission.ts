import {
  MIN_OVERRIDE_REASON_LENGTH,
  checkGeofence,
  isValidOverrideReason,
} from '@/domain/geo/geofence';
import { toPoint, type Point } from '@/domain/geo/point';
import type { Job } from '@/domain/records/job';
import type { Org } from '@/domain/records/org';
import type { Site } from '@/domain/records/site';
import type { Submission } from '@/domain/records/submission';
import { requireRecord } from '@/domain/rules/references';
import type { RuleContext } from '@/domain/rules/rule';
import { assertValid } from '@/domain/rules/rule-error';
import type { UnitOfWork } from '@/domain/sync/unit-of-work';

/** `record` and each version that it has had since `job` was created, rebuilt from its history. */
function listVersions<Value extends Site | Org>(
  record: Value,
  job: Job,
  records: UnitOfWork,
): Value[] {
  const updates = records
    .getRecords('history', 'entityId', record.id)
    .filter(({ entity, action }) => action === 'update' && (entity === 'site' || entity === 'org'))
    .filter(({ updatedAt }) => updatedAt >= job.createdAt)
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
  const versions = [record];
  let version = record;
  for (const { previousValues } of updates) {
    version = { ...version, ...previousValues };
    versions.push(version);
  }
  return versions;
}

function isInsideEarlierGeofence(
  position: Point,
  { job, site, org }: { job: Job; site: Site; org: Org },
  records: UnitOfWork,
): boolean {
  const siteVersions = listVersions(site, job, records);
  const orgVersions = listVersions(org, job, records);
  return siteVersions.some((siteVersion) =>
    orgVersions.some((orgVersion) => checkGeofence(position, siteVersion, orgVersion).isInside),
  );
}

/**
 * Checks a submission against the site's geofence. Outside it a reason is required, unless the
 * position is inside a fence that the job had earlier: the crew's copy may predate the change.
 */
export function evaluateSubmission(
  context: RuleContext,
  job: Job,
  submission: Submission,
): Pick<Submission, 'insideGeofence' | 'distanceM' | 'flags'> {
  const position = toPoint(submission.lat, submission.lng);
  assertValid(position !== null, { code: 'position_required', field: 'lat' });
  const site = requireRecord(context, 'site', job.siteId, 'siteId');
  const org = requireRecord(context, 'org', site.orgId, 'orgId');
  const { isInside, distanceM } = checkGeofence(position, site, org);
  if (isInside) {
    return { insideGeofence: true, distanceM, flags: [] };
  }
  const hasSiteMoved = isInsideEarlierGeofence(position, { job, site, org }, context.records);
  assertValid(hasSiteMoved || isValidOverrideReason(submission.overrideReason), {
    code: 'override_reason_required',
    field: 'overrideReason',
    params: { min: MIN_OVERRIDE_REASON_LENGTH },
  });
  return { insideGeofence: false, distanceM, flags: hasSiteMoved ? ['site_moved'] : [] };
}
