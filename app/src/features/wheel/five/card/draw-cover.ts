import type { Book } from '@book-lovers/core/books/book';
import {
  ClipOp,
  FilterMode,
  fitRects,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPaint,
} from '@shopify/react-native-skia';
import {
  COVER_SIZE,
  getCoverDesign,
  HINGE_LAYERS,
  layOutAuthor,
  layOutTitle,
  TEXT_CENTER_X,
} from '../../../../ui/cover/cover-design';
import { parseSvgPath } from '../../../../ui/parse-svg-path';
import { FONTS } from '../../../../ui/theme';
import { drawText, type CardCanvas } from './card-text';
import { createFill } from './paints';

export interface CardCover {
  book: Book;
  image: SkImage | null;
}

function drawSvgPath(canvas: SkCanvas, svgPath: string, paint: SkPaint): void {
  const path = parseSvgPath(svgPath);
  canvas.drawPath(path, paint);
  path.dispose();
}

function drawDesign(card: CardCanvas, book: Book, scale: number): void {
  const { canvas } = card;
  const { palette, motif } = getCoverDesign(book);
  canvas.save();
  canvas.scale(scale, scale);
  canvas.drawPaint(createFill(palette.cloth));
  for (const [colorName, path] of motif) {
    drawSvgPath(canvas, path, createFill(palette[colorName]));
  }
  for (const { path, color, opacity } of HINGE_LAYERS) {
    drawSvgPath(canvas, path, createFill(color, opacity));
  }
  canvas.restore();

  for (const text of [layOutAuthor(book), layOutTitle(book)]) {
    drawText(
      card,
      { lines: text.lines, fontSize: text.fontSize * scale },
      {
        x: TEXT_CENTER_X * scale,
        centerY: text.centerY * scale,
        align: 'center',
        fontFamily: FONTS.serifBold,
        color: palette.ink,
      },
    );
  }
}

/** The Skia equivalent of `<Cover>`, with its top left corner at the origin. */
export function drawCover(
  card: CardCanvas,
  { book, image }: CardCover,
  width: number,
): void {
  const { canvas } = card;
  const scale = width / COVER_SIZE.width;
  const bounds = Skia.XYWHRect(0, 0, width, COVER_SIZE.height * scale);
  if (image) {
    const imageBounds = Skia.XYWHRect(0, 0, image.width(), image.height());
    const { src, dst } = fitRects('cover', imageBounds, bounds);
    canvas.drawImageRectOptions(
      image,
      src,
      dst,
      FilterMode.Linear,
      MipmapMode.Linear,
    );
    return;
  }
  canvas.save();
  canvas.clipRect(bounds, ClipOp.Intersect, true);
  drawDesign(card, book, scale);
  canvas.restore();
}
