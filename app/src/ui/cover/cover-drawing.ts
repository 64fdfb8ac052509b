import {
  getCoverDesign,
  shortenTitle,
  type CoverDesign,
  type CoverSubject,
} from './cover-design';
import { CENTER_X, type TextSlot } from './cover-layouts';
import { EMBLEM_SIZE } from './emblems/emblem';
import { fitText, type FittedText } from './fit-text';

/** A filled path, scaled and then moved to (`x`, `y`). */
export interface CoverShape {
  path: string;
  color: string;
  opacity?: number;
  placement?: { x: number; y: number; scale: number };
}

export interface CoverText extends FittedText {
  centerX: number;
  centerY: number;
  color: string;
}

/** What to paint, in order and in `COVER_SIZE` units. Views and Skia both render it. */
interface CoverDrawing {
  shapes: CoverShape[];
  texts: CoverText[];
}

const BOARD_PATH = 'M0 0h100v150H0z';
/** An edge that parts a pale cover from the page, and the shadow and highlight of the spine. */
const HINGE_SHAPES: CoverShape[] = [
  {
    path: 'M0 0h100v150H0zM0.7 0.7v148.6h98.6V0.7z',
    color: 'black',
    opacity: 0.16,
  },
  { path: 'M0 0h1.6v150H0zM4.2 0h1.3v150H4.2z', color: 'black', opacity: 0.2 },
  {
    path: 'M1.6 0h1.4v150H1.6zM5.5 0h0.9v150H5.5z',
    color: 'white',
    opacity: 0.13,
  },
];
const NUMBER_TAB_PATH = 'M86 0h14v15H90q-4 0 -4 -4z';
const NUMBER_TAB_BORDER_PATH = 'M85 0h15v16H90q-5 0 -5 -5z';
const NUMBER_BOX = { width: 12, height: 14, maxFontSize: 11, minFontSize: 5 };
const TITLE_SIZES = { maxFontSize: 20, minFontSize: 7.5 };
const AUTHOR_SIZES = { maxFontSize: 6.6, minFontSize: 4.8 };

function listDesignShapes({
  palette,
  layout,
  emblemPath,
}: CoverDesign): CoverShape[] {
  return [
    { path: BOARD_PATH, color: palette.cloth },
    ...layout.shapes.map(([color, path]) => ({ path, color: palette[color] })),
    ...layout.emblems.map(({ centerX, centerY, size, color }) => ({
      path: emblemPath,
      color: palette[color],
      placement: {
        x: centerX - size / 2,
        y: centerY - size / 2,
        scale: size / EMBLEM_SIZE,
      },
    })),
    ...HINGE_SHAPES,
  ];
}

export function createCoverDrawing(
  book: CoverSubject,
  { hasAuthor }: { hasAuthor: boolean },
): CoverDrawing {
  const design = getCoverDesign(book);
  const { palette, layout } = design;

  function layOutText(
    text: string,
    slot: TextSlot,
    sizes: typeof TITLE_SIZES,
  ): CoverText {
    return {
      ...fitText(text, { ...slot, ...sizes }),
      centerX: CENTER_X,
      centerY: slot.centerY,
      color: palette[slot.color],
    };
  }

  const shapes = listDesignShapes(design);
  const texts = [
    layOutText(shortenTitle(book.title), layout.title, TITLE_SIZES),
  ];
  if (hasAuthor) {
    const author = (book.authors[0] ?? '').toUpperCase();
    texts.push(layOutText(author, layout.author, AUTHOR_SIZES));
  }
  if (typeof book.seriesNumber === 'number') {
    shapes.push(
      { path: NUMBER_TAB_BORDER_PATH, color: palette.cloth },
      { path: NUMBER_TAB_PATH, color: palette.ink },
    );
    texts.push({
      ...fitText(String(book.seriesNumber), NUMBER_BOX),
      centerX: 93,
      centerY: 7.2,
      color: palette.cloth,
    });
  }
  return { shapes, texts };
}
