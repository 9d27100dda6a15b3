import type { Page } from '@playwright/test';
import { waitForRendering } from '@/test/screens/support/rendering';

type Variant = {
  width: number;
  height: number;
  colorScheme?: 'light' | 'dark';
  language?: string;
  fontScale?: number;
};

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

export const VARIANTS = {
  phone: PHONE,
  dark: { ...PHONE, colorScheme: 'dark' },
  /** Shows what a phone has to scroll to. */
  tall: { ...PHONE, height: 2 * PHONE.height },
  tablet: { width: 1180, height: 820 },
  small: SMALL_PHONE,
  'large-text': { ...SMALL_PHONE, fontScale: 1.5 },
  spanish: { ...SMALL_PHONE, language: 'es-MX' },
} satisfies Record<string, Variant>;

function setLanguage(language: string) {
  if (navigator.languages[0] !== language) {
    Object.defineProperty(navigator, 'languages', { value: [language], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }
}

/** Scales each font size and line height in use, as a phone's text size setting does. */
function setFontScale(fontScale: number) {
  const sheet = new CSSStyleSheet();
  for (let size = 10; fontScale !== 1 && size <= 40; size += 1) {
    for (const property of ['font-size', 'line-height']) {
      // Icons and initials are hidden from screen readers, and do not scale.
      const selector = `[style*="${property}: ${size}px"]:not([aria-hidden], [aria-hidden] *)`;
      sheet.insertRule(`${selector} { ${property}: ${size * fontScale}px !important }`);
    }
  }
  sheet.insertRule(`input, textarea { font-size: ${16 * fontScale}px !important }`);
  document.adoptedStyleSheets = fontScale === 1 ? [] : [sheet];
}

export async function applyVariant(page: Page, variant: Variant) {
  const { width, height, colorScheme = 'light', language = 'en-US', fontScale = 1 } = variant;
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.evaluate(setLanguage, language);
  await page.evaluate(setFontScale, fontScale);
  await waitForRendering(page);
}
