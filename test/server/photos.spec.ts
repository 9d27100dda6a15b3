import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { MAX_PHOTO_BYTES } from '@/domain/limits';
import { SITE_POINT, buildItem, buildUpdateItem } from '@/test/support/push-items';
import { createNoiseJpeg, seedPhoto } from '@/test/support/server-scenario';
import { test as serverTest } from '@/test/support/server-test';

const jpeg = await createNoiseJpeg();

const test = serverTest.extend({
  upload: async ({ org, site }, provide) =>
    provide(await seedPhoto(org.surveyor, 'asset', site.assetId)),
});

function setJpegSize(source: Buffer, width: number, height: number, frameMarker = 0xc0) {
  const bytes = Buffer.from(source);
  const frameOffset = bytes.indexOf(Buffer.from([0xff, frameMarker]));
  bytes.writeUInt16BE(height, frameOffset + 5);
  bytes.writeUInt16BE(width, frameOffset + 7);
  return bytes;
}

async function createLargeProgressiveJpeg() {
  return setJpegSize(await sharp(jpeg).jpeg({ progressive: true }).toBuffer(), 4000, 4000, 0xc2);
}

describe('upload', () => {
  test('another member downloads the same bytes', async ({ org, upload }) => {
    const { body } = await org.surveyor.uploadPhoto(upload, jpeg);
    const download = await org.installer.get(body.remoteUrl);
    expect(download.headers.get('content-type')).toBe('image/jpeg');
    expect(download.body.equals(jpeg)).toBe(true);
  });

  test('takes the file after the fields too', async ({ org, upload }) => {
    const form = new FormData();
    Object.entries(upload).forEach(([name, value]) => form.append(name, value));
    form.append('file', new Blob([jpeg]), 'photo.jpg');
    expect((await org.surveyor.post('/photos', form)).status).toBe(200);
  });

  test('sets remoteUrl on each copy and leaves updatedAt', async ({ org, site, upload }) => {
    await seedPhoto(org.installer, 'asset', site.assetId, { fileId: upload.photoId });
    const { changes, cursor } = await org.admin.pullAll();
    await org.surveyor.uploadPhoto(upload, jpeg);
    const expectedPhotos = changes.photo.map((photo) => ({
      ...photo,
      remoteUrl: `/photos/${photo.id}`,
    }));
    expect(expectedPhotos).toHaveLength(2);
    expect((await org.admin.pullAll(cursor)).changes.photo).toEqual(
      expect.arrayContaining(expectedPhotos),
    );
  });

  test('is 409 until the parent has synced', async ({ org }) => {
    const fields = { photoId: randomUUID(), parentType: 'asset', parentId: randomUUID() };
    expect((await org.surveyor.uploadPhoto(fields, jpeg)).status).toBe(409);
  });

  test("the phone's record wins when it arrives after the file", async ({ org, site }) => {
    const fields = { photoId: randomUUID(), parentType: 'asset', parentId: site.assetId };
    const item = buildItem('photo', 'create', fields.photoId, { ...fields, caption: 'Label' });
    const { body } = await org.surveyor.uploadPhoto(fields, jpeg);
    await org.surveyor.seedItems([item]);
    expect(await org.admin.pullRecord('photo', fields.photoId)).toMatchObject({
      caption: 'Label',
      remoteUrl: body.remoteUrl,
    });
  });

  test('a repeat never changes the stored bytes', async ({ org, upload }) => {
    await org.surveyor.uploadPhoto(upload, jpeg);
    const { body } = await org.surveyor.uploadPhoto(upload, await createNoiseJpeg(64, 64));
    expect((await org.surveyor.get(body.remoteUrl)).body.equals(jpeg)).toBe(true);
  });

  test('a repeat restores a missing file', async ({ server, org, upload }) => {
    const { body } = await org.surveyor.uploadPhoto(upload, jpeg);
    await rm(path.join(server.mediaDirectory, org.id), { recursive: true });
    expect((await org.surveyor.get(body.remoteUrl)).status).toBe(404);
    await org.surveyor.uploadPhoto(upload, jpeg);
    expect((await org.surveyor.get(body.remoteUrl)).status).toBe(200);
  });

  test('the author of a copy cannot supply the file', async ({ org, site, upload }) => {
    const copy = await seedPhoto(org.installer, 'asset', site.assetId, {
      fileId: upload.photoId,
      createdAt: '2001-01-01T00:00:00Z',
    });
    expect((await org.installer.uploadPhoto(copy, jpeg)).status).toBe(403);
  });

  test('an id never becomes a path', async ({ org, upload }) => {
    const response = await org.surveyor.uploadPhoto({ ...upload, photoId: '../escape' }, jpeg);
    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('photoId') },
    });
  });

  test('takes a JPEG with stray bytes before a marker', async ({ org, upload }) => {
    const offset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    const bytes = Buffer.concat([jpeg.subarray(0, offset), Buffer.alloc(2), jpeg.subarray(offset)]);
    expect((await org.surveyor.uploadPhoto(upload, bytes)).status).toBe(200);
  });

  test.for(['jobId', 'assetId'])(
    'takes an install photo under the %s',
    async (key, { org, site }) => {
      const fields = await seedPhoto(org.surveyor, 'install', site[key]);
      const { body } = await org.surveyor.uploadPhoto(fields, jpeg);
      expect((await org.coordinator.get(body.remoteUrl)).status).toBe(200);
    },
  );

  test.for([
    ['an empty file', () => Buffer.alloc(0), 400, 'JPEG'],
    ['a PNG', () => sharp(jpeg).png().toBuffer(), 400, 'JPEG'],
    ['half of a JPEG', () => jpeg.subarray(0, jpeg.length / 2), 400, 'JPEG'],
    ['a JPEG without its last 20 bytes', () => jpeg.subarray(0, -20), 400, 'JPEG'],
    ['too many pixels', () => setJpegSize(jpeg, 30_000, 30_000), 413, '50 megapixels'],
    ['too many progressive pixels', createLargeProgressiveJpeg, 413, '13 megapixels'],
    ['one byte too many', () => Buffer.concat([jpeg], MAX_PHOTO_BYTES + 1), 413, '15 MB'],
    ['twice the size limit', () => Buffer.concat([jpeg], MAX_PHOTO_BYTES * 2), 413, '15 MB'],
  ])('refuses %s', async ([, createFile, status, cause], { org, upload }) => {
    const response = await org.surveyor.uploadPhoto(upload, await createFile());
    expect(response).toMatchObject({ status, body: { message: expect.stringContaining(cause) } });
    expect((await org.surveyor.pullRecord('photo', upload.photoId)).remoteUrl).toBeNull();
  });
});

