import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';
import { TEXT_STYLES } from '@/constants/theme';
import type { AngleReading } from '@/domain/direction/antenna-direction';
import { toRadians } from '@/domain/geo/point';
import type { DirectionSensor } from '@/hooks/direction/directionRoute';
import { useColors } from '@/hooks/theme/useColors';

const RADIUS = 120;
const SIZE = 2 * RADIUS + 4;
const TICK_ANGLES = Array.from({ length: 36 }, (_, index) => index * 10);
const ARROW_PATH = 'M -3 0 V -58 H -12 L 0 -80 L 12 -58 H 3 V 0 Z';

type DirectionDialProps = {
  readonly sensor: DirectionSensor;
  readonly reading: AngleReading | null;
};

/** A sector that points up and spans `halfAngleDegrees` to each side. */
function buildSectorPath(halfAngleDegrees: number): string {
  const halfAngle = toRadians(Math.min(halfAngleDegrees, 90));
  const x = RADIUS * Math.sin(halfAngle);
  const y = -RADIUS * Math.cos(halfAngle);
  return `M 0 0 L ${-x} ${y} A ${RADIUS} ${RADIUS} 0 0 1 ${x} ${y} Z`;
}

/** The antenna from above on a turning compass card, or from the side against the horizon. */
export function DirectionDial({ sensor, reading }: DirectionDialProps): ReactElement {
  const colors = useColors();
  const isCompass = sensor === 'azimuth';
  const degrees = reading?.degrees ?? 0;
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Circle r={RADIUS} fill={colors.input} stroke={colors.outline} />
        <G transform={`rotate(${isCompass ? -degrees : 0})`}>
          {TICK_ANGLES.map((angle) => (
            <Line
              key={angle}
              y1={-RADIUS}
              y2={-RADIUS + (angle % 90 === 0 ? 14 : 7)}
              stroke={angle % 90 === 0 ? colors.ink : colors.outline}
              strokeWidth={2}
              transform={`rotate(${angle})`}
            />
          ))}
          {isCompass && reading && (
            <Text
              y={-RADIUS + 34}
              textAnchor="middle"
              fill={colors.error}
              fontFamily={TEXT_STYLES.title.fontFamily}
              fontSize={TEXT_STYLES.title.fontSize}
            >
              N
            </Text>
          )}
        </G>
        {!isCompass && (
          <Line x1={-RADIUS} x2={RADIUS} stroke={colors.secondary} strokeDasharray="4 4" />
        )}
        {reading && (
          <G transform={`rotate(${isCompass ? 0 : 90 + degrees})`}>
            <Path d={buildSectorPath(reading.accuracyDegrees)} fill={colors.icon} opacity={0.2} />
            <Path d={ARROW_PATH} fill={colors.icon} />
            <Rect x={-32} y={-6} width={64} height={14} rx={4} fill={colors.ink} />
          </G>
        )}
      </Svg>
    </View>
  );
}
