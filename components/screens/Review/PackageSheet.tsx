import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/Card/LinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { DownloadStatus } from '@/components/Download/DownloadStatus';
import { Sheet } from '@/components/Overlay/Sheet';
import { Banner } from '@/components/Status/Banner';
import type { MissingPhoto } from '@/domain/downloads/protocol';
import type { JobReview } from '@/domain/review/job-review';
import { useJobDownloads } from '@/hooks/review/useJobDownloads';
import { useCandidateName } from '@/hooks/sites/useCandidateName';

type PackageSheetProps = { readonly review: JobReview; readonly onClose: () => void };

function formatBulletList(lines: readonly string[]): string {
  return lines.map((line) => `• ${line}`).join('\n');
}

function describeMissingPhoto({ subject, label, caption, authorName }: MissingPhoto): string {
  return [subject, label, caption, authorName].filter(Boolean).join(' · ');
}

function PackageFiles({ review }: Pick<PackageSheetProps, 'review'>): ReactElement {
  const { t } = useTranslation(['review', 'cbrs']);
  const getCandidateName = useCandidateName();
  const { download, downloadPackage, downloadRegistration, missingPhotos, missingValues } =
    useJobDownloads(review);
  const approvedSurveys = review.job.status === 'approved' ? review.surveys : [];

  return (
    <>
      <DownloadStatus download={download} />
      {missingPhotos.length > 0 && (
        <Banner
          tone="error"
          title={t('package.missingPhotos', { count: missingPhotos.length })}
          message={formatBulletList(missingPhotos.map(describeMissingPhoto))}
        />
      )}
      {missingValues.length > 0 && (
        <Banner
          tone="error"
          title={t('package.missingValues')}
          message={formatBulletList(
            missingValues.map(({ name, sector = 1 }) => t(`cbrs:missing.${name}`, { sector })),
          )}
        />
      )}
      <RowGroup>
        <LinkRow
          variant="action"
          icon="document-text-outline"
          label={t('package.pdf')}
          detail={t('package.pdfDetail')}
          onPress={() => downloadPackage('pdf')}
        />
        <LinkRow
          variant="action"
          icon="archive-outline"
          label={t('package.zip')}
          detail={t('package.zipDetail')}
          onPress={() => downloadPackage('zip')}
        />
        {approvedSurveys.map(({ candidate }) => (
          <LinkRow
            key={candidate.id}
            variant="action"
            icon="radio-outline"
            label={t('package.registration')}
            detail={t('package.registrationDetail', { candidate: getCandidateName(candidate) })}
            onPress={() => downloadRegistration(candidate.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function PackageSheet({ review, onClose }: PackageSheetProps): ReactElement {
  const { t } = useTranslation('review');
  return (
    <Sheet title={t('package.title')} onClose={onClose}>
      <PackageFiles review={review} />
    </Sheet>
  );
}
