import { expect, it } from 'vitest';
import { createFakeOrg } from '@/test/fake/fake-org';
import { buildSiteItem } from '@/test/support/push-items';
import { listSites } from '@/services/queries/sites';

const NAMES = ['PEÑA Boulevard', 'Pole [7] 100%', "O'Hare *east*"];

it.each([
  ['pena', ['PEÑA Boulevard']],
  ['  boulevard   peña ', ['PEÑA Boulevard']],
  ['aur-1', ['Pole [7] 100%']],
  ['%', ['Pole [7] 100%']],
  ['[7]', ['Pole [7] 100%']],
  ['*', ["O'Hare *east*"]],
  ['o’hare', ["O'Hare *east*"]],
  ['?', []],
  ['_', []],
])('the search %j finds %j', async (search, expectedNames) => {
  const { phone, pushFromOffice } = await createFakeOrg();
  await pushFromOffice(
    ...NAMES.map((name, index) => buildSiteItem({ name, code: `AUR-${index}` })),
  );
  await phone.sync();
  const sites = await listSites(phone.store.db, { search }, 10);
  expect(sites.map(({ name }) => name)).toEqual(expectedNames);
});
