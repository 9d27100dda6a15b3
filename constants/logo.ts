export const LOGO_VIEW_BOX = '0 0 96 96';
export const LOGO_STROKE_WIDTH = 6;

/** A lattice mast with signal arcs. Stroke the paths, unfilled, with round caps and joins. */
export const LOGO_PATHS: readonly string[] = [
  'M45 33a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
  'M33 86L48 36L63 86',
  'M41 63H55M37 76H59',
  'M35.3 20.3a18 18 0 0 0 0 25.4M60.7 20.3a18 18 0 0 1 0 25.4',
  'M25.4 10.4a32 32 0 0 0 0 45.2M70.6 10.4a32 32 0 0 1 0 45.2',
];

/** The colours of the app icon and the splash screen, which exist before the theme does. */
export const BRAND_COLORS = {
  blue: '#1687E8',
  darkBlue: '#0B6BC2',
  white: '#FFFFFF',
  lightSplash: '#F4F4F5',
  darkSplash: '#09090B',
} as const;
