import { describe, expect, it } from 'vitest';
import type { Job } from '@/domain/records/job';
import { findReturnedSurvey, listAnswers } from '@/domain/review/job-review';
import { buildReviewPhoto, buildReviewedSurvey } from '@/test/support/job-review';

describe('findReturnedSurvey', () => {
  const versions = ['2027-01-01', '2027-01-03', '2027-01-05'].map(
    (updatedAt) => buildReviewedSurvey({ survey: { status: 'submitted', updatedAt } }).survey,
  );

  it('finds the last submission before the last return', () => {
    const job = { status: 'submitted', reviewedAt: '2027-01-04' } as Job;
    expect(findReturnedSurvey(job, versions)).toBe(versions[1]);
  });

  it.each([
    { status: 'submitted', reviewedAt: null },
    { status: 'approved', reviewedAt: '2027-01-06' },
  ])('finds none for %j', (job) => {
    expect(findReturnedSurvey(job as Job, versions)).toBeNull();
  });
});

describe('listAnswers', () => {
  const returnedSurvey = buildReviewedSurvey({ survey: { id: 'returned' } }).survey;

  it.each([
    ['copied', 'file', []],
    ['retaken', 'other file', ['mountPhoto']],
  ])('compares a %s photo by its file', (_, fileId, expectedKeys) => {
    const photos = [buildReviewPhoto({ parentId: 'returned' }), buildReviewPhoto({ fileId })];
    const answers = listAnswers({ ...buildReviewedSurvey(), returnedSurvey }, photos);
    expect(answers.filter(({ change }) => change).map(({ answerKey }) => answerKey)).toEqual(
      expectedKeys,
    );
  });
});
