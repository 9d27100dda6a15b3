import { MAX_IMPORT_ROW_COUNT } from '@/domain/limits';
import { ApiError } from '@/server/http/api-error';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_UNPACKED_BYTES = 150 * BYTES_PER_MEGABYTE;
/** A workbook's shared strings are the one part of it that is held in memory. */
export const MAX_SHARED_STRING_BYTES = 40 * BYTES_PER_MEGABYTE;
/** One row, placemark or feature. */
export const MAX_ROW_BYTES = 4 * BYTES_PER_MEGABYTE;
export const MAX_COLUMN_COUNT = 1000;
/** The nesting of XML elements or JSON values, and their number in one row. */
export const MAX_DEPTH = 100;
export const MAX_ROW_NODE_COUNT = 200_000;

export function assertCountLimit(count: number, maxCount: number, pluralNoun: string): void {
  if (count > maxCount) {
    throw new ApiError(
      'limit',
      `An import is limited to ${maxCount.toLocaleString('en-US')} ${pluralNoun}.`,
    );
  }
}

export function assertRowLimit(rowCount: number): void {
  assertCountLimit(rowCount, MAX_IMPORT_ROW_COUNT, 'rows');
}
