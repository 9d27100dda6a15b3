import { expect, type Page } from '@playwright/test';
import { test } from '@/test/browser/support/fixtures';
import {
  createJob,
  createSite,
  openJob,
  returnToJobs,
  waitForPendingCount,
} from '@/test/browser/support/jobs';
import {
  chooseOption,
  getButton,
  getField,
  getInput,
  getText,
  setDevice,
} from '@/test/browser/support/phone';
import { createJpeg, getThumbnails, pickPhotos, takePhotos } from '@/test/browser/support/photos';
import { approveJob, returnJob } from '@/test/browser/support/review';
import { enterAnswer, openSection, waitForAutosave } from '@/test/browser/support/survey';

// The position and the radio's values are those of WInnForum's sample device B.
const SITE = { code: 'KS-0001', name: 'Ottawa tower', point: { lat: 39.139836, lng: -97.770094 } };
const EXPECTED_ANSWERS = {
  'FCC ID': 'test_fcc_id_b',
  'Radio serial': 'test_serial_number_b',
  'Call sign': 'callsign_b',
  'CBSD category': 'Category B',
  Technology: 'LTE',
  'Antenna center height': '7.6 m',
  'Height measured from': 'Ground (AGL)',
  'Indoors?': 'No',
  'Antenna gain': '16 dBi',
  Beamwidth: '30°',
  Azimuth: '270°',
  Downtilt: '-90°',
};
const REVIEW_NOTE = 'Please add the antenna model.';

function openNextSection(page: Page) {
  return getButton(page, 'Next section').click();
}

async function fillFirstHalf(page: Page) {
  await chooseOption(page, 'Access method', 'Climb');
  await openSection(page, 'Photos');
  await pickPhotos(page, getField(page, 'Overview photo'), [await createJpeg({ width: 3000 })]);
  await expect(getThumbnails(page, 'Waiting to upload')).toHaveCount(1);
  await openSection(page, 'Structure');
  await chooseOption(page, 'Structure type', 'Tower');
  await chooseOption(page, 'Indoors?', 'No');
  await enterAnswer(page, 'Antenna center height', '7.6');
  await chooseOption(page, 'Height measured from', 'Ground (AGL)');
  await openNextSection(page);
  await chooseOption(page, 'CBSD category', 'Category B');
  await chooseOption(page, 'Technology', 'LTE');
  await enterAnswer(page, 'FCC ID', 'test_fcc_id_b');
  await enterAnswer(page, 'Radio serial', 'test_serial_number_b');
  await getInput(page, 'Call sign').pressSequentially('callsign_b');
}

async function fillSecondHalf(page: Page) {
  await openSection(page, 'Antennas');
  await enterAnswer(page, 'Antenna gain', '16');
  await enterAnswer(page, 'Azimuth', '270');
  await enterAnswer(page, 'Downtilt', '-90');
  await enterAnswer(page, 'Beamwidth', '30');
  await openNextSection(page);
  await chooseOption(page, 'Line of sight', 'Clear');
  await openNextSection(page);
  await chooseOption(page, 'Power source', 'AC');
  await chooseOption(page, 'Backhaul', 'Fiber');
  await chooseOption(page, 'Grounded?', 'Yes');
  await openNextSection(page);
  await takePhotos(page, getField(page, 'Mount photo'));
  await openNextSection(page);
  await chooseOption(page, 'Verdict', 'Viable');
}

async function submitSurvey(page: Page) {
  await getButton(page, 'Submit').click();
  await expect(page).not.toHaveURL(/survey/);
  await returnToJobs(page);
}

async function expectAnswersAndPhotos(page: Page) {
  for (const [label, answer] of Object.entries(EXPECTED_ANSWERS)) {
    await expect(getField(page, label)).toContainText(answer);
  }
  for (const label of ['Overview photo', 'Mount photo']) {
    await expect(getThumbnails(getField(page, label), 'Uploaded').locator('img')).toHaveCount(1);
  }
}

test('a survey goes from assignment to approval, offline and with one return', async ({
  org,
  openPhone,
}) => {
  test.slow();
  const pullJob = async () => (await org.coordinator.pullAll()).changes.job[0];
  const coordinator = await openPhone(org.coordinator);

  await test.step('the coordinator creates a site and a job', async () => {
    await createSite(coordinator, SITE);
    await createJob(coordinator, { siteName: SITE.name });
    await expect.poll(pullJob).toBeDefined();
  });
  const reviewPath = `/office/review/${(await pullJob()).id}`;
  const surveyor = await openPhone(org.surveyor, { device: { position: SITE.point } });

  await test.step('the surveyor works offline, with a reload halfway', async () => {
    await setDevice(surveyor, { isOffline: true });
    await openJob(surveyor, SITE.name);
    await getButton(surveyor, 'Start survey').click();
    await getButton(surveyor, /^Capture surveyed location/).click();
    await getButton(surveyor, 'Use this position').click();
    await fillFirstHalf(surveyor);
    await waitForAutosave(surveyor);
    await surveyor.reload();
    await fillSecondHalf(surveyor);
    await submitSurvey(surveyor);
    expect(await pullJob()).toMatchObject({ status: 'assigned' });
    await setDevice(surveyor, { isOffline: false });
    await expect.poll(pullJob).toMatchObject({ status: 'submitted', insideGeofence: true });
    await waitForPendingCount(surveyor, 0);
  });

  await test.step('the coordinator sees the same answers and returns the job', async () => {
    await coordinator.goto(reviewPath);
    await expectAnswersAndPhotos(coordinator);
    await returnJob(coordinator, REVIEW_NOTE);
    await expect.poll(pullJob).toMatchObject({ status: 'returned' });
  });

  await test.step('the surveyor reads the note and corrects the survey', async () => {
    await surveyor.reload();
    await expect(getButton(surveyor, /^Ottawa tower.*Returned/)).toBeVisible();
    await openJob(surveyor, SITE.name);
    await getButton(surveyor, 'Correct survey').click();
    await openSection(surveyor, 'Antennas');
    await expect(getText(surveyor, REVIEW_NOTE)).toBeVisible();
    await enterAnswer(surveyor, 'Antenna model', 'AW3014');
    await submitSurvey(surveyor);
    await expect.poll(pullJob).toMatchObject({ status: 'submitted' });
  });

  await test.step('the coordinator sees what changed and approves', async () => {
    await coordinator.goto(reviewPath);
    await expect(getField(coordinator, 'Antenna model')).toContainText(/AW3014.*Changed/);
    await expectAnswersAndPhotos(coordinator);
    await approveJob(coordinator);
    await expect.poll(pullJob).toMatchObject({ status: 'approved' });
  });

  expect((await org.coordinator.pullAll()).changes.candidate).toMatchObject([
    { surveyedLat: SITE.point.lat, surveyedLng: SITE.point.lng },
  ]);
});
