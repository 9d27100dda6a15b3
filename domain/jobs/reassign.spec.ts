import { expect, it } from 'vitest';
import { buildReassignments } from '@/domain/jobs/reassign';
import type { Job } from '@/domain/records/job';

it('reassigns only the open jobs of other people', () => {
  const jobs = [
    { id: 'open', status: 'returned', assigneeId: 'ana' },
    { id: 'submitted', status: 'submitted', assigneeId: 'ana' },
    { id: 'own', status: 'assigned', assigneeId: 'ben' },
  ] as Job[];
  expect(buildReassignments(jobs, 'ben')).toMatchObject([
    { entityId: 'open', payload: { assigneeId: 'ben' } },
  ]);
});
