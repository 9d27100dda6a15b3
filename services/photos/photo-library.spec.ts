import { readFileSync, rmSync } from 'node:fs';
import { describe, expect, it, vi } from 'vitest';
import { putLocalValue } from '@/services/database/local-values';
import { findUploadState } from '@/services/photos/upload-queue';
import { readQueue } from '@/services/sync/queue/queue-state';
import { createFakeOrg, createPhotoBytes } from '@/test/fake/fake-org';
import { buildReply } from '@/test/support/phone-faults';
import { buildAssetItem } from '@/test/support/push-items';

async function createOrgWithPhotos(photoCount: number) {
  const org = await createFakeOrg();
  const parent = { parentType: 'install', parentId: org.jobId } as const;
  const contents = Array.from({ length: photoCount }, createPhotoBytes);
  const photoIds = await Promise.all(
    contents.map((content) => org.phone.addPhoto(content, parent)),
  );
  const listUploadStates = () =>
    Promise.all(photoIds.map((id) => findUploadState(org.phone.store.db, id)));
  return { ...org, parent, contents, photoIds, listUploadStates, photos: org.phone.session.photos };
}

describe('addPhoto', () => {
  it('resizes to 2048 px at JPEG 80%', async () => {
    const { phone, parent } = await createOrgWithPhotos(0);
    const encodeJpeg = vi.spyOn(phone.device.services.images, 'encodeJpeg');

    await phone.addPhoto(createPhotoBytes(), parent);

    expect(encodeJpeg).toHaveBeenCalledWith(expect.any(String), { maxEdgePx: 2048, quality: 0.8 });
  });

  it('uploads a gallery photo whose source is gone', async () => {
    const { backend, phone, photos, parent } = await createOrgWithPhotos(0);
    const content = createPhotoBytes();
    const sourceUri = phone.captureFile(content);
    const photoId = await photos.addPhoto({ ...parent, sourceUri, source: 'gallery' });

    rmSync(sourceUri);
    await phone.sync();

    expect(backend.storage.files.get(photoId)).toEqual(content);
  });

  it('saves no record when the file cannot be stored', async () => {
    const { phone, parent } = await createOrgWithPhotos(0);
    vi.spyOn(phone.device.services.files, 'importFile').mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(phone.addPhoto(createPhotoBytes(), parent)).rejects.toThrow('ENOSPC');

    expect(await phone.listRecords('photo')).toEqual([]);
  });

  it('leaves no file when the record is refused', async () => {
    const { phone, parent } = await createOrgWithPhotos(0);

    await expect(
      phone.addPhoto(createPhotoBytes(), { ...parent, parentType: 'asset' }),
    ).rejects.toMatchObject({ reason: 'not_found' });

    expect(await phone.device.services.files.getByteCount('users')).toBe(0);
  });
});

describe('upload', () => {
  it('counts a photo as pending until the server confirms its file', async () => {
    const { backend, phone, listUploadStates } = await createOrgWithPhotos(1);
    backend.intercept('/photos', 'captivePortal');

    await phone.sync();
    expect([phone.status.pendingCount, await listUploadStates()]).toEqual([1, ['failed']]);

    await phone.sync();
    expect([phone.status.pendingCount, await listUploadStates()]).toEqual([0, ['uploaded']]);
  });

  it('sends only the failed file of 60 again', async () => {
    const { backend, phone, photoIds, contents } = await createOrgWithPhotos(60);
    backend.intercept('/photos', 'serverError');

    await phone.sync();
    await phone.sync();

    expect(backend.listRequests('/photos')).toHaveLength(61);
    expect(photoIds.map((id) => backend.storage.files.get(id))).toEqual(contents);
  });

  it('waits until the photo record has synced', async () => {
    const { backend, phone } = await createOrgWithPhotos(1);
    backend.intercept('/sync/push', 'serverError');

    await phone.sync();

    expect(backend.listRequests('/photos')).toEqual([]);
  });

  it('runs three at a time and lets records pass', async () => {
    const { backend, phone, siteId } = await createOrgWithPhotos(5);
    let releaseUploads: () => void;
    const released = new Promise<void>((resolve) => (releaseUploads = resolve));
    backend.intercept('/photos', (request, send) => released.then(() => send(request)), 5);
    await phone.session.sync.requestSync();

    await phone.store.save([buildAssetItem(siteId)]);
    await phone.session.sync.requestSync();

    const counts = {
      assets: backend.listRecords('asset').length,
      uploads: backend.listRequests('/photos').length,
    };
    releaseUploads();
    expect(counts).toEqual({ assets: 1, uploads: 3 });
  });
});

