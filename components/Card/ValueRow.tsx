import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRowStyles } from '@/components/Card/row-styles';
import { AppText } from '@/components/Text/AppText';
import type { ColorName } from '@/constants/theme';

type ValueRowProps = {
  readonly label: string;
  readonly value: string;
  /** For serials, MAC addresses and coordinates. */
  readonly isMono?: boolean;
  readonly valueColor?: ColorName;
};

/** A label with its value at the right, or under it when both do not fit on one line. */
export function ValueRow({ label, value, isMono, valueColor }: ValueRowProps): ReactElement {
  const rowStyles = useRowStyles();
  return (
    <View accessible style={[rowStyles.row, styles.row]}>
      <AppText color="secondary" style={styles.text}>
        {label}
      </AppText>
      <AppText
        selectable
        variant={isMono ? 'mono' : 'bodyStrong'}
        color={valueColor}
        style={styles.text}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'space-between', rowGap: 2 },
  text: { maxWidth: '100%' },
});
