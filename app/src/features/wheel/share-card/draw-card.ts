import type { Book } from '@book-lovers/core/books/book';
import { Skia } from '@shopify/react-native-skia';
import { LIGHT_COLORS, type ColorName } from '../../../ui/theme';
import { CARD_MARGIN, CARD_SIZE, drawLine, QR_SIZE } from './card-lines';
import type { CardCanvas } from './card-text';
import type { CardCover } from './draw-cover';
import { drawCoverArc } from './draw-cover-arc';
import { drawQrCode } from './draw-qr-code';
import { createFill } from './paints';

const FOOTER_TOP = 1100;
const FOOTER_HEIGHT = CARD_SIZE.height - FOOTER_TOP;

/** From top to bottom: two lines, an arc of covers, a body and an invitation. */
export interface CardContent {
  intro: string;
  headline: string;
  books: Book[];
  frameColor: ColorName;
  /** Draws between y = 660 and y = 1080. */
  drawBody: (card: CardCanvas) => void;
  question: string;
  inviteLink: string;
}

function drawFooter(
  card: CardCanvas,
  { question, inviteLink }: CardContent,
): void {
  const bounds = Skia.XYWHRect(0, FOOTER_TOP, CARD_SIZE.width, FOOTER_HEIGHT);
  card.canvas.drawRect(bounds, createFill(LIGHT_COLORS.text));
  drawLine(card, 'question', FOOTER_TOP + 70, question);
  drawLine(
    card,
    'invitation',
    FOOTER_TOP + 132,
    'Join me on Book Lovers Social',
  );
  drawLine(card, 'link', FOOTER_TOP + 186, inviteLink);
  drawQrCode(card.canvas, inviteLink, {
    x: CARD_SIZE.width - CARD_MARGIN - QR_SIZE,
    y: FOOTER_TOP + (FOOTER_HEIGHT - QR_SIZE) / 2,
    size: QR_SIZE,
  });
}

export function drawCard(
  card: CardCanvas,
  content: CardContent,
  covers: CardCover[],
): void {
  card.canvas.clear(Skia.Color(LIGHT_COLORS.background));
  drawLine(card, 'intro', 80, content.intro);
  drawLine(card, 'name', 160, content.headline);
  drawCoverArc(
    card,
    covers,
    { x: CARD_SIZE.width / 2, y: 432 },
    LIGHT_COLORS[content.frameColor],
  );
  content.drawBody(card);
  drawFooter(card, content);
}
