import { parseDpp } from '@/domain/labels/dpp';
import { normalizeGponSerial } from '@/domain/labels/gpon';
import { parseGs1 } from '@/domain/labels/gs1';
import { parseIso15434 } from '@/domain/labels/iso-15434';
import { hasPasswordField, parseKeyValue } from '@/domain/labels/key-value';
import type { Label, MissingSerialReason, ParsedLabel } from '@/domain/labels/label';
import { parseLink } from '@/domain/labels/link';
import { parseSingleValue } from '@/domain/labels/single-value';
import { parseWifi } from '@/domain/labels/wifi';

/** The ISO/IEC 15424 prefix that some scanners leave in the payload. */
const SYMBOLOGY_IDENTIFIER = /^\][A-Za-z]\d/;
const GS1_SYMBOLOGY_IDENTIFIER = /^\](C1|e0|d2|Q3|J1|z1)/;
const EAN_SYMBOLOGY_IDENTIFIER = /^\]E\d/;
/** The start and stop characters, which some scanners transmit. */
const CODE_39_FRAME = /^\*([^*]+)\*$/;

function getPayloadText(payload: string): string {
  return payload
    .replaceAll('\0', '')
    .trim()
    .replace(SYMBOLOGY_IDENTIFIER, '')
    .replace(CODE_39_FRAME, '$1');
}

function parsePayload(payload: string, format: string): ParsedLabel {
  const text = getPayloadText(payload);
  return (
    parseWifi(text) ??
    parseDpp(text) ??
    parseIso15434(text) ??
    parseLink(text) ??
    parseGs1(text, GS1_SYMBOLOGY_IDENTIFIER.test(payload.trim())) ??
    parseKeyValue(text) ??
    parseSingleValue(text, EAN_SYMBOLOGY_IDENTIFIER.test(payload.trim()) ? 'ean' : format)
  );
}

/** The values that a barcode names. `format` is expo-camera's name for its symbology. */
export function readLabel(payload: string, format: string): Label {
  const parsed = parsePayload(payload, format);
  const { mac, ssid } = parsed;
  const serial = parsed.serial?.trim();
  const model = parsed.model?.trim();
  return {
    ...(serial && { serial: normalizeGponSerial(serial) }),
    ...(mac && { mac }),
    ...(model && { model }),
    ...(ssid && { ssid }),
  };
}

/** What a barcode holds instead, if `readLabel` finds no serial in it. */
export function explainMissingSerial(payload: string, format: string): MissingSerialReason {
  return parsePayload(payload, format).reason ?? 'otherData';
}

/** The payload's text, unless it may hold a password. No other form of a payload may be kept. */
export function findStorableText(payload: string, format: string): string | undefined {
  const text = getPayloadText(payload);
  return parsePayload(payload, format).isStorable && !hasPasswordField(text) ? text : undefined;
}
