import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Card } from '@/components/Card/Card';
import { Section } from '@/components/Card/Section';
import { SegmentedControl } from '@/components/List/SegmentedControl';
import { openJobList } from '@/components/screens/Office/job-list-link';
import { QueryView } from '@/components/State/QueryView';
import { AppText } from '@/components/Text/AppText';
import { JOB_STATUS_APPEARANCES } from '@/constants/appearances';
import { FILLS, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useToday } from '@/hooks/useToday';
import { countApprovalsByWeek, type WeekCount } from '@/services/queries/overview';
import { listRecentWeeks } from '@/utils/list-recent-weeks';

const WEEK_COUNTS = ['4', '8', '12'] as const;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 96;

function WeekColumns({ weeks }: { readonly weeks: readonly WeekCount[] }): ReactElement {
  const { t } = useTranslation('office');
  const styles = useStyles();
  const { formatShortDate } = useDateFormat();
  const maxCount = Math.max(1, ...weeks.map(({ jobCount }) => jobCount));
  const labels = weeks.map(({ start }) => t('approvals.weekOf', { date: formatShortDate(start) }));

  return (
    <View style={styles.chart}>
      <View style={styles.columns}>
        {weeks.map(({ start, end, jobCount }, index) => (
          <Touchable
            key={start}
            aria-label={`${labels[index]}: ${jobCount}`}
            onPress={() => openJobList({ list: 'approvals', start, end })}
            style={styles.column}
          >
            <AppText variant="tag" color="secondary" numberOfLines={1} adjustsFontSizeToFit>
              {jobCount}
            </AppText>
            <View
              style={[
                styles.bar,
                jobCount === 0 && styles.emptyBar,
                { height: Math.max(MIN_BAR_HEIGHT, (jobCount / maxCount) * MAX_BAR_HEIGHT) },
              ]}
            />
          </Touchable>
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        <AppText variant="caption" color="secondary" style={styles.firstLabel}>
          {labels[0]}
        </AppText>
        <AppText variant="caption" color="secondary">
          {t('approvals.thisWeek')}
        </AppText>
      </View>
    </View>
  );
}

export function ApprovalsChart(): ReactElement {
  const { t } = useTranslation('office');
  const today = useToday();
  const [weekCount, setWeekCount] = useState<(typeof WEEK_COUNTS)[number]>('4');
  const query = useLocalQuery({
    key: ['approvalsByWeek', today, weekCount],
    entities: ['job'],
    query: (db) => countApprovalsByWeek(db, listRecentWeeks(parseISO(today), Number(weekCount))),
    keepPrevious: true,
  });
  const segments = WEEK_COUNTS.map((value) => ({
    value,
    label: t('approvals.period', { weekCount: value }),
  }));

  return (
    <Section title={t('approvals.title')}>
      <Card>
        <SegmentedControl segments={segments} value={weekCount} onChange={setWeekCount} />
        <QueryView query={query}>{(weeks) => <WeekColumns weeks={weeks} />}</QueryView>
      </Card>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { gap: SPACING.sm },
  columns: { flexDirection: 'row', minHeight: MAX_BAR_HEIGHT },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs },
  bar: {
    width: '70%',
    maxWidth: 40,
    borderTopLeftRadius: SPACING.xs,
    borderTopRightRadius: SPACING.xs,
    backgroundColor: FILLS[JOB_STATUS_APPEARANCES.approved.fill],
  },
  emptyBar: { backgroundColor: colors.track },
  axis: { flexDirection: 'row', gap: SPACING.sm },
  firstLabel: { flex: 1 },
}));
