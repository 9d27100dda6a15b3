import { z } from 'zod';

const MICROSECONDS_PER_MILLISECOND = 1000n;

/** A stamp as an ISO instant with six fractional digits. */
export function formatCursor(stamp: bigint): string {
  const microseconds = String(stamp % MICROSECONDS_PER_MILLISECOND).padStart(3, '0');
  return new Date(Number(stamp / MICROSECONDS_PER_MILLISECOND))
    .toISOString()
    .replace('Z', `${microseconds}Z`);
}

function parseCursor(instant: string): bigint {
  // `Date` keeps only the first three fractional digits.
  const microseconds = /\.\d{3}(\d{1,3})/.exec(instant)?.[1] ?? '';
  return (
    BigInt(Date.parse(instant)) * MICROSECONDS_PER_MILLISECOND + BigInt(microseconds.padEnd(3, '0'))
  );
}

/** Reads an ISO instant as a stamp. In a query string, the unescaped `+` of an offset is a space. */
export const cursorSchema = z
  .string()
  .transform((text) => text.replace(/ (?=\d\d:?\d\d$)/, '+').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(
    z.union([
      z.iso.datetime({ offset: true }),
      z.iso.datetime({ offset: true, precision: -1 }),
      z.iso.date(),
    ]),
  )
  .transform(parseCursor);
