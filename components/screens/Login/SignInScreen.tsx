import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { Controlled } from '@/components/Input/Controlled';
import { EmailField } from '@/components/Input/EmailField';
import { PasswordField } from '@/components/Input/PasswordField';
import { AuthCard } from '@/components/screens/Login/AuthCard';
import { Banner } from '@/components/Status/Banner';
import { loginSchema } from '@/domain/accounts/requests';
import { useAuthAction } from '@/hooks/forms/useAuthAction';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useAuth } from '@/hooks/useAuth';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const router = useRouter();
  const { signIn, signOutReason } = useAuth();
  const { control, submitForm, setFocus, getValues } = useSchemaForm({
    schema: loginSchema,
    defaultValues: { email: '', password: '' },
  });
  const { runAction, isRunning, failure } = useAuthAction(() =>
    submitForm(({ email, password }) => signIn(email, password)),
  );

  function openWithEmail(pathname: string): void {
    router.navigate({ pathname, params: { email: getValues('email') } });
  }

  const signOutMessage =
    signOutReason &&
    t(signOutReason === 'expired' ? 'sessionExpired' : 'common:errors.not_authorized');
  const message = failure ?? signOutMessage;
  return (
    <AuthCard title={t('common:appName')} subtitle={t('tagline')}>
      <Controlled control={control} name="email">
        {(input) => (
          <EmailField {...input} enterKeyHint="next" onSubmitEditing={() => setFocus('password')} />
        )}
      </Controlled>
      <Controlled control={control} name="password">
        {(input) => (
          <PasswordField
            {...input}
            label={t('password')}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={runAction}
          />
        )}
      </Controlled>
      {!!message && <Banner tone="error" title={message} />}
      <Button variant="accent" label={t('signIn')} isBusy={isRunning} onPress={runAction} />
      <ButtonRow>
        <Button
          variant="link"
          label={t('forgotPassword.link')}
          onPress={() => openWithEmail('/forgot-password')}
        />
        <Button
          variant="link"
          label={t('setPassword.link')}
          onPress={() => openWithEmail('/set-password')}
        />
      </ButtonRow>
    </AuthCard>
  );
}
