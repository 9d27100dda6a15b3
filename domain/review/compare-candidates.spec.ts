import { expect, it } from 'vitest';
import { listDifferingAnswers } from '@/domain/review/compare-candidates';
import { buildReviewedSurvey } from '@/test/support/job-review';

it.each([
  ['equal answers', {}, []],
  ['a different answer', { antennaGain: 12 }, ['antennaGain']],
  ['an answer that only one candidate has', { fccId: '2AG32' }, ['fccId']],
])('compares %s', (_, answers, expectedKeys) => {
  const surveys = [buildReviewedSurvey(), buildReviewedSurvey({ answers, candidate: { id: 'A' } })];
  expect(listDifferingAnswers(surveys).map(({ answerKey }) => answerKey)).toEqual(expectedKeys);
});
