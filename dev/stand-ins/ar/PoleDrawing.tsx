import type { ReactElement } from 'react';
import {
  getHorizonY,
  POLE_HEIGHT_M,
  projectPoint,
  type SceneCamera,
} from '@/dev/stand-ins/ar/pole-scene';
import { FILL_STYLE } from '@/dev/stand-ins/fill-style';
import type { Vector3 } from '@/domain/ar/ray';

type PoleDrawingProps = {
  readonly camera: SceneCamera;
  readonly poleDistanceM: number;
  readonly isPlaneDetected: boolean;
  readonly points: readonly Vector3[];
};

/** Rectangles in the pole's vertical plane, in metres. */
const POLE_PARTS = [
  { name: 'pole', left: -0.14, right: 0.14, bottom: 0, top: POLE_HEIGHT_M, color: '#7A5C3E' },
  { name: 'crossarm', left: -1.2, right: 1.2, bottom: 6.7, top: 6.88, color: '#5F4630' },
  { name: 'antenna', left: 0.2, right: 0.55, bottom: 4.8, top: 6, color: '#FAFAFA' },
  { name: 'radio', left: -0.6, right: -0.14, bottom: 3, top: 3.7, color: '#71717A' },
];

const GRID_SIZE_M = 16;
const GRID_LINES = Array.from({ length: GRID_SIZE_M + 1 }, (_, index): Vector3[][] => [
  [
    [index - GRID_SIZE_M / 2, 0, -1],
    [index - GRID_SIZE_M / 2, 0, -1 - GRID_SIZE_M],
  ],
  [
    [-GRID_SIZE_M / 2, 0, -1 - index],
    [GRID_SIZE_M / 2, 0, -1 - index],
  ],
]).flat();

export function PoleDrawing({
  camera,
  poleDistanceM,
  isPlaneDetected,
  points,
}: PoleDrawingProps): ReactElement {
  const horizonY = getHorizonY(camera);

  function formatPoints(vertices: readonly Vector3[]): string {
    return vertices
      .map((vertex) => projectPoint(camera, vertex))
      .map(({ x, y }) => `${x},${y}`)
      .join(' ');
  }

  return (
    <svg aria-hidden style={FILL_STYLE}>
      <linearGradient id="ar-sky" x2="0" y2="1">
        <stop stopColor="#3F86CF" />
        <stop offset="1" stopColor="#D5E7F6" />
      </linearGradient>
      <rect width="100%" height="100%" fill="#66825A" />
      <rect width="100%" height={horizonY} fill="url(#ar-sky)" />
      {isPlaneDetected &&
        GRID_LINES.map((line, index) => (
          <polyline key={index} points={formatPoints(line)} stroke="#FFFFFF" opacity={0.35} />
        ))}
      {POLE_PARTS.map(({ name, left, right, bottom, top, color }) => (
        <polygon
          key={name}
          fill={color}
          points={formatPoints([
            [left, bottom, -poleDistanceM],
            [right, bottom, -poleDistanceM],
            [right, top, -poleDistanceM],
            [left, top, -poleDistanceM],
          ])}
        />
      ))}
      <g stroke="#FFFFFF" strokeWidth={3}>
        <polyline points={formatPoints(points)} fill="none" />
        {points.map((point, index) => {
          const { x, y } = projectPoint(camera, point);
          return <circle key={index} cx={x} cy={y} r={8} fill="#1687E8" />;
        })}
      </g>
    </svg>
  );
}
