import type { SourceRow, TableKind } from '@/domain/imports/source-row';

/** One way to read a file as rows: a sheet of a workbook, or text split at one delimiter. */
export type SourceTable = {
  readonly kind: TableKind;
  readonly sheetName?: string;
  /** Streams the non-empty rows from the start, each time it is called. */
  readRows(): AsyncIterable<SourceRow>;
  /** A quick lower bound of the number of non-empty rows. */
  estimateRowCount?(): Promise<number>;
};
