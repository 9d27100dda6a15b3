import { describe, expect, it } from 'vitest';
import { explainMissingSerial, findStorableText, readLabel } from '@/domain/labels';
import { readTypedValue } from '@/domain/labels/typed-value';

const GS = '\x1d';
const RS = '\x1e';
const GTIN = '09524177301841';
const serial = 'RX7700412';
const mac = '00:00:5E:00:53:A1';

function expectLabel(payload: string, expected: object) {
  expect(readLabel(payload, 'qr')).toStrictEqual(expected);
}

describe('GS1', () => {
  it.each([
    [`01${GTIN}11210721310200125021${serial}`, { serial }],
    [`]d201${GTIN}10L21407${GS}21${serial}`, { serial }],
    [`21${serial}${GS}01${GTIN}`, { serial }],
    [`1124070101${GTIN}21${serial}`, { serial }],
    [`]Q301${GTIN}42284021${serial}`, { serial }],
    [`]C121${serial}`, { serial }],
    [`]C0${serial}`, { serial }],
    [`(01) ${GTIN} (21) ${serial} (10) L1`, { serial }],
    [`]C18004${serial}`, { serial }],
    [`https://id.example.com/01/${GTIN}/10/L1/21/RX%2F77?17=270101`, { serial: 'RX/77' }],
    [`010952417730184221${serial}`, { serial }],
    ['2102351234567890', { serial: '2102351234567890' }],
    ['0109524177301842', { serial: '0109524177301842' }],
  ])('reads %j', expectLabel);
});

describe('ISO 15434', () => {
  it.each([
    [`[)>${RS}05${GS}01${GTIN}${GS}21${serial}${RS}\x04`, { serial }],
    [`[)>${RS}06${GS}1PGW-710${RS}06${GS}S${serial}${RS}\x04`, { serial, model: 'GW-710' }],
    [`[)>${RS}06${GS}25SUN1234${GS}S${serial}${GS}P55${GS}11PABCDEFGHIJ${RS}\x04`, { serial }],
    [`[)>${RS}12${GS}MFR 0CVA5${GS}SER ${serial}${GS}PNR GW-710`, { serial, model: 'GW-710' }],
    [`[)>${RS}06${GS}18S0CVA5${serial}`, { serial: `0CVA5${serial}` }],
    [`]d1[)>${RS}06${GS}S${serial}`, { serial }],
  ])('reads %j', expectLabel);
});

describe('key-value', () => {
  it.each([
    [`serial number = ${serial}, mac address = 0000.5e00.53a1`, { serial, mac }],
    [`Serial No.: ${serial}|P/N: 55-1|Model No: GW-710`, { serial, model: 'GW-710' }],
    [`Serial# ${serial}`, { serial }],
    [`S/N ${serial} MAC 00-00-5E-00-53-A1`, { serial, mac }],
    [`Model: AP 630 Mfg Date: 2026-01 S/N: ${serial} Made in Mexico`, { serial, model: 'AP 630' }],
    [
      `{"serialNumber":"${serial}","mac":"${mac}","ssid":"A, \\"B\\""}`,
      { serial, mac, ssid: 'A, "B"' },
    ],
    [`sn=${serial}&model=GW-710`, { serial, model: 'GW-710' }],
    [`GPON SN: 485754431A2B3C4D S/N: ${serial}`, { serial }],
    ['PON SN:485754431a2b3c4d', { serial: 'HWTC1A2B3C4D' }],
    ['PON S/N: 48575443 1A2B3C4D', { serial: 'HWTC1A2B3C4D' }],
    ['SN: HWTC-1A2B3C4D', { serial: 'HWTC1A2B3C4D' }],
    [`SN：${serial}；MAC：${mac}`, { serial, mac }],
    [`*${serial}*`, { serial }],
    ['MAC: AA:BB:CC:DD:EE:FF', { mac: 'AA:BB:CC:DD:EE:FF' }],
    ['aa:bb:cc:dd:ee:ff', { mac: 'AA:BB:CC:DD:EE:FF' }],
    [`SN: MAC: ${mac}`, { mac }],
    [`SN:${serial};MAC:12:34`, { serial }],
    [`SSID: Mac & Model Cafe, East\nS/N: ${serial}`, { serial, ssid: 'Mac & Model Cafe, East' }],
    [`https://example.com/setup?pwd=x&sn=${serial}`, { serial }],
    ['IMEI:490154203237518', {}],
  ])('reads %j', expectLabel);
});

describe('Wi-Fi codes', () => {
  it.each([
    ['wifi:P:x;H:true;S:"ABCD";;', { ssid: 'ABCD' }],
    ['WIFI:S: Two  Spaces ;;', { ssid: ' Two  Spaces ' }],
    ['WIFI:P:a\\;S:b;S:Harbor;;', { ssid: 'Harbor' }],
    [`WIFI:S:Harbor;P:x;SN:${serial};;`, { serial, ssid: 'Harbor' }],
    ['DPP:K:MDkw;I:Lobby unit;M:00005e0053a1;;', { mac }],
  ])('reads %j', expectLabel);
});

it.each([
  ['9524177301841', 'code128', 'productCode'],
  [`https://id.example.com/01/${GTIN}`, 'qr', 'productCode'],
  [']C100395241770000044183', 'code128', 'packageCode'],
  ['www.example.com/support', 'qr', 'link'],
  ['qr.example.de/gw-710', 'qr', 'link'],
  [']E495241777', 'text', 'productCode'],
  ['0000.5e00.53a1', 'code128', 'macAddress'],
  ['WIFI:S:Harbor;;', 'qr', 'wifiNetwork'],
  ['Scan to download the app', 'qr', 'otherData'],
])('explains that %j in %s is a %s', (payload, format, reason) => {
  expect(explainMissingSerial(payload, format)).toBe(reason);
});

it.each(['9524177301841', 'https://example.com/u/77', '00005E0053A1'])(
  'lets the user overrule %j',
  (payload) => {
    expect(findStorableText(payload, 'qr')).toBe(payload);
  },
);

it.each([
  [' 9524177301841 ', { serial: '9524177301841' }],
  ['24A7C90B11F3', { serial: '24A7C90B11F3' }],
  ['485754431A2B3C4D', { serial: 'HWTC1A2B3C4D' }],
  ['WIFI:S:Harbor;P:secret;;', { ssid: 'Harbor' }],
])('reads the typed serial %j', (text, expected) => {
  expect(readTypedValue(text, 'serial')).toEqual(expected);
});
