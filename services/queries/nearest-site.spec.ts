import { expect, it } from 'vitest';
import { offsetPoint } from '@/domain/geo/point';
import { findNearestSite } from '@/services/queries/nearest-site';
import { createFakeOrg } from '@/test/fake/fake-org';
import { SITE_POINT, buildSiteItem } from '@/test/support/push-items';

it('compares distances in metres, not in degrees', async () => {
  const { phone, pushFromOffice } = await createFakeOrg();
  const position = offsetPoint(SITE_POINT, 0, 1000);
  const { lat, lng } = offsetPoint(position, 900, 0);
  await pushFromOffice(buildSiteItem({ name: 'East', plannedLat: lat, plannedLng: lng }));
  await phone.sync();
  expect((await findNearestSite(phone.store.db, position))?.name).toBe('East');
});

it('finds no site in another region', async () => {
  const { phone } = await createFakeOrg();
  expect(await findNearestSite(phone.store.db, offsetPoint(SITE_POINT, 0, 200_000))).toBeNull();
});