describe('findUri', () => {
  it('makes one thumbnail of a local photo', async () => {
    const { phone, photos } = await createOrgWithPhotos(1);
    const [photo] = await phone.listRecords('photo');
    const encodeJpeg = vi.spyOn(phone.device.services.images, 'encodeJpeg');

    await photos.findUri(photo, 'thumb');

    expect(await photos.findUri(photo, 'thumb')).not.toBe(await photos.findUri(photo, 'full'));
    expect(encodeJpeg.mock.calls).toMatchObject([[expect.any(String), { maxEdgePx: 400 }]]);
  });

  async function createOrgWithRemotePhoto() {
    const { backend, phone, coordinator, contents, signInPhone } = await createOrgWithPhotos(1);
    await phone.sync();
    const officePhone = await signInPhone(coordinator);
    const [photo] = await officePhone.listRecords('photo');
    const readPhoto = async () =>
      readFileSync(await officePhone.session.photos.findUri(photo, 'full'));
    return { backend, officePhone, content: contents[0], readPhoto };
  }

  it("keeps another phone's photo for offline use", async () => {
    const { officePhone, content, readPhoto } = await createOrgWithRemotePhoto();
    await readPhoto();

    officePhone.device.setOnline(false);

    expect(await readPhoto()).toEqual(content);
  });

  it("does not cache a captive portal's page", async () => {
    const { backend, content, readPhoto } = await createOrgWithRemotePhoto();
    backend.intercept(backend.listRecords('photo')[0].remoteUrl, 'captivePortal');

    await expect(readPhoto()).rejects.toMatchObject({ kind: 'unreachable' });

    expect(await readPhoto()).toEqual(content);
  });
});

it('clears only the files that the server has confirmed', async () => {
  const { phone, photos, parent, contents } = await createOrgWithPhotos(2);
  await phone.sync();
  const pendingContent = createPhotoBytes();
  await phone.addPhoto(pendingContent, parent);
  expect(await photos.getSyncedByteCount()).toBe(Buffer.concat(contents).length);

  await photos.clearSyncedFiles();

  expect(await phone.device.services.files.getByteCount('users')).toBe(pendingContent.length);
});

describe('a file that the server refuses', () => {
  async function createOrgWithRefusedFile() {
    const org = await createOrgWithPhotos(1);
    org.backend.intercept('/photos', (request) => buildReply(request, 400, { error: 'invalid' }));
    await org.phone.sync();
    return org;
  }

  it('waits under "Needs attention" with its reason', async () => {
    const { phone } = await createOrgWithRefusedFile();

    await phone.sync();

    expect(phone.status).toMatchObject({ pendingCount: 0, attentionCount: 1 });
    expect((await readQueue(phone.store.db)).refusedUploads).toMatchObject([
      { problem: 'invalid' },
    ]);
  });

  it('is uploaded after Resend', async () => {
    const { phone, photos, photoIds, listUploadStates } = await createOrgWithRefusedFile();

    await photos.retryRefusedUpload(photoIds[0]);
    await phone.sync();

    expect(await listUploadStates()).toEqual(['uploaded']);
  });

  it('voids its photo when it is discarded', async () => {
    const { backend, phone, photos, photoIds } = await createOrgWithRefusedFile();

    await photos.discardRefusedUpload(photoIds[0], 'Unreadable');
    await phone.sync();

    expect(backend.listRecords('photo')).toMatchObject([{ voidReason: 'Unreadable' }]);
    expect(phone.status).toMatchObject({ pendingCount: 0, attentionCount: 0 });
  });
});

describe('a stored file without a record', () => {
  async function restartWithFile(saveReference = async (db, fileId) => {}) {
    const { phone, photos } = await createOrgWithPhotos(0);
    const fileId = await photos.storeFile(phone.captureFile(createPhotoBytes()));
    await saveReference(phone.store.db, fileId);
    await phone.restart();
    return phone.session.photos.findUri({ fileId, remoteUrl: null }, 'full');
  }

  it('is removed at the next start', async () => {
    expect(await restartWithFile()).toBeNull();
  });

  it('stays while an unsent message refers to it', async () => {
    const uri = await restartWithFile((db, id) => putLocalValue(db, 'draft', { photo: { id } }));
    expect(uri).not.toBeNull();
  });
});

it("uploads a saved photo's file after a restart", async () => {
  const { phone, listUploadStates } = await createOrgWithPhotos(1);

  await phone.restart();
  await phone.sync();

  expect(await listUploadStates()).toEqual(['uploaded']);
});
