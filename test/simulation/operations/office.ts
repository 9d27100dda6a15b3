import { JOB_TYPES } from '@/domain/records/job';
import { buildUpdate } from '@/domain/sync/write';
import type { Operation, Weighted } from '@/test/simulation/step-context';
import { SITE_POINT } from '@/test/support/push-items';

export const PLANNED_POINT = { plannedLat: SITE_POINT.lat, plannedLng: SITE_POINT.lng };
export const TEMPLATE_FIELDS = [
  { key: 'note', label: 'Note', kind: 'text' as const, required: false },
];

const IS_CREW = `role in ('surveyor', 'installer')`;
const IS_OPEN = `status in ('assigned', 'in_progress', 'returned')`;

function createReview(status: 'approved' | 'returned' | 'cancelled', condition: string): Operation {
  return async (context) => {
    const job = await context.chooseRecord('job', condition);
    return [buildUpdate('job', job, { reviewNote: context.createMarker(), status })];
  };
}

export const OFFICE_OPERATIONS: Weighted<Operation> = {
  createSite: [
    3,
    async (context) => {
      const site = context.buildCreate('site', {
        name: context.createMarker(),
        code: `S-${context.chooseIndex(50)}`,
        ...PLANNED_POINT,
      });
      const primary = context.buildCreate('candidate', {
        siteId: site.entityId,
        kind: 'primary',
        label: 'Primary',
        ...PLANNED_POINT,
      });
      return [[site, primary]];
    },
  ],
  editSite: [3, (context) => context.buildTextEdit('site', 'name')],
  createJob: [
    10,
    async (context) => [
      context.buildCreate('job', {
        notes: context.createMarker(),
        siteId: (await context.chooseRecord('site')).id,
        assigneeId: (await context.chooseRecord('user', IS_CREW)).id,
        type: context.chooseValue([...JOB_TYPES, 'cbrs_survey']),
        dueDate: '2027-03-01',
      }),
    ],
  ],
  editJob: [3, (context) => context.buildTextEdit('job', 'notes')],
  reassignJob: [
    3,
    async (context) => {
      const job = await context.chooseRecord('job', IS_OPEN);
      const assignee = await context.chooseRecord(
        'user',
        `${IS_CREW} and id != '${job.assigneeId}'`,
      );
      return [buildUpdate('job', job, { assigneeId: assignee.id })];
    },
  ],
  cancelJob: [2, createReview('cancelled', IS_OPEN)],
  approveJob: [2, createReview('approved', `status = 'submitted'`)],
  returnJob: [4, createReview('returned', `status = 'submitted'`)],
};

export const ADMIN_OPERATIONS: Weighted<Operation> = {
  editOrg: [1, (context) => context.buildTextEdit('org', 'name')],
  publishTemplate: [
    1,
    async (context) => [
      context.buildCreate('formTemplate', {
        version: 2 + context.chooseIndex(1000),
        type: 'hmno_survey',
        fields: TEMPLATE_FIELDS,
      }),
    ],
  ],
  changeRole: [
    1,
    async (context) => {
      const user = await context.chooseRecord('user', `name = 'Test installer'`);
      return [
        buildUpdate('user', user, {
          role: user.role === 'installer' ? 'coordinator' : 'installer',
        }),
      ];
    },
  ],
};
