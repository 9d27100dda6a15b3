import { hasValidCheckDigit } from '@/domain/labels/gs1';
import type { ParsedLabel } from '@/domain/labels/label';
import { parseMac } from '@/domain/labels/mac';

const PRODUCT_CODE_FORMAT = /ean|upc|itf-?14/i;
/** One token, or groups of capitals and digits. */
const SERIAL = /^([\w./#+$%-]+|(?=.*\d)[A-Z\d ./-]+)$/;

export function parseSingleValue(text: string, format: string): ParsedLabel {
  const isGtin = /^\d{12,14}$/.test(text) && hasValidCheckDigit(text);
  if (isGtin || PRODUCT_CODE_FORMAT.test(format)) {
    return { reason: 'productCode', isStorable: true };
  }
  // Fewer than 1% of MAC addresses have no letter, so twelve decimal digits are a serial.
  const mac = /^\d+$/.test(text) ? undefined : parseMac(text);
  if (mac) {
    return { mac, reason: 'macAddress', isStorable: true };
  }
  return SERIAL.test(text) ? { serial: text, isStorable: true } : {};
}
