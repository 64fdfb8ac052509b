import type { ReactNode } from 'react';
import { Text, type TextProps } from '../../../../ui/controls/text';

const MIN_FONT_SIZE = 10;

interface StageTextProps extends TextProps {
  /** In points. It is raised to `minSize` on a small stage. */
  size: number;
  minSize?: number;
}

/** Text in a gap of the drawing. The list view shows the same facts at any text size. */
export function StageText({
  size,
  minSize = MIN_FONT_SIZE,
  style,
  ...props
}: StageTextProps): ReactNode {
  const fontSize = Math.max(minSize, size);
  return (
    <Text
      align="center"
      maxFontSizeMultiplier={1.15}
      {...props}
      style={[{ fontSize, lineHeight: fontSize * 1.25 }, style]}
    />
  );
}
