import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SurveyFormScope } from '@/context/SurveyFormContext';
import type { DraftState } from '@/domain/forms/draft-state';
import { localizeTemplate } from '@/domain/forms/format-answer';
import { removeInstance } from '@/domain/forms/repeat-instances';
import { usePhotos } from '@/hooks/photos/usePhotos';
import { useOrg } from '@/hooks/useOrg';
import { useSession } from '@/hooks/useSession';
import { waitForCaptures } from '@/services/photos/capture-target';
import { listPhotos } from '@/services/queries/photos';
import type { SurveyContext } from '@/services/queries/surveys';
import { DraftSaver } from '@/services/surveys/draft-saver';
import { buildDraftUpdate } from '@/services/surveys/survey-writes';
import type { LocalStore } from '@/services/sync/local-store';
import { SurveyForm } from '@/store/survey-form';

export type DraftEditor = SurveyFormScope & { readonly saver: DraftSaver };

function createDraftEditor(
  store: LocalStore,
  { surveyId, site, candidate }: SurveyContext,
  form: SurveyForm,
): DraftEditor {
  const saver = new DraftSaver(async (draft) =>
    store.save([await buildDraftUpdate(store, surveyId, draft)]),
  );
  form.state.subscribe(({ draft }, previous) => {
    if (draft !== previous.draft) {
      saver.scheduleSave(draft);
    }
  });
  return {
    form,
    saver,
    subject: { surveyId, siteId: site.id, candidateId: candidate.id },
    async deleteInstance(section, instanceIndex) {
      await waitForCaptures();
      await saver.flushChanges();
      const photos = await listPhotos(store.db, 'survey', surveyId);
      const current = { draft: form.state.getState().draft, photos };
      const { draft, photoWrites } = removeInstance(form.template, current, section, instanceIndex);
      // One transaction, so that a photo never stays under another sector's answers.
      await store.saveEach([await buildDraftUpdate(store, surveyId, draft), ...photoWrites]);
      form.setInputs({ draft });
    },
  };
}

/** The form of a draft, which saves every change. */
export function useDraftEditor(context: SurveyContext, initialDraft: DraftState): DraftEditor {
  const { language } = useTranslation().i18n;
  const { store } = useSession();
  const photos = usePhotos({ parentType: 'survey', parentId: context.surveyId });
  const clearanceOverrides = useOrg()?.clearanceMinimumsM;
  const [editor] = useState(() => {
    const form = new SurveyForm(localizeTemplate(context.template, language), initialDraft);
    return createDraftEditor(store, context, form);
  });
  useEffect(() => {
    editor.form.setInputs({ photos, clearanceOverrides: clearanceOverrides ?? {} });
  }, [editor, photos, clearanceOverrides]);
  return editor;
}
