import { expect } from '@playwright/test';
import sharp from 'sharp';
import { test } from '@/test/browser/support/fixtures';
import { getButton, getField, getInput, getText, setDevice } from '@/test/browser/support/phone';
import { createJpeg, getThumbnails, pickPhotos, takePhotos } from '@/test/browser/support/photos';
import { openDraft, seedDraft } from '@/test/browser/support/survey';
import { SITE_POINT } from '@/test/support/push-items';
import type { TestOrg } from '@/test/support/server-org';
import { CBRS_ANSWERS } from '@/test/support/survey-answers';

async function pullPhotos(org: TestOrg) {
  return (await org.surveyor.pullAll()).changes.photo;
}

test('a camera photo gets its caption, category and GPS tag', async ({ org, openPhone }) => {
  await seedDraft(org);
  const page = await openPhone(org.surveyor);
  await openDraft(page, 'Photos');

  await getField(page, 'Mount photo').getByRole('button', { name: 'Take photo' }).click();
  await expect(getText(page, 'GPS tag on')).toBeVisible();
  await getButton(page, 'Shutter').click();
  await getButton(page, 'Add a caption to the last photo').click();
  await getInput(page, 'Caption').fill('North bracket');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => pullPhotos(org))
    .toMatchObject([
      { fieldKey: 'mountPhoto', caption: 'North bracket', category: 'mount', ...SITE_POINT },
    ]);
});

test('photos in a row do not wait for a GPS fix', async ({ org, openPhone }) => {
  await seedDraft(org);
  const page = await openPhone(org.surveyor, { device: { gpsMode: 'none' } });
  await openDraft(page, 'Photos');

  await takePhotos(page, getField(page, 'Mount photo'), 3);

  await expect(getThumbnails(getField(page, 'Mount photo'), 'Uploaded')).toHaveCount(3);
});

test('a photo is saved while location is switched off', async ({ org, openPhone }) => {
  await seedDraft(org);
  const page = await openPhone(org.surveyor, { device: { isLocationEnabled: false } });
  await openDraft(page, 'Photos');

  await takePhotos(page, getField(page, 'Mount photo'));

  await expect(getThumbnails(page, 'Uploaded')).toHaveCount(1);
});

test('a refused photo waits in the queue with its reason until it is resent', async ({
  org,
  openPhone,
}) => {
  await seedDraft(org);
  const page = await openPhone(org.surveyor);
  const headers = { 'access-control-allow-origin': '*' };
  await page.route('**/photos', (route) => route.fulfill({ status: 413, headers }), { times: 1 });
  await openDraft(page, 'Photos');
  await takePhotos(page, getField(page, 'Mount photo'));
  await expect(getThumbnails(page, 'Upload failed')).toBeVisible();

  await page.goto('/queue');
  await expect(getText(page, 'This photo is too large for the server.')).toBeVisible();
  await getButton(page, 'Resend').click();

  await expect(getText(page, 'Everything is sent')).toBeVisible();
  expect((await org.surveyor.pullAll()).changes.photo[0].remoteUrl).not.toBeNull();
});

test('a portrait gallery photo arrives upright at 2048 px, with no GPS tag', async ({
  org,
  openPhone,
}) => {
  await seedDraft(org);
  const page = await openPhone(org.surveyor);
  await openDraft(page, 'Photos');
  const jpeg = await createJpeg({ width: 4000, height: 3000, orientation: 6 });

  await pickPhotos(page, getField(page, 'Mount photo'), [jpeg]);

  await expect(getThumbnails(page, 'Uploaded').locator('img')).toHaveJSProperty(
    'naturalWidth',
    300,
  );
  const [photo] = await pullPhotos(org);
  const { body } = await org.surveyor.get(photo.remoteUrl);
  expect(await sharp(body).metadata()).toMatchObject({ width: 1536, height: 2048 });
  expect(photo).toMatchObject({ source: 'gallery', lat: null });
});

test('a damaged file is reported, and the others are saved', async ({ org, openPhone }) => {
  await seedDraft(org);
  const page = await openPhone(org.surveyor);
  await openDraft(page, 'Photos');

  await pickPhotos(page, getField(page, 'Mount photo'), [Buffer.from('text'), await createJpeg()]);

  await expect(getText(page, "1 photo wasn't saved.")).toBeVisible();
  await expect(getThumbnails(page)).toHaveCount(1);
});

