import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Controlled } from '@/components/Input/Controlled';
import { EmailField } from '@/components/Input/EmailField';
import { NewPasswordField } from '@/components/Input/NewPasswordField';
import { TextField } from '@/components/Input/TextField';
import { AuthCard } from '@/components/screens/Login/AuthCard';
import { Banner } from '@/components/Status/Banner';
import { CODE_LENGTH, resetPasswordSchema } from '@/domain/accounts/requests';
import { useAuthAction } from '@/hooks/forms/useAuthAction';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useAuth } from '@/hooks/useAuth';
import { useTextParams } from '@/hooks/useTextParams';

/** Accepts an invitation or completes a password reset, and signs the user in. */
export function SetPasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const { signInWithCode } = useAuth();
  const params = useTextParams<{ email?: string }>();
  const { control, submitForm } = useSchemaForm({
    schema: resetPasswordSchema,
    defaultValues: { email: params.email ?? '', code: '', password: '' },
  });
  const { runAction, isRunning, failure } = useAuthAction(() =>
    submitForm(({ email, code, password }) => signInWithCode(email, code, password)),
  );
  return (
    <AuthCard
      title={t('setPassword.title')}
      subtitle={t('setPassword.subtitle', { count: CODE_LENGTH })}
    >
      <Controlled control={control} name="email">
        {(input) => <EmailField {...input} />}
      </Controlled>
      <Controlled control={control} name="code">
        {(input) => (
          <TextField
            {...input}
            isMono
            label={t('code')}
            inputMode="numeric"
            autoComplete="one-time-code"
          />
        )}
      </Controlled>
      <Controlled control={control} name="password">
        {(input) => <NewPasswordField {...input} enterKeyHint="go" onSubmitEditing={runAction} />}
      </Controlled>
      {!!failure && <Banner tone="error" title={failure} />}
      <Button
        variant="accent"
        label={t('setPassword.save')}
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
