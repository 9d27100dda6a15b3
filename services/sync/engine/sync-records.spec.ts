import { describe, expect, it } from 'vitest';
import { MAX_PUSH_BYTES } from '@/domain/limits';
import { assets } from '@/services/database/record-tables';
import { SUBMISSION, createFakeOrg, createPhotoBytes } from '@/test/fake/fake-org';
import { FAKE_PASSWORD } from '@/test/fake/fake-backend';
import { NETWORK_FAULTS, buildReply } from '@/test/support/phone-faults';
import {
  buildAssetItem,
  buildCreateItem,
  buildJobItem,
  buildUpdateItem,
} from '@/test/support/push-items';

const DAY_MS = 24 * 60 * 60_000;

async function createOrgWithAsset() {
  const org = await createFakeOrg();
  const asset = buildAssetItem(org.siteId);
  await org.pushFromOffice(asset);
  await org.phone.sync();
  return { ...org, assetId: asset.entityId };
}

describe('pull', () => {
  it('makes one request when nothing has changed', async () => {
    const { backend, phone } = await createFakeOrg();
    backend.requests.length = 0;

    await phone.sync();

    expect(backend.requests.map(({ url }) => url)).toEqual(['/sync']);
  });

  it('resumes an interrupted first sync from its last page', async () => {
    const { backend, coordinator, createPhone } = await createFakeOrg();
    const phone = createPhone();
    backend.pageSize = 2;
    backend.intercept('/sync', (request, send) => send(request));
    backend.intercept('/sync', 'timeout');
    await phone.signIn(coordinator.email, FAKE_PASSWORD);
    expect(phone.status).toMatchObject({ hasCompletedFirstSync: false, pulledRecordCount: 2 });
    backend.requests.length = 0;

    await phone.restart();
    await phone.sync();

    expect(backend.requests[0].params.since).not.toBeNull();
    expect(phone.status.hasCompletedFirstSync).toBe(true);
    expect(await phone.listRecords('job')).toEqual(backend.listRecords('job'));
  });

  it("stores no page between the statements of a screen's query", async () => {
    const { backend, phone, siteId, pushFromOffice } = await createFakeOrg();
    for (let index = 0; index < 10; index += 1) {
      await pushFromOffice(buildAssetItem(siteId));
    }
    backend.pageSize = 1;
    const countAssets = () => phone.store.db.$count(assets);
    const syncing = phone.sync();
    await new Promise((resolve) => phone.store.database.watchChanges(resolve));

    const counts = [await countAssets(), await countAssets(), await countAssets()];
    await syncing;

    expect(counts).toEqual([1, 1, 1]);
    expect(await countAssets()).toBe(10);
  });

  it('lays a queued change over the pulled copy', async () => {
    const { backend, phone, assetId } = await createOrgWithAsset();
    await phone.updateRecord('asset', assetId, { make: 'Osprey' });
    backend.patchRecord('asset', assetId, { model: 'From the office' });
    backend.intercept('/sync/push', 'timeout');

    await phone.sync();

    expect(await phone.store.findRecord('asset', assetId)).toMatchObject({
      make: 'Osprey',
      model: 'From the office',
    });
  });

  it('keeps an acknowledged change visible until it is pulled', async () => {
    const { backend, phone, assetId } = await createOrgWithAsset();
    await phone.updateRecord('asset', assetId, { make: 'Osprey' });
    backend.intercept('/sync/push', (request, send) =>
      send(request).finally(() => phone.device.setOnline(false)),
    );

    await phone.sync();

    expect(phone.status.pendingCount).toBe(0);
    expect((await phone.store.findRecord('asset', assetId)).make).toBe('Osprey');
  });
});

