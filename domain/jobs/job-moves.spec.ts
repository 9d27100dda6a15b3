import { expect, it } from 'vitest';
import type { Job } from '@/domain/records/job';
import { SITE_POINT } from '@/test/support/push-items';
import { buildSubmitMoves } from '@/domain/jobs/job-moves';

const SUBMISSION = { ...SITE_POINT, gpsAccuracyM: 5, gpsMocked: false, overrideReason: null };

it.each([
  ['assigned', ['in_progress', 'submitted']],
  ['returned', ['in_progress', 'submitted']],
  ['in_progress', ['submitted']],
])('submits a job that is %s through %j', (status, expectedStatuses) => {
  const moves = buildSubmitMoves({ id: 'job', status } as Job, SUBMISSION);
  expect(moves.map(({ payload }) => payload.status)).toEqual(expectedStatuses);
});
