import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { Card } from '@/components/Card/Card';
import { ChoiceField } from '@/components/Input/ChoiceField';
import { FileProblems } from '@/components/screens/Import/FileProblems';
import { ImportNotice } from '@/components/screens/Import/ImportNotice';
import type { ImportResult, SiteImport } from '@/hooks/office/useSiteImport';

type FilePanelProps = {
  readonly result: ImportResult;
  readonly siteImport: SiteImport;
  readonly onChooseColumns: () => void;
};

/** How the file is read. */
export function FilePanel({ result, siteImport, onChooseColumns }: FilePanelProps): ReactElement {
  const { request, response } = result;
  const { sites, sheetNames, columns } = response;
  const { previewFile, pickFile } = siteImport;
  const { t } = useTranslation('office');

  return (
    <>
      <ImportNotice siteImport={siteImport} />
      <FileProblems result={result} onPreview={previewFile} />
      {sheetNames.length > 1 && (
        <Card>
          <ChoiceField
            label={t('import.sheet')}
            options={sheetNames.map((name) => ({ value: name, label: name }))}
            value={response.sheet}
            onChange={(sheet) => previewFile({ file: request.file, sheet })}
          />
        </Card>
      )}
      <ButtonRow>
        {columns.length > 0 && (
          <Button
            variant="secondary"
            icon="grid-outline"
            label={t('import.columns.title')}
            onPress={onChooseColumns}
          />
        )}
        {sites.length > 0 && (
          <Button
            variant="secondary"
            icon="document-attach-outline"
            label={t('import.otherFile')}
            onPress={pickFile}
          />
        )}
      </ButtonRow>
    </>
  );
}
