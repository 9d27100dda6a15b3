import { describe, expect, it } from 'vitest';
import { putRecords } from '@/services/database/records';
import { loadPins } from '@/services/queries/map-pins';
import { createFakeOrg } from '@/test/fake/fake-org';
import {
  SITE_POINT,
  buildAssetItem,
  buildCandidateItem,
  buildJobItem,
  buildUpdateItem,
  buildViolationItem,
} from '@/test/support/push-items';

const SURVEYED_FIELDS = { surveyedLat: 39.753123456, surveyedLng: -104.994123456 };
const SURVEYED_POINT = { lat: 39.753123456, lng: -104.994123456 };

async function createMapOrg() {
  const org = await createFakeOrg();
  async function loadPinsAfter(layer, ...items) {
    await org.pushFromOffice(...items);
    await org.phone.sync();
    return loadPins(org.phone.store.db, layer);
  }
  return { ...org, loadPinsAfter };
}

describe('loadPins', () => {
  it('gives a site the status of its open job, not of its cancelled one', async () => {
    const { siteId, jobId, surveyor, loadPinsAfter } = await createMapOrg();
    const cancellation = buildUpdateItem('job', jobId, { status: 'cancelled' });
    expect(await loadPinsAfter('site', cancellation, buildJobItem(siteId, surveyor.id))).toEqual([
      { layer: 'site', id: siteId, name: 'Larimer rooftop', variant: 'assigned', ...SITE_POINT },
    ]);
  });

  it('places a candidate at its surveyed point', async () => {
    const { siteId, loadPinsAfter } = await createMapOrg();
    const pins = await loadPinsAfter('candidate', buildCandidateItem(siteId, SURVEYED_FIELDS));
    expect(pins).toMatchObject([SITE_POINT, SURVEYED_POINT]);
  });

  it('places an asset without a position at its site', async () => {
    const { siteId, loadPinsAfter } = await createMapOrg();
    const assets = [buildAssetItem(siteId), buildAssetItem(siteId, SURVEYED_POINT)];
    expect(await loadPinsAfter('asset', ...assets)).toMatchObject([SITE_POINT, SURVEYED_POINT]);
  });

  it('places a violation at its candidate, or else at its site', async () => {
    const { siteId, loadPinsAfter } = await createMapOrg();
    const candidate = buildCandidateItem(siteId, SURVEYED_FIELDS);
    const violations = [candidate.entityId, null].map((candidateId) =>
      buildViolationItem(siteId, { candidateId }),
    );
    const pins = await loadPinsAfter('violation', candidate, ...violations);
    expect(pins).toMatchObject([SURVEYED_POINT, SITE_POINT]);
  });

  it.each([
    ['asset', buildAssetItem, { status: 'decommissioned', decommissionReason: 'Water damage' }],
    ['violation', buildViolationItem, { voidReason: 'Wrong pole' }],
  ])('omits a retired %s', async (layer, buildRecordItem, fields) => {
    const { siteId, loadPinsAfter } = await createMapOrg();
    const [retired, current] = [buildRecordItem(siteId), buildRecordItem(siteId)];
    const retirement = buildUpdateItem(layer, retired.entityId, fields);
    expect(await loadPinsAfter(layer, retired, current, retirement)).toMatchObject([
      { id: current.entityId },
    ]);
  });

  it('reads each pin once across several pages', async () => {
    const { phone, siteId } = await createFakeOrg();
    const site = await phone.store.findRecord('site', siteId);
    const copies = Array.from({ length: 6000 }, (_, index) => ({ ...site, id: `site-${index}` }));
    await phone.store.database.runTransaction((transaction) =>
      putRecords(transaction, 'site', copies),
    );
    const pins = await loadPins(phone.store.db, 'site');
    expect(pins.map(({ id }) => id)).toEqual([site, ...copies].map(({ id }) => id));
  });
});