describe('download', () => {
  test('a thumbnail is small and upright', async ({ org, upload }) => {
    const rotatedJpeg = await sharp(jpeg).withMetadata({ orientation: 6 }).toBuffer();
    const { body } = await org.surveyor.uploadPhoto(upload, rotatedJpeg);
    const thumbnail = await org.admin.get(`${body.remoteUrl}?size=thumb`);
    const { width, height, orientation } = await sharp(thumbnail.body).metadata();
    expect({ width, height, orientation }).toEqual({
      width: 300,
      height: 400,
      orientation: undefined,
    });
  });

  test("a draft's photo is its author's alone", async ({ org, site }) => {
    const draft = site.buildDraftItem();
    await org.surveyor.seedItems([draft]);
    const { body } = await org.surveyor.uploadPhoto(
      await seedPhoto(org.surveyor, 'survey', draft.entityId),
      jpeg,
    );
    expect((await org.surveyor.get(body.remoteUrl)).status).toBe(200);
    expect((await org.admin.get(body.remoteUrl)).status).toBe(404);
  });

  test('a photo deleted from a draft stays private after submission', async ({ org, site }) => {
    const draft = site.buildDraftItem(SITE_POINT);
    await org.surveyor.seedItems([draft]);
    const fields = await seedPhoto(org.surveyor, 'survey', draft.entityId);
    const { body } = await org.surveyor.uploadPhoto(fields, jpeg);
    await org.surveyor.seedItems([
      buildItem('photo', 'delete', fields.photoId),
      buildUpdateItem('surveyResponse', draft.entityId, { status: 'submitted' }),
    ]);
    expect((await org.admin.get(body.remoteUrl)).status).toBe(404);
    expect(await org.admin.pullRecord('photo', fields.photoId)).toBeUndefined();
  });
});
