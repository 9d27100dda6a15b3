import type { Header } from '@/domain/imports/find-header';
import { buildFileProblem, type ImportProblem } from '@/domain/imports/problems';
import {
  IMPORT_FIELDS,
  type ColumnChoice,
  type ColumnMapping,
  type ImportField,
} from '@/domain/imports/protocol';
import { toComparisonKey } from '@/domain/records/fields';

export type ResolvedMapping = {
  readonly mapping: ColumnMapping;
  readonly problems: readonly ImportProblem[];
};

export const EMPTY_MAPPING: ColumnMapping = {
  code: null,
  name: null,
  plannedLat: null,
  plannedLng: null,
  latLng: null,
  lngLat: null,
  geofenceRadiusM: null,
};

/** The ways to give a position. A mapping uses one. */
const POSITION_LAYOUTS: readonly (readonly ImportField[])[] = [
  ['latLng'],
  ['lngLat'],
  ['plannedLat', 'plannedLng'],
];

function listUnusedFields(choice: ColumnChoice): ImportField[] {
  const chosenLayout = POSITION_LAYOUTS.find((fields) =>
    fields.some((field) => (choice[field] ?? null) !== null),
  );
  return chosenLayout ? POSITION_LAYOUTS.filter((layout) => layout !== chosenLayout).flat() : [];
}

function listChosenIndexes({ labels }: Header, column: string | number): number[] {
  return labels.flatMap((label, index) => {
    const isChosen =
      typeof column === 'number'
        ? index === column
        : toComparisonKey(label) === toComparisonKey(column);
    return isChosen ? index : [];
  });
}

function listPositionProblems({
  latLng,
  lngLat,
  plannedLat,
  plannedLng,
}: ColumnMapping): ImportProblem[] {
  if (latLng !== null || lngLat !== null) {
    return [];
  }
  if (plannedLat === null || plannedLng === null) {
    return [buildFileProblem('no_coordinate_columns')];
  }
  return plannedLat === plannedLng ? [buildFileProblem('same_coordinate_column')] : [];
}

/** Lays the user's `choice` over the detected columns. */
export function resolveMapping(header: Header, choice: ColumnChoice): ResolvedMapping {
  const mapping = { ...EMPTY_MAPPING };
  const problems: ImportProblem[] = [];
  const unusedFields = listUnusedFields(choice);
  for (const field of IMPORT_FIELDS) {
    const column = choice[field];
    if (column === null || unusedFields.includes(field)) {
      continue;
    }
    const indexes =
      column === undefined
        ? (header.matches[field]?.indexes ?? [])
        : listChosenIndexes(header, column);
    mapping[field] = indexes[0] ?? null;
    if (column !== undefined && indexes.length === 0) {
      problems.push(buildFileProblem('unknown_column', { column }));
    }
    const [first, second] = indexes.map((index) => header.labels[index]);
    if (first && second && field !== 'name') {
      problems.push(buildFileProblem('ambiguous_columns', { first, second }));
    }
  }
  return { mapping, problems: [...problems, ...listPositionProblems(mapping)] };
}
