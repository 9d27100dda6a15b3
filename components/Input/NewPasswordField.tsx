import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '@/components/Input/PasswordField';
import type { TextFieldProps } from '@/components/Input/TextField';
import { MIN_PASSWORD_LENGTH } from '@/domain/accounts/requests';

export function NewPasswordField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <PasswordField
      label={t('newPassword')}
      hint={t('passwordHint', { count: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      {...props}
    />
  );
}
