import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { IconButton } from '@/components/Button/IconButton';
import { Card } from '@/components/Card/Card';
import { RowGroup } from '@/components/Card/RowGroup';
import { SwitchRow } from '@/components/Card/SwitchRow';
import { ChoiceField } from '@/components/Input/ChoiceField';
import { Controlled } from '@/components/Input/Controlled';
import { TextField } from '@/components/Input/TextField';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { FieldRules } from '@/components/screens/Templates/FieldRules';
import { KindSettings } from '@/components/screens/Templates/KindSettings';
import { TemplateDraftLoader } from '@/components/screens/Templates/TemplateDraftLoader';
import {
  createFieldSchema,
  toFieldValues,
  type FieldOutput,
} from '@/domain/forms/editing/field-form';
import {
  createKey,
  getSpanishText,
  putField,
  removeFields,
  setSpanishText,
} from '@/domain/forms/editing/form-edits';
import { FIELD_KINDS, type FormField } from '@/domain/records/form-template';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useConfirmRemoval } from '@/hooks/templates/useConfirmRemoval';
import type { TemplateDraft } from '@/hooks/templates/useTemplateDraft';
import { useGoBack } from '@/hooks/useGoBack';
import { useUnits } from '@/hooks/useUnits';

const NEW_FIELD: FormField = { key: '', label: '', kind: 'text', required: false };

function FieldEditor({ draft }: { readonly draft: TemplateDraft }): ReactElement {
  const { form, published, saveForm } = draft;
  const { t } = useTranslation(['templates', 'common']);
  const params = useLocalSearchParams<{ fieldKey?: string; sectionKey?: string }>();
  const units = useUnits();
  const goBack = useGoBack();
  const confirmRemoval = useConfirmRemoval(draft);
  const [original] = useState(
    form.fields.find(({ key }) => key === params.fieldKey) ?? {
      ...NEW_FIELD,
      section: params.sectionKey,
    },
  );
  const { control, submitForm, reset } = useEditorForm({
    schema: createFieldSchema(original, units),
    defaultValues: toFieldValues(
      { field: original, spanishLabel: getSpanishText(form, original.label) },
      units,
    ),
  });
  const isNew = original.key === '';
  // Exports put the answers of all versions in one column, so a published key keeps its kind.
  const isPublished = published.fields.some(({ key }) => key === original.key);
  const kinds = isPublished ? [original.kind] : FIELD_KINDS;

  async function saveField({ field, spanishLabel }: FieldOutput): Promise<void> {
    const key = field.key || createKey(field.label, [...form.fields, ...published.fields]);
    await saveForm(setSpanishText(putField(form, { ...field, key }), field.label, spanishLabel));
    goBack();
  }

  async function removeField(): Promise<void> {
    if (await confirmRemoval(original.label, [original])) {
      reset();
      await saveForm(removeFields(form, [original]));
      goBack();
    }
  }

  return (
    <ScrollScreen
      title={t(isNew ? 'field.new' : 'field.edit')}
      actions={
        !isNew && (
          <IconButton icon="trash-outline" label={t('field.remove')} onPress={removeField} />
        )
      }
      footer={<Button label={t('common:save')} onPress={() => submitForm(saveField)} />}
    >
      <Card>
        <Controlled control={control} name="label">
          {(input) => <TextField {...input} isRequired label={t('field.label')} />}
        </Controlled>
        <Controlled control={control} name="spanishLabel">
          {(input) => <TextField {...input} label={t('field.spanishLabel')} />}
        </Controlled>
        <Controlled control={control} name="hint">
          {(input) => <TextField {...input} label={t('field.hint')} />}
        </Controlled>
        <Controlled control={control} name="kind">
          {(input) => (
            <ChoiceField
              {...input}
              label={t('field.kind')}
              hint={isPublished ? t('field.kindFixed') : null}
              options={kinds.map((value) => ({ value, label: t(`kind.${value}`) }))}
            />
          )}
        </Controlled>
      </Card>
      <RowGroup>
        <Controlled control={control} name="required">
          {(input) => <SwitchRow {...input} label={t('common:required')} />}
        </Controlled>
      </RowGroup>
      <KindSettings control={control} />
      <FieldRules control={control} form={draft.localizedForm} fieldKey={original.key} />
    </ScrollScreen>
  );
}

export function FieldEditorScreen(): ReactElement {
  return <TemplateDraftLoader>{(draft) => <FieldEditor draft={draft} />}</TemplateDraftLoader>;
}
