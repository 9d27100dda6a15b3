import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/Layout/QueryScreen';
import { RecordEditorLoader } from '@/components/Layout/RecordEditorLoader';
import { useSiteDetail } from '@/hooks/sites/useSiteDetail';
import { CandidateEditor } from '@/components/screens/Candidate/CandidateEditor';

export function CandidateEditorScreen(): ReactElement {
  const { t } = useTranslation('labels');
  const { siteId, id } = useLocalSearchParams<{ siteId: string; id?: string }>();
  const query = useSiteDetail(siteId);
  return (
    <QueryScreen title={t('entity.candidate')} query={query}>
      {({ site, candidates }) => (
        <RecordEditorLoader entity="candidate" id={id}>
          {(candidate) => (
            <CandidateEditor site={site} candidates={candidates} candidate={candidate} />
          )}
        </RecordEditorLoader>
      )}
    </QueryScreen>
  );
}
