import { expect, it, vi } from 'vitest';
import { buildDelete } from '@/domain/sync/write';
import { FAKE_PASSWORD } from '@/test/fake/fake-backend';
import { createFakeOrg, createPhotoBytes } from '@/test/fake/fake-org';

/** The server has the photo's record but not its file, and the photo's deletion is queued. */
async function createOrgWithQueuedDeletion() {
  const org = await createFakeOrg();
  const { backend, phone } = org;
  const draft = org.buildSurveyItem({});
  await phone.store.save([draft]);
  const parent = { parentType: 'survey', parentId: draft.entityId } as const;
  const photoId = await phone.addPhoto(createPhotoBytes(), parent);
  backend.intercept('/photos', 'timeout');
  await phone.sync();
  await phone.store.save([buildDelete('photo', photoId)]);
  return { ...org, photoId, draftId: draft.entityId };
}

it('uploads the file soon after a refused deletion is discarded', async () => {
  const { backend, phone, photoId, draftId } = await createOrgWithQueuedDeletion();
  backend.patchRecord('surveyResponse', draftId, { status: 'submitted' });
  await vi.advanceTimersByTimeAsync(1000);
  await phone.sync();

  await phone.session.queue.discard((await phone.listAttentionEntries())[0].id);
  await vi.advanceTimersByTimeAsync(1000);
  await phone.session.sync.waitUntilIdle();

  expect(backend.storage.files.has(photoId)).toBe(true);
});

it('keeps the file at a sign-out before the pull that shows the deletion lost', async () => {
  const { backend, phone, surveyor, photoId } = await createOrgWithQueuedDeletion();
  backend.patchRecord('photo', photoId, { updatedAt: '2999-01-01T00:00:00.000Z' });
  backend.intercept('/sync/push', (request, send) => {
    backend.intercept('/sync', 'timeout');
    return send(request);
  });
  await phone.sync();

  await phone.manager.signOut();
  await phone.signIn(surveyor.email, FAKE_PASSWORD);

  expect(backend.storage.files.has(photoId)).toBe(true);
});
