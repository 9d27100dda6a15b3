import { use } from 'react';
import { PALETTES, type Colors } from '@/constants/theme';
import { ColorSchemeContext } from '@/context/ColorSchemeContext';

export function useColors(): Colors {
  return PALETTES[use(ColorSchemeContext)];
}
