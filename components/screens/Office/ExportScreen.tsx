import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { DownloadStatus } from '@/components/Download/DownloadStatus';
import { ChoiceField } from '@/components/Input/ChoiceField';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import {
  EXPORT_FORMATS,
  EXPORT_SUBJECTS,
  type ExportFormat,
  type ExportSubject,
} from '@/domain/downloads/protocol';
import { useFileDownload } from '@/hooks/office/useFileDownload';
import { useToday } from '@/hooks/useToday';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation('office');
  const today = useToday();
  const download = useFileDownload();
  const [subject, setSubject] = useState<ExportSubject>('sites');
  const [format, setFormat] = useState<ExportFormat>('xlsx');

  function exportFile(): Promise<void> {
    return download.startDownload(async () => ({
      urlPath: `/exports/${subject}.${format}`,
      nameParts: [subject, today],
      extension: format,
    }));
  }

  return (
    <ScrollScreen
      title={t('export.title')}
      footer={<Button icon="share-outline" label={t('export.action')} onPress={exportFile} />}
    >
      <DownloadStatus download={download} />
      <Card>
        <ChoiceField
          label={t('export.subjectLabel')}
          options={EXPORT_SUBJECTS.map((value) => ({ value, label: t(`export.subject.${value}`) }))}
          value={subject}
          onChange={setSubject}
        />
        <ChoiceField
          label={t('export.formatLabel')}
          hint={t(`export.formatHint.${format}`)}
          options={EXPORT_FORMATS.map((value) => ({ value, label: t(`export.format.${value}`) }))}
          value={format}
          onChange={setFormat}
        />
      </Card>
    </ScrollScreen>
  );
}
