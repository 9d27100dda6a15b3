import { describe, expect, it } from 'vitest';
import { listNearbySites, listOpenJobPoints } from '@/services/queries/map-sites';
import { createFakeOrg } from '@/test/fake/fake-org';
import { SITE_POINT, buildJobItem, buildSiteItem } from '@/test/support/push-items';

describe('listNearbySites', () => {
  it('orders sites by distance across the antimeridian', async () => {
    const { phone, pushFromOffice } = await createFakeOrg();
    await pushFromOffice(
      ...[179, -179.9].map((plannedLng) => buildSiteItem({ plannedLat: -17, plannedLng })),
    );
    await phone.sync();
    const rows = await listNearbySites(phone.store.db, { lat: -17, lng: 179.9 }, 2);
    expect(rows.map(({ site }) => site.plannedLng)).toEqual([-179.9, 179]);
  });

  it('lists sites with their job status when there is no position', async () => {
    const { phone, siteId } = await createFakeOrg();
    expect(await listNearbySites(phone.store.db, null, 10)).toMatchObject([
      { site: { id: siteId }, status: 'assigned' },
    ]);
  });
});

describe('listOpenJobPoints', () => {
  it('lists each site once, by its earliest due date', async () => {
    const { phone, surveyor, pushFromOffice } = await createFakeOrg();
    const site = buildSiteItem({ plannedLat: 40, plannedLng: -105 });
    const jobs = ['2027-02-01', '2027-04-01'].map((dueDate) =>
      buildJobItem(site.entityId, surveyor.id, { dueDate }),
    );
    await pushFromOffice(site, ...jobs, buildSiteItem());
    await phone.sync();
    expect(await listOpenJobPoints(phone.store.db, surveyor.id)).toEqual([
      { lat: 40, lng: -105 },
      SITE_POINT,
    ]);
  });
});
