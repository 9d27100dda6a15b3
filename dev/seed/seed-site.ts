import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { seedAudit, seedEquipment, seedInstall } from '@/dev/seed/seed-assets';
import type { SeedClient } from '@/dev/seed/seed-client';
import { seedSurvey } from '@/dev/seed/seed-survey';
import type { SeedSite } from '@/dev/seed/sites';
import { JOB_NOTES, RETURN_NOTES, THREADS } from '@/dev/seed/texts';
import type { Visit } from '@/dev/seed/visit';
import { offsetPoint, type Point } from '@/domain/geo/point';
import { PRIMARY_LABEL } from '@/domain/records/candidate';
import type { FormTemplate } from '@/domain/records/form-template';
import type { JobStatus, JobType } from '@/domain/records/job';
import { buildCreate, buildJobMove } from '@/domain/sync/write';
import { toCalendarDate } from '@/utils/to-calendar-date';

type SitePlan = {
  readonly site: SeedSite;
  readonly siteIndex: number;
  readonly type: JobType;
  readonly status: JobStatus;
  readonly template: FormTemplate | undefined;
  readonly coordinator: SeedClient;
  readonly crew: SeedClient;
};

function toPlannedFields({ lat, lng }: Point): { plannedLat: number; plannedLng: number } {
  return { plannedLat: lat, plannedLng: lng };
}

/** A working hour of a past day. Approvals grow more frequent towards today. */
function getVisitDate(status: JobStatus, siteIndex: number): Date {
  const daysAgoByStatus: Partial<Record<JobStatus, number>> = {
    returned: 2,
    approved: 2 + Math.floor((siteIndex - 16) ** 2 / 16),
  };
  const day = startOfDay(addDays(new Date(), -(daysAgoByStatus[status] ?? 1)));
  return addMinutes(day, 9 * 60 + ((siteIndex * 67) % 420));
}

async function seedThread(
  { siteIndex, siteId, crew, date }: Visit,
  coordinator: SeedClient,
): Promise<void> {
  for (const [index, text] of (THREADS[siteIndex] ?? []).entries()) {
    const author = index % 2 === 0 ? coordinator : crew;
    await author.pushWrites(
      [buildCreate('message', randomUUID(), { siteId, text })],
      addMinutes(date, index * 7 - 40),
    );
  }
}

async function assignJob({
  site,
  siteIndex,
  type,
  status,
  coordinator,
  crew,
}: SitePlan): Promise<Visit> {
  const [siteId, candidateId, jobId] = [randomUUID(), randomUUID(), randomUUID()];
  const date = getVisitDate(status, siteIndex);
  const dueDate = toCalendarDate(addDays(date, (siteIndex * 5) % 12));
  const notes = siteIndex % 3 === 0 ? JOB_NOTES[type] : '';
  await coordinator.pushWrites(
    [
      buildCreate('site', siteId, {
        code: site.code,
        name: site.name,
        ...toPlannedFields(site.point),
      }),
      buildCreate('candidate', candidateId, {
        siteId,
        kind: 'primary',
        label: PRIMARY_LABEL,
        ...toPlannedFields(site.point),
      }),
      buildCreate('job', jobId, { siteId, type, assigneeId: crew.userId, dueDate, notes }),
    ],
    addDays(date, -3),
  );
  if (siteIndex % 4 === 0) {
    const alternate = { siteId, label: 'A', ...toPlannedFields(offsetPoint(site.point, 70, -45)) };
    await coordinator.pushWrites(
      [buildCreate('candidate', randomUUID(), { ...alternate, kind: 'alternate' })],
      addDays(date, -1),
    );
  }
  return {
    siteIndex,
    siteId,
    candidateId,
    jobId,
    crew,
    position: offsetPoint(site.point, 14, -9),
    date,
  };
}

/** Creates a site with one job, and takes the job through each step up to `plan.status`. */
export async function seedSite(plan: SitePlan): Promise<void> {
  const { site, type, status, template, coordinator, crew } = plan;
  const visit = await assignJob(plan);
  const { jobId, date } = visit;
  await seedThread(visit, coordinator);
  const assetIds = type === 'asset_audit' ? await seedEquipment(visit) : [];
  if (status === 'cancelled') {
    await coordinator.pushWrites(
      [buildJobMove(jobId, status, { reviewNote: 'The landlord withdrew.' })],
      date,
    );
  }
  if (status === 'assigned' || status === 'cancelled') {
    return;
  }

  await crew.pushWrites([buildJobMove(jobId, 'in_progress')], date);
  if (template) {
    await seedSurvey(visit, template, status !== 'in_progress');
  }
  if (status === 'in_progress') {
    return;
  }

  if (type === 'wifi_install') {
    await seedInstall(visit);
  }
  await seedAudit(visit, assetIds);
  const location =
    visit.siteIndex % 12 === 0
      ? {
          ...offsetPoint(site.point, 260, 0),
          overrideReason: 'The lot was closing, so I submitted from the truck.',
        }
      : visit.position;
  await crew.pushWrites(
    [buildJobMove(jobId, 'submitted', { gpsAccuracyM: 5, ...location })],
    addMinutes(date, 50),
  );
  if (status !== 'submitted') {
    const reviewNote = status === 'returned' ? RETURN_NOTES[type] : null;
    await coordinator.pushWrites(
      [buildJobMove(jobId, status, { reviewNote })],
      addMinutes(date, 29 * 60),
    );
  }
}
