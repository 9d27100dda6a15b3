import path from 'node:path';
import sharp from 'sharp';
import { BRAND_COLORS, LOGO_PATHS, LOGO_STROKE_WIDTH, LOGO_VIEW_BOX } from '@/constants/logo';

type Icon = {
  readonly fileName: string;
  readonly sizePx: number;
  /** The logo's width as a percentage of the image's. */
  readonly logoPercent: number;
  readonly background: keyof typeof BACKGROUNDS;
};

const BACKGROUNDS = {
  none: '',
  square: '<rect width="100" height="100" fill="url(#blue)"/>',
  rounded: '<rect width="100" height="100" rx="23" fill="url(#blue)"/>',
};

const ICONS: readonly Icon[] = [
  { fileName: 'icon.png', sizePx: 1024, logoPercent: 72, background: 'square' },
  // A launcher may mask all but a central circle of 61%.
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoPercent: 48, background: 'none' },
  { fileName: 'notification-icon.png', sizePx: 96, logoPercent: 100, background: 'none' },
  { fileName: 'splash-icon.png', sizePx: 1024, logoPercent: 72, background: 'rounded' },
];

function buildSvg({ sizePx, logoPercent, background }: Icon): string {
  const margin = (100 - logoPercent) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">
    <linearGradient id="blue" x2="0" y2="1">
      <stop stop-color="${BRAND_COLORS.blue}"/>
      <stop offset="1" stop-color="${BRAND_COLORS.darkBlue}"/>
    </linearGradient>
    ${BACKGROUNDS[background]}
    <svg x="${margin}" y="${margin}" width="${logoPercent}" height="${logoPercent}" viewBox="${LOGO_VIEW_BOX}">
      <path d="${LOGO_PATHS.join('')}" fill="none" stroke="${BRAND_COLORS.white}"
        stroke-width="${LOGO_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/>
    </svg>
  </svg>`;
}

async function renderIcon(icon: Icon): Promise<void> {
  const image = sharp(Buffer.from(buildSvg(icon)));
  // The App Store rejects an icon with an alpha channel.
  if (icon.background === 'square') image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join('assets/images', icon.fileName));
}

void Promise.all(ICONS.map(renderIcon));
