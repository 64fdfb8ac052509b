import type { SkCanvas } from '@shopify/react-native-skia';
import { LINE_HEIGHT_RATIO, type FittedText } from '../../../ui/cover/fit-text';

/** A line is laid out in a box this wide, so that it never wraps. */
export const LINE_BOX_WIDTH = 1400;

interface TextPlacement {
  /** The left edge or the centre, according to `align`. */
  x: number;
  centerY: number;
  align: 'left' | 'center';
  fontFamily: string;
  color: string;
}

export interface TextLine extends TextPlacement {
  text: string;
  fontSize: number;
}

/** Draws one line, taking glyphs that its font lacks from the system's fonts. */
export type LinePainter = (canvas: SkCanvas, line: TextLine) => void;

export interface CardCanvas {
  canvas: SkCanvas;
  paintLine: LinePainter;
}

export function getLineBoxLeft({ x, align }: TextLine): number {
  return align === 'center' ? x - LINE_BOX_WIDTH / 2 : x;
}

export function drawText(
  { canvas, paintLine }: CardCanvas,
  { lines, fontSize }: FittedText,
  placement: TextPlacement,
): void {
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  lines.forEach((text, index) => {
    const offsetY = (index - (lines.length - 1) / 2) * lineHeight;
    const centerY = placement.centerY + offsetY;
    paintLine(canvas, { ...placement, text, fontSize, centerY });
  });
}
