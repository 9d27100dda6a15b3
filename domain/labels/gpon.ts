const VENDOR_IDS = `ADTN ALCL ALPH ARCN ASKY AVMG BDCM CDAT CDKT CIGG CXNK DLNK DSNW ELTX FHTT GNXS
  GPON HUMA HWTC ICTR ISKT KAON LEOX MSTC NOKG NOKW PTIN RTKG SCOM SKYW SMBS SPGA TMBB TPLG UBNT
  VSOL YHTC ZNTS ZRMT ZTEG ZYWN ZYXE`.split(/\s+/);

function encodeHex(text: string): string {
  return [...text].map((character) => character.charCodeAt(0).toString(16)).join('');
}

const VENDOR_IDS_BY_HEX = new Map(VENDOR_IDS.map((vendorId) => [encodeHex(vendorId), vendorId]));

/** Decodes a hex-encoded vendor id, so that both spellings of a GPON serial name one asset. */
export function normalizeGponSerial(serial: string): string {
  const [, vendorHex = '', unitHex = ''] = /^([0-9a-f]{8})([0-9a-f]{8})$/i.exec(serial) ?? [];
  const vendorId = VENDOR_IDS_BY_HEX.get(vendorHex.toLowerCase());
  return vendorId ? vendorId + unitHex.toUpperCase() : serial;
}
