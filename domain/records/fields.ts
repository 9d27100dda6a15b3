import { z } from 'zod';
import { MAX_HEIGHT_M, MAX_IDENTIFIER_LENGTH, MAX_TEXT_LENGTH } from '@/domain/limits';

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;
const MAC_PATTERN = /^[0-9A-F]{2}(:[0-9A-F]{2}){5}$/i;
const FOUR_DIGIT_YEAR = /^[1-9]\d{3}-/;
/** The ending of an instant that is already in `Date.toISOString` form. */
const UTC_MILLISECONDS = /\.\d{3}Z$/;

export function isMacAddress(text: string): boolean {
  return MAC_PATTERN.test(text);
}

export function getByteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** The form in which serials and site codes are compared: trimmed and case-insensitive. */
export function toComparisonKey(identifier: string): string {
  return identifier.trim().toUpperCase();
}

// The `error` of a refinement is a problem code: a key of locales/en/rules.json.
export const textSchema = z
  .string()
  .max(MAX_TEXT_LENGTH)
  .refine((text) => !UNSTORABLE_CHARACTER.test(text), { error: 'invalid_character' });
export const requiredTextSchema = textSchema.refine((text) => text.trim() !== '', {
  error: 'required',
});
export const identifierSchema = requiredTextSchema.trim().max(MAX_IDENTIFIER_LENGTH);
/** Free text where a missing value and an empty one mean the same. */
export const optionalTextSchema = textSchema.nullish().transform((text) => text ?? '');

export const idSchema = z.guid().toLowerCase();
export const instantSchema = z.iso
  .datetime({ offset: true })
  .regex(FOUR_DIGIT_YEAR)
  .transform((instant) =>
    UTC_MILLISECONDS.test(instant) ? instant : new Date(instant).toISOString(),
  )
  // An offset can carry the last day of 9999 into the year 10000.
  .refine((instant) => FOUR_DIGIT_YEAR.test(instant));
export const calendarDateSchema = z.iso.date().regex(FOUR_DIGIT_YEAR);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const heightSchema = z.number().min(0).max(MAX_HEIGHT_M);
export const distanceSchema = z.number().min(0);
export const geofenceRadiusSchema = z.int().min(1).max(100_000);
export const macSchema = z.string().refine(isMacAddress, { error: 'invalid_mac' }).toUpperCase();

export const HEIGHT_METHODS = ['ar', 'manual'] as const;
export type HeightMethod = (typeof HEIGHT_METHODS)[number];

/** Records hold `null`, never `undefined`, so that a payload can clear a field. */
export function allowNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const baseRecordSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
