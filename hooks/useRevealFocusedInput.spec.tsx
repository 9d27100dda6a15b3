import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useRevealFocusedInput } from '@/hooks/useRevealFocusedInput';

const VIEWPORT_BOTTOM = 400;
const SCROLL_OFFSET = 100;

/** Opens the keyboard for an input whose lower edge is at `inputBottom`, and returns `scrollTo`. */
function showKeyboard({ inputBottom, isInside = true }) {
  const buildElement = (bottom) => ({
    getBoundingClientRect: () => ({ bottom }),
    contains: () => isInside,
  });
  const scrollTo = jest.fn();
  const scrollRef = {
    current: { scrollTo, getNativeScrollRef: () => buildElement(VIEWPORT_BOTTOM) },
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(buildElement(inputBottom));
  const { result } = renderHook(() => useRevealFocusedInput(scrollRef));
  result.current({ nativeEvent: { contentOffset: { y: SCROLL_OFFSET } } });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

it('scrolls a hidden input into view, with room for its error', () => {
  expect(showKeyboard({ inputBottom: 500 })).toHaveBeenCalledWith({ y: 240 });
});

it('leaves a visible input where it is', () => {
  expect(showKeyboard({ inputBottom: 300 })).not.toHaveBeenCalled();
});

it('ignores an input of another screen', () => {
  expect(showKeyboard({ inputBottom: 500, isInside: false })).not.toHaveBeenCalled();
});
