import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { JOB_STATUS_APPEARANCES } from '@/constants/appearances';
import { FILLS } from '@/constants/theme';
import { JOB_STATUSES, type JobStatus } from '@/domain/records/job';

export type StatusCounts = Partial<Record<JobStatus, number>>;

type StatusRingProps = {
  readonly counts: StatusCounts;
  readonly size: number;
  readonly thickness: number;
  /** Shows when every count is 0. */
  readonly trackColor: string;
  /** Centred in the ring. */
  readonly children: ReactNode;
};

/** A ring with an arc in the colour of each job status, as long as its share of `counts`. */
export function StatusRing({
  counts,
  size,
  thickness,
  trackColor,
  children,
}: StatusRingProps): ReactElement {
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - thickness / 2, strokeWidth: thickness };
  const circumference = 2 * Math.PI * circle.r;
  const statuses = JOB_STATUSES.filter((status) => counts[status]);
  const sumCounts = (subset: readonly JobStatus[]): number =>
    subset.reduce((sum, status) => sum + (counts[status] ?? 0), 0);
  const getShare = (subset: readonly JobStatus[]): number =>
    sumCounts(subset) / sumCounts(statuses);

  return (
    <View aria-hidden>
      <Svg width={size} height={size} fill="none">
        {statuses.length === 0 && <Circle {...circle} stroke={trackColor} />}
        {statuses.map((status, index) => (
          <Circle
            key={status}
            {...circle}
            stroke={FILLS[JOB_STATUS_APPEARANCES[status].fill]}
            strokeDasharray={[getShare([status]) * circumference, circumference]}

            transform={`rotate(${360 * getShare(statuses.slice(0, index)) - 90} ${center} ${center})`}
          />
        ))}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
