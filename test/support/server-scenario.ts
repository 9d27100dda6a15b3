import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { vi } from 'vitest';
import {
  buildAssetItem,
  buildCreateItem,
  buildJobItem,
  buildPhotoItem,
  buildSiteItem,
  buildUpdateItem,
} from '@/test/support/push-items';
import type { ServerEnvironment } from '@/test/support/server-environment';
import type { TestOrg, TestUser } from '@/test/support/server-org';
import { CBRS_ANSWERS } from '@/test/support/survey-answers';

/** Resolves to the first truthy result of `getValue`. */
export function waitUntil<Value>(getValue: () => Value | Promise<Value>) {
  return vi.waitUntil(getValue, { timeout: 45_000, interval: 25 });
}

export function createNoiseJpeg(width = 640, height = 480) {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'gray', noise } })
    .jpeg()
    .toBuffer();
}

/** A site with an asset and a CBRS job for the org's surveyor. */
export async function seedSite(org: TestOrg) {
  const site = buildSiteItem();
  const job = buildJobItem(site.entityId, org.surveyor.id, { type: 'cbrs_survey' });
  const asset = buildAssetItem(site.entityId);
  await org.coordinator.seedItems([site, job, asset]);
  const { changes } = await org.surveyor.pullAll();
  const draftFields = {
    jobId: job.entityId,
    candidateId: changes.candidate.find(({ siteId }) => siteId === site.entityId).id,
    templateId: changes.formTemplate.find(({ type }) => type === 'cbrs_survey').id,
    templateVersion: 1,
    values: CBRS_ANSWERS,
  };
  return {
    ...draftFields,
    siteId: site.entityId,
    assetId: asset.entityId,
    buildDraftItem: (fields = {}) =>
      buildCreateItem('surveyResponse', { ...draftFields, ...fields }),
  };
}
export type SeededSite = Awaited<ReturnType<typeof seedSite>>;

/** Pushes a photo record, and returns the fields of its upload. */
export async function seedPhoto(
  author: TestUser,
  parentType: string,
  parentId: string,
  fields = {},
) {
  const item = buildPhotoItem(parentType, parentId, fields);
  await author.seedItems([item]);
  return { photoId: item.entityId, parentType, parentId };
}

export async function registerPushToken(
  user: TestUser,
  pushToken = `ExponentPushToken[${randomUUID()}]`,
) {
  await user.seedItems([buildUpdateItem('user', user.id, { pushToken })]);
  return pushToken;
}

export async function getPushToken(environment: ServerEnvironment, user: TestUser) {
  const [row] = await environment.queryRows('select push_token from users where id = $1', [
    user.id,
  ]);
  return row.push_token;
}

/** The message at `index` among those sent to `email`, with the code in it. */
export async function waitForMail({ mail }: ServerEnvironment, email: string, index = 0) {
  const message = await waitUntil(
    () => mail.messages.filter(({ to }) => to.includes(email))[index],
  );
  return { ...message, code: /\b\d{8}\b/.exec(message.text)?.[0] };
}

/** Holds the locks that `statement` takes, so that a request stalls in the middle of its transaction. */
export async function holdLock(environment: ServerEnvironment, statement: string) {
  const client = await environment.database.$client.connect();
  await client.query(`begin; ${statement}`);
  return {
    /** Resolves to the process ids of the stalled connections. */
    waitForBlocked: (count = 1) =>
      waitUntil(async () => {
        const rows = await environment.queryRows(
          `select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        );
        return rows.length >= count && rows.map(({ pid }) => pid);
      }),
    async release() {
      await client.query('rollback');
      client.release();
    },
  };
}

/** Resolves once a job of `task` has failed and is queued again. */
export function waitForRetry(environment: ServerEnvironment, task: string) {
  const query = `select from graphile_worker._private_jobs
    where starts_with(key, $1) and payload->'failureCount' is not null`;
  return waitUntil(async () => (await environment.queryRows(query, [task])).length > 0);
}
