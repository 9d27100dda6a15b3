import { GROUP_STATUSES, type JobView } from '@/domain/jobs/job-view';
import { isOfficeRole } from '@/domain/records/user';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import {
  JOB_LIST_ENTITIES,
  listJobs,
  type JobFilter,
  type JobListItem,
} from '@/services/queries/jobs';

/** The jobs in `view`: a crew member's own, or for the office everyone's. */
export function useJobList(view: JobView): ReturnType<typeof usePagedQuery<JobListItem>> {
  const { user } = useSession();
  const today = useToday();
  const filter: JobFilter = {
    statuses: view.status ? [view.status] : GROUP_STATUSES[view.group],
    type: view.type,
    assigneeId: isOfficeRole(user.role) ? view.assigneeId : user.id,
    overdueOn: view.isOverdueOnly ? today : null,
    search: view.search,
  };
  return usePagedQuery({
    key: ['jobList', filter],
    entities: JOB_LIST_ENTITIES,
    query: (db, limit) => listJobs(db, filter, limit),
  });
}
