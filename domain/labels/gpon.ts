const VENDOR_IDS = `ADTN ALCL ALPH ARCN ASKY AVMG BDCM CDAT CDKT CIGG CXNK DLNK DSNW ELTX FHTT GNXS
  GPON HUMA HWTC ICTR ISKT KAON LEOX MSTC NOKG NOKW PTIN RTKG SCOM SKYW SMBS SPGA TMBB TPLG UBNT
  VSOL YHTC ZNTS ZRMT ZTEG ZYWN ZYXE`.split(/\s+/);

function encodeHex(text: string): string {
  return [...text].map((character) => character.charCodeAt(0).toString(16)).join('');
}

const VENDOR_IDS_BY_SPELLING = new Map(
  VENDOR_IDS.flatMap((vendorId) => [
    [vendorId.toLowerCase(), vendorId],
    [encodeHex(vendorId), vendorId],
  ]),
);
const GPON_SERIAL = /^([0-9a-f]{8}|[a-z]{4})[- ]?([0-9a-f]{8})$/i;

/** Decodes a hex-encoded vendor id and drops a separator, so that every spelling names one asset. */
export function normalizeGponSerial(serial: string): string {
  const [, vendorText = '', unitHex = ''] = GPON_SERIAL.exec(serial) ?? [];
  const vendorId = VENDOR_IDS_BY_SPELLING.get(vendorText.toLowerCase());
  return vendorId ? vendorId + unitHex.toUpperCase() : serial;
}
