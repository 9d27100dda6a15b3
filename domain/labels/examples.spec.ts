import { expect, it } from 'vitest';
import { readLabel } from '@/domain/labels';

// Made-up payloads with model-labelled results.
it.each([
  ['KR2419X00731', 'code128', { serial: 'KR2419X00731' }],
  ['TW-88410-0042', 'code39', { serial: 'TW-88410-0042' }],
  [' KR2419X00732\r\n', 'qr', { serial: 'KR2419X00732' }],
  ['S61KC204417', 'code128', { serial: 'S61KC204417' }],
  ['0004471902', 'code128', { serial: '0004471902' }],
  ['SNX4471902K', 'code128', { serial: 'SNX4471902K' }],
  ['010952417730184121RX7700412', 'code128', { serial: 'RX7700412' }],
  [']C1010952417730184121RX7700413', 'code128', { serial: 'RX7700413' }],
  ['\u001d010952417730184121RX7700414\u001d10L2407', 'datamatrix', { serial: 'RX7700414' }],
  ['(01)09524177301841(21)RX7700416', 'qr', { serial: 'RX7700416' }],
  [']C1010952417730184110L2407', 'code128', {}],
  [']C100395241770000044183', 'code128', {}],
  [
    '[)>\u001e06\u001d1PSC-4800-B\u001dSNW24110087\u001d23S00005E0053A1\u001e\u0004',
    'datamatrix',
    { serial: 'NW24110087', model: 'SC-4800-B', mac: '00:00:5E:00:53:A1' },
  ],
  [
    '[)>\u001e06\u001d25SUN123456789K5500912\u001d1PANT-65-17\u001e\u0004',
    'datamatrix',
    { serial: 'UN123456789K5500912', model: 'ANT-65-17' },
  ],
  [
    '[)>\u001e06\u001d3SPK004471\u001d1PMNT-200\u001dQ10\u001d1TL2407\u001e\u0004',
    'datamatrix',
    { model: 'MNT-200' },
  ],
  ['>[)>06\u001d1PGW-710\u001dSK9920418', 'datamatrix', { serial: 'K9920418', model: 'GW-710' }],
  [
    'SN:HG24A0099812;MAC:00005E0053B2;MODEL:GW-710',
    'qr',
    { serial: 'HG24A0099812', mac: '00:00:5E:00:53:B2', model: 'GW-710' },
  ],
  [
    'Model: AP 630 Outdoor\r\nS/N: HG24A0099813\r\nMAC: 00:00:5e:00:53:b3',
    'qr',
    { serial: 'HG24A0099813', mac: '00:00:5E:00:53:B3', model: 'AP 630 Outdoor' },
  ],
  ['S/N HG24A0099815', 'code128', { serial: 'HG24A0099815' }],
  [
    'MTA MAC:00005E0053C2 CM MAC:00005E0053C1 SN:CM77120045',
    'qr',
    { serial: 'CM77120045', mac: '00:00:5E:00:53:C1' },
  ],
  ['SN:24A7C90B11F3', 'qr', { serial: '24A7C90B11F3' }],
  ['WIFI:T:WPA;S:Harbor-5G;P:made-up-phrase;;', 'qr', { ssid: 'Harbor-5G' }],
  ['WIFI:S:Cafe\\;Bar\\:2\\\\East;T:WPA;P:made\\;up\\,one;;', 'qr', { ssid: 'Cafe;Bar:2\\East' }],
  [
    'DPP:C:81/1,115/36;M:00005e0053d1;I:SN=AP55012277;K:MDkwEwYHKoZIzj0CAQYIKoZIzj0DAQcDIgACc/Nk3dUV5rdoaBIu7MnWqPqWJ5tlo6bqKXjln4gCOFw=;;',
    'qr',
    { serial: 'AP55012277', mac: '00:00:5E:00:53:D1' },
  ],
  ['HWTC1A2B3C4D', 'code128', { serial: 'HWTC1A2B3C4D' }],
  ['485754431A2B3C4D', 'code128', { serial: 'HWTC1A2B3C4D' }],
  ['GPON SN:ALCLF00D4417', 'qr', { serial: 'ALCLF00D4417' }],
  ['417720930188', 'upc_a', {}],
  ['9524177301841', 'ean13', {}],
  ['95241777', 'ean8', {}],
  ['00-00-5e-00-53-e1', 'code128', { mac: '00:00:5E:00:53:E1' }],
  ['00005E0053E3', 'code39', { mac: '00:00:5E:00:53:E3' }],
  ['FCC ID: 2ZZZZ-SC4800', 'qr', {}],
  ['https://example.com/support/gw-710', 'qr', {}],
])('reads %j as %s', (payload, format, expected) => {
  expect(readLabel(payload, format)).toStrictEqual(expected);
});
