import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { RecordEditorLoader } from '@/components/Layout/RecordEditorLoader';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { ViolationFields } from '@/components/screens/Violation/ViolationFields';
import { buildPhotoWrites } from '@/domain/photos/pending-photo';
import type { Violation } from '@/domain/records/violation';
import { buildCreate, buildUpdate } from '@/domain/sync/write';
import { toViolationFormValues, violationFormSchema } from '@/domain/violations/violation-form';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useRecord } from '@/hooks/useRecord';
import { useSession } from '@/hooks/useSession';
import { showSuccessToast } from '@/store/toasts';

type ViolationEditorProps = {
  readonly siteId: string;
  readonly violation: Violation | null;
};

function ViolationEditor({ siteId, violation }: ViolationEditorProps): ReactElement {
  const { t } = useTranslation(['violations', 'common']);
  const { store } = useSession();
  const goBack = useGoBack();
  const site = useRecord('site', siteId).data;
  const [id] = useState(() => violation?.id ?? store.createId());
  const form = useEditorForm({
    schema: violationFormSchema,
    defaultValues: toViolationFormValues(violation),
  });

  function saveViolation(): Promise<boolean> {
    return form.submitForm(async ({ photos, ...fields }) => {
      await store.save([
        violation
          ? buildUpdate('violation', violation, fields)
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
        title={t(violation ? 'editTitle' : 'log')}
        subtitle={site?.name}
        footer={<Button label={t('common:save')} onPress={saveViolation} />}
      >
        <ViolationFields siteId={siteId} />
      </ScrollScreen>
    </FormProvider>
  );
}

export function ViolationEditorScreen(): ReactElement {
  const { id, siteId } = useLocalSearchParams<{ id?: string; siteId: string }>();
  return (
    <RecordEditorLoader entity="violation" id={id}>
      {(violation) => (
        <ViolationEditor siteId={violation?.siteId ?? siteId} violation={violation} />
      )}
    </RecordEditorLoader>
  );
}
