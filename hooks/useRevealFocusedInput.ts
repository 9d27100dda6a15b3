import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

/** Room under the input for its error or hint. */
const BOTTOM_MARGIN = 40;

/**
 * Scrolls the focused input into view once the keyboard has shrunk the scroll view, which iOS does
 * not do reliably. Returns the scroll view's `onScroll`.
 */
export function useRevealFocusedInput(
  scrollRef: RefObject<ScrollView | null>,
): ScrollViewProps['onScroll'] {
  const scrollOffsetRef = useRef(0);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const viewport = scrollRef.current?.getNativeScrollRef();
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !viewport?.contains(input)) {
        return;
      }
      const hiddenHeight =
        input.getBoundingClientRect().bottom +
        BOTTOM_MARGIN -
        viewport.getBoundingClientRect().bottom;
      if (hiddenHeight > 0) {
        scrollRef.current?.scrollTo({ y: scrollOffsetRef.current + hiddenHeight });
      }
    });
    return () => subscription.remove();
  }, [scrollRef]);
  return ({ nativeEvent }) => {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  };
}
