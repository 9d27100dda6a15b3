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
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText variant="bodyStrong" color={isSelected ? 'onFill' : 'ink'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    minWidth: 64,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  selected: { borderColor: FILLS.blue, backgroundColor: FILLS.blue },
}));