describe('push', () => {
  it.each(Object.keys(NETWORK_FAULTS))('applies a message once despite %s', async (fault) => {
    const { backend, phone, siteId } = await createFakeOrg();
    await phone.store.save([buildCreateItem('message', { siteId, text: 'On site' })]);
    backend.intercept('/sync/push', fault);

    await phone.sync();
    await phone.sync();

    expect(
      backend.listRecords('notification').filter(({ kind }) => kind === 'message'),
    ).toHaveLength(1);
    expect(phone.status).toMatchObject({ pendingCount: 0, attentionCount: 0 });
  });

  it('sends at most 500 items a request, and never splits a group', async () => {
    const { backend, phone, siteId } = await createFakeOrg();
    const buildAssets = (length: number) => Array.from({ length }, () => buildAssetItem(siteId));
    await phone.store.saveEach([...buildAssets(999), buildAssets(3)]);

    await phone.sync();

    const itemCounts = backend
      .listRequests('/sync/push')
      .map(({ data }) => JSON.parse(data).items.length);
    expect(itemCounts).toEqual([500, 499, 3]);
  });

  it('keeps each request under the size limit', async () => {
    const { backend, phone, siteId } = await createFakeOrg();
    await phone.store.saveEach(
      Array.from({ length: 200 }, () => buildAssetItem(siteId, { model: '塔'.repeat(10_000) })),
    );

    await phone.sync();

    const byteCounts = backend
      .listRequests('/sync/push')
      .map(({ data }) => Buffer.byteLength(data));
    expect(Math.max(...byteCounts)).toBeLessThan(MAX_PUSH_BYTES);
    expect(backend.listRecords('asset')).toHaveLength(200);
  });

  it('sets aside only the item that a proxy refuses as too large', async () => {
    const { backend, phone, siteId } = await createFakeOrg();
    backend.intercept(
      '/sync/push',
      (request, send) =>
        request.data.length > 5000 ? buildReply(request, 413, '') : send(request),
      Infinity,
    );
    await phone.store.saveEach([
      buildAssetItem(siteId),
      buildAssetItem(siteId, { model: 'x'.repeat(9000) }),
      buildAssetItem(siteId),
    ]);

    await phone.sync();

    expect(backend.listRecords('asset')).toHaveLength(2);
    expect(await phone.listAttentionEntries()).toMatchObject([
      { problems: [{ code: 'change_too_large' }] },
    ]);
  });

  it('keeps an edit that is saved while its record is in flight', async () => {
    const { backend, phone, assetId } = await createOrgWithAsset();
    await phone.updateRecord('asset', assetId, { make: 'First' });
    backend.intercept('/sync/push', (request, send) =>
      send(request).finally(() => phone.updateRecord('asset', assetId, { make: 'Second' })),
    );

    await phone.sync();
    expect((await phone.store.findRecord('asset', assetId)).make).toBe('Second');
    await phone.sync();

    expect(backend.findRecord('asset', assetId).make).toBe('Second');
  });
});

