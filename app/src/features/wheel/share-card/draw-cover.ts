import type { Book } from '@book-lovers/core/books/book';
import {
  ClipOp,
  FilterMode,
  fitRects,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import { COVER_SIZE } from '../../../ui/cover/cover-design';
import {
  createCoverDrawing,
  type CoverShape,
} from '../../../ui/cover/cover-drawing';
import { parseSvgPath } from '../../../ui/parse-svg-path';
import { FONTS } from '../../../ui/theme';
import { drawText, type CardCanvas } from './card-text';
import { createFill } from './paints';

export interface CardCover {
  book: Book;
  image: SkImage | null;
}

function drawShape(
  canvas: SkCanvas,
  { path, color, opacity, placement }: CoverShape,
): void {
  const skiaPath = parseSvgPath(path);
  canvas.save();
  if (placement) {
    canvas.translate(placement.x, placement.y);
    canvas.scale(placement.scale, placement.scale);
  }
  canvas.drawPath(skiaPath, createFill(color, opacity));
  canvas.restore();
  skiaPath.dispose();
}

function drawDesign(card: CardCanvas, book: Book, scale: number): void {
  const { canvas } = card;
  const { shapes, texts } = createCoverDrawing(book, { hasAuthor: true });
  canvas.save();
  canvas.scale(scale, scale);
  for (const shape of shapes) {
    drawShape(canvas, shape);
  }
  canvas.restore();

  for (const text of texts) {
    drawText(
      card,
      { lines: text.lines, fontSize: text.fontSize * scale },
      {
        x: text.centerX * scale,
        centerY: text.centerY * scale,
        align: 'center',
        fontFamily: FONTS.serifBold,
        color: text.color,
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
