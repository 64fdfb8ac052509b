import type { SharedFive } from '@book-lovers/core/wheel/shared-five';
import { Skia } from '@shopify/react-native-skia';
import { shortenTitle } from '../../../../ui/cover/cover-design';
import { fitText, LINE_HEIGHT_RATIO } from '../../../../ui/cover/fit-text';
import { FONTS, LIGHT_COLORS, type ColorName } from '../../../../ui/theme';
import { drawText, type CardCanvas } from './card-text';
import type { CardCover } from './draw-cover';
import { drawCoverArc } from './draw-cover-arc';
import { drawQrCode } from './draw-qr-code';
import { createFill } from './paints';

/** In pixels. 4:5 is the tallest shape that social feeds show uncropped. */
export const CARD_SIZE = { width: 1080, height: 1350 } as const;

const CENTER_X = CARD_SIZE.width / 2;
const MARGIN = 64;
const LIST_CENTER_Y = 872;
const LIST_ROW_HEIGHT = 80;
const FOOTER_TOP = 1100;
const FOOTER_HEIGHT = CARD_SIZE.height - FOOTER_TOP;
const QR_SIZE = 206;
const QR_LEFT = CARD_SIZE.width - MARGIN - QR_SIZE;
/** Over half, so that shrunken text never has room for a second line. */
const MIN_FONT_SCALE = 0.6;

const CENTER_COLUMN = {
  x: CENTER_X,
  width: CARD_SIZE.width - 2 * MARGIN,
  align: 'center',
} as const;
const FOOTER_COLUMN = {
  x: MARGIN,
  width: QR_LEFT - 1.5 * MARGIN,
  align: 'left',
} as const;

interface LineStyle {
  column: typeof CENTER_COLUMN | typeof FOOTER_COLUMN;
  font: keyof typeof FONTS;
  size: number;
  color: ColorName;
}

const LINE_STYLES = {
  intro: {
    column: CENTER_COLUMN,
    font: 'serifItalic',
    size: 36,
    color: 'textMuted',
  },
  name: { column: CENTER_COLUMN, font: 'serifBold', size: 80, color: 'text' },
  title: { column: CENTER_COLUMN, font: 'serifBold', size: 34, color: 'text' },
  author: {
    column: CENTER_COLUMN,
    font: 'serifItalic',
    size: 23,
    color: 'textMuted',
  },
  question: {
    column: FOOTER_COLUMN,
    font: 'serifBold',
    size: 52,
    color: 'surface',
  },
  invitation: {
    column: FOOTER_COLUMN,
    font: 'serifItalic',
    size: 30,
    color: 'border',
  },
  link: { column: FOOTER_COLUMN, font: 'serif', size: 28, color: 'surface' },
} satisfies Record<string, LineStyle>;

/** Shrinks `text`, and then truncates it, to fit one line of its column. */
function drawLine(
  card: CardCanvas,
  styleName: keyof typeof LINE_STYLES,
  centerY: number,
  text: string,
): void {
  const { column, font, size, color } = LINE_STYLES[styleName];
  const fittedText = fitText(text, {
    width: column.width,
    height: size * LINE_HEIGHT_RATIO,
    maxFontSize: size,
    minFontSize: size * MIN_FONT_SCALE,
  });
  drawText(card, fittedText, {
    x: column.x,
    align: column.align,
    centerY,
    fontFamily: FONTS[font],
    color: LIGHT_COLORS[color],
  });
}

function drawBookList(card: CardCanvas, { books }: SharedFive): void {
  books.forEach(({ title, authors }, index) => {
    const rowY =
      LIST_CENTER_Y + (index - (books.length - 1) / 2) * LIST_ROW_HEIGHT;
    drawLine(card, 'title', rowY - 16, shortenTitle(title));
    drawLine(card, 'author', rowY + 18, authors.join(', '));
  });
}

function drawFooter(card: CardCanvas, { inviteLink }: SharedFive): void {
  const bounds = Skia.XYWHRect(0, FOOTER_TOP, CARD_SIZE.width, FOOTER_HEIGHT);
  card.canvas.drawRect(bounds, createFill(LIGHT_COLORS.text));
  drawLine(card, 'question', FOOTER_TOP + 70, 'What are your five?');
  drawLine(
    card,
    'invitation',
    FOOTER_TOP + 132,
    'Join me on Book Lovers Social',
  );
  drawLine(card, 'link', FOOTER_TOP + 186, inviteLink);
  drawQrCode(card.canvas, inviteLink, {
    x: QR_LEFT,
    y: FOOTER_TOP + (FOOTER_HEIGHT - QR_SIZE) / 2,
    size: QR_SIZE,
  });
}

export function drawCard(
  card: CardCanvas,
  five: SharedFive,
  covers: CardCover[],
): void {
  card.canvas.clear(Skia.Color(LIGHT_COLORS.background));
  drawLine(card, 'intro', 80, 'Books that say something about');
  drawLine(card, 'name', 160, five.displayName);
  drawCoverArc(card, covers, { x: CENTER_X, y: 432 });
  drawBookList(card, five);
  drawFooter(card, five);
}
