import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findStorableText, readLabel } from '@/domain/labels';

const OPTIONS = { seed: 3, numRuns: 300 };
const GS = '\x1d';
const PASSWORD_MARKER = 'zq9zq9';

const serials = fc.stringMatching(/^[A-Z0-9][A-Z0-9-]{3,14}$/);
const passwords = fc
  .stringMatching(/^[a-zA-Z0-9!#$%*+,./:;=?@_ -]{0,8}$/)
  .map((text) => PASSWORD_MARKER + text + PASSWORD_MARKER);

function shuffleFields(fields: string[]) {
  return fc.shuffledSubarray(fields, { minLength: fields.length });
}

function escapeWifiValue(value: string) {
  return value.replace(/[\\;,:"]/g, '\\$&');
}

function assertSerialIsRead(buildPayloads: (serial: string) => fc.Arbitrary<string>) {
  const cases = serials.chain((serial) => fc.tuple(fc.constant(serial), buildPayloads(serial)));
  fc.assert(
    fc.property(cases, ([serial, payload]) => {
      expect(readLabel(payload, 'datamatrix').serial).toBe(serial);
    }),
    OPTIONS,
  );
}

it('reads a GS1 serial in any element order', () => {
  assertSerialIsRead((serial) =>
    shuffleFields(['0109524177301841', '11210721', `10L21${GS}`, `21${serial}${GS}`]).map(
      (fields) => fields.join(''),
    ),
  );
});

it('reads an ISO 15434 serial in any field order', () => {
  assertSerialIsRead((serial) =>
    shuffleFields([`S${serial}`, '3SPK1', '1PSC-4800', '23S00005E0053A1']).map(
      (fields) => `[)>\x1e06${GS}${fields.join(GS)}\x1e\x04`,
    ),
  );
});

it('reads a keyed serial with any key spelling, separator and order', () => {
  assertSerialIsRead((serial) =>
    fc
      .tuple(
        fc.constantFrom('SN:', 's/n: ', 'Serial Number=', 'SERIAL_NO: '),
        fc.constantFrom('\n', '\r\n', ';', ', ', ' ', '|', '\t'),
      )
      .chain(([key, separator]) =>
        shuffleFields([key + serial, 'MAC: AA:00:5E:00:53:A1', 'Model: AP 630', 'Rev:B']).map(
          (fields) => fields.join(separator),
        ),
      ),
  );
});

it('reads back any escaped SSID', () => {
  fc.assert(
    fc.property(fc.string({ minLength: 1 }), fc.string(), (ssid, password) => {
      const payload = `WIFI:P:${escapeWifiValue(password)};S:${escapeWifiValue(ssid)};;`;
      expect(readLabel(payload, 'qr')).toEqual({ ssid });
    }),
    OPTIONS,
  );
});

it.each([
  (password: string) => `WIFI:T:WPA;S:Harbor;P:${escapeWifiValue(password)};;`,
  (password: string) => `WIFI:S:Harbor;P:${password};;`,
  (password: string) => `SN:RX1\nWIFI:S:Harbor;P:${password};;`,
  (password: string) => `SN:RX1;SSID:Harbor;PWD:${password}`,
  (password: string) => `SSID: Harbor WPA Key: ${password} S/N: RX1`,
  (password: string) => `SSID Harbor Password ${password}`,
  (password: string) => `SSID: Password: ${password}`,
  (password: string) => `SSID:Harbor/Password:${password}`,
  (password: string) => `Model: GW 710 Kennwort: ${password}`,
  (password: string) => `RX1,00005E0053A1,Harbor,${password}`,
  (password: string) => `https://example.com/join?ssid=Harbor&k=${encodeURIComponent(password)}`,
  (password: string) => JSON.stringify({ sn: 'RX1', psk: password }),
])('keeps no part of a password in layout %#', (buildPayload) => {
  fc.assert(
    fc.property(passwords, (password) => {
      const payload = buildPayload(password);
      const keptText = JSON.stringify([readLabel(payload, 'qr'), findStorableText(payload, 'qr')]);
      expect(keptText).not.toContain(PASSWORD_MARKER);
    }),
    OPTIONS,
  );
});

it('returns only non-empty values for arbitrary payloads', () => {
  const prefixes = fc.constantFrom(
    '',
    'WIFI:',
    'DPP:',
    '[)>\x1e06',
    ']C1',
    '(01)',
    'SN:',
    'http://a/?sn=%',
  );
  fc.assert(
    fc.property(prefixes, fc.string({ unit: 'binary-ascii' }), (prefix, text) => {
      expect(Object.values(readLabel(prefix + text, 'qr')).every(Boolean)).toBe(true);
    }),
    OPTIONS,
  );
});
