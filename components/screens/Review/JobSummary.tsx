import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRowStyles } from '@/components/Card/row-styles';
import { RowGroup } from '@/components/Card/RowGroup';
import { DueDateMark } from '@/components/Job/DueDateMark';
import { WrapRow } from '@/components/Layout/WrapRow';
import { SiteMapPreview } from '@/components/Map/SiteMapPreview';
import { Avatar } from '@/components/Status/Avatar';
import { JobStatusPill } from '@/components/Status/JobStatusPill';
import { AppText } from '@/components/Text/AppText';
import { SPACING } from '@/constants/theme';
import { toPoint } from '@/domain/geo/point';
import type { JobReview } from '@/domain/review/job-review';
import { formatDistance } from '@/domain/units/length';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useRecord } from '@/hooks/useRecord';
import { useUnits } from '@/hooks/useUnits';

type PersonRowProps = {
  readonly userId: string;
  readonly detail: ReactNode;
  readonly pill?: ReactNode;
};

function PersonRow({ userId, detail, pill }: PersonRowProps): ReactElement {
  const rowStyles = useRowStyles();
  const name = useRecord('user', userId).data?.name ?? '';
  return (
    <View accessible style={rowStyles.row}>
      <Avatar name={name} />
      <View style={rowStyles.body}>
        <WrapRow style={styles.heading}>
          <AppText variant="rowTitle" style={styles.name}>
            {name}
          </AppText>
          {pill}
        </WrapRow>
        <AppText variant="caption" color="secondary">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

/** Who submitted and reviewed the job, when, and from where. */
export function JobSummary({
  review: { job, site },
}: {
  readonly review: JobReview;
}): ReactElement {
  const { assigneeId, submittedBy, submittedAt, reviewedBy, reviewedAt } = job;
  const { t } = useTranslation('review');
  const { formatDateTime } = useDateFormat();
  const distance = formatDistance(job.distanceM ?? 0, useUnits());
  const pill = <JobStatusPill status={job.status} />;

  return (
    <RowGroup>
      <View>
        <View style={styles.map}>
          <SiteMapPreview site={site} submitPosition={toPoint(job.lat, job.lng)} />
        </View>
        {assigneeId !== submittedBy && (
          <PersonRow userId={assigneeId} detail={<DueDateMark job={job} />} pill={pill} />
        )}
        {submittedBy !== null && submittedAt !== null && (
          <PersonRow
            userId={submittedBy}
            detail={t('submission', { time: formatDateTime(submittedAt), distance })}
            pill={assigneeId === submittedBy && pill}
          />
        )}
      </View>
      {reviewedBy !== null && reviewedAt !== null && (
        <PersonRow
          userId={reviewedBy}
          detail={t('reviewed', { time: formatDateTime(reviewedAt) })}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  map: { padding: SPACING.xs, paddingBottom: 0 },
  heading: { alignItems: 'center', justifyContent: 'space-between', rowGap: 2 },
  name: { maxWidth: '100%' },
});