test('a survey with 60 photos is submitted with all of them', async ({ org, openPhone }) => {
  const { surveyId } = await seedDraft(org, CBRS_ANSWERS);
  const page = await openPhone(org.surveyor);
  await openDraft(page, 'Photos');

  await pickPhotos(page, getField(page, 'View north'), Array(58).fill(await createJpeg()));
  await getButton(page, 'Submit').click();

  const countUploads = async () =>
    (await pullPhotos(org)).filter((photo) => photo.remoteUrl).length;
  await expect.poll(countUploads, { timeout: 150_000 }).toBe(60);
  await expect
    .poll(() => org.coordinator.pullRecord('surveyResponse', surveyId))
    .toHaveProperty('values.northPhoto.length', 58);
});

test('a photo survives the end of the app while the camera is open', async ({ org, openPhone }) => {
  await seedDraft(org);
  const page = await openPhone(org.surveyor);
  await openDraft(page, 'Photos');
  await getField(page, 'Power photo').getByRole('button', { name: 'Take photo' }).click();
  await getButton(page, 'Shutter').click();
  await expect(getText(page, '1 photo taken')).toBeVisible();

  await page.goto('/');

  await expect(getThumbnails(getField(page, 'Power photo'))).toBeInViewport();
});

test('a photo survives the end of the app while the gallery is open', async ({
  org,
  openPhone,
}) => {
  await seedDraft(org);
  const page = await openPhone(org.surveyor);
  await openDraft(page, 'Photos');
  const chooserPromise = page.waitForEvent('filechooser');
  await getField(page, 'Label photo').getByRole('button', { name: 'Choose from gallery' }).click();
  await chooserPromise;
  const uri = `data:image/jpeg;base64,${(await createJpeg()).toString('base64')}`;

  await setDevice(page, { pendingImageUris: [uri] });
  await page.goto('/');

  await expect(getThumbnails(getField(page, 'Label photo'))).toBeInViewport();
});

test('a denied camera links to the settings', async ({ org, openPhone }) => {
  await seedDraft(org);
  const page = await openPhone(org.surveyor, { device: { permissions: { camera: 'denied' } } });
  await openDraft(page, 'Photos');

  await getField(page, 'Mount photo').getByRole('button', { name: 'Take photo' }).click();

  await expect(getText(page, 'Camera access is blocked')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await expect(getButton(page, 'Shutter')).toBeDisabled();
});

test("a draft's photo is deleted in the viewer", async ({ org, openPhone }) => {
  await seedDraft(org, CBRS_ANSWERS);
  const page = await openPhone(org.surveyor);
  await openDraft(page, 'Photos');

  await getThumbnails(getField(page, 'Mount photo')).click();
  await getButton(page, 'Delete photo').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('tab', { name: 'Photos, 1 answer left' })).toBeVisible();
});

test("a submitted survey's photo is voided with a reason", async ({ org, openPhone }) => {
  const { surveyId } = await seedDraft(org, CBRS_ANSWERS);
  const page = await openPhone(org.surveyor);
  await openDraft(page);
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Job submitted')).toBeVisible();
  await page.goto(`/survey/${surveyId}`);

  await getThumbnails(getField(page, 'Mount photo')).click();
  await getButton(page, 'Void photo').click();
  await getInput(page, 'Reason').fill('Wrong pole');
  await page.getByRole('dialog').getByRole('button', { name: 'Void photo' }).click();

  await expect
    .poll(() => pullPhotos(org))
    .toContainEqual(expect.objectContaining({ fieldKey: 'mountPhoto', voidReason: 'Wrong pole' }));
});

test("the viewer steps through a survey's photos", async ({ org, openPhone }) => {
  await seedDraft(org, CBRS_ANSWERS);
  const page = await openPhone(org.surveyor);
  await openDraft(page, 'Photos');
  await getThumbnails(getField(page, 'Overview photo')).click();
  await expect(getText(page, /^1 of 2$/)).toBeVisible();

  await getButton(page, 'Next photo').click();

  await expect(getText(page, /^2 of 2$/)).toBeVisible();
});
