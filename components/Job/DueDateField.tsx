import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/Input/DateField';
import { useToday } from '@/hooks/useToday';

type DueDateFieldProps = {
  readonly value: string;
  readonly onChange: (date: string) => void;
  readonly error?: string;
};

export function DueDateField(props: DueDateFieldProps): ReactElement {
  const { t } = useTranslation('jobs');
  const warning = props.value < useToday() ? t('editor.pastDate') : null;
  return <DateField {...props} isRequired label={t('fields.dueDate')} warning={warning} />;
}
