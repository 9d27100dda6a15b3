import { createContext } from 'react';
import type { ColorScheme } from '@/constants/theme';

/** The phone's scheme at the root. A surface that is always dark provides `dark` to its content. */
export const ColorSchemeContext = createContext<ColorScheme>('light');
