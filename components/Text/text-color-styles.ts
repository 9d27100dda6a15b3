import type { TextStyle } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

export const useTextColorStyles = createStyles((colors) => {
  const entries = Object.entries(colors).map(([name, color]) => [name, { color }]);
  return Object.fromEntries(entries) as Record<ColorName, TextStyle>;
});
