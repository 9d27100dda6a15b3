import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALES, TEXT_STYLES, type ColorName, type TextVariant } from '@/constants/theme';
import { useColors } from '@/hooks/theme/useColors';

type AppTextProps = TextProps & { readonly variant?: TextVariant; readonly color?: ColorName };

export function AppText({
  variant = 'body',
  color = 'ink',
  style,
  ...props
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES.content}
      {...props}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
    />
  );
}
