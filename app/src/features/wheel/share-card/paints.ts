import { PaintStyle, Skia, type SkPaint } from '@shopify/react-native-skia';

export function createFill(color: string, opacity = 1): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(opacity);
  return paint;
}

export function createStroke(color: string, width: number): SkPaint {
  const paint = createFill(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  return paint;
}
