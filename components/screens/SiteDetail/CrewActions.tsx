import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { buildStartMoves } from '@/domain/jobs/job-moves';
import { getCrewSteps, type WorkStep } from '@/domain/jobs/next-step';
import type { Job } from '@/domain/records/job';
import { useSubmitJob } from '@/hooks/jobs/useSubmitJob';
import { useOpenSurvey } from '@/hooks/survey/useOpenSurvey';
import { useSession } from '@/hooks/useSession';
import type { SiteDetail } from '@/services/queries/site-detail';
import { confirmAction } from '@/store/dialog-store';
import { WORK_KINDS } from '@/components/screens/SiteDetail/work-kinds';

type CrewActionsProps = { readonly job: Job; readonly detail: SiteDetail };

/** The next step of the user's own open job. */
export function CrewActions({ job, detail }: CrewActionsProps): ReactElement {
  const { t } = useTranslation('jobs');
  const { store } = useSession();
  const openSurvey = useOpenSurvey();
  const submitJob = useSubmitJob();
  const { workStep, canSubmit } = getCrewSteps(job, detail.candidates, detail.surveys);
  const workKind = WORK_KINDS[job.type];

  async function openWork({ candidate }: WorkStep): Promise<void> {
    if (candidate) {
      await openSurvey(job, candidate);
      return;
    }
    await store.saveEach(buildStartMoves(job));
    router.navigate(`/job/${job.id}/${workKind}`);
  }

  async function confirmAndSubmit(): Promise<void> {
    const isConfirmed =
      !workStep ||
      (await confirmAction({
        title: t('draftLeft.title'),
        message: t('draftLeft.message'),
        confirmLabel: t('draftLeft.confirm'),
      }));
    if (isConfirmed) {
      await submitJob(job);
    }
  }

  return (
    <ButtonRow>
      {canSubmit && (
        <Button
          variant={workStep ? 'secondary' : 'primary'}
          label={t('steps.submit')}
          onPress={confirmAndSubmit}
        />
      )}
      {workStep && (
        <Button
          label={t(`steps.${workStep.verb}.${workKind}`)}
          onPress={() => openWork(workStep)}
        />
      )}
    </ButtonRow>
  );
}
