import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { FIXED_COLORS, PALETTES } from '@/constants/theme';

/** Wider than a pin, so that it still shows when the user stands at one. */
export const POSITION_SYMBOL_SIZE_PX = 60;

const RADIUS = POSITION_SYMBOL_SIZE_PX / 2;

export function PositionSymbol(): ReactElement {
  const circle = { cx: RADIUS, cy: RADIUS, fill: PALETTES.light.icon };
  return (
    <Svg width={POSITION_SYMBOL_SIZE_PX} height={POSITION_SYMBOL_SIZE_PX}>
      <Circle {...circle} r={RADIUS} opacity={0.25} />
      <Circle {...circle} r={9} stroke={FIXED_COLORS.white} strokeWidth={3} />
    </Svg>
  );
}
