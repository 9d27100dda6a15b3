import { expect } from '@playwright/test';
import { test } from '@/test/browser/support/fixtures';
import { openJob, returnToJobs, seedJob } from '@/test/browser/support/jobs';
import { getMessage, openThread, sendMessage } from '@/test/browser/support/messages';
import { getButton, getInput, openTab, setDevice } from '@/test/browser/support/phone';
import { createJpeg, getThumbnails, pickPhotos } from '@/test/browser/support/photos';
import { buildCreateItem } from '@/test/support/push-items';

test("a message with a photo reaches the other phone's open thread", async ({ org, openPhone }) => {
  await seedJob(org);
  const [crewPage, officePage] = await Promise.all([
    openPhone(org.surveyor),
    openPhone(org.coordinator),
  ]);
  await openThread(officePage);
  await openThread(crewPage);

  await pickPhotos(crewPage, crewPage, [await createJpeg()]);
  await expect(getButton(crewPage, 'Remove photo')).toBeVisible();
  await sendMessage(crewPage, 'The hatch is locked');

  const receivedMessage = getMessage(officePage, 'The hatch is locked');
  await expect(receivedMessage).toContainText('Test surveyor');
  await expect(getThumbnails(receivedMessage, 'Uploaded')).toBeVisible();
});

test('a message that is deleted while queued is never sent', async ({ org, openPhone }) => {
  await seedJob(org);
  const page = await openPhone(org.surveyor);
  await openThread(page);
  await setDevice(page, { isOffline: true });
  await sendMessage(page, 'Wrong site');
  await sendMessage(page, 'On the roof');
  await expect(getMessage(page, 'On the roof')).toContainText('Queued');

  await getMessage(page, 'Wrong site').getByRole('button', { name: 'Delete message' }).click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('article')).toHaveCount(1);
  await setDevice(page, { isOffline: false });

  await expect(getMessage(page, 'On the roof')).toContainText('Sent');
  await expect(getButton(page, 'Delete message')).toHaveCount(0);
  expect((await org.coordinator.pullAll()).changes.message).toMatchObject([
    { text: 'On the roof' },
  ]);
});

test('opening a thread clears its unread count', async ({ org, openPhone }) => {
  const { siteId } = await seedJob(org);
  await org.coordinator.seedItems(
    ['Gate code 4417', 'Ask for the key'].map((text) =>
      buildCreateItem('message', { siteId, text }),
    ),
  );
  const page = await openPhone(org.surveyor);
  await openJob(page);

  await openTab(page, /^Messages ?2$/);

  await expect(page.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
  await returnToJobs(page);
  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();
});

test('unsent text is kept after leaving the thread', async ({ org, openPhone }) => {
  await seedJob(org);
  const page = await openPhone(org.surveyor);
  await openThread(page);
  await getInput(page, 'Message').fill('The north sector is');

  await returnToJobs(page);
  await openThread(page);

  await expect(getInput(page, 'Message')).toHaveValue('The north sector is');
});

test('a long thread opens at its newest message and scrolls back to its first day', async ({
  org,
  openPhone,
}) => {
  const { siteId } = await seedJob(org);
  await org.coordinator.seedItems(
    Array.from({ length: 120 }, (_, index) => {
      const sentAt = new Date(Date.UTC(2026, 2, 1, index)).toISOString();
      return buildCreateItem('message', { siteId, sentAt, text: `Update ${index}.` });
    }),
  );
  const page = await openPhone(org.surveyor, { timezoneId: 'UTC' });
  await openThread(page);
  await expect(getMessage(page, 'Update 119.')).toBeInViewport();

  await getMessage(page, 'Update 119.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(page.getByRole('heading', { name: 'Mar 1, 2026' })).toBeInViewport({
      timeout: 200,
    });
    await expect(getMessage(page, 'Update 0.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
});
