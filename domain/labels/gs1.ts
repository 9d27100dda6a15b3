import { GROUP_SEPARATOR, type ParsedLabel } from '@/domain/labels/label';

/** Values by application identifier (AI). */
type Elements = ReadonlyMap<string, string>;

/** The first two digits of an AI determine its length. */
const APPLICATION_IDENTIFIER =
  /^(?:0[0-4]|1\d|2[0-2]|3[07]|9\d|(?:2[3-5]|4[0-2]|71)\d|(?:3[1-69]|43|7[02]|8[0-2])\d\d)/;

const FIXED_VALUE_LENGTHS: readonly (readonly [identifier: RegExp, length: number])[] = [
  [/^(432[1-3]|7252)$/, 1],
  [/^(20|43[01]7|7241)$/, 2],
  [/^(42[246]|7258)$/, 3],
  [/^(7040|8111)$/, 4],
  [/^(1[1-9]|3[1-6]\d\d|4326|7006|8005)$/, 6],
  [/^7250$/, 8],
  [/^(432[45]|7003)$/, 10],
  [/^7251$/, 12],
  [/^(41\d|7001)$/, 13],
  [/^(0[1-3]|8001)$/, 14],
  [/^04$/, 16],
  [/^402$/, 17],
  [/^(00|80[02]6|801[78])$/, 18],
  [/^4309$/, 20],
];

export function hasValidCheckDigit(digits: string): boolean {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return /^\d+$/.test(digits) && sum % 10 === 0;
}

function splitElements(text: string): Elements | null {
  const elements = new Map<string, string>();
  for (let remainder of text.split(GROUP_SEPARATOR)) {
    while (remainder !== '') {
      const identifier = APPLICATION_IDENTIFIER.exec(remainder)?.[0];
      if (!identifier) {
        return null;
      }
      const fixedLength = FIXED_VALUE_LENGTHS.find(([pattern]) => pattern.test(identifier))?.[1];
      const endIndex = fixedLength ? identifier.length + fixedLength : remainder.length;
      if (endIndex > remainder.length) {
        return null;
      }
      elements.set(identifier, remainder.slice(identifier.length, endIndex));
      remainder = remainder.slice(endIndex);
    }
  }
  return elements;
}

function splitBracketedElements(text: string): Elements {
  const matches = text
    .replaceAll(GROUP_SEPARATOR, '')
    .matchAll(/\((\d{2,4})\)(.*?)(?=\(\d{2,4}\)|$)/gm);
  return new Map([...matches].map(([, identifier = '', value = '']) => [identifier, value]));
}

function toLabel(elements: Elements | null): ParsedLabel {
  return {
    // 8004 is the individual asset identifier.
    serial: elements?.get('21') ?? elements?.get('8004'),
    reason: elements?.has('00') ? 'packageCode' : 'productCode',
    isStorable: elements !== null,
  };
}

/** `isDeclared` means that a symbology identifier or an envelope marks `text` as GS1. */
export function parseGs1(text: string, isDeclared: boolean): ParsedLabel | null {
  if (/^\(\d{2,4}\)/.test(text)) {
    return toLabel(splitBracketedElements(text));
  }
  const elements = splitElements(text);
  // Many plain serials also parse as elements, so undeclared text needs further evidence.
  const hasEvidence =
    elements !== null &&
    (text.includes(GROUP_SEPARATOR) ||
      /^01\d{14}21\d*[A-Z]/i.test(text) ||
      ['00', '01', '02'].some((key) => hasValidCheckDigit(elements.get(key) ?? '')));
  return isDeclared || hasEvidence ? toLabel(elements) : null;
}
