import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { CountBadge } from '@/components/Status/CountBadge';
import { Icon } from '@/components/Text/Icon';
import type { IconName } from '@/constants/icon-name';
import { FILLS, FLOATING_SHADOW, RADII, TOUCH_TARGET, type ColorName } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';
import { useAction, type Action } from '@/hooks/useAction';

const ICON_COLORS = {
  plain: 'ink',
  tinted: 'accent',
  card: 'ink',
  floating: 'ink',
} satisfies Record<string, ColorName>;

type IconButtonProps = {
  readonly icon: IconName;
  /** The accessible name. */
  readonly label: string;
  readonly onPress: Action;
  /** `tinted` stands beside an input, `card` on the page, and `floating` over a map or camera. */
  readonly variant?: keyof typeof ICON_COLORS;
  readonly isActive?: boolean;
  readonly isDisabled?: boolean;
  readonly badgeCount?: number;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isActive,
  isDisabled,
  badgeCount = 0,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { runAction } = useAction(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={runAction}
      style={[styles.button, styles[variant], isActive && styles.active]}
    >
      <Icon name={icon} size={24} color={isActive ? 'onFill' : ICON_COLORS[variant]} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: { borderRadius: RADII.round },
  tinted: { borderRadius: RADII.input, backgroundColor: colors.accentTint },
  card: { borderRadius: RADII.card, backgroundColor: colors.card },
  floating: { borderRadius: RADII.round, backgroundColor: colors.card, boxShadow: FLOATING_SHADOW },
  active: { backgroundColor: FILLS.blue },
  badge: { position: 'absolute', top: 4, right: 2 },
}));
