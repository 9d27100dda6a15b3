import type { ReactElement } from 'react';
import { Touchable } from '@/components/Button/Touchable';
import { AppText } from '@/components/Text/AppText';
import { RADII, SPACING, type ColorName } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

/** By column count, with room for the gaps. */
const MIN_WIDTHS = { 2: '48%', 3: '31%' } as const;

type CountCardProps = {
  readonly label: string;
  readonly count: number;
  readonly onPress: () => void;
  /** The colour of a count above 0. */
  readonly color?: ColorName;
  readonly isSelected?: boolean;
  readonly columnCount?: keyof typeof MIN_WIDTHS;
};

/** Takes an equal share of a wrapping row, or more if its label needs it. */
export function CountCard({
  label,
  count,
  onPress,
  color = 'ink',
  isSelected,
  columnCount = 3,
}: CountCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${count}`}
      onPress={onPress}
      style={[styles.card, { minWidth: MIN_WIDTHS[columnCount] }, isSelected && styles.selected]}
    >
      <AppText variant="title" color={count > 0 ? color : 'secondary'}>
        {count}
      </AppText>
      <AppText variant="captionStrong" color="secondary">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexGrow: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.icon, backgroundColor: colors.accentTint },
}));
