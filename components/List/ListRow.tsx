import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { useRowStyles } from '@/components/Card/row-styles';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { SPACING } from '@/constants/theme';
import { useAction, type Action } from '@/hooks/useAction';

type ListRowProps = {
  readonly title: string;
  readonly onPress: Action;
  readonly subtitle?: string | null;
  /** Usually an `Avatar`. */
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  /** Makes the row a checkbox. */
  readonly isChecked?: boolean;
  /** Pills and notes, on a wrapping line under the subtitle. */
  readonly children?: ReactNode;
};

export function ListRow({
  title,
  onPress,
  subtitle,
  leading,
  trailing,
  isChecked,
  children,
}: ListRowProps): ReactElement {
  const rowStyles = useRowStyles();
  const { runAction } = useAction(onPress);
  const isCheckbox = isChecked !== undefined;
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      onPress={runAction}
      style={rowStyles.row}
    >
      {leading}
      <View style={rowStyles.body}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
        {!!children && <View style={styles.tags}>{children}</View>}
      </View>
      {!!trailing && <View>{trailing}</View>}
      {isCheckbox ? (
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isChecked ? 'icon' : 'placeholder'}
        />
      ) : (
        <Icon name="chevron-forward" size={18} color="placeholder" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});
