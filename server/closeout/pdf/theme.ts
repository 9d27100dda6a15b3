/** The app's light theme. */
export const COLORS = {
  ink: '#18181B',
  secondary: '#52525B',
  muted: '#A1A1AA',
  hairline: '#E4E4E7',
  page: '#F4F4F5',
  white: '#FFFFFF',
  blue: '#0B6BC2',
  brightBlue: '#1687E8',
  tint: '#E8F4FE',
  error: '#B91C1C',
  success: '#15803D',
  warning: '#B45309',
} as const;

export const FONT_MODULES = {
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  semibold: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
} as const;

export type TextStyle = {
  readonly font: keyof typeof FONT_MODULES;
  readonly size: number;
  readonly color: string;
};

export const TEXT_STYLES = {
  title: { font: 'semibold', size: 24, color: COLORS.white },
  heading: { font: 'semibold', size: 14, color: COLORS.ink },
  subheading: { font: 'semibold', size: 10, color: COLORS.blue },
  strong: { font: 'semibold', size: 9.5, color: COLORS.ink },
  body: { font: 'regular', size: 9.5, color: COLORS.ink },
  label: { font: 'regular', size: 8, color: COLORS.secondary },
} as const satisfies Record<string, TextStyle>;

/** US Letter, in points. */
export const PAGE = { width: 612, height: 792, margin: 48, bottomMargin: 56 } as const;
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
export const CONTENT_BOTTOM = PAGE.height - PAGE.bottomMargin;
