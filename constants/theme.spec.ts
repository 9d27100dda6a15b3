import { describe, expect, it } from 'vitest';
import { FILLS, FIXED_COLORS, PALETTES } from '@/constants/theme';

const MIN_CONTRAST = 4.5;

function getLuminance(hexColor: string) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('%s palette', (_, colors) => {
  it.each([
    ['secondary', 'page'],
    ['secondary', 'track'],
    ['placeholder', 'input'],
    ['placeholder', 'card'],
    ['onInk', 'secondary'],
    ...['accent', 'error', 'success', 'warning'].flatMap((name) => [
      [name, 'page'],
      [name, 'card'],
      [name, `${name}Tint`],
    ]),
  ])('has readable %s text on %s', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

it.each(Object.entries(FILLS))('has readable white text on the %s fill', (_, fill) => {
  expect(getContrast(FIXED_COLORS.white, fill)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
