import { expect, type Page } from '@playwright/test';
import { test as base } from '@/test/browser/support/fixtures';
import { getRow, openJob, seedJob } from '@/test/browser/support/jobs';
import { closeSheet, getMap } from '@/test/browser/support/map';
import { getButton, getInput, getText, openTab, setDevice } from '@/test/browser/support/phone';
import { startTileServer, type TileServer } from '@/test/browser/support/tile-server';
import { POINT_400_M_AWAY, buildUpdateItem } from '@/test/support/push-items';

const test = base.extend<{ tileServer: TileServer }>({
  async tileServer({ org }, provide) {
    const tileServer = await startTileServer();
    await seedJob(org);
    await org.admin.seedItems([
      buildUpdateItem('org', org.id, { tileUrlTemplate: tileServer.urlTemplate }),
    ]);
    await provide(tileServer);
    tileServer.stop();
  },
});

const WITHOUT_MAPS_KEY = { device: { isMapAvailable: false } };

async function startDownload(page: Page) {
  await openTab(page, 'Map');
  await getButton(page, 'Layers').click();
  await getRow(page, 'Download around my open jobs').click();
}

async function downloadTiles(page: Page) {
  await startDownload(page);
  await expect(getRow(page, 'Clear offline map')).toBeVisible();
}

test('offline without tiles, the map lists nearby sites by distance and bearing', async ({
  org,
  openPhone,
}) => {
  await seedJob(org, {}, { code: 'A-1', name: 'Airport mast', plannedLng: -104.7 });
  await seedJob(org);
  const page = await openPhone(org.surveyor, { device: { position: POINT_400_M_AWAY } });
  await setDevice(page, { isOffline: true });

  await openTab(page, 'Map');

  await expect(getText(page, 'Map unavailable offline')).toBeVisible();
  // FlashList reorders rows by position, and keeps their order in the document.
  const getRowTop = async (name: RegExp) =>
    (await page.getByRole('button', { name }).boundingBox()).y;
  await expect(async () => {
    expect(await getRowTop(/Larimer rooftop.*400 m · S 180°/)).toBeLessThan(
      await getRowTop(/Airport mast.*25\.2 km · E 91°/),
    );
  }).toPass({ timeout: 30_000 });
});

test('downloaded tiles are shown after a restart offline', async ({
  org,
  openPhone,
  tileServer,
}) => {
  const page = await openPhone(org.surveyor);
  await downloadTiles(page);

  tileServer.isStalled = true;
  await setDevice(page, { isOffline: true });
  await page.reload();

  await expect(getText(page, 'Offline. Showing the saved map.')).toBeVisible();
  await expect(getMap(page).locator('img[src^="blob:"]').first()).toBeVisible();
});

test('the tile server receives no token', async ({ org, openPhone, tileServer }) => {
  await downloadTiles(await openPhone(org.surveyor));
  expect(tileServer.requests.length).toBeGreaterThan(100);
  expect(tileServer.requests.flatMap(({ headers }) => headers.authorization ?? [])).toEqual([]);
});

test('a stalled download can be cancelled', async ({ org, openPhone, tileServer }) => {
  tileServer.isStalled = true;
  const page = await openPhone(org.surveyor);
  await startDownload(page);
  await expect(getText(page, 'Downloading map: 0%')).toBeVisible();

  await getButton(page, 'Cancel download').click();

  await expect(getRow(page, 'Download around my open jobs')).toBeEnabled();
});

test('clearing the tiles leaves no offline map', async ({ org, openPhone, tileServer }) => {
  const page = await openPhone(org.surveyor);
  await downloadTiles(page);
  tileServer.isStalled = true;

  await getRow(page, 'Clear offline map').click();
  await getButton(page, 'Clear').click();
  await expect(getRow(page, 'Clear offline map')).toHaveCount(0);
  await closeSheet(page);
  await setDevice(page, { isOffline: true });

  await expect(page.getByRole('heading', { name: 'Nearby sites' })).toBeVisible();
});

test('without a Maps key, the Map tab lists sites and Site detail mounts no map', async ({
  org,
  openPhone,
}) => {
  await seedJob(org);
  const page = await openPhone(org.surveyor, WITHOUT_MAPS_KEY);
  await openTab(page, 'Map');
  await expect(page.getByRole('heading', { name: 'Nearby sites' })).toBeVisible();

  await openJob(page);

  await expect(getText(page, 'Map unavailable in this version of the app')).toBeVisible();
  await expect(page.getByTestId('map')).toHaveCount(0);
});

test("without a Maps key, the point picker offers the phone's position", async ({
  org,
  openPhone,
}) => {
  await seedJob(org);
  const page = await openPhone(org.coordinator, WITHOUT_MAPS_KEY);
  await openTab(page, 'Sites');
  await getButton(page, 'New site').click();
  await getButton(page, 'Pick on map').click();
  await expect(getText(page, 'Map unavailable in this version of the app')).toBeVisible();

  await getButton(page, 'Use my position').click();

  await expect(getInput(page, 'Latitude')).toHaveValue(/^39\.7525/);
});
