import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';

type MapControlsProps = {
  readonly notice: ReactNode;
  /** Floating icon buttons. */
  readonly children: ReactNode;
};

/** Floats over a map: notices at the top left, and a column of buttons at the right. */
export function MapControls({ notice, children }: MapControlsProps): ReactElement {
  return (
    <View style={styles.controls}>
      <View style={styles.notices}>{notice}</View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  notices: { flex: 1, gap: SPACING.sm, pointerEvents: 'none' },
  buttons: { gap: SPACING.sm, pointerEvents: 'box-none' },
});
