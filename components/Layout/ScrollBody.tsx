import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { SPACING } from '@/constants/theme';

/** A scrolling column of cards and sections, with the page's padding and gaps. */
export function ScrollBody(
  props: ScrollViewProps & { readonly ref?: Ref<ScrollView> },
): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});
