import type { ParsedLabel } from '@/domain/labels/label';
import { parseMac } from '@/domain/labels/mac';

const NUMBER_SUFFIX = String.raw`(?:[ _.-]{0,2}(?:number|num|no|nr|#))?\.?`;
const SERIAL_KEY = String.raw`(?:s[/.]?n|serial|serie|ser)${NUMBER_SUFFIX}`;
const MAC_KEY = String.raw`mac(?:[ _-]?(?:address|addr\.?|id)|\d)?`;
const MODEL_KEY = String.raw`(?:modelo?(?:[ _-]?name)?|mdl|m/n)${NUMBER_SUFFIX}`;
const PART_KEY = String.raw`(?:p/?n|pid|part)${NUMBER_SUFFIX}`;
const BAND = String.raw`(?:2\.4|5|6) ?g(?:hz)?`;
const SSID_KEY = String.raw`(?:ssid(?:[ _-]?\(?${BAND}\)?|\d)?|(?:network|wi-?fi)[ _-]?name(?: ?\(ssid\))?)`;
const PASSWORD_KEY = String.raw`(?:pass(?:word|wd|phrase|code|key)?|pwd?|psk|key|pin|clave|contraseña)`;
const QUALIFIERS = String.raw`(?:(?:g?pon|ont|cm|e?mta|hfc|w?lan|wan|eth(?:ernet)?|base|wi-?fi|wireless|network|wp[as]\d?|security|device|product|default|admin|fcc|mfg|hw)[ _-]?){0,3}`;

const UNIT_KEY = `(?:${SERIAL_KEY}|${MAC_KEY}|${MODEL_KEY}|${PART_KEY})`;
/** The first pair of a MAC address is not a key. */
const UNKNOWN_KEY = String.raw`(?![0-9a-f]{2}:[0-9a-f]{2}:)[a-z(][^\s,;|&:="]{0,30}`;
const PUNCTUATED_KEY = String.raw`["']?(${QUALIFIERS}(?:${UNIT_KEY}|${SSID_KEY}|${UNKNOWN_KEY}))["']? ?[:=：]`;
/** Without punctuation, a key is told from a word of a value by its position or by its value. */
const SPACED_KEY = String.raw`(?<![:=] )((?<=^|[\n,;|] ?)${QUALIFIERS}${UNIT_KEY}|${QUALIFIERS}(?:${UNIT_KEY}(?=[ #]+\S*\d)|${SSID_KEY}|${PASSWORD_KEY}|fcc id))[ #]`;
const QUOTED_VALUE = String.raw`(?:"((?:\\.|[^"\\])*)"|'([^']*)')`;
const FIELD_START = new RegExp(
  String.raw`(?<=^|[\s,;|&{])(?:${PUNCTUATED_KEY}|${SPACED_KEY})[ \t]*${QUOTED_VALUE}?`,
  'gi',
);
const PASSWORD_FIELD = new RegExp(`${PASSWORD_KEY}["']? *[:=：]`, 'i');

/** The keys of each value, best first. */
const SERIAL_KEYS = [`(device|product)?.?${SERIAL_KEY}`, QUALIFIERS + SERIAL_KEY];
const MAC_KEYS = [
  `(cm|hfc).?${MAC_KEY}`,
  MAC_KEY,
  `(wan|base|eth(ernet)?|lan).?${MAC_KEY}`,
  QUALIFIERS + MAC_KEY,
];
const MODEL_KEYS = [QUALIFIERS + MODEL_KEY, QUALIFIERS + PART_KEY];
const SSID_KEYS = [QUALIFIERS + SSID_KEY];

type Field = { readonly key: string; readonly value: string };

export function hasPasswordField(text: string): boolean {
  return PASSWORD_FIELD.test(text);
}

function splitFields(text: string): Field[] {
  // Where lines separate the fields, a value may contain the other separators.
  const valueTerminator = text.includes('\n') ? /[\n\t]/ : /[,;|\t]/;
  const matches = [...text.matchAll(FIELD_START)];
  return matches.map((match, index) => {
    const [prefix, punctuatedKey, spacedKey = '', doubleQuoted, singleQuoted] = match;
    const [unquoted = ''] = text
      .slice(match.index + prefix.length, matches[index + 1]?.index)
      .split(valueTerminator);
    return {
      key: punctuatedKey ?? spacedKey,
      value:
        doubleQuoted?.replace(/\\(.)/g, '$1') ??
        singleQuoted ??
        unquoted.replace(/[\s,;|&}]+$/, ''),
    };
  });
}

function findValue(fields: readonly Field[], keyPatterns: readonly string[]): string | undefined {
  return keyPatterns
    .map((keyPattern) => new RegExp(`^${keyPattern}$`, 'i'))
    .flatMap((pattern) => fields.filter(({ key }) => pattern.test(key)))
    .find(({ value }) => value !== '' && !hasPasswordField(value))?.value;
}

export function parseKeyValue(text: string): ParsedLabel | null {
  const fields = splitFields(text.replace(/[\r\x1d\x1e；，]/g, '\n'));
  if (fields.length === 0) {
    return null;
  }
  const macText = findValue(fields, MAC_KEYS);
  return {
    // A serial may be printed in groups of digits. Other text after it is not part of it.
    serial: findValue(fields, SERIAL_KEYS)?.match(/[^\s,;|]+(?: (?:\d+|[\dA-F]{8})(?!\S))*/)?.[0],
    mac: parseMac(macText) ?? parseMac(macText?.split(/[\s,;]/)[0]),
    model: findValue(fields, MODEL_KEYS),
    ssid: findValue(fields, SSID_KEYS),
  };
}
