import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { useRowStyles } from '@/components/Card/row-styles';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import type { IconName } from '@/constants/icon-name';
import type { ColorName } from '@/constants/theme';
import { useAction, type Action } from '@/hooks/useAction';

const LABEL_COLORS = { navigation: 'ink', action: 'accent', destructive: 'error' } satisfies Record<
  string,
  ColorName
>;

type LinkRowProps = {
  readonly label: string;
  readonly onPress: Action;
  readonly icon?: IconName;
  readonly detail?: string | null;
  /** Shown at the right: a pill, a badge or a short value. */
  readonly trailing?: ReactNode;
  /** Only `navigation` has a chevron. */
  readonly variant?: keyof typeof LABEL_COLORS;
};

export function LinkRow({
  label,
  onPress,
  icon,
  detail,
  trailing,
  variant = 'navigation',
}: LinkRowProps): ReactElement {
  const rowStyles = useRowStyles();
  const { runAction, isRunning } = useAction(onPress);
  return (
    <Touchable aria-busy={isRunning} onPress={runAction} style={rowStyles.row}>
      {icon && <Icon name={icon} color={variant === 'destructive' ? 'error' : 'icon'} />}
      <View style={rowStyles.body}>
        <AppText
          variant={variant === 'navigation' ? 'body' : 'bodyStrong'}
          color={LABEL_COLORS[variant]}
        >
          {label}
        </AppText>
        {!!detail && (
          <AppText variant="caption" color="secondary">
            {detail}
          </AppText>
        )}
      </View>
      {isRunning ? <ActivityIndicator aria-hidden /> : <View>{trailing}</View>}
      {variant === 'navigation' && <Icon name="chevron-forward" size={18} color="placeholder" />}
    </Touchable>
  );
}
