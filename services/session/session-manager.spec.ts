import { readdirSync } from 'node:fs';
import { describe, expect, it, vi } from 'vitest';
import { FAKE_PASSWORD } from '@/test/fake/fake-backend';
import { createFakeOrg, createPhotoBytes } from '@/test/fake/fake-org';
import type { Phone } from '@/test/support/phone';
import { buildAssetItem } from '@/test/support/push-items';

const listDatabaseFiles = (phone: Phone) =>
  readdirSync(phone.directory).filter((name) => name.includes('.db'));

describe('sign-in', () => {
  it('stays signed out for an unauthorized account', async () => {
    const { backend, createPhone } = await createFakeOrg();
    const { email } = backend.insertUser('surveyor', { authorized: false });
    const phone = createPhone();

    await expect(phone.signIn(email, FAKE_PASSWORD)).rejects.toMatchObject({
      kind: 'http',
      status: 403,
      code: 'not_authorized',
    });

    expect(phone.auth.status).toBe('signedOut');
  });

  it.each(['timeout', 'captivePortal'])('reports %s as unreachable', async (fault) => {
    const { backend, surveyor, signInPhone } = await createFakeOrg();
    backend.intercept('/auth/login', fault);

    await expect(signInPhone(surveyor)).rejects.toMatchObject({ kind: 'unreachable' });
  });
});

describe('start', () => {
  it('resumes the session offline', async () => {
    const { phone, surveyor } = await createFakeOrg();
    phone.device.setOnline(false);

    await phone.restart();

    expect(phone.store.getUser()).toEqual(surveyor);
    expect(phone.status).toMatchObject({ isOnline: false, hasCompletedFirstSync: true });
  });

  it.each([
    ['database', 'open'],
    ['secureStore', 'getItem'],
  ])('fails when %s.%s throws, and keeps the data for a retry', async (service, method) => {
    const { phone, siteId } = await createFakeOrg();
    phone.device.setOnline(false);
    await phone.store.save([buildAssetItem(siteId)]);
    vi.spyOn(phone.device.services[service], method).mockRejectedValueOnce(
      new Error('Unavailable'),
    );
    await phone.restart();
    expect(phone.auth.status).toBe('failed');

    await phone.manager.start();

    expect(phone.status.pendingCount).toBe(1);
  });

  it('discards tokens that outlived a reinstall', async () => {
    const { phone, surveyor } = await createFakeOrg();
    await phone.manager.stop();
    await phone.device.services.database.remove(`mastline-${surveyor.id}.db`);

    await phone.restart();

    expect(phone.auth.status).toBe('signedOut');
    expect(phone.device.secureItems.has('credentials')).toBe(false);
  });

  it('sets aside a database whose key is lost, and syncs again', async () => {
    const { phone, surveyor } = await createFakeOrg();
    phone.device.secureItems.clear();
    await phone.restart();

    await phone.signIn(surveyor.email, FAKE_PASSWORD);

    expect(await phone.listRecords('job')).toHaveLength(1);
    expect(listDatabaseFiles(phone)).toContain(`mastline-${surveyor.id}.db.archived`);
  });
});

