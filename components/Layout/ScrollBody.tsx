import { useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useRevealFocusedInput } from '@/hooks/useRevealFocusedInput';

/** A scrolling column of cards and sections, with the page's padding and gaps. */
export function ScrollBody({
  ref,
  ...props
}: Omit<ScrollViewProps, 'onScroll'> & {
  readonly ref?: RefObject<ScrollView | null>;
}): ReactElement {
  const ownRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? ownRef;
  const handleScroll = useRevealFocusedInput(scrollRef);
  return (
    <ScrollView
      ref={scrollRef}
      onScroll={handleScroll}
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
