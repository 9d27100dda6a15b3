import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Section } from '@/components/Card/Section';
import { ChoiceField } from '@/components/Input/ChoiceField';
import { Controlled } from '@/components/Input/Controlled';
import { LengthField } from '@/components/Input/LengthField';
import { TextField } from '@/components/Input/TextField';
import { RecordEditorLoader } from '@/components/Layout/RecordEditorLoader';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import {
  buildOrganizationSchema,
  toOrganizationValues,
} from '@/components/screens/Admin/organization-form';
import { CLEARANCE_KEYS, formatClearance, getMinimumM } from '@/domain/make-ready/clearances';
import { UNIT_SYSTEMS, type Org } from '@/domain/records/org';
import { buildUpdate } from '@/domain/sync/write';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useClearanceText } from '@/hooks/survey/useClearanceText';
import { useGoBack } from '@/hooks/useGoBack';
import { useSession } from '@/hooks/useSession';
import { useUnits } from '@/hooks/useUnits';
import { showSuccessToast } from '@/store/toasts';

function OrganizationEditor({ org }: { readonly org: Org }): ReactElement {
  const { t } = useTranslation(['admin', 'common', 'labels']);
  const { store } = useSession();
  const { getClearanceLabel } = useClearanceText();
  const units = useUnits();
  const goBack = useGoBack();
  const { control, submitForm } = useEditorForm({
    schema: buildOrganizationSchema(units),
    defaultValues: toOrganizationValues(org, units),
  });

  async function saveOrganization(fields: Partial<Org>): Promise<void> {
    await store.save([buildUpdate('org', org, fields)]);
    showSuccessToast(t('common:saved'));
    goBack();
  }

  return (
    <ScrollScreen
      title={t('labels:entity.org')}
      footer={<Button label={t('common:save')} onPress={() => submitForm(saveOrganization)} />}
    >
      <Card>
        <Controlled control={control} name="name">
          {(input) => <TextField {...input} isRequired label={t('name')} />}
        </Controlled>
        <Controlled control={control} name="units">
          {(input) => (
            <ChoiceField
              {...input}
              label={t('organization.units')}
              hint={t('organization.unitsHint')}
              options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`labels:units.${value}`) }))}
            />
          )}
        </Controlled>
        <Controlled control={control} name="geofenceRadiusM">
          {(input) => <LengthField {...input} isRequired label={t('organization.radius')} />}
        </Controlled>
        <Controlled control={control} name="sasUserId">
          {(input) => (
            <TextField
              {...input}
              isMono
              autoCapitalize="none"
              label={t('organization.sasUserId')}
              hint={t('organization.sasUserIdHint')}
            />
          )}
        </Controlled>
        <Controlled control={control} name="tileUrlTemplate">
          {(input) => (
            <TextField
              {...input}
              isMono
              inputMode="url"
              autoCapitalize="none"
              label={t('organization.tileServer')}
              hint={t('organization.tileServerHint')}
            />
          )}
        </Controlled>
      </Card>
      <Section title={t('organization.clearances')}>
        <Card>
          {CLEARANCE_KEYS.map((key) => (
            <Controlled key={key} control={control} name={key}>
              {(input) => (
                <LengthField
                  {...input}
                  label={getClearanceLabel(key)}
                  placeholder={t('organization.standardMinimum', {
                    minimum: formatClearance(getMinimumM(key), units),
                  })}
                />
              )}
            </Controlled>
          ))}
        </Card>
      </Section>
    </ScrollScreen>
  );
}

export function OrganizationScreen(): ReactElement {
  const { user } = useSession();
  return (
    <RecordEditorLoader entity="org" id={user.orgId}>
      {(org) => org && <OrganizationEditor org={org} />}
    </RecordEditorLoader>
  );
}
