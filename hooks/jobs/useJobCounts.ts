import { OPEN_JOB_STATUSES } from '@/domain/records/job';
import { isOfficeRole } from '@/domain/records/user';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useToday } from '@/hooks/useToday';
import { countJobs } from '@/services/queries/jobs';

export type JobCounts = Readonly<
  Record<'all' | 'open' | 'overdue' | 'returned' | 'submitted', number>
>;

/** Counts a crew member's own jobs, or for the office everyone's. Undefined until the first sync ends. */
export function useJobCounts(): JobCounts | undefined {
  const { user } = useSession();
  const today = useToday();
  const hasCompletedFirstSync = useSyncStatus((status) => status.hasCompletedFirstSync);
  const assigneeId = isOfficeRole(user.role) ? null : user.id;
  return useLocalQuery({
    key: ['jobListCounts', assigneeId, today],
    entities: ['job'],
    enabled: hasCompletedFirstSync,
    keepPrevious: true,
    query: async (db) => ({
      all: await countJobs(db, { assigneeId }),
      open: await countJobs(db, { assigneeId, statuses: OPEN_JOB_STATUSES }),
      overdue: await countJobs(db, { assigneeId, overdueOn: today }),
      returned: await countJobs(db, { assigneeId, statuses: ['returned'] }),
      submitted: await countJobs(db, { assigneeId, statuses: ['submitted'] }),
    }),
  }).data;
}
