import { expect } from '@playwright/test';
import { POLE_HEIGHT_M } from '@/dev/stand-ins/ar/pole-scene';
import { scanBarcode, tapPole } from '@/test/browser/support/capture';
import { test } from '@/test/browser/support/fixtures';
import { getButton, getField, getInput, getText, setDevice } from '@/test/browser/support/phone';
import { enterAnswer, openDraft, seedDraft } from '@/test/browser/support/survey';

const HEIGHT_LABEL = 'Antenna center height';

test('acceptance check 8: an accepted AR height has the method ar until it is retyped', async ({
  org,
  openPhone,
}) => {
  const { surveyId } = await seedDraft(org);
  const pullSurvey = () => org.surveyor.pullRecord('surveyResponse', surveyId);
  const page = await openPhone(org.surveyor);
  await openDraft(page, 'Structure');

  await getButton(page, `Measure ${HEIGHT_LABEL}`).click();
  await tapPole(page);
  await getButton(page, 'Accept').click();

  await expect(getField(page, HEIGHT_LABEL)).toContainText('Measured with AR');
  await expect.poll(pullSurvey).toMatchObject({
    values: { antennaHeight: expect.closeTo(POLE_HEIGHT_M, 0.5) },
    heightMethods: { antennaHeight: 'ar' },
  });

  await enterAnswer(page, HEIGHT_LABEL, '7,6');
  await expect.poll(pullSurvey).toMatchObject({
    values: { antennaHeight: 7.6 },
    heightMethods: { antennaHeight: 'manual' },
  });
});

test('acceptance check 8: a phone without AR offers manual entry', async ({ org, openPhone }) => {
  await seedDraft(org);
  const page = await openPhone(org.surveyor, { device: { isArSupported: false } });
  await openDraft(page, 'Structure');

  await getButton(page, `Measure ${HEIGHT_LABEL}`).click();
  await getInput(page, 'Height').fill(`18' 6"`);
  await getButton(page, 'Accept').click();

  await expect(getInput(page, HEIGHT_LABEL)).toHaveValue('5.639');
});

test('a scanned label fills a barcode field', async ({ org, openPhone }) => {
  await seedDraft(org);
  const page = await openPhone(org.surveyor);
  await openDraft(page, 'Radio');

  await getButton(page, 'Scan Radio serial').click();
  await scanBarcode(page, 'SN:KS48-220417');

  await expect(getInput(page, 'Radio serial')).toHaveValue('KS48-220417');
});

test('an azimuth is offered only once true north is known', async ({ org, openPhone }) => {
  await seedDraft(org);
  const page = await openPhone(org.surveyor, { device: { headingDegrees: null } });
  await openDraft(page, 'Antennas');

  await getButton(page, 'Read azimuth from the phone').click();
  await expect(getText(page, "True north isn't known yet")).toBeVisible();
  await expect(getButton(page, 'Accept')).toHaveCount(0);
  await setDevice(page, { headingDegrees: 269.7 });
  await expect(getText(page, 'From true north, ±20°')).toBeVisible();
  await getButton(page, 'Accept').click();

  await expect(getInput(page, 'Azimuth')).toHaveValue('270');
});

test('a downtilt is read from the phone', async ({ org, openPhone }) => {
  await seedDraft(org);
  const page = await openPhone(org.surveyor, { device: { downtiltDegrees: 6 } });
  await openDraft(page, 'Antennas');

  await getButton(page, 'Read downtilt from the phone').click();
  await getButton(page, 'Accept').click();

  await expect(getInput(page, 'Downtilt')).toHaveValue('6');
});
