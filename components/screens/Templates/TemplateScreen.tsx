import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { LinkRow } from '@/components/Card/LinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { SectionOutline } from '@/components/screens/Templates/SectionOutline';
import { TemplateDraftLoader } from '@/components/screens/Templates/TemplateDraftLoader';
import { Banner } from '@/components/Status/Banner';
import { listSectionFields } from '@/domain/forms/editing/form-edits';
import { validateForm } from '@/domain/forms/validate-form';
import { usePublishTemplate } from '@/hooks/templates/usePublishTemplate';
import type { TemplateDraft } from '@/hooks/templates/useTemplateDraft';
import { useErrorText } from '@/hooks/useErrorText';
import { confirmAction } from '@/store/dialog-store';

function TemplateOutline({ draft }: { readonly draft: TemplateDraft }): ReactElement {
  const { form, hasChanges } = draft;
  const { type, version } = draft.published;
  const { t } = useTranslation(['templates', 'labels', 'common']);
  const router = useRouter();
  const { describeProblems } = useErrorText();
  const publishTemplate = usePublishTemplate(draft);
  const [firstProblem] = validateForm(draft.localizedForm);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('discard.title'),
      message: t('discard.message', { version }),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await draft.discardChanges();
    }
  }

  return (
    <ScrollScreen
      title={t(`labels:jobType.${type}`)}
      subtitle={hasChanges ? t('unpublished') : t('version', { version })}
      footer={
        <>
          {firstProblem && <Banner tone="error" title={describeProblems([firstProblem])} />}
          <ButtonRow>
            <Button
              variant="secondary"
              icon="eye-outline"
              label={t('preview.title')}
              onPress={() => router.navigate(`/admin/forms/${type}/preview`)}
            />
            <Button
              label={t('publish.action')}
              isDisabled={!hasChanges || form.fields.length === 0}
              onPress={publishTemplate}
            />
          </ButtonRow>
        </>
      }
    >
      {version > draft.baseVersion && (
        <Banner
          tone="warning"
          title={t('outdated.title')}
          message={t('outdated.message', { version })}
        />
      )}
      {listSectionFields(form).length > 0 && <SectionOutline draft={draft} section={null} />}
      {form.sections.map((section) => (
        <SectionOutline key={section.key} draft={draft} section={section} />
      ))}
      <RowGroup>
        <LinkRow
          variant="action"
          icon="add"
          label={t('section.add')}
          onPress={() => router.navigate(`/admin/forms/${type}/section`)}
        />
        {hasChanges && (
          <LinkRow
            variant="destructive"
            icon="arrow-undo-outline"
            label={t('discard.action')}
            onPress={confirmDiscard}
          />
        )}
      </RowGroup>
    </ScrollScreen>
  );
}

export function TemplateScreen(): ReactElement {
  return <TemplateDraftLoader>{(draft) => <TemplateOutline draft={draft} />}</TemplateDraftLoader>;
}
