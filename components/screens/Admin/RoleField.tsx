import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/Input/ChoiceField';
import { ROLES, type Role } from '@/domain/records/user';

type RoleFieldProps = { readonly value: Role; readonly onChange: (role: Role) => void };

export function RoleField({ value, onChange }: RoleFieldProps): ReactElement {
  const { t } = useTranslation(['admin', 'labels']);
  return (
    <ChoiceField
      label={t('role')}
      hint={t(`roleHints.${value}`)}
      options={ROLES.map((role) => ({ value: role, label: t(`labels:role.${role}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}
