import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button/Button';
import { Controlled } from '@/components/Input/Controlled';
import { PasswordField } from '@/components/Input/PasswordField';
import { TextField } from '@/components/Input/TextField';
import { AuthCard } from '@/components/screens/Login/AuthCard';
import { Banner } from '@/components/Status/Banner';
import { emailSchema } from '@/domain/records/user';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useAction } from '@/hooks/useAction';
import { useAuth } from '@/hooks/useAuth';
import { useErrorText } from '@/hooks/useErrorText';
import { ApiError } from '@/services/api/api-error';

const credentialsSchema = z.object({ email: emailSchema, password: z.string().min(1) });

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { signIn, signOutReason } = useAuth();
  const { describeError } = useErrorText();
  const [failure, setFailure] = useState<string | null>(null);
  const { control, submitForm, setFocus } = useSchemaForm({
    schema: credentialsSchema,
    defaultValues: { email: '', password: '' },
  });

  const { runAction: submitCredentials, isRunning } = useAction(async () => {
    setFailure(null);
    try {
      await submitForm(({ email, password }) => signIn(email, password));
    } catch (error) {
      const isWrongCredentials = error instanceof ApiError && error.status === 401;
      setFailure(isWrongCredentials ? t('wrongCredentials') : describeError(error));
    }
  });

  const signOutMessage =
    signOutReason &&
    t(signOutReason === 'expired' ? 'sessionExpired' : 'common:errors.notAuthorized');
  const message = failure ?? signOutMessage;
  return (
    <AuthCard title={t('common:appName')} subtitle={t('tagline')}>
      <Controlled control={control} name="email">
        {(input) => (
          <TextField
            {...input}
            label={t('email')}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('password')}
          />
        )}
      </Controlled>
      <Controlled control={control} name="password">
        {(input) => (
          <PasswordField
            {...input}
            label={t('password')}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={submitCredentials}
          />
        )}
      </Controlled>
      {!!message && <Banner tone="error" title={message} />}
      <Button variant="accent" label={t('signIn')} isBusy={isRunning} onPress={submitCredentials} />
    </AuthCard>
  );
}
