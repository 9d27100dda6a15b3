import { listSectionFields } from '@/domain/forms/editing/form-edits';
import type { FormDefinition } from '@/domain/forms/layout';
import { CLEARANCE_FIELD_KEYS } from '@/domain/make-ready/check-clearances';
import type { FieldCondition, FormField } from '@/domain/records/form-template';
import type { JobType } from '@/domain/records/job';

/** The fields that `buildRegistrationRequests` reads. */
const REGISTRATION_FIELD_KEYS = [
  'fccId',
  'cbsdSerialNumber',
  'sectorSerialNumber',
  'callSign',
  'cbsdCategory',
  'radioMake',
  'radioModel',
  'radioTechnology',
  'antennaHeight',
  'heightType',
  'verticalAccuracy',
  'indoorDeployment',
  'antennaAzimuth',
  'antennaDowntilt',
  'antennaGain',
  'antennaBeamwidth',
  'antennaModel',
  'eirpCapability',
];

type FieldUse = {
  readonly usedBy: 'registration' | 'clearances' | 'conditions';
  /** Of the fields that are read, or for `conditions`, of the fields and sections that read them. */
  readonly labels: readonly string[];
};

/** What removing `removedFields` from `form` would affect. */
export function listFieldUses(
  type: JobType,
  form: FormDefinition,
  removedFields: readonly FormField[],
): FieldUse[] {
  const isRemoved = (part?: FormField | FieldCondition): boolean =>
    removedFields.some(({ key }) => key === part?.key);
  const listLabels = (keys: readonly string[]): string[] =>
    form.fields
      .filter((field) => isRemoved(field) && keys.includes(field.key))
      .map(({ label }) => label);
  const dependentSections = form.sections.filter(({ showWhen }) => isRemoved(showWhen));
  const dependentFields = form.fields.filter(
    (field) => !isRemoved(field) && (isRemoved(field.showWhen) || isRemoved(field.requiredWhen)),
  );
  const uses: FieldUse[] = [
    { usedBy: 'registration', labels: listLabels(REGISTRATION_FIELD_KEYS) },
    {
      usedBy: 'clearances',
      labels: type === 'hmno_survey' ? listLabels(CLEARANCE_FIELD_KEYS) : [],
    },
    {
      usedBy: 'conditions',
      labels: [
        ...dependentSections.map(({ title }) => title),
        ...dependentFields.map(({ label }) => label),
      ],
    },
  ];
  return uses.filter(({ labels }) => labels.length > 0);
}

/**
 * The choice fields that a condition may read: those before the section, or with `fieldKey`,
 * before that field. A key that `form` lacks stands for a new part at the end.
 */
export function listConditionSources(
  form: FormDefinition,
  sectionKey: string | undefined,
  fieldKey?: string,
): FormField[] {
  const sources: FormField[] = [];
  for (const section of [null, ...form.sections]) {
    const fields = listSectionFields(form, section?.key);
    if (section?.key === sectionKey) {
      const index = fieldKey === undefined ? 0 : fields.findIndex(({ key }) => key === fieldKey);
      sources.push(...(index === -1 ? fields : fields.slice(0, index)));
      break;
    }
    sources.push(...fields);
  }
  return sources.filter(({ kind }) => kind === 'select' || kind === 'bool');
}
