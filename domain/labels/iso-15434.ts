import { parseGs1 } from '@/domain/labels/gs1';
import { GROUP_SEPARATOR, type ParsedLabel } from '@/domain/labels/label';
import { parseMac } from '@/domain/labels/mac';

/** Some distributors print a stray `>` first. */
const MESSAGE_HEADER = /^>?\[\)>/;
/** RS ends a record, and EOT the message. */
const RECORD_TERMINATOR = /[\x1e\x04]/;

function findValue(fields: readonly string[], identifier: string): string | undefined {
  return fields.find((field) => field.startsWith(identifier))?.slice(identifier.length);
}

/** Format 12: fields that start with a text element identifier. */
function parseTextElements(text: string): ParsedLabel {
  const fields = text.split(GROUP_SEPARATOR);
  return { serial: findValue(fields, 'SER '), model: findValue(fields, 'PNR ') };
}

/** Format 06: fields that start with an ANSI MH10.8.2 data identifier. */
function parseDataIdentifiers(text: string): ParsedLabel {
  const fields = text.split(GROUP_SEPARATOR);
  return {
    serial: findValue(fields, 'S') || findValue(fields, '25S') || findValue(fields, '18S'),
    model: findValue(fields, '1P'),
    mac: parseMac(findValue(fields, '23S')),
    reason: fields.some((field) => /^([3-5]S|[1-6]?J)/.test(field)) ? 'packageCode' : 'otherData',
  };
}

function parseRecord(record: string): ParsedLabel | null {
  const body = record.slice(2);
  switch (record.slice(0, 2)) {
    case '05':
      return parseGs1(body, true);
    case '06':
      return parseDataIdentifiers(body);
    case '12':
      return parseTextElements(body);
    default:
      return null;
  }
}

export function parseIso15434(text: string): ParsedLabel | null {
  if (!MESSAGE_HEADER.test(text)) {
    return null;
  }
  const records = text
    .replace(MESSAGE_HEADER, '')
    .split(RECORD_TERMINATOR)
    .flatMap((record) => parseRecord(record) ?? []);
  return {
    serial: records.find(({ serial }) => serial)?.serial,
    mac: records.find(({ mac }) => mac)?.mac,
    model: records.find(({ model }) => model)?.model,
    reason: records[0]?.reason,
  };
}
