import { BlurStyle, Skia } from '@shopify/react-native-skia';
import { COVER_SIZE } from '../../../ui/cover/cover-design';
import { LIGHT_COLORS } from '../../../ui/theme';
import type { CardCanvas } from './card-text';
import { drawCover, type CardCover } from './draw-cover';
import { createFill, createStroke } from './paints';

const RING_RADIUS = 1800;
const RING_THICKNESS = 150;
const CENTER_COVER_WIDTH = 220;
/** The width lost for each position away from the centre. */
const COVER_WIDTH_STEP = 53;
const COVER_GAP = 47;
const FRAME_INSET = 8;

function drawRing({ canvas }: CardCanvas, edgeColor: string): void {
  const { surfaceMuted } = LIGHT_COLORS;
  canvas.drawCircle(
    0,
    0,
    RING_RADIUS,
    createStroke(edgeColor, RING_THICKNESS + 4),
  );
  canvas.drawCircle(
    0,
    0,
    RING_RADIUS,
    createStroke(surfaceMuted, RING_THICKNESS),
  );
}

/** Draws a cover in a frame, centred on the origin. */
function drawFramedCover(
  card: CardCanvas,
  cover: CardCover,
  width: number,
  frameColor: string,
): void {
  const { canvas } = card;
  const height = (width * COVER_SIZE.height) / COVER_SIZE.width;
  const frame = Skia.XYWHRect(
    -FRAME_INSET,
    -FRAME_INSET,
    width + 2 * FRAME_INSET,
    height + 2 * FRAME_INSET,
  );
  const shadowPaint = createFill(LIGHT_COLORS.text, 0.4);
  shadowPaint.setMaskFilter(
    Skia.MaskFilter.MakeBlur(BlurStyle.Normal, 14, true),
  );

  canvas.translate(-width / 2, -height / 2);
  canvas.drawRect(Skia.XYWHRect(0, 22, width, height), shadowPaint);
  canvas.drawRect(frame, createFill(LIGHT_COLORS.surface));
  canvas.drawRect(frame, createStroke(frameColor, 5));
  drawCover(card, cover, width);
}

/** Draws `covers` along the top of a wheel whose highest point is at `apex`. */
export function drawCoverArc(
  card: CardCanvas,
  covers: CardCover[],
  apex: { x: number; y: number },
  frameColor: string,
): void {
  const { canvas } = card;
  canvas.save();
  canvas.translate(apex.x, apex.y + RING_RADIUS);
  drawRing(card, frameColor);
  covers.forEach((cover, index) => {
    const position = index - (covers.length - 1) / 2;
    const width = CENTER_COVER_WIDTH - COVER_WIDTH_STEP * Math.abs(position);
    const meanWidth = (CENTER_COVER_WIDTH + width) / 2;
    const angleRadians = (position * (meanWidth + COVER_GAP)) / RING_RADIUS;
    canvas.save();
    canvas.rotate((angleRadians * 180) / Math.PI, 0, 0);
    canvas.translate(0, -RING_RADIUS);
    drawFramedCover(card, cover, width, frameColor);
    canvas.restore();
  });
  canvas.restore();
}
