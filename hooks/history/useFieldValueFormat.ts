import { useTranslation } from 'react-i18next';
import type { EntityName } from '@/domain/records/entity-name';
import { roundTo } from '@/domain/units/decimal';
import { formatDistance, formatLength } from '@/domain/units/length';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useUnits } from '@/hooks/useUnits';
import type labels from '@/locales/en/labels.json';

/** The group in labels.json of each enum field. */
const LABEL_GROUPS: Readonly<Record<string, keyof typeof labels>> = {
  'org.units': 'units',
  'user.role': 'role',
  'candidate.kind': 'candidateKind',
  'job.status': 'jobStatus',
  'surveyResponse.status': 'surveyStatus',
  'asset.type': 'assetType',
  'asset.status': 'assetStatus',
  'asset.heightMethod': 'heightMethod',
  'violation.category': 'violationCategory',
  'violation.severity': 'severity',
  'photo.category': 'photoCategory',
  'jobAsset.action': 'jobAssetAction',
};

/** Returns a function that writes the value of a record's field for display. */
export function useFieldValueFormat(entity: EntityName): (field: string, value: unknown) => string {
  const { t } = useTranslation('labels');
  const units = useUnits();
  const { formatCalendarDate } = useDateFormat();

  function formatNumber(field: string, value: number): string {
    if (field.endsWith('HeightM')) {
      return formatLength(value, units);
    }
    return field.endsWith('M') ? formatDistance(value, units) : String(roundTo(value, 6));
  }

  return (field, value) => {
    const labelGroup = typeof value === 'boolean' ? 'boolean' : LABEL_GROUPS[`${entity}.${field}`];
    if (labelGroup) {
      const groupLabels: Record<string, string> = t(labelGroup, { returnObjects: true });
      return groupLabels[String(value)] ?? '';
    }
    if (typeof value === 'number') {
      return formatNumber(field, value);
    }
    if (field === 'clearanceMinimumsM') {
      return Object.values(value as Record<string, number>)
        .map((metres) => formatLength(metres, units))
        .join(', ');
    }
    return field === 'dueDate' ? formatCalendarDate(String(value)) : String(value);
  };
}
