import type { FormDefinition } from '@/domain/forms/layout';
import {
  isFormKey,
  type FieldCondition,
  type FormField,
  type FormSection,
  type FormTemplate,
} from '@/domain/records/form-template';

export type EditableForm = Pick<FormTemplate, 'sections' | 'fields' | 'translations'>;
export type MoveOffset = -1 | 1;

type Keyed = { readonly key: string };

const MAX_KEY_STEM_LENGTH = 40;

/** A camel-case key from `label` that none of `takenParts` has. */
export function createKey(label: string, takenParts: readonly Keyed[]): string {
  const words = label
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  const camelCase = words
    .replace(/^[^a-z]+/, '')
    .replace(/[^a-z\d]+([a-z\d]?)/g, (_, initial: string) => initial.toUpperCase());
  const stem = camelCase.slice(0, MAX_KEY_STEM_LENGTH) || 'field';
  const takenKeys = new Set(takenParts.map(({ key }) => key));
  let key = stem;
  for (let suffix = 2; takenKeys.has(key) || !isFormKey(key); suffix += 1) {
    key = `${stem}${suffix}`;
  }
  return key;
}

function upsertPart<Part extends Keyed>(parts: readonly Part[], part: Part): Part[] {
  return parts.some(({ key }) => key === part.key)
    ? parts.map((current) => (current.key === part.key ? part : current))
    : [...parts, part];
}

function swapWithSibling<Part extends Keyed>(
  parts: Part[],
  siblings: readonly Part[],
  key: string,
  offset: MoveOffset,
): Part[] {
  const index = siblings.findIndex((part) => part.key === key);
  const [moved, neighbor] = [siblings[index], siblings[index + offset]];
  if (!moved || !neighbor) {
    return parts;
  }
  const swaps = new Map([
    [moved, neighbor],
    [neighbor, moved],
  ]);
  return parts.map((part) => swaps.get(part) ?? part);
}

export function listSectionFields(form: FormDefinition, sectionKey?: string): FormField[] {
  return form.fields.filter(({ section }) => section === sectionKey);
}

/** A new field, or one that changes its section, goes to the end of the section. */
export function putField(form: EditableForm, field: FormField): EditableForm {
  const fields = form.fields.filter(
    ({ key, section }) => key !== field.key || section === field.section,
  );
  return { ...form, fields: upsertPart(fields, field) };
}

export function putSection(form: EditableForm, section: FormSection): EditableForm {
  return { ...form, sections: upsertPart(form.sections, section) };
}

export function moveField(form: EditableForm, field: FormField, offset: MoveOffset): EditableForm {
  const siblings = listSectionFields(form, field.section);
  return { ...form, fields: swapWithSibling(form.fields, siblings, field.key, offset) };
}

export function moveSection(form: EditableForm, key: string, offset: MoveOffset): EditableForm {
  return { ...form, sections: swapWithSibling(form.sections, form.sections, key, offset) };
}

/** Also removes each condition that reads one of `removedFields`. */
export function removeFields(form: EditableForm, removedFields: readonly Keyed[]): EditableForm {
  const removedKeys = new Set(removedFields.map(({ key }) => key));
  const keepCondition = (condition?: FieldCondition): FieldCondition | undefined =>
    condition && !removedKeys.has(condition.key) ? condition : undefined;
  return {
    ...form,
    sections: form.sections.map((section) => ({
      ...section,
      showWhen: keepCondition(section.showWhen),
    })),
    fields: form.fields
      .filter(({ key }) => !removedKeys.has(key))
      .map((field) => ({
        ...field,
        showWhen: keepCondition(field.showWhen),
        requiredWhen: keepCondition(field.requiredWhen),
      })),
  };
}

export function removeSection(form: EditableForm, sectionKey: string): EditableForm {
  const sections = form.sections.filter(({ key }) => key !== sectionKey);
  return removeFields({ ...form, sections }, listSectionFields(form, sectionKey));
}

export function getSpanishText({ translations: { es = {} } }: EditableForm, text: string): string {
  return (Object.hasOwn(es, text) && es[text]) || '';
}

/** An empty `spanishText` leaves `text` untranslated. */
export function setSpanishText(
  form: EditableForm,
  text: string,
  spanishText: string,
): EditableForm {
  if (spanishText === getSpanishText(form, text)) {
    return form;
  }
  const es = { ...form.translations.es, [text]: spanishText };
  return { ...form, translations: { ...form.translations, es } };
}
