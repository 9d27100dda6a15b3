import type { ReactElement } from 'react';
import { Touchable } from '@/components/Button/Touchable';
import { AppText } from '@/components/Text/AppText';
import { RADII, SPACING, type ColorName } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

type CountCardProps = {
  readonly label: string;
  readonly count: number;
  readonly onPress: () => void;
  /** The colour of a count above 0. */
  readonly color?: ColorName;
  readonly isSelected?: boolean;
};

/** Takes an equal share of a row. */
export function CountCard({
  label,
  count,
  onPress,
  color = 'ink',
  isSelected,
}: CountCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${count}`}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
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
    flex: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.icon, backgroundColor: colors.accentTint },
}));
