import { expect, type Page } from '@playwright/test';
import { createOrg } from '@/server/accounts/create-org';
import { acceptInvitation, invitePerson } from '@/test/browser/support/accounts';
import { fillEquipment, fillWifiTest, saveEditor } from '@/test/browser/support/assets';
import { tapPole } from '@/test/browser/support/capture';
import { test } from '@/test/browser/support/fixtures';
import {
  getRow,
  getSyncBadge,
  pickFromSheet,
  returnToJobs,
  waitForPendingCount,
} from '@/test/browser/support/jobs';
import { getMap } from '@/test/browser/support/map';
import { getMessage, sendMessage } from '@/test/browser/support/messages';
import { downloadFile } from '@/test/browser/support/office';
import {
  chooseOption,
  getButton,
  getField,
  getInput,
  getText,
  openTab,
  setDevice,
} from '@/test/browser/support/phone';
import { takePhotos } from '@/test/browser/support/photos';
import { approveJob } from '@/test/browser/support/review';
import { addTestAccount } from '@/test/support/server-org';

const MESSAGE = 'The roof hatch sticks. Bring a pry bar.';

/** From any screen to Jobs, with everything sent and received. */
async function syncNow(page: Page) {
  await returnToJobs(page);
  await getSyncBadge(page).click();
  await getButton(page, 'Sync now').click();
  await expect(getText(page, 'Everything is sent')).toBeVisible();
  await getButton(page, 'Back').click();
  await waitForPendingCount(page, 0);
}

async function planWork(page: Page) {
  await getButton(page, 'New site').click();
  await getInput(page, 'Site code').fill('DEN-1');
  await getInput(page, 'Name').fill('Larimer rooftop');
  await getButton(page, 'Use my position').click();
  await getButton(page, 'Use this position').click();
  await getButton(page, 'Pick on map').click();
  await getMap(page).click({ position: { x: 150, y: 380 } });
  await getButton(page, 'Use this point').click();
  await saveEditor(page);
  for (const [type, assigneeName] of [
    ['CBRS survey', 'New Surveyor'],
    ['Wi-Fi install', 'New Installer'],
    ['Asset audit', 'New Installer'],
  ]) {
    await getButton(page, 'New job').click();
    await chooseOption(page, 'Type', type);
    await pickFromSheet(page, 'Assignee', assigneeName);
    await saveEditor(page);
  }
}

async function fillSurvey(page: Page) {
  const openNextSection = () => getButton(page, 'Next section').click();
  await getButton(page, /^Capture surveyed location/).click();
  await getButton(page, 'Use this position').click();
  await chooseOption(page, 'Access method', 'Roof');
  await openNextSection();
  await chooseOption(page, 'Structure type', 'Rooftop');
  await chooseOption(page, 'Indoors?', 'No');
  await getButton(page, 'Measure Antenna center height').click();
  await tapPole(page);
  await getButton(page, 'Accept').click();
  await openNextSection();
  await chooseOption(page, 'CBSD category', 'Category A');
  await chooseOption(page, 'Technology', 'LTE');
  await openNextSection();
  await getInput(page, 'Antenna gain').fill('6');
  await openNextSection();
  await chooseOption(page, 'Line of sight', 'Clear');
  await openNextSection();
  await chooseOption(page, 'Power source', 'AC');
  await chooseOption(page, 'Backhaul', 'Fiber');
  await chooseOption(page, 'Grounded?', 'Yes');
  await openNextSection();
  await takePhotos(page, getField(page, 'Overview photo'));
  await takePhotos(page, getField(page, 'Mount photo'));
  await openNextSection();
  await chooseOption(page, 'Verdict', 'Viable');
}

async function surveyOffline(page: Page) {
  await getRow(page, 'CBRS survey').click();
  await setDevice(page, { isOffline: true });
  await expect(getText(page, /^On site$/)).toBeVisible();
  await getButton(page, 'Start survey').click();
  await fillSurvey(page);
  await getButton(page, 'Submit').click();
  await openTab(page, /^Messages/);
  await sendMessage(page, MESSAGE);
  await setDevice(page, { isOffline: false });
}

async function completeJob(page: Page) {
  await getButton(page, 'Complete').click();
  await expect(getButton(page, 'View results')).toBeVisible();
  await returnToJobs(page);
}

async function installAndAudit(page: Page) {
  await getRow(page, 'Wi-Fi install').click();
  await getButton(page, 'Start install').click();
  await expect(getText(page, 'No device yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Continue install').click();
  await getButton(page, 'Add device').click();
  await fillEquipment(page, { serial: 'HG24A1', type: 'CPE' });
  await getInput(page, 'MAC address').fill('00005e0053a1');
  await getInput(page, 'Network name (SSID)').fill('Larimer');
  await fillWifiTest(page);
  await saveEditor(page);
  await takePhotos(page, page);
  await completeJob(page);

  await getRow(page, 'Asset audit').click();
  await getButton(page, 'Start audit').click();
  const assetRow = page.getByRole('checkbox', { name: 'HG24A1' });
  await assetRow.click();
  await expect(assetRow).toBeChecked();
  await completeJob(page);
}

async function reviewWork(page: Page) {
  await getButton(page, /^Notifications/).click();
  await getRow(page, MESSAGE).click();
  await expect(getMessage(page, MESSAGE)).toBeVisible();
  await returnToJobs(page);
  await getButton(page, 'Office').click();
  await expect(getButton(page, 'To review: 3')).toBeVisible();
  for (const buttonName of ['Start reviewing', 'Next (2)', 'Next (1)']) {
    await getButton(page, buttonName).click();
    await approveJob(page);
  }
  await getButton(page, 'Close-out package').click();
  expect((await downloadFile(page, 'PDF report')).name).toMatch(/^DEN-1-.*\.pdf$/);
}

test('each role works a first day in an empty org, only by tapping', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const org = await createOrg(server.database, 'New org');
  const getEmail = (role: string) => `${role.toLowerCase()}+${org.id}@example.com`;

  await test.step('Admin', async () => {
    const page = await openPhone(await addTestAccount(server, org.id, 'admin'));
    await getButton(page, 'Invite your team').click();
    for (const role of ['Coordinator', 'Surveyor', 'Installer']) {
      await invitePerson(page, { name: `New ${role}`, email: getEmail(role), role });
    }
  });

  const joinAndWork = (role: string, doWork: (page: Page) => Promise<void>) =>
    test.step(role, async () => {
      const page = await openPhone(null);
      await acceptInvitation(page, server.mail, getEmail(role));
      await doWork(page);
      await syncNow(page);
      return page;
    });
  const coordinatorPage = await joinAndWork('Coordinator', planWork);
  await joinAndWork('Surveyor', surveyOffline);
  await joinAndWork('Installer', installAndAudit);

  await syncNow(coordinatorPage);
  await reviewWork(coordinatorPage);
});
