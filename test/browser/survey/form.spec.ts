import { expect } from '@playwright/test';
import { test } from '@/test/browser/support/fixtures';
import { chooseOption, getButton, getField, getInput, getText } from '@/test/browser/support/phone';
import {
  enterAnswer,
  openDraft,
  openSection,
  seedDraft,
  waitForAutosave,
} from '@/test/browser/support/survey';
import { buildUpdateItem } from '@/test/support/push-items';
import { HMNO_ANSWERS } from '@/test/support/survey-answers';

test('a lone minus is judged only after the field is left', async ({ org, openPhone }) => {
  await seedDraft(org);
  const page = await openPhone(org.surveyor);
  await openDraft(page, 'Antennas');
  const error = getField(page, 'Downtilt').getByRole('alert');

  await getInput(page, 'Downtilt').fill('-');
  await waitForAutosave(page);
  await expect(error).toHaveCount(0);

  await getInput(page, 'Downtilt').blur();
  await expect(error).toHaveText('Enter a number.');
});

test('a keypad with a decimal comma and no minus can type -85.5', async ({ org, openPhone }) => {
  const { surveyId } = await seedDraft(org);
  const page = await openPhone(org.surveyor);
  await openDraft(page, 'Surroundings');

  await getInput(page, 'Received signal (RSRP)').pressSequentially('85,5');
  await getButton(page, /^Change the sign/).click();

  await expect
    .poll(() => org.surveyor.pullRecord('surveyResponse', surveyId))
    .toMatchObject({ values: { rsrp: -85.5 } });
});

test('1,250 is queried, also after a reload', async ({ org, openPhone }) => {
  await seedDraft(org);
  const page = await openPhone(org.surveyor);
  await openDraft(page, 'Structure');

  await getInput(page, 'Ground elevation').fill('1,250');
  await waitForAutosave(page);
  await page.reload();
  await openSection(page, 'Structure');

  await expect(getField(page, 'Ground elevation')).toContainText('Do you mean 1250 or 1.250?');
});

test('typed text survives a rotation and Back', async ({ org, openPhone }) => {
  await seedDraft(org);
  const page = await openPhone(org.surveyor);
  await openDraft(page);

  await getInput(page, 'Address').pressSequentially('1430 Larimer');
  await page.setViewportSize({ width: 844, height: 390 });
  await page.keyboard.type(' St');
  await getButton(page, 'Back').click();
  await getButton(page, 'Continue survey').click();

  await expect(getInput(page, 'Address')).toHaveValue('1430 Larimer St');
});

test("a height's range is stated in the user's units", async ({ org, openPhone }) => {
  await seedDraft(org);
  await org.admin.seedItems([buildUpdateItem('org', org.id, { units: 'imperial' })]);
  const page = await openPhone(org.surveyor);
  await openDraft(page, 'Structure');

  await enterAnswer(page, 'Structure height', '600');

  await expect(getField(page, 'Structure height')).toContainText('Must be 492 ft 1.5 in or less.');
});

test('an indoor Category B radio gets a warning', async ({ org, openPhone }) => {
  await seedDraft(org, { indoorDeployment: true });
  const page = await openPhone(org.surveyor);
  await openDraft(page, 'Radio');

  await chooseOption(page, 'CBSD category', 'Category B');

  await expect(getText(page, 'Category B radios are for outdoor use only.')).toBeVisible();
});

test('removing a sector moves the next one up', async ({ org, openPhone }) => {
  await seedDraft(org);
  const page = await openPhone(org.surveyor);
  await openDraft(page, 'Antennas');
  await enterAnswer(page, 'Antenna gain', '16');
  await getButton(page, 'Add Sector 2').click();
  await getInput(page, 'Antenna gain').nth(1).fill('18');

  await getButton(page, 'Remove Sector 1').click();
  await getButton(page, 'Remove').click();

  await expect(getInput(page, 'Antenna gain')).toHaveCount(1);
  await expect(getInput(page, 'Antenna gain')).toHaveValue('18');
});

test('a broken clearance is shown at once and logged as a violation', async ({
  org,
  openPhone,
}) => {
  await seedDraft(org, HMNO_ANSWERS, 'hmno_survey');
  const settings = { units: 'imperial', clearanceMinimumsM: { road: 4.8768 } };
  await org.admin.seedItems([buildUpdateItem('org', org.id, settings)]);
  const page = await openPhone(org.surveyor);
  await openDraft(page, 'Strand');
  const shortfallText = 'Measured 15 ft 2 in, required 16 ft, short by 10 in.';

  await getInput(page, 'Mid-span height').fill(`15' 2"`);
  await expect(getText(page, shortfallText)).toBeVisible();
  await getButton(page, 'Log violation').click();

  await expect(getButton(page, 'View logged violation')).toBeVisible();
  await expect
    .poll(async () => (await org.coordinator.pullAll()).changes.violation)
    .toMatchObject([
      {
        category: 'clearance',
        severity: 'high',
        reference: 'XC-20417',
        description: expect.stringContaining(shortfallText),
      },
    ]);
});
