import { stringify, type Options } from 'csv-stringify/sync';
import type { ExportTable } from '@/server/exports/export-table';
import { escapeFormula } from '@/server/exports/formats/cell-text';

const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  // Also the separators that a spreadsheet may split at in another locale.
  quoted_match: /[\r\n;\t]/,
  cast: { string: escapeFormula, boolean: String, date: (date) => date.toISOString() },
};

export async function* generateCsv({ columns, batches }: ExportTable): AsyncGenerator<string> {
  // Excel reads UTF-8 only after a byte order mark.
  yield stringify([columns.map(({ header }) => header)], { ...CSV_OPTIONS, bom: true });
  for await (const rows of batches) {
    yield stringify(
      rows.map(({ values }) => values),
      CSV_OPTIONS,
    );
  }
}
