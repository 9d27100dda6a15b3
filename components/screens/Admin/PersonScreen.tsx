import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { LinkRow } from '@/components/Card/LinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { SwitchRow } from '@/components/Card/SwitchRow';
import { Controlled } from '@/components/Input/Controlled';
import { TextField } from '@/components/Input/TextField';
import { RecordEditorLoader } from '@/components/Layout/RecordEditorLoader';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { RoleField } from '@/components/screens/Admin/RoleField';
import { userSchema, type User } from '@/domain/records/user';
import { buildUpdate } from '@/domain/sync/write';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useSession } from '@/hooks/useSession';
import { requestPasswordCode } from '@/services/api/account-api';
import { showSuccessToast } from '@/store/toasts';

const personSchema = userSchema.pick({ name: true, role: true, authorized: true });

function PersonEditor({ person }: { readonly person: User }): ReactElement {
  const { t, i18n } = useTranslation(['admin', 'common']);
  const { api, store } = useSession();
  const goBack = useGoBack();
  const { control, submitForm } = useEditorForm({
    schema: personSchema,
    defaultValues: personSchema.parse(person),
  });
  const email = person.email ?? '';

  async function savePerson(fields: Partial<User>): Promise<void> {
    await store.save([buildUpdate('user', person, fields)]);
    showSuccessToast(t('common:saved'));
    goBack();
  }

  async function sendPasswordCode(): Promise<void> {
    await requestPasswordCode(api, { email }, i18n.language);
    showSuccessToast(t('codeSent', { email }));
  }

  return (
    <ScrollScreen
      title={person.name}
      subtitle={email}
      footer={<Button label={t('common:save')} onPress={() => submitForm(savePerson)} />}
    >
      <Card>
        <Controlled control={control} name="name">
          {(input) => <TextField {...input} isRequired label={t('name')} autoCapitalize="words" />}
        </Controlled>
        <Controlled control={control} name="role">
          {(input) => <RoleField {...input} />}
        </Controlled>
      </Card>
      <Section title={t('person.access')} footnote={t('person.accessNote')}>
        <RowGroup>
          <Controlled control={control} name="authorized">
            {(input) => (
              <SwitchRow
                {...input}
                icon="shield-checkmark-outline"
                label={t('person.authorized')}
              />
            )}
          </Controlled>
          {person.authorized && (
            <LinkRow
              variant="action"
              icon="mail-outline"
              label={t('person.sendCode')}
              detail={t('person.sendCodeDetail')}
              onPress={sendPasswordCode}
            />
          )}
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}

export function PersonScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordEditorLoader entity="user" id={id}>
      {(person) => person && <PersonEditor person={person} />}
    </RecordEditorLoader>
  );
}
