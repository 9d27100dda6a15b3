const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_PUSH_ITEM_COUNT = 500;
export const MAX_PUSH_BYTES = 5 * BYTES_PER_MEGABYTE;
export const MAX_PHOTO_BYTES = 15 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_ROW_COUNT = 100_000;
export const MAX_TEXT_LENGTH = 10_000;
/** Site codes and serials are index keys, and PostgreSQL limits the size of an index entry. */
export const MAX_IDENTIFIER_LENGTH = 200;
/** The values in one list or map field, at any depth. Validation takes memory for each invalid one. */
export const MAX_NESTED_VALUE_COUNT = 20_000;
export const MAX_HEIGHT_M = 150;
