import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/constants/theme';

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  readonly style?: StyleProp<ViewStyle>;
  readonly onPress: () => void;
};

/** The base of every control: a button that dims and gives a light haptic when pressed. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactElement {
  function handlePress(): void {
    void Haptics.selectionAsync();
    onPress();
  }

  return (
    <Pressable
      role="button"
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
