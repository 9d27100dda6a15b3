import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordEditorLoader } from '@/components/Layout/RecordEditorLoader';
import { JobEditor } from '@/components/screens/Jobs/JobEditor';

export function JobEditorScreen(): ReactElement {
  const { id, siteId } = useLocalSearchParams<{ id?: string; siteId?: string }>();
  return (
    <RecordEditorLoader entity="job" id={id}>
      {(job) => <JobEditor job={job} initialSiteId={siteId || null} />}
    </RecordEditorLoader>
  );
}
