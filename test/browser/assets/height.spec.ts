import { expect, type Page } from '@playwright/test';
import { POLE_HEIGHT_M } from '@/dev/stand-ins/ar/pole-scene';
import {
  expectServerRecords,
  openSiteTab,
  saveEditor,
  seedAssets,
} from '@/test/browser/support/assets';
import { tapPole } from '@/test/browser/support/capture';
import { test } from '@/test/browser/support/fixtures';
import { getRow } from '@/test/browser/support/jobs';
import { getButton, getField, getInput, getText, setDevice } from '@/test/browser/support/phone';

async function openMeasureTool(page: Page) {
  await openSiteTab(page, 'Assets');
  await getRow(page, 'KR1').click();
  await getButton(page, 'Edit').click();
  await getButton(page, 'Measure Mount height').click();
}

test.beforeEach(({ org }) => seedAssets(org, { serial: 'KR1' }));

test("an accepted AR measurement becomes the asset's height", async ({ org, openPhone }) => {
  const page = await openPhone(org.surveyor);
  await openMeasureTool(page);
  await tapPole(page);
  await expect(getText(page, /^Estimated ± 0\.\d+ m$/)).toBeVisible();
  await getButton(page, 'Accept').click();
  await saveEditor(page);
  await expectServerRecords(org, 'asset').toMatchObject([
    { mountHeightM: expect.closeTo(POLE_HEIGHT_M, 0.5), heightMethod: 'ar' },
  ]);
});

test('typing over an AR height makes it manual', async ({ org, openPhone }) => {
  const page = await openPhone(org.surveyor);
  await openMeasureTool(page);
  await tapPole(page);
  await getButton(page, 'Accept').click();
  await expect(getField(page, 'Mount height')).toContainText('Measured with AR');
  await getInput(page, 'Mount height').fill('5,6');
  await saveEditor(page);
  await expectServerRecords(org, 'asset').toMatchObject([
    { mountHeightM: 5.6, heightMethod: 'manual' },
  ]);
});

test('a steep shot is refused until the user steps back', async ({ org, openPhone }) => {
  const page = await openPhone(org.surveyor, { device: { poleDistanceM: 2 } });
  await openMeasureTool(page);
  await tapPole(page);
  await expect(getText(page, 'Step back')).toBeVisible();
  await expect(getButton(page, 'Accept')).toBeDisabled();

  await setDevice(page, { poleDistanceM: 8 });
  await getButton(page, 'Redo').click();
  await tapPole(page);
  await expect(getButton(page, 'Accept')).toBeEnabled();
});

for (const [message, device] of [
  ["This phone can't measure with AR", { isArSupported: false }],
  ['Motion access is blocked', { permissions: { motion: 'denied' } }],
  ['Camera access is blocked', { permissions: { camera: 'denied' } }],
] as const) {
  test(`manual entry is offered with "${message}"`, async ({ org, openPhone }) => {
    const page = await openPhone(org.surveyor, { device });
    await openMeasureTool(page);
    await expect(getText(page, message)).toBeVisible();
    await getInput(page, 'Height').fill(`18' 6"`);
    await getButton(page, 'Accept').click();
    await expect(getInput(page, 'Mount height')).toHaveValue('5.64 m');
  });
}
