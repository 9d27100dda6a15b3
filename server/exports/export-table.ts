import type { Point } from '@/domain/geo/point';
import type { Database, Transaction } from '@/server/database/connection';
import { runTransaction } from '@/server/database/transaction';

/** A `Date` is an instant. */
export type CellValue = string | number | boolean | Date | null;

export type ExportColumn = {
  /** The property name in GeoJSON and KML. */
  readonly key: string;
  /** The header in CSV and XLSX. */
  readonly header: string;
};

export type ExportRow = {
  /** The name of its placemark. */
  readonly title: string;
  readonly point: Point;
  readonly values: readonly CellValue[];
};

/** A subject's data, in the form that every format is written from. */
export type ExportTable = {
  readonly title: string;
  readonly columns: readonly ExportColumn[];
  readonly batches: AsyncIterable<readonly ExportRow[]>;
};

export type ColumnDefinition<Row> = readonly [
  key: string,
  header: string,
  getValue: (row: Row) => CellValue | undefined,
];

type TableDefinition<Row> = {
  readonly title: string;
  readonly columns: readonly ColumnDefinition<Row>[];
  /** The ids of the records, in the order of the export. */
  readonly ids: readonly { readonly id: string }[];
  loadRows(transaction: Transaction, ids: string[]): Promise<Row[]>;
  getTitle(row: Row): string;
  getPoint(row: Row): Point;
};

const CELLS_PER_BATCH = 4000;

/**
 * Loads each batch in a transaction of its own: a slow download then holds no connection, and the
 * planner settings of `runTransaction` join by key instead of scanning a table for every batch.
 */
async function* readBatches<Row extends { id: string }>(
  database: Database,
  definition: TableDefinition<Row>,
): AsyncGenerator<ExportRow[]> {
  const { columns, ids } = definition;
  const batchSize = Math.ceil(CELLS_PER_BATCH / columns.length);
  for (let offset = 0; offset < ids.length; offset += batchSize) {
    const batchIds = ids.slice(offset, offset + batchSize).map(({ id }) => id);
    const rows = await runTransaction(database, (transaction) =>
      definition.loadRows(transaction, batchIds),
    );
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    yield batchIds
      .flatMap((id) => rowsById.get(id) ?? [])
      .map((row) => ({
        title: definition.getTitle(row),
        point: definition.getPoint(row),
        values: columns.map(([, , getValue]) => getValue(row) ?? null),
      }));
  }
}

export function buildExportTable<Row extends { id: string }>(
  database: Database,
  definition: TableDefinition<Row>,
): ExportTable {
  return {
    title: definition.title,
    columns: definition.columns.map(([key, header]) => ({ key, header })),
    batches: readBatches(database, definition),
  };
}
