import { useTranslation } from 'react-i18next';
import { canWorkOnJob } from '@/domain/jobs/job-state';
import type { Job } from '@/domain/records/job';
import { useSubmitJob } from '@/hooks/jobs/useSubmitJob';
import { useSubmitLocation } from '@/hooks/location/useSubmitLocation';
import { useCandidateName } from '@/hooks/sites/useCandidateName';
import { useCheckAnswers } from '@/hooks/survey/useCheckAnswers';
import type { DraftEditor } from '@/hooks/survey/useDraftEditor';
import { useGoBack } from '@/hooks/useGoBack';
import { useSession } from '@/hooks/useSession';
import { listCandidateProgress, type SurveyContext } from '@/services/queries/surveys';
import { buildSubmission } from '@/services/surveys/survey-writes';
import { confirmAction } from '@/store/dialog-store';
import { showSuccessToast } from '@/store/toasts';

/** Returns a function that submits the draft, and its job with the same position. */
export function useSubmitSurvey(
  context: SurveyContext,
  { form, saver }: DraftEditor,
): () => Promise<void> {
  const { t } = useTranslation('survey');
  const { store, user } = useSession();
  const checkAnswers = useCheckAnswers(form);
  const requestSubmitLocation = useSubmitLocation();
  const submitJob = useSubmitJob();
  const getCandidateName = useCandidateName();
  const goBack = useGoBack();

  async function shouldSubmitJob(job: Job): Promise<boolean> {
    if (!canWorkOnJob(job, user.id)) {
      return false;
    }
    const remainingNames = (await listCandidateProgress(store.db, job, user.id))
      .filter(
        ({ candidate, stage }) => candidate.id !== context.candidate.id && stage !== 'submitted',
      )
      .map(({ candidate }) => getCandidateName(candidate));
    return (
      remainingNames.length === 0 ||
      confirmAction({
        title: t('submit.job.title'),
        message: t('submit.job.message', { candidates: remainingNames.sort().join(', ') }),
        confirmLabel: t('submit.job.confirm'),
        cancelLabel: t('submit.job.cancel'),
      })
    );
  }

  return async function submitSurvey() {
    const submission = checkAnswers() && (await requestSubmitLocation(context.site));
    if (!submission) {
      return;
    }
    // The office may have changed the job during the wait for the GPS.
    const job = context.job && (await store.findRecord('job', context.job.id));
    const includesJob = job !== null && (await shouldSubmitJob(job));
    await saver.flushChanges();
    const fields = { ...form.state.getState().draft, ...submission };
    const write = await buildSubmission(store, context.surveyId, form.template, fields);
    if (includesJob) {
      await submitJob(job, { submission, changesBefore: [write] });
    } else {
      await store.save([write]);
      showSuccessToast(t('submit.done'));
    }
    goBack();
  };
}
