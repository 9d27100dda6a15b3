import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '@/constants/theme';

/** A row of chips, pills, thumbnails or count cards that wraps. */
export function WrapRow({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
