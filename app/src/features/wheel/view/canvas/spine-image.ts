import type { Book } from '@book-lovers/core/books/book';
import {
  ClipOp,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkRect,
} from '@shopify/react-native-skia';
import { shortenTitle } from '../../../../ui/cover/cover-design';
import type { CoverPalette } from '../../../../ui/cover/cover-palettes';
import { fitText } from '../../../../ui/cover/fit-text';
import { FONTS } from '../../../../ui/theme';
import { SPINE_SIZE } from '../geometry/rim-geometry';
import { getSpineBands, getSpineHeightRatio } from './spine-design';
import type { SpineFonts } from './use-spine-fonts';

/** A transparent border in stage units, which antialiases the rotated edges. */
export const SPINE_IMAGE_MARGIN = 1;

const PIXELS_PER_UNIT = 3;
const MISSING_GLYPH_ID = 0;
const TITLE_INSET = 6.5;
const TITLE_LINE_HEIGHT = 1.05;
/** From the middle of a line to its baseline, in em. */
const BASELINE_OFFSET = 0.32;
const SHADING_COLORS = [
  '#00000059',
  '#FFFFFF24',
  '#FFFFFF00',
  '#00000000',
  '#00000059',
];
const SHADING_STOPS = [0, 0.22, 0.55, 0.7, 1];

function drawTitle(
  canvas: SkCanvas,
  paint: SkPaint,
  bounds: SkRect,
  { title, color }: { title: string; color: string },
  { font, paintLine }: SpineFonts,
): void {
  const { lines, fontSize } = fitText(title, {
    width: bounds.height - 2 * TITLE_INSET,
    height: bounds.width - 1,
    maxFontSize: 6.4,
    minFontSize: 3.8,
  });
  const em = font.getSize();
  paint.setColor(Skia.Color(color));
  canvas.save();
  canvas.translate(bounds.width / 2, bounds.height / 2);
  canvas.rotate(90, 0, 0);
  canvas.scale(fontSize / em, fontSize / em);
  lines.forEach((text, index) => {
    const centerY = (index - (lines.length - 1) / 2) * TITLE_LINE_HEIGHT * em;
    if (font.getGlyphIDs(text).includes(MISSING_GLYPH_ID)) {
      // The painter's cost grows with the font size, so it draws in pixels.
      const pixelScale = (fontSize * PIXELS_PER_UNIT) / em;
      canvas.save();
      canvas.scale(1 / pixelScale, 1 / pixelScale);
      paintLine(canvas, {
        text,
        x: 0,
        centerY: centerY * pixelScale,
        align: 'center',
        fontFamily: FONTS.serifBold,
        fontSize: em * pixelScale,
        color,
      });
      canvas.restore();
    } else {
      const x = -font.getTextWidth(text) / 2;
      canvas.drawText(text, x, centerY + BASELINE_OFFSET * em, paint, font);
    }
  });
  canvas.restore();
}

function drawShading(canvas: SkCanvas, paint: SkPaint, bounds: SkRect): void {
  const shader = Skia.Shader.MakeLinearGradient(
    { x: 0, y: 0 },
    { x: bounds.width, y: 0 },
    SHADING_COLORS.map((color) => Skia.Color(color)),
    SHADING_STOPS,
    TileMode.Clamp,
  );
  paint.setShader(shader);
  canvas.drawRect(bounds, paint);
  shader.dispose();
}

/**
 * Rasterizes a spine once, so that a frame draws one image for each book. The
 * surface is on the CPU, which lets the UI thread use an image made on this one.
 */
export function renderSpineImage(
  book: Book,
  palette: CoverPalette,
  fonts: SpineFonts | null,
): SkImage | null {
  const { width } = SPINE_SIZE;
  const height = Math.round(SPINE_SIZE.height * getSpineHeightRatio(book));
  const surface = Skia.Surface.Make(
    (width + 2 * SPINE_IMAGE_MARGIN) * PIXELS_PER_UNIT,
    (height + 2 * SPINE_IMAGE_MARGIN) * PIXELS_PER_UNIT,
  );
  if (!surface) {
    return null;
  }
  const bounds = { x: 0, y: 0, width, height };
  const paint = Skia.Paint();
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
  canvas.translate(SPINE_IMAGE_MARGIN, SPINE_IMAGE_MARGIN);
  canvas.clipRRect({ rect: bounds, rx: 1.4, ry: 1.4 }, ClipOp.Intersect, true);

  canvas.drawColor(Skia.Color(palette.cloth));
  for (const band of getSpineBands(book)) {
    paint.setColor(Skia.Color(palette[band.color]));
    for (const y of [band.inset, height - band.inset - band.height]) {
      canvas.drawRect({ x: 0, y, width, height: band.height }, paint);
    }
  }
  if (fonts) {
    const lettering = { title: shortenTitle(book.title), color: palette.ink };
    drawTitle(canvas, paint, bounds, lettering, fonts);
  }
  drawShading(canvas, paint, bounds);

  const image = surface.makeImageSnapshot();
  paint.dispose();
  surface.dispose();
  return image;
}
