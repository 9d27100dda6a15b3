import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTextColorStyles } from '@/components/Text/text-color-styles';
import { MAX_FONT_SCALES, TEXT_STYLES, type ColorName, type TextVariant } from '@/constants/theme';

type AppTextProps = TextProps & { readonly variant?: TextVariant; readonly color?: ColorName };

export function AppText({
  variant = 'body',
  color = 'ink',
  style,
  ...props
}: AppTextProps): ReactElement {
  const colorStyles = useTextColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES.content}
      {...props}
      style={[styles[variant], colorStyles[color], style]}
    />
  );
}

const styles = StyleSheet.create(TEXT_STYLES);
