import type { ReactNode } from 'react';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import type { GlyphProps } from './icon';

const SPINE_ANGLES_DEGREES = [-135, -90, -45, 45, 90, 135];

/** A ring of spines with one cover on top, in the style of the other icons. */
export function WheelGlyph({
  size,
  color,
  strokeWidth,
}: GlyphProps): ReactNode {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
    >
      <Circle cx={12} cy={14.5} r={6} />
      <Rect x={9.5} y={1.5} width={5} height={7} rx={0.5} />
      {SPINE_ANGLES_DEGREES.map((angle) => (
        <Line
          key={angle}
          x1={12}
          y1={4.5}
          x2={12}
          y2={8.5}
          transform={`rotate(${angle} 12 14.5)`}
        />
      ))}
    </Svg>
  );
}
