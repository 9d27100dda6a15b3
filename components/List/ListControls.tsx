import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';

/** The padded area above a list, for its search field, filters and count cards. */
export function ListControls({ children }: { readonly children: ReactNode }): ReactElement {
  return <View style={styles.controls}>{children}</View>;
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
