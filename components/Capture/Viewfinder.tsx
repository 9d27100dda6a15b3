import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { FILLS, FIXED_COLORS, MAX_FONT_SCALES, RADII, SPACING } from '@/constants/theme';

type ViewfinderProps = {
  readonly guidance: string;
  readonly isWarning?: boolean;
  readonly children: ReactNode;
};

/** The frame of a camera image, with a line of guidance over it. */
export function Viewfinder({ guidance, isWarning, children }: ViewfinderProps): ReactElement {
  return (
    <View style={styles.frame}>
      {children}
      <View style={[styles.guidance, isWarning && styles.warning]}>
        <AppText
          maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}
          aria-live="polite"
          variant="bodyStrong"
          color="onFill"
          style={styles.text}
        >
          {guidance}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADII.banner,
    backgroundColor: FIXED_COLORS.black,
  },
  guidance: {
    alignSelf: 'center',
    margin: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.banner,
    backgroundColor: FIXED_COLORS.scrim,
    pointerEvents: 'none',
  },
  warning: { backgroundColor: FILLS.amber },
  text: { textAlign: 'center' },
});
