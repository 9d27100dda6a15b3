import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  page: '#F4F4F5',
  card: '#FFFFFF',
  input: '#FAFAFA',
  ink: '#18181B',
  onInk: '#FFFFFF',
  onFill: '#FFFFFF',
  secondary: '#52525B',
  placeholder: '#6B6B74',
  hairline: '#E4E4E7',
  outline: '#C4C4CC',
  track: '#E4E4E7',
  selectedSegment: '#FFFFFF',
  /** For icons and switches. Text takes `accent`, which is readable in sunlight. */
  icon: '#1687E8',
  accent: '#0B6BC2',
  accentTint: '#E8F4FE',
  error: '#B91C1C',
  errorTint: '#FEF2F2',
  success: '#15803D',
  successTint: '#F0FDF4',
  warning: '#B45309',
  warningTint: '#FFFBEB',
  backdrop: 'rgba(9, 9, 11, 0.5)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Readonly<Record<ColorName, string>>;

const DARK_COLORS: Colors = {
  page: '#09090B',
  card: '#1C1C20',
  input: '#111114',
  ink: '#FAFAFA',
  onInk: '#18181B',
  onFill: '#FFFFFF',
  secondary: '#B4B4BD',
  placeholder: '#9A9AA4',
  hairline: '#303036',
  outline: '#52525B',
  track: '#303036',
  selectedSegment: '#52525B',
  icon: '#4DA8F5',
  accent: '#6CB8F7',
  accentTint: '#10283D',
  error: '#FCA5A5',
  errorTint: '#3B1414',
  success: '#6EE7A0',
  successTint: '#0F2A1A',
  warning: '#FBBF5B',
  warningTint: '#33230A',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS } satisfies Record<string, Colors>;
export type ColorScheme = keyof typeof PALETTES;

/** Fills for pills, pins and charts. Each carries white text, in both schemes. */
export const FILLS = {
  blue: '#0B6BC2',
  slate: '#475569',
  grey: '#6B6B74',
  violet: '#6D28D9',
  teal: '#0F766E',
  green: '#15803D',
  amber: '#B45309',
  red: '#B91C1C',
} as const;
export type FillName = keyof typeof FILLS;

/** Colours that do not follow the scheme: on fills, over the camera, and the brand surfaces. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  scrim: 'rgba(0, 0, 0, 0.65)',
  highlight: 'rgba(255, 255, 255, 0.12)',
  badge: '#DC2626',
  neutralRing: '#A1A1AA',
  darkSurface: '#27272A',
  signInGradient: ['#000000', '#18181B'],
  bannerGradient: ['#0B6BC2', '#0E5CAB', '#0A2E55'],
} as const;

export const FONTS = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  extraBold: 'Inter_800ExtraBold',
  mono: 'JetBrainsMono_500Medium',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONTS.extraBold, fontSize: 20, lineHeight: 26 },
  rowTitle: { fontFamily: FONTS.extraBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONTS.extraBold, fontSize: 12, lineHeight: 16 },
  groupHeader: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: FONTS.mono, fontSize: 14, lineHeight: 21 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_STYLES;

/** Limits on the phone's text size. `fixed` text does not scroll, and takes room from the content. */
export const MAX_FONT_SCALES = { content: 2, fixed: 1.5 } as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADII = { pill: 7, input: 10, card: 14, dialog: 16, banner: 20, round: 999 } as const;
export const TOUCH_TARGET = 48;
export const PRESSED_OPACITY = 0.62;
export const DISABLED_OPACITY = 0.4;
export const FLOATING_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.22)';

/** Content is centred and no wider than this on a tablet. */
export const CONTENT_WIDTHS = { regular: 720, wide: 1120 } as const;
export const TABLET_MIN_WIDTH = 700;
