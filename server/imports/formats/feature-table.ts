import type { CoordinateTexts } from '@/domain/geo/parse-coordinate';
import { FEATURE_COLUMNS, type SourceRow } from '@/domain/imports/source-row';
import type { SourceTable } from '@/server/imports/formats/source-table';
import { MAX_COLUMN_COUNT, assertCountLimit, assertRowLimit } from '@/server/imports/limits';

/** A KML placemark or a GeoJSON feature. */
export type Feature = {
  readonly name: string;
  readonly hasGeometry: boolean;
  /** Null unless the geometry is one point. */
  readonly point: CoordinateTexts | null;
  readonly properties: readonly (readonly [key: string, value: string])[];
};

const FIRST_PROPERTY_INDEX = Object.keys(FEATURE_COLUMNS).length;

/** Reads the features once to find every property key, since each key is a column. */
export async function createFeatureTable(
  readFeatures: () => AsyncIterable<Feature>,
): Promise<SourceTable> {
  const columnIndexes = new Map<string, number>();
  let featureCount = 0;
  let hasNames = false;
  for await (const { name, properties } of readFeatures()) {
    featureCount += 1;
    hasNames ||= name !== '';
    assertRowLimit(featureCount);
    for (const [key] of properties) {
      columnIndexes.set(key, columnIndexes.get(key) ?? FIRST_PROPERTY_INDEX + columnIndexes.size);
    }
    assertCountLimit(columnIndexes.size, MAX_COLUMN_COUNT, 'property names');
  }

  async function* readRows(): AsyncGenerator<SourceRow> {
    let number = 0;
    yield {
      number,
      cells: [hasNames ? 'Name' : '', 'Latitude', 'Longitude', ...columnIndexes.keys()],
    };
    for await (const { name, hasGeometry, point, properties } of readFeatures()) {
      const cells = [name, point?.lat, point?.lng];
      for (const [key, value] of properties) {
        cells[columnIndexes.get(key) ?? cells.length] = value;
      }
      number += 1;
      yield { number, cells, hasOtherGeometry: hasGeometry && !point };
    }
  }
  return { kind: 'features', readRows };
}
