import { describe, expect, it } from 'vitest';
import type { Candidate } from '@/domain/records/candidate';
import type { Job } from '@/domain/records/job';
import type { SurveyResponse } from '@/domain/records/survey-response';
import { getCrewSteps, selectShownJob } from '@/domain/jobs/next-step';

const [PRIMARY, ALTERNATE] = [{ id: 'primary' }, { id: 'alternate' }] as Candidate[];
const RETURNED = { status: 'returned', reviewedAt: '2027-03-02T00:00:00.000Z' };

function buildJob(fields: object = {}) {
  return {
    id: 'job',
    type: 'cbrs_survey',
    status: 'in_progress',
    assigneeId: 'crew',
    reviewedAt: null,
    ...fields,
  } as Job;
}

function buildSurvey({ id }: Candidate, status: string) {
  return {
    jobId: 'job',
    candidateId: id,
    authorId: 'crew',
    status,
    updatedAt: '2027-03-01T00:00:00.000Z',
  } as SurveyResponse;
}

describe('getCrewSteps', () => {
  const getSteps = (jobFields: object, ...surveys: SurveyResponse[]) =>
    getCrewSteps(buildJob(jobFields), [PRIMARY, ALTERNATE], surveys);

  it('starts with the primary', () => {
    expect(getSteps({ status: 'assigned' })).toEqual({
      workStep: { verb: 'start', candidate: PRIMARY },
      canSubmit: false,
    });
  });

  it('continues the draft of any candidate', () => {
    expect(getSteps({}, buildSurvey(ALTERNATE, 'draft')).workStep).toEqual({
      verb: 'continue',
      candidate: ALTERNATE,
    });
  });

  it('offers Submit once one survey is submitted', () => {
    expect(getSteps({}, buildSurvey(PRIMARY, 'submitted'))).toEqual({
      workStep: null,
      canSubmit: true,
    });
  });

  it('does not offer Submit until a returned survey is corrected', () => {
    expect(getSteps(RETURNED, buildSurvey(ALTERNATE, 'submitted'))).toEqual({
      workStep: { verb: 'correct', candidate: ALTERNATE },
      canSubmit: false,
    });
  });

  it('starts the survey after a returned failed visit', () => {
    expect(getSteps(RETURNED).workStep).toEqual({ verb: 'start', candidate: PRIMARY });
  });

  it.each([
    ['assigned', 'start'],
    ['in_progress', 'continue'],
    ['returned', 'correct'],
  ])('for an install that is %s gives the verb %s', (status, verb) => {
    expect(getSteps({ type: 'wifi_install', status }).workStep).toEqual({ verb, candidate: null });
  });
});

describe('selectShownJob', () => {
  const jobs = [buildJob({ id: 'other', assigneeId: 'colleague' }), buildJob({ id: 'own' })];

  it('prefers the linked job', () => {
    expect(selectShownJob(jobs, 'other', 'crew').id).toBe('other');
  });

  it("defaults to the user's own open job", () => {
    expect(selectShownJob(jobs, undefined, 'crew').id).toBe('own');
  });
});
