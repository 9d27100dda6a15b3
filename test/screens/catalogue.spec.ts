import { expect, test } from '@playwright/test';
import { ENTRY_GROUPS } from '@/test/screens/catalogue/groups';
import { getEndPath } from '@/test/screens/support/entry';
import { listRoutes } from '@/test/support/route-files';

const entries = ENTRY_GROUPS.flatMap((group) => group.entries);

test('every route is in the catalogue', () => {
  const routes = listRoutes('(');
  const toPattern = (route: string) => new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`);
  const cataloguedRoutes = entries
    .map(getEndPath)
    .map((path) =>
      routes.includes(path) ? path : routes.find((route) => toPattern(route).test(path)),
    );

  expect(routes.filter((route) => !cataloguedRoutes.includes(route))).toEqual([]);
});

test('no two entries share a name', () => {
  const names = entries.map(({ name }) => name);

  expect(names).toEqual([...new Set(names)]);
});