describe('token refresh', () => {
  it('runs once for all waiting requests', async () => {
    const { backend, phone } = await createFakeOrg();
    backend.expireAccessTokens();

    await Promise.all([1, 2, 3].map(() => phone.session.api.get('/sync', { params: {} })));

    expect(backend.listRequests('/auth/refresh')).toHaveLength(1);
  });

  it('stores the new tokens', async () => {
    const { backend, phone } = await createFakeOrg();
    backend.expireAccessTokens();
    await phone.sync();

    await phone.restart();
    await phone.sync();

    expect(backend.listRequests('/auth/refresh')).toHaveLength(1);
  });

  it.each(['timeout', 'lostReply', 'serverError', 'captivePortal', 'blockingPortal'])(
    'keeps the session after %s',
    async (fault) => {
      const { backend, phone } = await createFakeOrg();
      backend.expireAccessTokens();
      backend.intercept('/auth/refresh', fault);

      expect(await phone.sync()).not.toBe('completed');

      expect(await phone.sync()).toBe('completed');
    },
  );

  it('signs out a user who was disabled', async () => {
    const { backend, phone, surveyor } = await createFakeOrg();
    backend.patchRecord('user', surveyor.id, { authorized: false });

    await phone.sync();

    expect(phone.auth).toMatchObject({ status: 'signedOut', signOutReason: 'not_authorized' });
  });

  it('sends offline work after the sign-in that expired tokens force', async () => {
    const { backend, phone, surveyor, siteId } = await createFakeOrg();
    await phone.store.save([buildAssetItem(siteId)]);
    backend.expireAllTokens();
    await phone.sync();
    expect(phone.auth).toMatchObject({ status: 'signedOut', signOutReason: 'expired' });

    await phone.signIn(surveyor.email, FAKE_PASSWORD);

    expect(backend.listRecords('asset')).toHaveLength(1);
  });
});

describe('sign-out', () => {
  it("removes the user's data when everything has synced", async () => {
    const { phone, jobId } = await createFakeOrg();
    await phone.addPhoto(createPhotoBytes(), { parentType: 'install', parentId: jobId });
    await phone.sync();

    await phone.manager.signOut();

    expect(listDatabaseFiles(phone)).toEqual([]);
    expect(await phone.device.services.files.getByteCount('users')).toBe(0);
    expect([...phone.device.secureItems.keys()]).toEqual(['revocations']);
  });

  it("removes a disabled user's synced work", async () => {
    const { backend, phone, surveyor, siteId } = await createFakeOrg();
    await phone.store.save([buildAssetItem(siteId)]);
    await phone.sync();
    backend.patchRecord('user', surveyor.id, { authorized: false });

    await phone.sync();
    await phone.manager.stop();

    expect(listDatabaseFiles(phone)).toEqual([]);
  });

  it('keeps a photo file that has not been uploaded', async () => {
    const { backend, phone, surveyor, jobId } = await createFakeOrg();
    const photoId = await phone.addPhoto(createPhotoBytes(), {
      parentType: 'install',
      parentId: jobId,
    });
    backend.intercept('/photos', 'timeout');
    await phone.sync();

    await phone.manager.signOut();
    await phone.signIn(surveyor.email, FAKE_PASSWORD);

    expect(backend.storage.files.has(photoId)).toBe(true);
  });

  it("lets the next user neither see nor send the last user's work", async () => {
    const { backend, phone, coordinator, siteId } = await createFakeOrg();
    await phone.store.save([buildAssetItem(siteId)]);

    await phone.manager.signOut();
    await phone.signIn(coordinator.email, FAKE_PASSWORD);

    expect(await phone.listRecords('asset')).toEqual([]);
    expect(backend.listRecords('asset')).toEqual([]);
  });

  it('refuses a save after the session has ended', async () => {
    const { phone, siteId } = await createFakeOrg();
    const { store } = phone;

    await phone.manager.signOut();

    await expect(store.save([buildAssetItem(siteId)])).rejects.toThrow();
  });

  it('revokes the tokens of an offline sign-out on reconnect, also after a restart', async () => {
    const { backend, phone, surveyor } = await createFakeOrg();
    await phone.updateRecord('user', surveyor.id, { pushToken: 'ExponentPushToken[1]' });
    await phone.sync();
    const { refreshToken } = JSON.parse(phone.device.secureItems.get('credentials'));
    phone.device.setOnline(false);
    await phone.manager.signOut();
    await phone.restart();

    phone.device.setOnline(true);

    await expect
      .poll(() => phone.device.secureItems.get('revocations'), { timeout: 30_000 })
      .toBe('[]');
    expect(JSON.parse(backend.listRequests('/auth/logout')[0].data)).toEqual({
      refreshToken,
      pushToken: 'ExponentPushToken[1]',
    });
  });
});
