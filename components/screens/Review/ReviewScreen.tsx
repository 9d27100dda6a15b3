import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button/IconButton';
import { HistorySection } from '@/components/History/HistorySection';
import { QueryScreen } from '@/components/Layout/QueryScreen';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { TwoColumns } from '@/components/Layout/TwoColumns';
import { CandidateComparison } from '@/components/screens/Review/CandidateComparison';
import { ChangesSection } from '@/components/screens/Review/ChangesSection';
import { FindingsSection } from '@/components/screens/Review/FindingsSection';
import { JobActionRows } from '@/components/screens/Review/JobActionRows';
import { JobResults } from '@/components/screens/Review/JobResults';
import { JobSummary } from '@/components/screens/Review/JobSummary';
import { PhotoStrip } from '@/components/screens/Review/PhotoStrip';
import { ReviewFooter } from '@/components/screens/Review/ReviewFooter';
import { ReviewNotices } from '@/components/screens/Review/ReviewNotices';
import type { JobReview } from '@/domain/review/job-review';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { JOB_REVIEW_ENTITIES, findJobReview } from '@/services/queries/job-reviews';

function Review({ review }: { readonly review: JobReview }): ReactElement {
  const { job, site } = review;
  const { t } = useTranslation(['labels', 'review']);
  return (
    <ScrollScreen
      width="wide"
      title={site.name}
      subtitle={`${site.code} · ${t(`jobType.${job.type}`)}`}
      actions={
        <IconButton
          icon="chatbubbles-outline"
          label={t('review:messageCrew')}
          onPress={() => router.navigate(`/site/${site.id}?jobId=${job.id}&tab=messages`)}
        />
      }
      footer={<ReviewFooter review={review} />}
    >
      <TwoColumns
        first={
          <>
            <ReviewNotices review={review} />
            <JobSummary review={review} />
            <FindingsSection review={review} />
            <ChangesSection review={review} />
            <PhotoStrip review={review} />
            <CandidateComparison review={review} />
          </>
        }
        second={
          <>
            <JobResults review={review} />
            <JobActionRows review={review} />
            <HistorySection record={job} />
          </>
        }
      />
    </ScrollScreen>
  );
}

export function ReviewScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t, i18n } = useTranslation('review');
  const query = useLocalQuery({
    key: ['jobReview', id, i18n.language],
    entities: JOB_REVIEW_ENTITIES,
    query: (db) => findJobReview(db, id, i18n.language),
  });
  return (
    <QueryScreen title={t('title')} query={query}>
      {(review) => <Review key={id} review={review} />}
    </QueryScreen>
  );
}
