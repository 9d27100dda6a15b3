import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Controlled } from '@/components/Input/Controlled';
import { NewPasswordField } from '@/components/Input/NewPasswordField';
import { PasswordField } from '@/components/Input/PasswordField';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { AppText } from '@/components/Text/AppText';
import { changePasswordSchema } from '@/domain/accounts/requests';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useSession } from '@/hooks/useSession';
import { changePassword } from '@/services/api/account-api';
import { showSuccessToast } from '@/store/toasts';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { api } = useSession();
  const goBack = useGoBack();
  const { control, submitForm } = useEditorForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const savePassword = (): Promise<boolean> =>
    submitForm(async (request) => {
      await changePassword(api, request);
      showSuccessToast(t('changePassword.done'));
      goBack();
    });

  return (
    <ScrollScreen
      title={t('changePassword.title')}
      footer={<Button label={t('changePassword.save')} onPress={savePassword} />}
    >
      <Card>
        <Controlled control={control} name="currentPassword">
          {(input) => (
            <PasswordField
              {...input}
              isRequired
              label={t('currentPassword')}
              autoComplete="current-password"
            />
          )}
        </Controlled>
        <Controlled control={control} name="newPassword">
          {(input) => <NewPasswordField {...input} isRequired />}
        </Controlled>
        <AppText color="secondary">{t('changePassword.note')}</AppText>
      </Card>
    </ScrollScreen>
  );
}
