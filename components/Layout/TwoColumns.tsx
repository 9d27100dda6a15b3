import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useIsTablet } from '@/hooks/theme/useIsTablet';

type TwoColumnsProps = { readonly first: ReactNode; readonly second: ReactNode };

/** Two groups of sections: side by side on a tablet, and stacked on a phone. */
export function TwoColumns({ first, second }: TwoColumnsProps): ReactElement {
  const isTablet = useIsTablet();
  const columnStyle = [styles.stack, isTablet && styles.column];
  return (
    <View style={[styles.stack, isTablet && styles.row]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.lg },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
