import {
  POLE_SECTION,
  SEPARATIONS_SECTION,
  STRAND_SECTION,
} from '@/domain/forms/built-in/aerial-sections';
import { SERVICES_SECTION, STRUCTURE_SECTION } from '@/domain/forms/built-in/cbrs-sections';
import {
  ACCESS_SECTION,
  OUTCOME_SECTION,
  PHOTOS_SECTION,
} from '@/domain/forms/built-in/common-sections';
import {
  BUILDING_SECTION,
  MOUNT_SECTION,
  PLANT_SECTION,
} from '@/domain/forms/built-in/hmno-sections';
import {
  ANTENNA_SECTION,
  RADIO_SECTION,
  SURROUNDINGS_SECTION,
} from '@/domain/forms/built-in/radio-sections';
import type { SectionDefinition } from '@/domain/forms/built-in/section';
import type { FormTemplate } from '@/domain/records/form-template';
import type { SurveyJobType } from '@/domain/records/job';
import spanishTexts from '@/locales/es/built-in-forms.json';

type TemplateContent = Pick<
  FormTemplate,
  'type' | 'version' | 'sections' | 'fields' | 'translations'
>;

function buildTemplate(
  type: SurveyJobType,
  definitions: readonly SectionDefinition[],
): TemplateContent {
  return {
    type,
    version: 1,
    sections: definitions.map(({ fields, ...section }) => section),
    fields: definitions.flatMap(({ key, fields }) =>
      fields.map((field) => ({ required: false, ...field, section: key })),
    ),
    translations: { es: spanishTexts },
  };
}

export const CBRS_TEMPLATE = buildTemplate('cbrs_survey', [
  ACCESS_SECTION,
  STRUCTURE_SECTION,
  RADIO_SECTION,
  ANTENNA_SECTION,
  SURROUNDINGS_SECTION,
  SERVICES_SECTION,
  PHOTOS_SECTION,
  OUTCOME_SECTION,
]);

export const HMNO_TEMPLATE = buildTemplate('hmno_survey', [
  ACCESS_SECTION,
  MOUNT_SECTION,
  POLE_SECTION,
  STRAND_SECTION,
  SEPARATIONS_SECTION,
  BUILDING_SECTION,
  PLANT_SECTION,
  RADIO_SECTION,
  ANTENNA_SECTION,
  SURROUNDINGS_SECTION,
  PHOTOS_SECTION,
  OUTCOME_SECTION,
]);

export const BUILT_IN_TEMPLATES: readonly TemplateContent[] = [CBRS_TEMPLATE, HMNO_TEMPLATE];
