import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Controlled } from '@/components/Input/Controlled';
import { EmailField } from '@/components/Input/EmailField';
import { TextField } from '@/components/Input/TextField';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { RoleField } from '@/components/screens/Admin/RoleField';
import { inviteSchema } from '@/domain/accounts/requests';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useSession } from '@/hooks/useSession';
import { inviteUser, type Invitation } from '@/services/api/account-api';
import { showSuccessToast } from '@/store/toasts';

const EMPTY_INVITATION: Invitation = { name: '', email: '', role: 'surveyor' };

export function InviteScreen(): ReactElement {
  const { t, i18n } = useTranslation('admin');
  const { api, sync } = useSession();
  const goBack = useGoBack();
  const { control, submitForm } = useEditorForm({
    schema: inviteSchema,
    defaultValues: EMPTY_INVITATION,
  });

  async function sendInvitation(invitation: Invitation): Promise<void> {
    await inviteUser(api, invitation, i18n.language);
    void sync.requestSync();
    showSuccessToast(t('codeSent', { email: invitation.email }));
    goBack();
  }

  return (
    <ScrollScreen
      title={t('invite.title')}
      footer={<Button label={t('invite.send')} onPress={() => submitForm(sendInvitation)} />}
    >
      <Card>
        <Controlled control={control} name="name">
          {(input) => <TextField {...input} isRequired label={t('name')} autoCapitalize="words" />}
        </Controlled>
        <Controlled control={control} name="email">
          {(input) => (
            <EmailField {...input} isRequired autoComplete="off" hint={t('invite.hint')} />
          )}
        </Controlled>
        <Controlled control={control} name="role">
          {(input) => <RoleField {...input} />}
        </Controlled>
      </Card>
    </ScrollScreen>
  );
}
