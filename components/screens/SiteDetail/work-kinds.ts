import type { JobType } from '@/domain/records/job';

/** The name of each job type's work, in text keys and in routes. */
export const WORK_KINDS = {
  cbrs_survey: 'survey',
  hmno_survey: 'survey',
  wifi_install: 'install',
  asset_audit: 'audit',
} as const satisfies Record<JobType, string>;
