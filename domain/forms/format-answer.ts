import { isAnswered } from '@/domain/forms/validate-answers';
import type { FormField, FormTemplate } from '@/domain/records/form-template';
import type { UnitSystem } from '@/domain/records/org';
import type { Answer } from '@/domain/records/survey-response';
import { formatLength } from '@/domain/units/length';

type AnswerFormat = {
  readonly units: UnitSystem;
  readonly booleanLabels: { readonly true: string; readonly false: string };
};

/** Whether the field's answer is stored in metres and shown in the user's units. */
export function isLengthField(field: FormField): boolean {
  return field.kind === 'height' || (field.kind === 'number' && field.format === 'length');
}

function getOwnValue(map: Readonly<Record<string, string>> | undefined, key: string): string {
  return (map && Object.hasOwn(map, key) && map[key]) || key;
}

export function getOptionLabel(field: FormField, option: string): string {
  return getOwnValue(field.optionLabels, option);
}

/** `text` in `language`, or as it is if the template has no translation of it. */
export function translateFormText(
  { translations }: Pick<FormTemplate, 'translations'>,
  language: string,
  text: string,
): string {
  return getOwnValue(translations[language], text);
}

/** `template` with its titles, labels, hints and option labels in `language`, where it has them. */
export function localizeTemplate<
  Template extends Pick<FormTemplate, 'sections' | 'fields' | 'translations'>,
>(template: Template, language: string): Template {
  const translateText = (text: string): string => translateFormText(template, language, text);
  return {
    ...template,
    sections: template.sections.map((section) => ({
      ...section,
      title: translateText(section.title),
      repeatLabel: section.repeatLabel && translateText(section.repeatLabel),
    })),
    fields: template.fields.map((field) => ({
      ...field,
      label: translateText(field.label),
      hint: field.hint && translateText(field.hint),
      optionLabels: Object.fromEntries(
        (field.options ?? []).map((option) => [
          option,
          translateText(getOptionLabel(field, option)),
        ]),
      ),
    })),
  };
}

/** The display text of an answer, or null if there is none. A photo field gives its photo count. */
export function formatAnswer(
  field: FormField,
  answer: Answer | undefined,
  { units, booleanLabels }: AnswerFormat,
): string | null {
  if (!isAnswered(answer)) {
    return null;
  }
  switch (typeof answer) {
    case 'boolean':
      return answer ? booleanLabels.true : booleanLabels.false;
    case 'string':
      return field.kind === 'select' ? getOptionLabel(field, answer) : answer;
    case 'number':
      if (isLengthField(field)) {
        return formatLength(answer, units);
      }
      return field.unit === '°' ? `${answer}°` : `${answer} ${field.unit ?? ''}`.trim();
    default:
      return String(answer.length);
  }
}
