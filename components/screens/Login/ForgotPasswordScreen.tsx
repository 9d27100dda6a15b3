import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Controlled } from '@/components/Input/Controlled';
import { EmailField } from '@/components/Input/EmailField';
import { AuthCard } from '@/components/screens/Login/AuthCard';
import { Banner } from '@/components/Status/Banner';
import { forgotPasswordSchema } from '@/domain/accounts/requests';
import { useAuthAction } from '@/hooks/forms/useAuthAction';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useAuth } from '@/hooks/useAuth';
import { useTextParams } from '@/hooks/useTextParams';
import { requestPasswordCode } from '@/services/api/account-api';

export function ForgotPasswordScreen(): ReactElement {
  const { t, i18n } = useTranslation('auth');
  const router = useRouter();
  const { publicApi } = useAuth();
  const { email = '' } = useTextParams<{ email?: string }>();
  const { control, submitForm } = useSchemaForm({
    schema: forgotPasswordSchema,
    defaultValues: { email },
  });
  const { runAction, isRunning, failure } = useAuthAction(() =>
    submitForm(async (request) => {
      await requestPasswordCode(publicApi, request, i18n.language);
      router.replace({ pathname: '/set-password', params: request });
    }),
  );
  return (
    <AuthCard title={t('forgotPassword.title')} subtitle={t('forgotPassword.subtitle')}>
      <Controlled control={control} name="email">
        {(input) => <EmailField {...input} enterKeyHint="send" onSubmitEditing={runAction} />}
      </Controlled>
      {!!failure && <Banner tone="error" title={failure} />}
      <Button
        variant="accent"
        label={t('forgotPassword.send')}
        isBusy={isRunning}
        onPress={runAction}
      />
      <Button
        variant="link"
        label={t('backToSignIn')}
        onPress={() => router.dismissTo('/sign-in')}
      />
    </AuthCard>
  );
}
