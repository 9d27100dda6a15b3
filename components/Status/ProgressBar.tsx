import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FILLS, RADII, type FillName } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

type ProgressBarProps = {
  /** The accessible name. */
  readonly label: string;
  /** From 0 to 1. */
  readonly fraction: number;
  readonly fill?: FillName;
};

export function ProgressBar({ label, fraction, fill = 'blue' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: FILLS[fill] }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    height: 6,
    alignSelf: 'stretch',
    borderRadius: RADII.round,
    backgroundColor: colors.track,
  },
  bar: { height: '100%', borderRadius: RADII.round },
}));
