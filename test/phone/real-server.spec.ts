import { readFileSync } from 'node:fs';
import { expect } from 'vitest';
import { signInPhone } from '@/test/phone/sign-in-phone';
import { buildAssetItem } from '@/test/support/push-items';
import {
  createNoiseJpeg,
  getPushToken,
  waitForMail,
  waitUntil,
} from '@/test/support/server-scenario';
import { test } from '@/test/support/server-test';

test('two offline phones that register one serial end with one asset and all their photos', async ({
  server,
  org,
  site,
}) => {
  const phones = await Promise.all(
    [org.surveyor, org.installer].map((user) => signInPhone(server, user)),
  );
  const contents = await Promise.all(phones.map(() => createNoiseJpeg()));
  for (const [index, phone] of phones.entries()) {
    phone.device.setOnline(false);
    const asset = buildAssetItem(site.siteId, { serial: ['SN-77', ' sn-77'][index] });
    await phone.store.save([asset]);
    await phone.addPhoto(contents[index], {
      parentType: 'asset',
      parentId: asset.entityId,
      caption: String(index),
    });
  }
  for (const phone of phones) {
    phone.device.setOnline(true);
    await phone.sync();
  }

  const [entry] = await phones[1].listAttentionEntries();
  await phones[1].session.queue.mergeDuplicateAsset(entry.id);

  for (const phone of phones.toReversed()) {
    await phone.sync();
    const photos = await phone.listRecords('photo');
    const assets = (await phone.listRecords('asset')).filter(({ id }) => id !== site.assetId);
    expect(assets).toMatchObject([{ id: entry.existingAsset.id }]);
    expect(photos.map(({ parentId }) => parentId)).toEqual([
      entry.existingAsset.id,
      entry.existingAsset.id,
    ]);
    for (const photo of photos) {
      const content = readFileSync(await phone.session.photos.findUri(photo, 'full'));
      expect(content.equals(contents[photo.caption])).toBe(true);
    }
  }
});

test('a large outbox reaches the first sync of another phone', async ({ server, org, site }) => {
  const phone = await signInPhone(server, org.surveyor);
  await phone.store.saveEach(Array.from({ length: 4500 }, () => buildAssetItem(site.siteId)));
  await phone.sync();

  const officePhone = await signInPhone(server, org.coordinator);

  expect(await officePhone.listRecords('asset')).toHaveLength(4501);
  expect(phone.status).toMatchObject({ pendingCount: 0, attentionCount: 0 });
});

test('sign-out revokes the push token and the refresh token', async ({
  server,
  org,
  anonymous,
}) => {
  const phone = await signInPhone(server, org.surveyor);
  await phone.updateRecord('user', org.surveyor.id, { pushToken: 'ExponentPushToken[phone]' });
  await phone.sync();
  const { refreshToken } = JSON.parse(phone.device.secureItems.get('credentials'));

  await phone.manager.signOut();

  await waitUntil(async () => (await getPushToken(server, org.surveyor)) === null);
  expect((await anonymous.post('/auth/refresh', { refreshToken })).status).toBe(401);
});

test('a mailed code sets the password and signs in', async ({ server, org }) => {
  const { email } = org.surveyor;
  const phone = await signInPhone(server, org.surveyor);
  await phone.manager.signOut();
  await phone.manager.publicApi.post('/auth/forgot-password', { email });
  const { code } = await waitForMail(server, email);

  await phone.manager.signInWithCode(email, code, 'another password 2');

  expect(phone.store.getUser().email).toBe(email);
});
