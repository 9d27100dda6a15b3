import { Readable } from 'node:stream';
import { CsvError, parse, type Info, type Parser } from 'csv-parse';
import type { SourceRow } from '@/domain/imports/source-row';
import { unescapeFormula } from '@/server/exports/formats/cell-text';
import { createSizeLimitError } from '@/server/http/api-error';
import { countRows } from '@/server/imports/formats/count-rows';
import { readChunks } from '@/server/imports/formats/read-chunks';
import type { SourceTable } from '@/server/imports/formats/source-table';
import { ImportFileError } from '@/server/imports/import-file-error';
import { MAX_COLUMN_COUNT, MAX_ROW_BYTES, assertCountLimit } from '@/server/imports/limits';

type ParsedRecord = { readonly record: string[]; readonly info: Info };

const DELIMITERS = [',', ';', '\t', '|'];
/** Excel's row count. It saves rows that are formatted but empty. */
const MAX_RECORD_COUNT = 1_048_576;

function parseRecords(bytes: Buffer, delimiter: string): AsyncIterable<ParsedRecord | CsvError> {
  const parser: Parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    info: true,
    trim: true,
    skip_empty_lines: true,
    relax_column_count: true,
    // 39°45'09"N is often written without enclosing quotes.
    relax_quotes: true,
    ignore_last_delimiters: MAX_COLUMN_COUNT + 1,
    max_record_size: MAX_ROW_BYTES,
    // A stream error would discard the records before it, including the header.
    skip_records_with_error: true,
    on_skip: (error) => void parser.push(error),
  });
  return Readable.from(readChunks(bytes)).pipe(parser);
}

/** Under `relax_quotes`, an unclosed quote runs on into a later row's quoted value. */
function spansOtherRows(cell: string, recordBytes: Buffer): boolean {
  return /[\r\n]/.test(cell) && !recordBytes.includes(cell.replaceAll('"', '""'));
}

function translateCsvError(error: CsvError): Error {
  const row = Number(error.records) + Number(error.empty_lines) + 1;
  return error.code === 'CSV_MAX_RECORD_SIZE' && !error.quoting
    ? createSizeLimitError('One row', MAX_ROW_BYTES)
    : new ImportFileError('invalid_quote', { row });
}

async function* readDelimitedRows(bytes: Buffer, delimiter: string): AsyncGenerator<SourceRow> {
  let recordOffset = 0;
  for await (const result of parseRecords(bytes, delimiter)) {
    if (result instanceof CsvError) {
      throw translateCsvError(result);
    }
    const { record, info } = result;
    assertCountLimit(info.records, MAX_RECORD_COUNT, 'rows, counting empty ones');
    const number = info.records + info.empty_lines;
    const recordBytes = bytes.subarray(recordOffset, info.bytes);
    recordOffset = info.bytes;
    if (record.some((cell) => spansOtherRows(cell, recordBytes))) {
      throw new ImportFileError('invalid_quote', { row: number });
    }
    const cells = record.slice(0, MAX_COLUMN_COUNT).map(unescapeFormula);
    if (cells.some(Boolean)) {
      yield { number, cells };
    }
  }
}

/** One table for each delimiter. The right one is the one in which a header can be found. */
export function listDelimitedTables(bytes: Buffer): SourceTable[] {
  return DELIMITERS.map((delimiter) => ({
    kind: 'delimited',
    readRows: () => readDelimitedRows(bytes, delimiter),
    // A line is a row unless it is inside a quoted value.
    estimateRowCount: async () =>
      bytes.includes('"') ? 0 : countRows(readChunks(bytes), '\n', /\w/),
  }));
}
