import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button/IconButton';
import { QueryScreen } from '@/components/Layout/QueryScreen';
import { Screen } from '@/components/Layout/Screen';
import { DraftShortcuts } from '@/components/screens/Survey/DraftShortcuts';
import { JobNotice } from '@/components/screens/Survey/JobNotice';
import { SaveFailureBanner, SaveIndicator } from '@/components/screens/Survey/SaveStatus';
import { FormBody } from '@/components/Survey/FormBody';
import { FormFooter } from '@/components/Survey/FormFooter';
import { SurveyFormContext } from '@/context/SurveyFormContext';
import type { DraftState } from '@/domain/forms/draft-state';
import { buildDelete } from '@/domain/sync/write';
import { useDraftEditor } from '@/hooks/survey/useDraftEditor';
import { useInitialDraft } from '@/hooks/survey/useInitialDraft';
import { useSubmitSurvey } from '@/hooks/survey/useSubmitSurvey';
import { useSurveyTitles } from '@/hooks/survey/useSurveyTitles';
import { useGoBack } from '@/hooks/useGoBack';
import { useSession } from '@/hooks/useSession';
import { waitForCaptures } from '@/services/photos/capture-target';
import type { SurveyContext } from '@/services/queries/surveys';
import { confirmAction } from '@/store/dialog-store';

type DraftScreenProps = { readonly context: SurveyContext };

function DraftForm({
  context,
  initialDraft,
}: DraftScreenProps & { readonly initialDraft: DraftState }): ReactElement {
  const { t } = useTranslation(['survey', 'common']);
  const { answerKey } = useLocalSearchParams<{ answerKey?: string }>();
  const { store } = useSession();
  const goBack = useGoBack();
  const titles = useSurveyTitles(context);
  const editor = useDraftEditor(context, initialDraft);
  const submitSurvey = useSubmitSurvey(context, editor);

  useEffect(() => {
    if (answerKey) {
      editor.form.showQuestion(answerKey);
    }
  }, [answerKey, editor]);

  async function deleteDraft(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deleteDraft.title'),
      message: t('deleteDraft.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await waitForCaptures();
      // An autosave that ran after the deletion would restore the draft.
      await editor.saver.flushChanges();
      await store.save([buildDelete('surveyResponse', context.surveyId)]);
      goBack();
    }
  }

  return (
    <SurveyFormContext value={editor}>
      <Screen
        {...titles}
        actions={
          <IconButton icon="trash-outline" label={t('deleteDraft.action')} onPress={deleteDraft} />
        }
        footer={
          <>
            <SaveFailureBanner saver={editor.saver} />
            <FormFooter submitLabel={t('submit.action')} onSubmit={submitSurvey} />
          </>
        }
      >
        <FormBody status={<SaveIndicator saver={editor.saver} />}>
          {context.job && <JobNotice job={context.job} />}
          <DraftShortcuts context={context} />
        </FormBody>
      </Screen>
    </SurveyFormContext>
  );
}

export function DraftScreen({ context }: DraftScreenProps): ReactElement {
  const { title } = useSurveyTitles(context);
  const query = useInitialDraft(context.surveyId);
  return (
    <QueryScreen title={title} query={query}>
      {(initialDraft) => <DraftForm context={context} initialDraft={initialDraft} />}
    </QueryScreen>
  );
}
