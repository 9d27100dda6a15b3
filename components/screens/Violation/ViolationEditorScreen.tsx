import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { QueryScreen } from '@/components/Layout/QueryScreen';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { ViolationFields } from '@/components/screens/Violation/ViolationFields';
import { buildPhotoWrites } from '@/domain/photos/pending-photo';
import type { Violation } from '@/domain/records/violation';
import { buildCreate, buildUpdate } from '@/domain/sync/write';
import {
  toViolationFormValues,
  violationFormSchema,
  type ViolationPrefill,
} from '@/domain/violations/violation-form';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useRecord } from '@/hooks/useRecord';
import { useSession } from '@/hooks/useSession';
import { showSuccessToast } from '@/store/toasts';

type ViolationEditorProps = {
  readonly siteId: string;
  readonly prefill: ViolationPrefill;
  /** Absent for a new violation. */
  readonly violation?: Violation;
};

function ViolationEditor({ siteId, prefill, violation }: ViolationEditorProps): ReactElement {
  const { t } = useTranslation(['violations', 'common']);
  const { store } = useSession();
  const goBack = useGoBack();
  const site = useRecord('site', siteId).data;
  // Comparing with the record as it was opened writes only the user's own changes.
  const [original] = useState(violation);
  const [id] = useState(() => violation?.id ?? store.createId());
  const form = useEditorForm({
    schema: violationFormSchema,
    defaultValues: toViolationFormValues(prefill),
  });

  function saveViolation(): Promise<boolean> {
    return form.submitForm(async ({ photos, ...fields }) => {
      await store.save([
        original
          ? buildUpdate('violation', original, fields)
          : buildCreate('violation', id, { ...fields, siteId }),
        ...buildPhotoWrites({ parentType: 'violation', parentId: id }, photos),
      ]);
      showSuccessToast(t('saved'));
      goBack();
    });
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen
        title={t(original ? 'editTitle' : 'log')}
        subtitle={site?.name}
        footer={<Button label={t('common:save')} onPress={saveViolation} />}
      >
        <ViolationFields siteId={siteId} />
      </ScrollScreen>
    </FormProvider>
  );
}

export function ViolationEditorScreen(): ReactElement {
  const { t } = useTranslation('violations');
  const { id, siteId, ...prefill } = useLocalSearchParams<Record<string, string>>();
  const violationQuery = useRecord('violation', id);
  const siteQuery = useRecord('site', siteId);
  return id ? (
    <QueryScreen title={t('editTitle')} query={violationQuery}>
      {(violation) => (
        <ViolationEditor siteId={violation.siteId} prefill={violation} violation={violation} />
      )}
    </QueryScreen>
  ) : (
    <QueryScreen title={t('log')} query={siteQuery}>
      {(site) => <ViolationEditor siteId={site.id} prefill={prefill} />}
    </QueryScreen>
  );
}
