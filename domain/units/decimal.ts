import { acceptValue, rejectValue, type Validation } from '@/domain/problems';

const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** One thousand two hundred and fifty, or one and a quarter. */
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}([.,\s])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

/** Reads a number typed with a decimal point or a decimal comma. */
export function parseDecimal(text: string): Validation<number> {
  const [, sign = '', digits = ''] = /^([-+−–]?)\s*([^]*)$/.exec(text.trim()) ?? [];
  if (AMBIGUOUS_COMMA.test(digits)) {
    const params = {
      whole: sign + digits.replace(',', ''),
      decimal: sign + digits.replace(',', '.'),
    };
    return rejectValue({ code: 'ambiguous_number', params });
  }
  const groupSeparator = PLAIN_NUMBER.test(digits) ? undefined : GROUPED_NUMBER.exec(digits)?.[1];
  const ungrouped = groupSeparator ? digits.split(groupSeparator).join('') : digits;
  const magnitude = PLAIN_NUMBER.test(ungrouped) ? Number(ungrouped.replace(',', '.')) : NaN;
  if (!Number.isFinite(magnitude)) {
    return rejectValue({ code: 'not_a_number' });
  }
  const isNegative = sign !== '' && sign !== '+' && magnitude !== 0;
  return acceptValue(isNegative ? -magnitude : magnitude);
}

export function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}