describe('conflicts', () => {
  it("shows the server's newer copy, with the losing values in history", async () => {
    const { backend, phone, assetId } = await createOrgWithAsset();
    await phone.updateRecord('asset', assetId, { make: 'Loser' });
    backend.patchRecord('asset', assetId, {
      make: 'Winner',
      updatedAt: new Date(Date.now() + DAY_MS).toISOString(),
    });

    await phone.sync();

    expect((await phone.store.findRecord('asset', assetId)).make).toBe('Winner');
    expect(await phone.listRecords('history')).toMatchObject([
      { action: 'conflict', values: { make: 'Loser' } },
    ]);
  });

  it('delivers the survey of a job that was cancelled meanwhile', async () => {
    const { backend, phone, jobId, buildSurveyItem, pushFromOffice } = await createFakeOrg();
    const survey = buildSurveyItem({ note: 'Done' });
    await phone.store.saveEach([
      buildUpdateItem('job', jobId, { status: 'in_progress' }),
      survey,
      buildUpdateItem('surveyResponse', survey.entityId, SUBMISSION),
      buildUpdateItem('job', jobId, SUBMISSION),
    ]);
    await pushFromOffice(buildUpdateItem('job', jobId, { status: 'cancelled' }));

    await phone.sync();

    expect(backend.findRecord('surveyResponse', survey.entityId).status).toBe('submitted');
    expect((await phone.store.findRecord('job', jobId)).status).toBe('cancelled');
  });

  it('keeps edits of a survey that was submitted elsewhere as one new draft, with its photos', async () => {
    const { backend, phone, surveyor, buildSurveyItem } = await createFakeOrg();
    const survey = buildSurveyItem({ note: 'Submitted' });
    await phone.store.save([survey]);
    await phone.sync();
    const content = createPhotoBytes();
    await phone.updateRecord('surveyResponse', survey.entityId, { values: { note: 'Mine' } });
    await phone.addPhoto(content, { parentType: 'survey', parentId: survey.entityId });
    await backend.storage.push(surveyor, [
      buildUpdateItem('surveyResponse', survey.entityId, SUBMISSION),
    ]);
    backend.intercept('/sync/push', 'lostReply');

    await phone.sync();
    await phone.sync();
    await phone.sync();

    const [submitted, draft, ...others] = backend.listRecords('surveyResponse');
    expect([submitted, draft, ...others]).toMatchObject([
      { status: 'submitted', values: { note: 'Submitted' } },
      { status: 'draft', values: { note: 'Mine' } },
    ]);
    expect(await phone.store.findRecord('surveyResponse', submitted.id)).toEqual(submitted);
    const photo = backend.listRecords('photo').find(({ parentId }) => parentId === draft.id);
    expect(backend.storage.files.get(photo.fileId)).toEqual(content);
  });

  it('shows a survey as submitted as soon as its conflict is known', async () => {
    const { backend, phone, surveyor, buildSurveyItem } = await createFakeOrg();
    const survey = buildSurveyItem({ note: 'Submitted' });
    await phone.store.save([survey]);
    await phone.sync();
    await phone.updateRecord('surveyResponse', survey.entityId, { values: { note: 'Mine' } });
    backend.intercept('/sync/push', async (request, send) => {
      await backend.storage.push(surveyor, [
        buildUpdateItem('surveyResponse', survey.entityId, SUBMISSION),
      ]);
      return send(request).finally(() => phone.device.setOnline(false));
    });

    await phone.sync();

    expect((await phone.store.findRecord('surveyResponse', survey.entityId)).status).toBe(
      'submitted',
    );
  });
});

describe('a wrong phone clock', () => {
  it.each([-3 * DAY_MS, 3 * DAY_MS])(
    'is corrected by %d ms, also after an offline restart',
    async (errorMs) => {
      const { phone } = await createFakeOrg();
      phone.device.setClockError(errorMs);
      await phone.sync();
      phone.device.setOnline(false);

      await phone.restart();

      expect(Math.abs(Date.parse(phone.store.getNow()) - Date.now())).toBeLessThan(DAY_MS / 24);
    },
  );

  it('loses no edit when it is reset while offline', async () => {
    const { backend, phone, assetId } = await createOrgWithAsset();
    phone.device.setOnline(false);
    phone.device.setClockError(-3650 * DAY_MS);
    await phone.restart();
    await phone.updateRecord('asset', assetId, { make: 'Osprey' });

    phone.device.setOnline(true);
    await phone.sync();

    expect(backend.findRecord('asset', assetId).make).toBe('Osprey');
  });
});

