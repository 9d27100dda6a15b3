import { use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Colors } from '@/constants/theme';
import { ColorSchemeContext } from '@/context/ColorSchemeContext';

/** Builds a style sheet for each colour scheme, and returns the hook that picks the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[use(ColorSchemeContext)];
  };
}
