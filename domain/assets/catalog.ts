import type { Asset } from '@/domain/records/asset';
import { toComparisonKey } from '@/domain/records/fields';

const MAX_SUGGESTION_COUNT = 6;

/** A make and model that the org already has. */
export type CatalogEntry = Pick<Asset, 'make' | 'model' | 'type'>;
export type CatalogFieldName = 'make' | 'model';

/** Entries with distinct values of `field` that fit what is typed, in the order of `catalog`. */
export function suggestEntries(
  catalog: readonly CatalogEntry[],
  field: CatalogFieldName,
  typed: Readonly<Record<CatalogFieldName, string>>,
): CatalogEntry[] {
  if (catalog.some((entry) => entry[field] === typed[field].trim())) {
    return [];
  }
  const matchesField = (entry: CatalogEntry, name: CatalogFieldName): boolean =>
    toComparisonKey(entry[name]).includes(toComparisonKey(typed[name]));
  const entriesOfMake = catalog.filter((entry) => matchesField(entry, 'make'));
  const entriesOfModel = entriesOfMake.filter((entry) => matchesField(entry, 'model'));
  // A new model may still be of a known make.
  const entries = field === 'make' && entriesOfModel.length === 0 ? entriesOfMake : entriesOfModel;
  return [...new Set(entries.map((entry) => entry[field]))]
    .slice(0, MAX_SUGGESTION_COUNT)
    .flatMap((value) => entries.find((entry) => entry[field] === value) ?? []);
}
