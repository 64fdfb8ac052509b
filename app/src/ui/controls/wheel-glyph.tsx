import type { ReactNode } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import type { GlyphProps } from './icon';

/** A ring of spines around one cover, in the style of the other icons. */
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
    >
      <Circle
        cx={12}
        cy={12}
        r={10}
        strokeWidth={3.5}
        strokeDasharray="1.6 1.018"
      />
      <Circle cx={12} cy={12} r={7.25} strokeWidth={1} />
      <Rect x={9.75} y={8.75} width={4.5} height={6.5} rx={0.5} />
    </Svg>
  );
}