describe('a new epoch', () => {
  it('drops the jobs that a demoted coordinator may no longer see', async () => {
    const { backend, coordinator, siteId, signInPhone } = await createFakeOrg();
    const phone = await signInPhone(coordinator);
    const ownJob = buildJobItem(siteId, coordinator.id);
    await phone.store.save([ownJob]);
    await phone.sync();

    backend.patchRecord('user', coordinator.id, { role: 'surveyor' });
    await phone.sync();

    expect(await phone.listRecords('job')).toMatchObject([{ id: ownJob.entityId }]);
    expect(phone.store.getUser().role).toBe('surveyor');
    expect(phone.status).toMatchObject({ pendingCount: 0, attentionCount: 0 });
  });

  it('uploads the photo of a job that its author may no longer see', async () => {
    const { backend, coordinator, jobId, signInPhone } = await createFakeOrg();
    const phone = await signInPhone(coordinator);
    const photoId = await phone.addPhoto(createPhotoBytes(), {
      parentType: 'install',
      parentId: jobId,
    });
    backend.intercept('/photos', 'timeout');
    await phone.sync();

    backend.patchRecord('user', coordinator.id, { role: 'surveyor' });
    await phone.sync();

    expect(backend.storage.files.has(photoId)).toBe(true);
  });

  it('replays lost work before the newer items that build on it', async () => {
    const { backend, phone, jobId } = await createFakeOrg();
    const backup = backend.storage.createBackup();
    await phone.updateRecord('job', jobId, { status: 'in_progress' });
    await phone.sync();
    await phone.updateRecord('job', jobId, { ...SUBMISSION, failedVisitReason: 'Gate locked' });

    backend.storage = backup;
    await phone.sync();

    expect(backend.findRecord('job', jobId).status).toBe('submitted');
  });

  it('keeps lost work visible while its replay fails', async () => {
    const { backend, phone, assetId } = await createOrgWithAsset();
    const backup = backend.storage.createBackup();
    await phone.updateRecord('asset', assetId, { make: 'Osprey' });
    await phone.sync();
    backend.storage = backup;
    backend.intercept('/sync/push', 'serverError', 2);

    await phone.sync();
    await phone.sync();

    expect((await phone.store.findRecord('asset', assetId)).make).toBe('Osprey');
    expect(phone.status.pendingCount).toBe(1);
  });

  it('retries a lost item once another phone has sent its parent again', async () => {
    const { backend, phone, coordinator, surveyor, siteId, signInPhone } = await createFakeOrg();
    const officePhone = await signInPhone(coordinator);
    const backup = backend.storage.createBackup();
    const job = buildJobItem(siteId, surveyor.id);
    await officePhone.store.save([job]);
    await officePhone.sync();
    await phone.sync();
    await phone.updateRecord('job', job.entityId, { status: 'in_progress' });
    const photoId = await phone.addPhoto(createPhotoBytes(), {
      parentType: 'install',
      parentId: job.entityId,
    });
    await phone.sync();
    backend.storage = backup;
    await phone.sync();
    expect(phone.status.attentionCount).toBeGreaterThan(0);

    await officePhone.sync();
    await phone.sync();

    expect(phone.status).toMatchObject({ pendingCount: 0, attentionCount: 0 });
    expect(backend.findRecord('job', job.entityId).status).toBe('in_progress');
    expect(backend.storage.files.has(photoId)).toBe(true);
  });

  it('restores job moves that alternate between two phones', async () => {
    const { backend, phone, coordinator, jobId, signInPhone } = await createFakeOrg();
    const officePhone = await signInPhone(coordinator);
    const backup = backend.storage.createBackup();
    async function syncBothPhones() {
      for (const nextPhone of [officePhone, phone, officePhone]) {
        await nextPhone.sync();
      }
    }
    for (const review of [{ status: 'returned', reviewNote: 'Go back' }, { status: 'approved' }]) {
      await phone.updateRecord('job', jobId, { status: 'in_progress' });
      await phone.updateRecord('job', jobId, { ...SUBMISSION, failedVisitReason: review.status });
      await syncBothPhones();
      await officePhone.updateRecord('job', jobId, review);
      await syncBothPhones();
    }

    backend.storage = backup;
    await syncBothPhones();
    await syncBothPhones();

    expect(backend.findRecord('job', jobId)).toMatchObject({
      status: 'approved',
      failedVisitReason: 'approved',
    });
    expect([phone.status.attentionCount, officePhone.status.attentionCount]).toEqual([0, 0]);
  });
});
