import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Card } from '@/components/Card/Card';
import { Section } from '@/components/Card/Section';
import { openJobList } from '@/components/screens/Office/job-list-link';
import { QueryView } from '@/components/State/QueryView';
import { StatusRing } from '@/components/Status/StatusRing';
import { AppText } from '@/components/Text/AppText';
import { JOB_STATUS_APPEARANCES } from '@/constants/appearances';
import { FILLS, RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { JOB_STATUSES, type JobStatus } from '@/domain/records/job';
import { useColors } from '@/hooks/theme/useColors';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { countJobsByStatus } from '@/services/queries/overview';

type LegendItemProps = { readonly status: JobStatus; readonly count: number };

function LegendItem({ status, count }: LegendItemProps): ReactElement {
  const { t } = useTranslation('labels');
  const label = t(`jobStatus.${status}`);
  const backgroundColor = FILLS[JOB_STATUS_APPEARANCES[status].fill];
  return (
    <Touchable
      aria-label={`${label}: ${count}`}
      onPress={() => openJobList({ list: 'status', status })}
      style={styles.item}
    >
      <View style={styles.count}>
        <View style={[styles.swatch, { backgroundColor }]} />
        <AppText variant="rowTitle">{count}</AppText>
      </View>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
    </Touchable>
  );
}

export function StatusChart(): ReactElement {
  const { t } = useTranslation('office');
  const colors = useColors();
  const query = useLocalQuery({
    key: ['jobCountsByStatus'],
    entities: ['job'],
    query: countJobsByStatus,
  });
  return (
    <Section title={t('jobsByStatus')}>
      <QueryView query={query}>
        {(counts) => (
          <Card style={styles.card}>
            <StatusRing counts={counts} size={108} thickness={14} trackColor={colors.track}>
              <AppText variant="title" allowFontScaling={false}>
                {Object.values(counts).reduce((sum, count) => sum + count, 0)}
              </AppText>
            </StatusRing>
            <View style={styles.legend}>
              {JOB_STATUSES.map((status) => (
                <LegendItem key={status} status={status} count={counts[status] ?? 0} />
              ))}
            </View>
          </Card>
        )}
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.sm,
    paddingRight: 0,
  },
  legend: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  item: {
    minWidth: '49%',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingRight: SPACING.sm,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: RADII.round },
});
