import { z } from 'zod';
import { getOptionLabel, isLengthField } from '@/domain/forms/format-answer';
import { isNumericField } from '@/domain/forms/typed-answer';
import { validateFieldSettings } from '@/domain/forms/validate-form';
import { acceptValue, type Validation } from '@/domain/problems';
import { requiredTextSchema, textSchema } from '@/domain/records/fields';
import { formFieldSchema, type FormField } from '@/domain/records/form-template';
import { UNIT_SYSTEMS, type UnitSystem } from '@/domain/records/org';
import { parseDecimal } from '@/domain/units/decimal';
import { formatLength, parseLength } from '@/domain/units/length';

export const LIMIT_NAMES = ['min', 'max', 'warnMin', 'warnMax'] as const;
type LimitName = (typeof LIMIT_NAMES)[number];

const { shape } = formFieldSchema;

const fieldValuesSchema = z.object({
  label: requiredTextSchema.trim(),
  spanishLabel: textSchema.trim(),
  hint: textSchema.trim(),
  kind: shape.kind,
  section: z.string(),
  required: z.boolean(),
  /** A new option has an empty `value`. */
  options: z.array(z.object({ value: z.string(), label: z.string().trim() })),
  unit: textSchema.trim(),
  integer: z.boolean(),
  format: shape.format.unwrap().nullable(),
  sensor: shape.sensor.unwrap().nullable(),
  min: z.string(),
  max: z.string(),
  warnMin: z.string(),
  warnMax: z.string(),
  showWhen: shape.showWhen.unwrap().nullable(),
  requiredWhen: shape.requiredWhen.unwrap().nullable(),
});
export type FieldValues = z.infer<typeof fieldValuesSchema>;

export type FieldOutput = { readonly field: FormField; readonly spanishLabel: string };

export function toFieldValues(
  { field, spanishLabel }: FieldOutput,
  units: UnitSystem,
): FieldValues {
  return {
    label: field.label,
    spanishLabel,
    hint: field.hint ?? '',
    kind: field.kind,
    section: field.section ?? '',
    required: field.required,
    options: (field.options ?? ['', '']).map((value) => ({
      value,
      label: getOptionLabel(field, value),
    })),
    unit: field.unit ?? '',
    integer: field.integer ?? false,
    format: field.format ?? null,
    sensor: field.sensor ?? null,
    min: formatLimit(field, 'min', units),
    max: formatLimit(field, 'max', units),
    warnMin: formatLimit(field, 'warnMin', units),
    warnMax: formatLimit(field, 'warnMax', units),
    showWhen: field.showWhen ?? null,
    requiredWhen: field.requiredWhen ?? null,
  };
}

function formatLimit(field: FormField, name: LimitName, units: UnitSystem): string {
  const limit = field[name];
  return typeof limit === 'number' && isLengthField(field)
    ? formatLength(limit, units)
    : String(limit ?? '');
}

function parseLimit(
  original: FormField,
  values: FieldValues,
  name: LimitName,
  units: UnitSystem,
): Validation<number | null | undefined> {
  const text = values[name].trim();
  // A length is shown rounded, so text that was not edited keeps the exact value.
  if (UNIT_SYSTEMS.some((system) => text === formatLimit(original, name, system))) {
    return acceptValue(original[name]);
  }
  if (text === '') {
    return acceptValue(undefined);
  }
  const isLength = values.kind === 'height' || values.format === 'length';
  return isLength ? parseLength(text, units) : parseDecimal(text);
}

/** A renamed option keeps its value, which conditions and stored answers refer to. */
function buildOptions(rows: FieldValues['options']): Pick<FormField, 'options' | 'optionLabels'> {
  const takenValues = new Set(rows.map(({ value }) => value));
  const entries = rows
    .filter(({ label }) => label !== '')
    .map(({ value, label }) => {
      let uniqueValue = value || label;
      while (!value && takenValues.has(uniqueValue)) {
        uniqueValue += '_';
      }
      takenValues.add(uniqueValue);
      return [uniqueValue, label] as const;
    });
  const renamedEntries = entries.filter(([value, label]) => value !== label);
  return {
    options: entries.map(([value]) => value),
    optionLabels: renamedEntries.length > 0 ? Object.fromEntries(renamedEntries) : undefined,
  };
}

/** The settings that apply to the chosen kind. Those typed for another kind are dropped. */
function pickKindSettings(values: FieldValues): Partial<FormField> {
  const format = values.format ?? undefined;
  switch (values.kind) {
    case 'select':
      return buildOptions(values.options);
    case 'text':
      return { format: format === 'length' ? undefined : format };
    case 'number':
      return format === 'length'
        ? { format }
        : {
            unit: values.unit || undefined,
            integer: values.integer || undefined,
            sensor: values.sensor ?? undefined,
          };
    default:
      return {};
  }
}

/** The schema of the field editor. Its output keeps the key of `original`. */
export function createFieldSchema(
  original: FormField,
  units: UnitSystem,
): z.ZodType<FieldOutput, FieldValues> {
  return fieldValuesSchema.transform((values, { issues }) => {
    const addIssue = (name: keyof FieldValues, message: string, params?: object): void => {
      issues.push({ code: 'custom', path: [name], input: values[name], message, params });
    };
    const field: FormField = {
      key: original.key,
      maxBytes: original.maxBytes,
      label: values.label,
      hint: values.hint || undefined,
      kind: values.kind,
      section: values.section || undefined,
      required: values.required,
      showWhen: values.showWhen ?? undefined,
      requiredWhen: (!values.required && values.requiredWhen) || undefined,
      ...pickKindSettings(values),
    };
    for (const name of isNumericField(field) ? LIMIT_NAMES : []) {
      const limit = parseLimit(original, values, name, units);
      if (limit.isValid) {
        field[name] = limit.value;
      } else {
        limit.problems.forEach(({ code, params }) => addIssue(name, code, params));
      }
    }
    for (const { code, params } of validateFieldSettings(field)) {
      addIssue(code === 'options_required' ? 'options' : 'max', code, params);
    }
    return { field, spanishLabel: values.spanishLabel };
  });
}
