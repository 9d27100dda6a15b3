import { expect } from '@playwright/test';
import { offsetPoint } from '@/domain/geo/point';
import { test } from '@/test/browser/support/fixtures';
import { getRow, seedJob } from '@/test/browser/support/jobs';
import { getMap, getMarker, toggleLayer } from '@/test/browser/support/map';
import { getButton, getInput, openTab } from '@/test/browser/support/phone';
import {
  SITE_POINT,
  buildAssetItem,
  buildCandidateItem,
  buildSiteItem,
} from '@/test/support/push-items';

function buildSiteToEast(name: string, eastM: number) {
  const { lat, lng } = offsetPoint(SITE_POINT, eastM, 0);
  return buildSiteItem({ name, plannedLat: lat, plannedLng: lng });
}

test('acceptance check 10: turning off the Assets layer hides asset pins and keeps site pins', async ({
  org,
  openPhone,
}) => {
  const { siteId } = await seedJob(org);
  await org.coordinator.seedItems([buildAssetItem(siteId, offsetPoint(SITE_POINT, 0, -400))]);
  const page = await openPhone(org.surveyor);
  await openTab(page, 'Map');
  await expect(getMarker(page, 'Asset: Kestrel SC-4800')).toBeVisible();

  await toggleLayer(page, 'Assets');

  await expect(getMarker(page, 'Asset:')).toHaveCount(0);
  await expect(getMarker(page, 'Site: Larimer rooftop')).toBeVisible();
});

test('the layer choices survive a restart', async ({ org, openPhone }) => {
  await seedJob(org);
  const page = await openPhone(org.surveyor);
  await openTab(page, 'Map');
  await toggleLayer(page, 'Sites');
  await toggleLayer(page, 'Satellite');

  await page.reload();

  await expect(getMap(page)).toHaveAttribute('data-base-layer', 'satellite');
  await expect(getMap(page).getByRole('button')).toHaveAccessibleName(
    'Candidate at Larimer rooftop',
  );
});

test('a cluster zooms in to its sites, and the pins that leave the view are unmounted', async ({
  org,
  openPhone,
}) => {
  await org.coordinator.seedItems([
    buildSiteToEast('West pole', 0),
    buildSiteToEast('East pole', 300),
    buildSiteToEast('Airport mast', 30_000),
  ]);
  const page = await openPhone(org.coordinator);
  await openTab(page, 'Map');
  await expect(getMarker(page, 'Site: Airport mast')).toBeVisible();

  await getMarker(page, 'Group of 4 pins').click();

  await expect(getMarker(page, /Site: (West|East) pole/)).toHaveCount(2);
  await expect(getMarker(page, 'Site: Airport mast')).toHaveCount(0);
});

test('a cluster at one spot lists its members, and a member opens its record', async ({
  org,
  openPhone,
}) => {
  const { siteId } = await seedJob(org);
  const asset = buildAssetItem(siteId, { serial: 'KR-77' });
  await org.coordinator.seedItems([asset, buildAssetItem(siteId)]);
  const page = await openPhone(org.surveyor);
  await openTab(page, 'Map');
  await toggleLayer(page, 'Sites');

  await getMarker(page, 'Group of 3 pins').click();
  await getRow(page, 'KR-77').click();

  await expect(page).toHaveURL(`/asset/${asset.entityId}`);
});

test("a site's pin previews its job status and opens the site", async ({ org, openPhone }) => {
  const { siteId } = await seedJob(org);
  const page = await openPhone(org.surveyor);
  await openTab(page, 'Map');

  await getMarker(page, 'Site: Larimer rooftop').click();
  await expect(page.getByRole('dialog', { name: 'Larimer rooftop' })).toContainText('Assigned');
  await getButton(page, 'Open site').click();

  await expect(page).toHaveURL(`/site/${siteId}`);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the chosen site shows its geofence and its planned-to-surveyed line', async ({
  org,
  openPhone,
}) => {
  const { siteId } = await seedJob(org);
  const { lat, lng } = offsetPoint(SITE_POINT, 80, 80);
  await org.coordinator.seedItems([
    buildCandidateItem(siteId, { surveyedLat: lat, surveyedLng: lng }),
  ]);
  const page = await openPhone(org.surveyor);
  await openTab(page, 'Map');
  const shapes = getMap(page).locator('.leaflet-overlay-pane path');

  await getMarker(page, 'Site: Larimer rooftop').click();
  // The geofence, the line and the dot at its planned end.
  await expect(shapes).toHaveCount(3);

  await getMap(page).click({ position: { x: 40, y: 120 } });
  await expect(shapes).toHaveCount(0);
});

test("the map shows the user's position", async ({ org, openPhone }) => {
  await seedJob(org);
  const page = await openPhone(org.surveyor);
  await openTab(page, 'Map');
  await expect(getMap(page).getByRole('img', { name: 'Your position' })).toBeInViewport();
});

test('a synced record appears on the open map', async ({ org, openPhone }) => {
  await seedJob(org);
  const page = await openPhone(org.surveyor);
  await openTab(page, 'Map');
  await expect(getMarker(page, 'Site: Larimer rooftop')).toBeVisible();

  await org.coordinator.seedItems([buildSiteToEast('New pole', -350)]);
  await page.evaluate(() => window.mastlineDevice.receivePush({}));

  await expect(getMarker(page, 'Site: New pole')).toBeVisible();
});

test('a point picked on the map fills the coordinates of a new site', async ({
  org,
  openPhone,
}) => {
  await seedJob(org);
  const page = await openPhone(org.coordinator);
  await openTab(page, 'Sites');
  await getButton(page, 'New site').click();
  await getButton(page, 'Pick on map').click();

  await getMap(page).click({ position: { x: 60, y: 120 } });
  await getButton(page, 'Use this point').click();

  // The tap was northwest of the map's centre, at 39.7525, -104.995.
  await expect(getInput(page, 'Latitude')).toHaveValue(/^39\.75[4-9]/);
  await expect(getInput(page, 'Longitude')).toHaveValue(/^-104\.99[6-9]/);
});
