import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobAssetsSection } from '@/components/Asset/JobAssetsSection';
import { Card } from '@/components/Card/Card';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { WrapRow } from '@/components/Layout/WrapRow';
import { SegmentedControl } from '@/components/List/SegmentedControl';
import { PhotoThumbnail } from '@/components/Photo/PhotoThumbnail';
import { SurveyAnswers } from '@/components/Survey/SurveyAnswers';
import { ViolationRow } from '@/components/Violation/ViolationRow';
import { groupBy } from '@/domain/group-by';
import { FAILED_VISIT_FIELD_KEY, type Photo } from '@/domain/records/photo';
import { listCurrentPhotos, type JobReview } from '@/domain/review/job-review';
import { useCandidateName } from '@/hooks/sites/useCandidateName';

type PhotoSectionProps = { readonly title: string; readonly photos: readonly Photo[] | undefined };

function PhotoSection({ title, photos }: PhotoSectionProps): ReactElement | null {
  return !photos ? null : (
    <Section title={title}>
      <Card>
        <WrapRow>
          {photos.map((photo) => (
            <PhotoThumbnail key={photo.id} photo={photo} />
          ))}
        </WrapRow>
      </Card>
    </Section>
  );
}

function CandidateAnswers({ surveys }: Pick<JobReview, 'surveys'>): ReactElement | null {
  const getCandidateName = useCandidateName();
  const [candidateId, setCandidateId] = useState<string | null>(null);
  const selected = surveys.find(({ candidate }) => candidate.id === candidateId) ?? surveys[0];
  if (!selected) {
    return null;
  }
  const segments = surveys.map(({ candidate }) => ({
    value: candidate.id,
    label: getCandidateName(candidate),
  }));
  return (
    <>
      {surveys.some(({ candidate }) => candidate.kind === 'alternate') && (
        <SegmentedControl
          segments={segments}
          value={selected.candidate.id}
          onChange={setCandidateId}
        />
      )}
      <SurveyAnswers survey={selected.survey} previousSurvey={selected.returnedSurvey} />
    </>
  );
}

/** Everything that the crew recorded. */
export function JobResults({ review }: { readonly review: JobReview }): ReactElement {
  const { job, surveys, violations } = review;
  const { t } = useTranslation('review');
  const photoGroups = groupBy(listCurrentPhotos(review), ({ parentType, fieldKey }) =>
    parentType === 'install' && fieldKey === FAILED_VISIT_FIELD_KEY ? 'failedVisit' : parentType,
  );
  return (
    <>
      <PhotoSection title={t('photos.failedVisit')} photos={photoGroups.get('failedVisit')} />
      <CandidateAnswers surveys={surveys} />
      <JobAssetsSection job={job} />
      <PhotoSection title={t('photos.install')} photos={photoGroups.get('install')} />
      <PhotoSection title={t('photos.asset')} photos={photoGroups.get('asset')} />
      {violations.length > 0 && (
        <Section title={t('openViolations')}>
          <RowGroup>
            {violations.map((violation) => (
              <ViolationRow key={violation.id} violation={violation} />
            ))}
          </RowGroup>
        </Section>
      )}
      <PhotoSection title={t('photos.violation')} photos={photoGroups.get('violation')} />
    </>
  );
}
