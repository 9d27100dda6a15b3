import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { ImportNotice } from '@/components/screens/Import/ImportNotice';
import { PreviewScreen } from '@/components/screens/Import/PreviewScreen';
import { SavedImportScreen } from '@/components/screens/Import/SavedImportScreen';
import { EmptyState } from '@/components/State/EmptyState';
import { ProgressCard } from '@/components/Status/ProgressCard';
import { useSiteImport } from '@/hooks/office/useSiteImport';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation('office');
  const siteImport = useSiteImport();
  const { progress, result, pickFile } = siteImport;

  if (progress) {
    const { uploadFraction, isSaving } = progress;
    const stage = isSaving ? 'saving' : 'checking';
    const isUploading = uploadFraction < 1;
    return (
      <ScrollScreen
        title={t('import.title')}
        footer={
          <ProgressCard
            label={t(isUploading ? 'import.uploading' : `import.${stage}.step`)}
            fraction={isUploading ? uploadFraction : null}
          />
        }
      >
        <EmptyState
          icon="cloud-upload-outline"
          title={t(`import.${stage}.title`)}
          message={t(`import.${stage}.message`)}
        />
      </ScrollScreen>
    );
  }
  if (result?.response.saved) {
    return <SavedImportScreen response={result.response} />;
  }
  if (result) {
    return <PreviewScreen result={result} siteImport={siteImport} />;
  }
  return (
    <ScrollScreen
      title={t('import.title')}
      footer={<Button label={t('import.chooseFile')} onPress={pickFile} />}
    >
      <ImportNotice siteImport={siteImport} />
      <EmptyState
        icon="document-attach-outline"
        title={t('import.start.title')}
        message={t('import.start.message')}
      />
    </ScrollScreen>
  );
}
