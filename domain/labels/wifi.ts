import { parseKeyValue } from '@/domain/labels/key-value';
import type { ParsedLabel } from '@/domain/labels/label';

const SCHEME = /^WIFI:/i;
const FIELD = /(?:\\[^]|[^;\\])+/g;
const STANDARD_FIELD = /^([A-Z]|PH2):/i;

function decodeValue(value: string): string {
  // Quotes mark an SSID that could otherwise be read as hexadecimal.
  return value.replace(/^"((?:\\.|[^\\])*)"$/, '$1').replace(/\\([\\;,:"])/g, '$1');
}

export function parseWifi(text: string): ParsedLabel | null {
  if (!SCHEME.test(text)) {
    return null;
  }
  const fields = (text.replace(SCHEME, '').match(FIELD) ?? []).map((field) => field.trimStart());
  const ssidField = fields.find((field) => /^S:/i.test(field));
  const vendorFields = fields.filter((field) => !STANDARD_FIELD.test(field));
  return {
    ...parseKeyValue(vendorFields.join('\n')),
    ...(ssidField && { ssid: decodeValue(ssidField.slice(2)) }),
    reason: 'wifiNetwork',
  };
}
