import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button/IconButton';
import { Touchable } from '@/components/Button/Touchable';
import { useRowStyles } from '@/components/Card/row-styles';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import type { IconName } from '@/constants/icon-name';
import type { MoveOffset } from '@/domain/forms/editing/form-edits';

type OutlineRowProps = {
  readonly icon: IconName;
  readonly name: string;
  readonly details: readonly (string | false | undefined)[];
  /** Set for a section, whose row shows and hides its fields. */
  readonly isExpanded?: boolean;
  readonly index: number;
  readonly siblingCount: number;
  readonly onPress: () => void;
  readonly onMove: (offset: MoveOffset) => unknown;
};

/** A section or a field of the form that is being edited, with buttons that reorder it. */
export function OutlineRow({
  icon,
  name,
  details,
  isExpanded,
  index,
  siblingCount,
  onPress,
  onMove,
}: OutlineRowProps): ReactElement {
  const { t } = useTranslation('templates');
  const rowStyles = useRowStyles();
  return (
    <View style={styles.row}>
      <Touchable aria-expanded={isExpanded} onPress={onPress} style={[rowStyles.row, styles.main]}>
        <Icon name={icon} />
        <View style={rowStyles.body}>
          <AppText variant={isExpanded === undefined ? 'body' : 'rowTitle'}>{name}</AppText>
          <AppText variant="caption" color="secondary">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="arrow-up"
        label={t('moveUp', { name })}
        isDisabled={index <= 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('moveDown', { name })}
        isDisabled={index >= siblingCount - 1}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, paddingRight: 0 },
});
