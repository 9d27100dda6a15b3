import { expect, it } from 'vitest';
import { suggestEntries, type CatalogEntry } from '@/domain/assets/catalog';

const CATALOG: CatalogEntry[] = [
  { make: 'Kestrel', model: 'SC-4800', type: 'radio' },
  { make: 'Harbor', model: 'GW-710', type: 'cpe' },
  { make: 'Kestrel', model: 'SC-2400', type: 'radio' },
];

it.each([
  ['make', '', '', ['Kestrel', 'Harbor']],
  ['make', 'kestrel', '', ['Kestrel']],
  ['make', 'Kestrel', '', []],
  ['make', '', 'GW-710', ['Harbor']],
  ['make', '', 'ZX-1', ['Kestrel', 'Harbor']],
  ['model', 'Kestrel', '', ['SC-4800', 'SC-2400']],
  ['model', '', '24', ['SC-2400']],
] as const)('suggests a %s for make %j and model %j', (field, make, model, expected) => {
  expect(suggestEntries(CATALOG, field, { make, model }).map((entry) => entry[field])).toEqual(
    expected,
  );
});
