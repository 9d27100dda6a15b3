import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/Input/Field';
import { PickerField } from '@/components/Input/PickerField';
import { useRecord } from '@/hooks/useRecord';
import { AssigneePickerSheet } from '@/components/Picker/AssigneePickerSheet';

type AssigneeFieldProps = FieldProps & {
  readonly value: string | null;
  readonly onChange: (userId: string) => void;
};

export function AssigneeField({
  value,
  onChange,
  ...fieldProps
}: AssigneeFieldProps): ReactElement {
  const { t } = useTranslation('jobs');
  const assignee = useRecord('user', value).data;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PickerField
      {...fieldProps}
      placeholder={t('assigneePicker.title')}
      valueText={assignee?.name ?? null}
      onPress={() => setIsOpen(true)}
    >
      {isOpen && (
        <AssigneePickerSheet onSelect={({ id }) => onChange(id)} onClose={() => setIsOpen(false)} />
      )}
    </PickerField>
  );
}
