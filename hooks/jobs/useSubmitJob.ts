import { useTranslation } from 'react-i18next';
import { buildSubmitMoves } from '@/domain/jobs/job-moves';
import type { Job } from '@/domain/records/job';
import type { SubmissionInput } from '@/domain/records/submission';
import { assertValid } from '@/domain/rules/rule-error';
import type { Write } from '@/domain/sync/write';
import { useSubmitLocation } from '@/hooks/location/useSubmitLocation';
import { useSession } from '@/hooks/useSession';
import { showSuccessToast } from '@/store/toasts';

type SubmitJobOptions = {
  /** A position that was just taken. Without it, the user is asked for one. */
  readonly submission?: SubmissionInput;
  readonly failedVisitReason?: string;
  /** Saved in the same local transaction, and judged by the server apart from the job's moves. */
  readonly changesBefore?: readonly (Write | readonly Write[])[];
};

/** Returns a function that submits an open job. It resolves to false if the user cancels. */
export function useSubmitJob(): (job: Job, options?: SubmitJobOptions) => Promise<boolean> {
  const { t } = useTranslation('jobs');
  const { store } = useSession();
  const requestSubmitLocation = useSubmitLocation();

  return async function submitJob(job, options = {}) {
    const site = await store.findRecord('site', job.siteId);
    assertValid(site !== null, { code: 'not_found' });
    const submission = options.submission ?? (await requestSubmitLocation(site));
    if (!submission) {
      return false;
    }
    // The status may have changed during the wait for the GPS.
    const currentJob = (await store.findRecord('job', job.id)) ?? job;
    await store.saveEach([
      ...(options.changesBefore ?? []),
      ...buildSubmitMoves(currentJob, submission, options.failedVisitReason),
    ]);
    showSuccessToast(t('submitted'));
    return true;
  };
}
