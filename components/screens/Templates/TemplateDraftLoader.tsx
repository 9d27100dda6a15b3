import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/Layout/QueryScreen';
import { Screen } from '@/components/Layout/Screen';
import { LoadingState } from '@/components/State/LoadingState';
import type { FormTemplate } from '@/domain/records/form-template';
import type { SurveyJobType } from '@/domain/records/job';
import { useLatestTemplate } from '@/hooks/templates/useLatestTemplate';
import { useTemplateDraft, type TemplateDraft } from '@/hooks/templates/useTemplateDraft';

type LoaderProps = { readonly children: (draft: TemplateDraft) => ReactElement };

function StoredDraftLoader({
  published,
  children,
}: LoaderProps & { readonly published: FormTemplate }): ReactElement {
  const { t } = useTranslation('templates');
  const draft = useTemplateDraft(published);
  return draft ? (
    children(draft)
  ) : (
    <Screen title={t('title')}>
      <LoadingState />
    </Screen>
  );
}

/** Loads the form that the route's `type` names. `children` renders the whole screen. */
export function TemplateDraftLoader({ children }: LoaderProps): ReactElement {
  const { t } = useTranslation('templates');
  const { type } = useLocalSearchParams<{ type: SurveyJobType }>();
  const query = useLatestTemplate(type);
  return (
    <QueryScreen title={t('title')} query={query}>
      {(published) => <StoredDraftLoader published={published}>{children}</StoredDraftLoader>}
    </QueryScreen>
  );
}
