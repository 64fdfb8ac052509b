import { fitText, LINE_HEIGHT_RATIO } from '../../../ui/cover/fit-text';
import { FONTS, LIGHT_COLORS, type ColorName } from '../../../ui/theme';
import { drawText, type CardCanvas } from './card-text';

/** In pixels. 4:5 is the tallest shape that social feeds show uncropped. */
export const CARD_SIZE = { width: 1080, height: 1350 } as const;
export const CARD_MARGIN = 64;
export const QR_SIZE = 206;
/** Over half, so that shrunken text never has room for a second line. */
const MIN_FONT_SCALE = 0.6;

interface CardColumn {
  x: number;
  width: number;
  align: 'left' | 'center';
}

const CENTER_COLUMN: CardColumn = {
  x: CARD_SIZE.width / 2,
  width: CARD_SIZE.width - 2 * CARD_MARGIN,
  align: 'center',
};
const FOOTER_COLUMN: CardColumn = {
  x: CARD_MARGIN,
  width: CARD_SIZE.width - QR_SIZE - 2.5 * CARD_MARGIN,
  align: 'left',
};

interface LineStyle {
  column: CardColumn;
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
export function drawLine(
  card: CardCanvas,
  styleName: keyof typeof LINE_STYLES,
  centerY: number,
  text: string,
  column: CardColumn = LINE_STYLES[styleName].column,
): void {
  const { font, size, color } = LINE_STYLES[styleName];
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
