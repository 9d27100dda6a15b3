import { getSurveyProgress, type SurveyProgress } from '@/domain/forms/survey-progress';
import type { Candidate } from '@/domain/records/candidate';
import { isSurveyJobType, type Job } from '@/domain/records/job';
import type { SurveyResponse } from '@/domain/records/survey-response';
import { canWorkOnJob } from '@/domain/jobs/job-state';

export type WorkStep = {
  readonly verb: 'start' | 'continue' | 'correct';
  /** The candidate to survey. Null for an install or an audit. */
  readonly candidate: Candidate | null;
};

type CrewSteps = {
  readonly workStep: WorkStep | null;
  /** An install or an audit is submitted from its own screen, which checks its results. */
  readonly canSubmit: boolean;
};

function getWorkVerb({ status }: Job): WorkStep['verb'] {
  if (status === 'assigned') {
    return 'start';
  }
  return status === 'returned' ? 'correct' : 'continue';
}

/** What the assignee of the open `job` can do next. `candidates` starts with the primary. */
export function getCrewSteps(
  job: Job,
  candidates: readonly Candidate[],
  surveys: readonly SurveyResponse[],
): CrewSteps {
  if (!isSurveyJobType(job.type)) {
    return { workStep: { verb: getWorkVerb(job), candidate: null }, canSubmit: false };
  }

  function findCandidate(stage: SurveyProgress['stage']): Candidate | undefined {
    return candidates.find(
      ({ id }) => getSurveyProgress(job, id, surveys, job.assigneeId).stage === stage,
    );
  }

  function findStep(stage: SurveyProgress['stage'], verb: WorkStep['verb']): WorkStep | null {
    const candidate = findCandidate(stage);
    return candidate ? { verb, candidate } : null;
  }

  const draftStep = findStep('draft', 'continue');
  if (findCandidate('submitted')) {
    return { workStep: draftStep, canSubmit: true };
  }
  const workStep = draftStep ?? findStep('returned', 'correct') ?? findStep('not_started', 'start');
  return { workStep, canSubmit: false };
}

/** The job that a site's screen shows: the linked one, else the user's own open one, else the first. */
export function selectShownJob(
  jobs: readonly Job[],
  linkedJobId: string | undefined,
  userId: string,
): Job | null {
  return (
    jobs.find(({ id }) => id === linkedJobId) ??
    jobs.find((job) => canWorkOnJob(job, userId)) ??
    jobs[0] ??
    null
  );
}
