import { parseKeyValue } from '@/domain/labels/key-value';
import type { ParsedLabel } from '@/domain/labels/label';

const LINK =
  /^([a-z][a-z\d+.-]*:\/\/|www\.|mailto:|tel:|([a-z\d-]+\.)+((com|net|org|io|ly|co)$|[a-z]{2,}\/))/i;
/** A GS1 Digital Link path: the product, optional qualifiers, then the serial. */
const DIGITAL_LINK_PATH = /\/01\/\d{8,14}(?:\/(?:22|10)\/[^/]+)*(?:\/21\/([^/]+))?\/?$/;

function decodeComponent(component: string): string {
  try {
    return decodeURIComponent(component);
  } catch {
    // A stray percent sign is literal text.
    return component;
  }
}

function parseQuery(query: string): ParsedLabel | null {
  const fields = [...query.matchAll(/([^&=]+)=([^&]*)/g)].map(
    ([, key, value = '']) => `${key}=${JSON.stringify(decodeComponent(value.replace(/\+/g, ' ')))}`,
  );
  return parseKeyValue(fields.join('\n'));
}

/** A link has a serial only where it names one: as a GS1 Digital Link, or in a query parameter. */
export function parseLink(text: string): ParsedLabel | null {
  if (!LINK.test(text)) {
    return null;
  }
  const [, path = '', query = '', trailingText = ''] =
    /^([^?#\s]*)\??([^#\s]*)\S*([^]*)$/.exec(text) ?? [];
  const digitalLink = DIGITAL_LINK_PATH.exec(path);
  return {
    ...(parseKeyValue(trailingText) ?? parseQuery(query)),
    ...(digitalLink?.[1] && { serial: decodeComponent(digitalLink[1]) }),
    reason: digitalLink ? 'productCode' : 'link',
    // A setup link may carry a password under any parameter name.
    isStorable: path === text && !/[@=]/.test(path),
  };
}
