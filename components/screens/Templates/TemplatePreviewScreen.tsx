import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Layout/Screen';
import { TemplateDraftLoader } from '@/components/screens/Templates/TemplateDraftLoader';
import { FormBody } from '@/components/Survey/FormBody';
import { FormFooter } from '@/components/Survey/FormFooter';
import { SurveyFormContext, type SurveyFormScope } from '@/context/SurveyFormContext';
import { EMPTY_DRAFT } from '@/domain/forms/draft-state';
import type { FormDefinition } from '@/domain/forms/layout';
import { removeInstance } from '@/domain/forms/repeat-instances';
import { useCheckAnswers } from '@/hooks/survey/useCheckAnswers';
import { SurveyForm } from '@/store/survey-form';
import { showSuccessToast } from '@/store/toasts';

function createPreviewScope(template: FormDefinition): SurveyFormScope {
  const form = new SurveyForm(template, EMPTY_DRAFT);
  return {
    form,
    subject: null,
    async deleteInstance(section, instanceIndex) {
      const { draft } = removeInstance(template, form.state.getState(), section, instanceIndex);
      form.setInputs({ draft });
    },
  };
}

function TemplatePreview({ template }: { readonly template: FormDefinition }): ReactElement {
  const { t } = useTranslation('templates');
  const [scope] = useState(() => createPreviewScope(template));
  const checkAnswers = useCheckAnswers(scope.form);

  function reportValidity(): void {
    if (checkAnswers()) {
      showSuccessToast(t('preview.valid'));
    }
  }

  return (
    <SurveyFormContext value={scope}>
      <Screen
        title={t('preview.title')}
        subtitle={t('preview.subtitle')}
        footer={<FormFooter submitLabel={t('preview.check')} onSubmit={reportValidity} />}
      >
        <FormBody />
      </Screen>
    </SurveyFormContext>
  );
}

export function TemplatePreviewScreen(): ReactElement {
  return (
    <TemplateDraftLoader>
      {({ localizedForm }) => <TemplatePreview template={localizedForm} />}
    </TemplateDraftLoader>
  );
}
