import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button/Button';
import { IconButton } from '@/components/Button/IconButton';
import { Card } from '@/components/Card/Card';
import { Controlled } from '@/components/Input/Controlled';
import { TextField } from '@/components/Input/TextField';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { ConditionField } from '@/components/screens/Templates/ConditionField';
import { TemplateDraftLoader } from '@/components/screens/Templates/TemplateDraftLoader';
import { listConditionSources } from '@/domain/forms/editing/field-dependencies';
import {
  createKey,
  getSpanishText,
  listSectionFields,
  putSection,
  removeSection,
  setSpanishText,
} from '@/domain/forms/editing/form-edits';
import { requiredTextSchema, textSchema } from '@/domain/records/fields';
import { formFieldSchema } from '@/domain/records/form-template';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useConfirmRemoval } from '@/hooks/templates/useConfirmRemoval';
import type { TemplateDraft } from '@/hooks/templates/useTemplateDraft';
import { useGoBack } from '@/hooks/useGoBack';

const sectionValuesSchema = z.object({
  title: requiredTextSchema.trim(),
  spanishTitle: textSchema.trim(),
  repeatLabel: textSchema.trim(),
  showWhen: formFieldSchema.shape.showWhen.unwrap().nullable(),
});
type SectionValues = z.infer<typeof sectionValuesSchema>;

function SectionEditor({ draft }: { readonly draft: TemplateDraft }): ReactElement {
  const { t } = useTranslation(['templates', 'common']);
  const { sectionKey = '' } = useLocalSearchParams<{ sectionKey?: string }>();
  const goBack = useGoBack();
  const confirmRemoval = useConfirmRemoval(draft);
  // The form as it was when the editor opened, so that a repeated save adds no second section.
  const [form] = useState(draft.form);
  const original = form.sections.find(({ key }) => key === sectionKey);
  const { control, submitForm, reset } = useEditorForm({
    schema: sectionValuesSchema,
    defaultValues: {
      title: original?.title ?? '',
      spanishTitle: getSpanishText(form, original?.title ?? ''),
      repeatLabel: original?.repeatLabel ?? '',
      showWhen: original?.showWhen ?? null,
    },
  });

  async function saveSection(values: SectionValues): Promise<void> {
    const editedForm = putSection(form, {
      key: original?.key ?? createKey(values.title, form.sections),
      title: values.title,
      repeatLabel: values.repeatLabel || undefined,
      showWhen: values.showWhen ?? undefined,
    });
    await draft.saveForm(setSpanishText(editedForm, values.title, values.spanishTitle));
    goBack();
  }

  async function deleteSection(title: string): Promise<void> {
    if (await confirmRemoval(title, listSectionFields(form, sectionKey))) {
      reset();
      await draft.saveForm(removeSection(form, sectionKey));
      goBack();
    }
  }

  return (
    <ScrollScreen
      title={t(original ? 'section.edit' : 'section.new')}
      actions={
        original && (
          <IconButton
            icon="trash-outline"
            label={t('section.remove')}
            onPress={() => deleteSection(original.title)}
          />
        )
      }
      footer={<Button label={t('common:save')} onPress={() => submitForm(saveSection)} />}
    >
      <Card>
        <Controlled control={control} name="title">
          {(input) => <TextField {...input} isRequired label={t('section.title')} />}
        </Controlled>
        <Controlled control={control} name="spanishTitle">
          {(input) => <TextField {...input} label={t('section.spanishTitle')} />}
        </Controlled>
        <Controlled control={control} name="repeatLabel">
          {(input) => (
            <TextField {...input} label={t('section.repeatLabel')} hint={t('section.repeatHint')} />
          )}
        </Controlled>
        <Controlled control={control} name="showWhen">
          {(input) => (
            <ConditionField
              {...input}
              label={t('condition.show')}
              noneLabel={t('condition.always')}
              sources={listConditionSources(draft.localizedForm, sectionKey)}
            />
          )}
        </Controlled>
      </Card>
    </ScrollScreen>
  );
}

export function SectionEditorScreen(): ReactElement {
  return <TemplateDraftLoader>{(draft) => <SectionEditor draft={draft} />}</TemplateDraftLoader>;
}
