import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkRow } from '@/components/Card/LinkRow';
import { useRowStyles } from '@/components/Card/row-styles';
import { RowGroup } from '@/components/Card/RowGroup';
import { ValueRow } from '@/components/Card/ValueRow';
import { DueDateMark } from '@/components/Job/DueDateMark';
import { WrapRow } from '@/components/Layout/WrapRow';
import { Avatar } from '@/components/Status/Avatar';
import { JobStatusPill } from '@/components/Status/JobStatusPill';
import { AppText } from '@/components/Text/AppText';
import { JOB_TYPE_ICONS } from '@/constants/appearances';
import { SPACING } from '@/constants/theme';
import { canWorkOnJob } from '@/domain/jobs/job-state';
import { GROUP_STATUSES } from '@/domain/jobs/job-view';
import { isSurveyJobType, type Job } from '@/domain/records/job';
import { isOfficeRole } from '@/domain/records/user';
import { useRecord } from '@/hooks/useRecord';
import { useSession } from '@/hooks/useSession';
import { WORK_KINDS } from '@/components/screens/SiteDetail/work-kinds';

export function JobCard({ job }: { readonly job: Job }): ReactElement {
  const { t } = useTranslation(['jobs', 'labels']);
  const rowStyles = useRowStyles();
  const { user } = useSession();
  const assignee = useRecord('user', job.assigneeId).data;
  const isOffice = isOfficeRole(user.role);
  const canWork = canWorkOnJob(job, user.id);
  return (
    <RowGroup>
      <View style={rowStyles.row}>
        <Avatar icon={JOB_TYPE_ICONS[job.type]} />
        <View style={rowStyles.body}>
          <AppText role="heading" variant="rowTitle">
            {t(`labels:jobType.${job.type}`)}
          </AppText>
          <WrapRow style={styles.marks}>
            <JobStatusPill status={job.status} />
            <DueDateMark job={job} />
          </WrapRow>
        </View>
      </View>
      {job.notes !== '' && (
        <View style={rowStyles.row}>
          <AppText selectable style={rowStyles.body}>
            {job.notes}
          </AppText>
        </View>
      )}
      {job.assigneeId !== user.id && (
        <ValueRow label={t('fields.assignee')} value={assignee?.name ?? ''} />
      )}
      {!canWork && !isOffice && !isSurveyJobType(job.type) && (
        <LinkRow
          icon="reader-outline"
          label={t('viewResults')}
          onPress={() => router.navigate(`/job/${job.id}/${WORK_KINDS[job.type]}`)}
        />
      )}
      {isOffice && !GROUP_STATUSES.closed.includes(job.status) && (
        <LinkRow
          icon="create-outline"
          label={t('editOrReassign')}
          onPress={() => router.navigate(`/office/job-editor?id=${job.id}`)}
        />
      )}
      {isOffice && job.status !== 'submitted' && (
        <LinkRow
          icon="reader-outline"
          label={t(GROUP_STATUSES.open.includes(job.status) ? 'viewOrCancel' : 'viewResults')}
          onPress={() => router.navigate(`/office/review/${job.id}`)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ marks: { alignItems: 'center', marginTop: SPACING.xs } });
