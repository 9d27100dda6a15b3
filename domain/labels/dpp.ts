import { parseKeyValue } from '@/domain/labels/key-value';
import type { ParsedLabel } from '@/domain/labels/label';
import { parseMac } from '@/domain/labels/mac';

const SCHEME = /^DPP:/i;

/** A Wi-Fi Easy Connect code. Its `I` field is free text, which may name a serial or a model. */
export function parseDpp(text: string): ParsedLabel | null {
  if (!SCHEME.test(text)) {
    return null;
  }
  const fields = text.replace(SCHEME, '').split(';');
  const findValue = (prefix: string): string =>
    fields.find((field) => field.startsWith(prefix))?.slice(prefix.length) ?? '';
  const information = parseKeyValue(findValue('I:'));
  return {
    ...information,
    mac: parseMac(findValue('M:')) ?? information?.mac,
    reason: 'wifiNetwork',
  };
}
