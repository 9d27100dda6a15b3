import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import type { IconName } from '@/constants/icon-name';
import {
  FILLS,
  MAX_FONT_SCALES,
  RADII,
  SPACING,
  TOUCH_TARGET,
  type ColorName,
} from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';
import { useColors } from '@/hooks/theme/useColors';
import { useAction, type Action } from '@/hooks/useAction';

const LABEL_COLORS = {
  primary: 'onInk',
  accent: 'onFill',
  secondary: 'ink',
  tinted: 'accent',
  destructive: 'error',
  link: 'accent',
} satisfies Record<string, ColorName>;

type ButtonProps = {
  readonly label: string;
  /** Runs through `useAction`: once at a time, with a spinner, and with a toast if it throws. */
  readonly onPress: Action;
  readonly variant?: keyof typeof LABEL_COLORS;
  readonly icon?: IconName;
  readonly isDisabled?: boolean;
  /** Shows the spinner for an action that something else started. */
  readonly isBusy?: boolean;
  /** For a label that is ambiguous without its surroundings. */
  readonly accessibilityLabel?: string;
  readonly style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { runAction, isRunning } = useAction(onPress);
  const hasSpinner = isRunning || isBusy;
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={hasSpinner}
      disabled={isDisabled}
      onPress={runAction}
      style={[styles.button, styles[variant], style]}
    >
      {hasSpinner && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!hasSpinner && icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}
        variant="bodyStrong"
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.ink },
  accent: { backgroundColor: FILLS.blue },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  tinted: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: colors.accentTint,
  },
  destructive: { backgroundColor: colors.errorTint, borderWidth: 1, borderColor: colors.error },
  link: { paddingHorizontal: SPACING.sm, gap: SPACING.xs },
}));
