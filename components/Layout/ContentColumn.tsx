import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CONTENT_WIDTHS } from '@/constants/theme';

export type ContentWidth = keyof typeof CONTENT_WIDTHS | 'full';

/** Centres its content, and limits its width on a tablet. */
export function ContentColumn({
  width = 'regular',
  style,
  ...props
}: ViewProps & { readonly width?: ContentWidth }): ReactElement {
  const maxWidth = width === 'full' ? undefined : CONTENT_WIDTHS[width];
  return <View {...props} style={[styles.column, { maxWidth }, style]} />;
}

const styles = StyleSheet.create({ column: { width: '100%', alignSelf: 'center' } });
