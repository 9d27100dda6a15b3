import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/Input/ChoiceField';
import type { FieldProps } from '@/components/Input/Field';
import { JOB_TYPES, type JobType } from '@/domain/records/job';

type JobTypeFieldProps = Omit<FieldProps, 'label'> & {
  readonly value: JobType | null;
  readonly onChange: (type: JobType) => void;
  readonly onClear?: () => void;
};

export function JobTypeField(props: JobTypeFieldProps): ReactElement {
  const { t } = useTranslation(['jobs', 'labels']);
  const options = JOB_TYPES.map((value) => ({ value, label: t(`labels:jobType.${value}`) }));
  return <ChoiceField {...props} label={t('fields.type')} options={options} />;
}
