import {
  JOB_STATUSES,
  OPEN_JOB_STATUSES,
  type JobStatus,
  type JobType,
} from '@/domain/records/job';

export const STATUS_GROUPS = ['open', 'submitted', 'closed', 'all'] as const;
type StatusGroup = (typeof STATUS_GROUPS)[number];

export const GROUP_STATUSES: Record<StatusGroup, readonly JobStatus[]> = {
  open: OPEN_JOB_STATUSES,
  submitted: ['submitted'],
  closed: ['approved', 'cancelled'],
  all: JOB_STATUSES,
};

/** What the user has chosen to see in the job list. */
export type JobView = {
  readonly group: StatusGroup;
  readonly search: string;
  /** One status of `group`. */
  readonly status: JobStatus | null;
  readonly type: JobType | null;
  readonly assigneeId: string | null;
  readonly isOverdueOnly: boolean;
};

export const NO_JOB_FILTERS = { status: null, type: null, assigneeId: null, isOverdueOnly: false };
export const DEFAULT_JOB_VIEW: JobView = { group: 'open', search: '', ...NO_JOB_FILTERS };

export function countActiveFilters({ status, type, assigneeId, isOverdueOnly }: JobView): number {
  return [status, type, assigneeId, isOverdueOnly].filter(Boolean).length;
}

/** Drops the filters that belong to the previous group, which would leave the new one empty. */
export function selectStatusGroup(view: JobView, group: StatusGroup): JobView {
  return { ...view, group, status: null, isOverdueOnly: false };
}
