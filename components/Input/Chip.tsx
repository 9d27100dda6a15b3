import type { ReactElement } from 'react';
import { Touchable } from '@/components/Button/Touchable';
import { AppText } from '@/components/Text/AppText';
import { FILLS, RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

type ChipProps = {
  readonly label: string;
  readonly onPress: () => void;
  /** A `button` chip is a suggestion, and has no selected state. */
  readonly role?: 'radio' | 'checkbox' | 'button';
  readonly isSelected?: boolean;
};

export function Chip({ label, onPress, role = 'button', isSelected }: ChipProps): ReactElement {
  const styles = useStyles();
  const isSuggestion = role === 'button';
  const restingColor = isSuggestion ? 'accent' : 'ink';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSuggestion && styles.suggestion, isSelected && styles.selected]}
    >
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'onFill' : restingColor}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  label: { textAlign: 'center' },
  suggestion: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.round,
    borderWidth: 0,
    backgroundColor: colors.accentTint,
  },
  selected: { borderColor: FILLS.blue, backgroundColor: FILLS.blue },
}));
