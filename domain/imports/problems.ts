import { interpolateMessage, type MessageParams } from '@/domain/interpolate-message';
import englishMessages from '@/locales/en/import-problems.json';

export type ImportProblemCode = keyof typeof englishMessages;

/** The `row` of a problem that concerns the whole file, and so cannot be skipped. */
export const WHOLE_FILE_ROW = 0;

const MAX_QUOTED_LENGTH = 60;

/** Problems that the option `acceptUnusualPositions` dismisses. */
export const UNUSUAL_POSITION_CODES: readonly ImportProblemCode[] = [
  'columns_look_swapped',
  'row_looks_swapped',
  'minus_looks_missing',
];

/** The app shows it as `t('import-problems:<code>', params)`. */
export type ImportProblem = {
  readonly row: number;
  /** `code` and `params` in English. */
  readonly message: string;
  readonly code: ImportProblemCode;
  readonly params: MessageParams;
};

export function buildImportProblem(
  row: number,
  code: ImportProblemCode,
  params: MessageParams = {},
): ImportProblem {
  return { row, message: interpolateMessage(englishMessages[code], params), code, params };
}

export function buildFileProblem(code: ImportProblemCode, params?: MessageParams): ImportProblem {
  return buildImportProblem(WHOLE_FILE_ROW, code, params);
}

export function isImportProblem(value: object): value is ImportProblem {
  return 'message' in value;
}

/** A cell's text, shortened for a message. */
export function truncateValue(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}
