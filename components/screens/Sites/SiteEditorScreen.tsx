import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordEditorLoader } from '@/components/Layout/RecordEditorLoader';
import { SiteEditor } from '@/components/screens/Sites/SiteEditor';

export function SiteEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <RecordEditorLoader entity="site" id={id}>
      {(site) => <SiteEditor site={site} />}
    </RecordEditorLoader>
  );
}
