import { randomBytes } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import type { User } from '@/domain/records/user';
import { FAKE_PASSWORD, FakeBackend } from '@/test/fake/fake-backend';
import { Phone } from '@/test/support/phone';
import {
  SITE_POINT,
  buildCreateItem,
  buildJobItem,
  buildSiteItem,
} from '@/test/support/push-items';

/** Unique bytes that start like a JPEG, which is all that the fake backend needs. */
export function createPhotoBytes() {
  return Buffer.concat([Buffer.from([0xff, 0xd8]), randomBytes(100)]);
}

export const TIMER_FUNCTIONS = [
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
] as const;

export const SUBMISSION = { status: 'submitted', ...SITE_POINT } as const;

/**
 * A fake backend with one site and one survey job, and the synced phone of the job's assignee.
 * Timers are faked, so that no scheduled sync interferes with a slow test.
 */
export async function createFakeOrg() {
  if (!vi.isFakeTimers()) {
    vi.useFakeTimers({ toFake: [...TIMER_FUNCTIONS] });
    onTestFinished(() => void vi.useRealTimers());
  }
  const backend = new FakeBackend();
  const coordinator = backend.insertUser('coordinator');
  const surveyor = backend.insertUser('surveyor');
  const fields = [{ key: 'note', label: 'Note', kind: 'text' }];
  const template = backend.insertRecord('formTemplate', {
    type: 'cbrs_survey',
    version: 1,
    fields,
  });
  const site = buildSiteItem();
  const job = buildJobItem(site.entityId, surveyor.id, { type: 'cbrs_survey' });
  await backend.storage.push(coordinator, [site, job]);
  const [candidate] = backend.listRecords('candidate');

  function createPhone() {
    const phone = new Phone(backend);
    onTestFinished(() => phone.destroy());
    return phone;
  }

  async function signInPhone(user: User) {
    const phone = createPhone();
    await phone.signIn(user.email, FAKE_PASSWORD);
    return phone;
  }

  const buildSurveyItem = (values: object) =>
    buildCreateItem('surveyResponse', {
      jobId: job.entityId,
      candidateId: candidate.id,
      templateId: template.id,
      templateVersion: 1,
      values,
    });

  return {
    backend,
    coordinator,
    surveyor,
    siteId: site.entityId,
    jobId: job.entityId,
    phone: await signInPhone(surveyor),
    createPhone,
    signInPhone,
    buildSurveyItem,
    /** Applies `items` on the backend as the coordinator. */
    pushFromOffice: (...items: object[]) => backend.storage.push(coordinator, items),
  };
}
