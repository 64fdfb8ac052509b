import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import { create as createQrCode } from 'qrcode';
import { LIGHT_COLORS } from '../../../ui/theme';
import { createFill } from './paints';

/** The blank margin that the QR standard requires, in modules. */
const QUIET_ZONE = 4;

export function drawQrCode(
  canvas: SkCanvas,
  text: string,
  { x, y, size }: { x: number; y: number; size: number },
): void {
  const { modules } = createQrCode(text);
  // Whole pixels, because antialiased seams between modules confuse scanners.
  const moduleSize = Math.floor(size / (modules.size + 2 * QUIET_ZONE));
  const margin = Math.floor((size - moduleSize * modules.size) / 2);
  const background = Skia.RRectXY(Skia.XYWHRect(x, y, size, size), 12, 12);
  canvas.drawRRect(background, createFill(LIGHT_COLORS.surface));

  const paint = createFill(LIGHT_COLORS.text);
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (modules.get(row, column)) {
        const left = x + margin + column * moduleSize;
        const top = y + margin + row * moduleSize;
        canvas.drawRect(
          Skia.XYWHRect(left, top, moduleSize, moduleSize),
          paint,
        );
      }
    }
  }
}
