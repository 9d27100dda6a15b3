import { z } from 'zod';
import { baseRecordSchema, requiredTextSchema, textSchema } from '@/domain/records/fields';
import { JOB_TYPES } from '@/domain/records/job';

export const FIELD_KINDS = [
  'text',
  'number',
  'select',
  'bool',
  'height',
  'barcode',
  'photo',
] as const;
export type FieldKind = (typeof FIELD_KINDS)[number];

export const MAX_REPEAT_COUNT = 12;
const MAX_FIELD_COUNT = 500;

/** `__` is reserved for the instance suffix of an answer key, and answers are a plain object. */
export function isFormKey(key: string): boolean {
  return /^[A-Za-z][\w-]{0,63}$/.test(key) && !key.includes('__') && !(key in Object.prototype);
}

const formKeySchema = z.string().refine(isFormKey, { error: 'invalid_form_key' });

/** Holds when the answer to the earlier field `key` is one of `anyOf`. */
const conditionSchema = z.object({
  key: formKeySchema,
  anyOf: z.array(z.union([textSchema, z.boolean()])).min(1),
});
export type FieldCondition = z.infer<typeof conditionSchema>;

export const formFieldSchema = z.object({
  key: formKeySchema,
  label: requiredTextSchema,
  kind: z.enum(FIELD_KINDS),
  required: z.boolean().default(false),
  /** `min` and `max` block a submission; `warnMin` and `warnMax` only warn. */
  min: z.number().nullish(),
  max: z.number().nullish(),
  warnMin: z.number().nullish(),
  warnMax: z.number().nullish(),
  options: z.array(requiredTextSchema).nullish(),
  /** Display text by option value. An option without an entry shows its value. */
  optionLabels: z.record(textSchema, requiredTextSchema).optional(),
  /** The key of a section. Fields without one form a section of their own, shown first. */
  section: formKeySchema.optional(),
  hint: textSchema.optional(),
  unit: textSchema.optional(),
  integer: z.boolean().optional(),
  maxBytes: z.int().min(1).optional(),
  /** `length` marks a number stored in metres and shown in the user's units. */
  format: z.enum(['mac', 'multiline', 'length']).optional(),
  sensor: z.enum(['azimuth', 'downtilt']).optional(),
  showWhen: conditionSchema.optional(),
  requiredWhen: conditionSchema.optional(),
});
export type FormField = z.infer<typeof formFieldSchema>;

const formSectionSchema = z.object({
  key: formKeySchema,
  title: requiredTextSchema,
  /** The name of one instance, such as "Sector". A section that has one repeats. */
  repeatLabel: requiredTextSchema.optional(),
  showWhen: conditionSchema.optional(),
});
export type FormSection = z.infer<typeof formSectionSchema>;

export const formTemplateSchema = baseRecordSchema.extend({
  type: z.enum(JOB_TYPES),
  version: z.int32().min(1),
  sections: z.array(formSectionSchema).max(MAX_FIELD_COUNT).default([]),
  fields: z.array(formFieldSchema).min(1).max(MAX_FIELD_COUNT),
  /** By language code, then by the template's own text (label, title, hint or option label). */
  translations: z.record(textSchema, z.record(textSchema, textSchema)).default({}),
});
export type FormTemplate = z.infer<typeof formTemplateSchema>;
