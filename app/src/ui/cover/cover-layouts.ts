import type { CoverMotif } from './cover-motifs';
import { COVER_MOTIFS } from './cover-motifs';
import type { CoverPalette } from './cover-palettes';
import { COVER_PATTERNS, createSunburst } from './cover-patterns';
import {
  createArch,
  createCircle,
  createDiamond,
  createRectangle,
} from './svg-shapes';

/** A horizontally centred box. Only `ink` on `cloth`, or the reverse, is legible. */
export interface TextSlot {
  centerY: number;
  width: number;
  height: number;
  color: 'ink' | 'cloth';
}

interface EmblemSlot {
  centerX: number;
  centerY: number;
  size: number;
  color: keyof CoverPalette;
}

/** The arrangement of a 100 × 150 cover. */
export interface CoverLayout {
  shapes: CoverMotif;
  emblems: EmblemSlot[];
  title: TextSlot;
  author: TextSlot;
}

/** The centre of the board, which starts right of the hinge. */
export const CENTER_X = 52;

function placeTitle(
  centerY: number,
  height: number,
  color: TextSlot['color'] = 'ink',
  width = 80,
): TextSlot {
  return { centerY, width, height, color };
}

function placeAuthor(
  centerY: number,
  color: TextSlot['color'] = 'ink',
  width = 66,
): TextSlot {
  return { centerY, width, height: 12, color };
}

function placeEmblem(
  centerY: number,
  size: number,
  color: keyof CoverPalette,
  centerX = CENTER_X,
): EmblemSlot {
  return { centerX, centerY, size, color };
}

const FRAME: CoverLayout = {
  shapes: [
    ['accent', createRectangle(10, 5, 85, 140)],
    ['cloth', createRectangle(11.4, 6.4, 82.2, 137.2)],
  ],
  emblems: [placeEmblem(38, 46, 'accent')],
  title: placeTitle(95, 54, 'ink', 72),
  author: placeAuthor(133),
};

const BANDS: CoverLayout = {
  shapes: [
    ['accent', createRectangle(0, 30, 100, 70)],
    ['ink', createRectangle(0, 33, 100, 64)],
  ],
  emblems: [placeEmblem(125, 36, 'accent')],
  title: placeTitle(65, 56, 'cloth'),
  author: placeAuthor(17),
};

const DISC: CoverLayout = {
  shapes: [
    ['shade', createCircle(CENTER_X, 45, 37)],
    ['accent', createCircle(CENTER_X, 45, 32)],
  ],
  emblems: [placeEmblem(45, 43, 'cloth')],
  title: placeTitle(108, 46),
  author: placeAuthor(140),
};

const ARCH: CoverLayout = {
  shapes: [
    ['accent', createArch(CENTER_X, 112, 35, 38)],
    ['ink', createArch(CENTER_X, 112, 32, 38)],
  ],
  emblems: [placeEmblem(119, 46, 'cloth')],
  title: placeTitle(48, 50),
  author: placeAuthor(13),
};

const POSTER: CoverLayout = {
  shapes: [],
  emblems: [
    placeEmblem(114, 76, 'shade', 58),
    placeEmblem(111, 76, 'accent', 55),
  ],
  title: placeTitle(46, 50),
  author: placeAuthor(12),
};

const SPLIT: CoverLayout = {
  shapes: [['accent', createRectangle(0, 0, 100, 74)]],
  emblems: [placeEmblem(38, 56, 'cloth')],
  title: placeTitle(104, 50),
  author: placeAuthor(139),
};

const DIAGONAL: CoverLayout = {
  shapes: [
    ['accent', 'M0 0h100v76L0 98z'],
    ['ink', 'M0 0h100v72L0 92z'],
  ],
  emblems: [placeEmblem(119, 48, 'accent', 64)],
  title: placeTitle(47, 50, 'cloth'),
  author: placeAuthor(13, 'cloth'),
};

const SUNBURST: CoverLayout = {
  shapes: [
    ['shade', createSunburst(CENTER_X, 44, 48)],
    ['cloth', createCircle(CENTER_X, 44, 26)],
  ],
  emblems: [placeEmblem(44, 40, 'ink')],
  title: placeTitle(111, 42),
  author: placeAuthor(141),
};

const HILL: CoverLayout = {
  shapes: [
    ['shade', 'M0 72q40 -18 100 -4V150H0z'],
    ['ink', 'M0 82q55 -20 100 -2V150H0z'],
  ],
  emblems: [placeEmblem(35, 50, 'accent')],
  title: placeTitle(107, 48, 'cloth'),
  author: placeAuthor(140, 'cloth'),
};

const LOZENGE: CoverLayout = {
  shapes: [
    ['shade', createRectangle(0, 88, 100, 16)],
    ['accent', createDiamond(CENTER_X, 96, 38, 35)],
  ],
  emblems: [placeEmblem(96, 34, 'cloth')],
  title: placeTitle(35, 46, 'ink', 74),
  author: placeAuthor(140),
};

const FRIEZE: CoverLayout = {
  shapes: [
    [
      'shade',
      createRectangle(0, 0, 100, 36) + createRectangle(0, 114, 100, 36),
    ],
  ],
  emblems: [18, 132].flatMap((centerY) =>
    [22, 52, 82].map((centerX) => placeEmblem(centerY, 24, 'ink', centerX)),
  ),
  title: placeTitle(68, 54),
  author: placeAuthor(105),
};

function createLabelLayout(pattern: string): CoverLayout {
  return {
    shapes: [
      ['accent', pattern],
      ['cloth', createRectangle(13, 22, 78, 102)],
      ['ink', createRectangle(15, 24, 74, 98)],
    ],
    emblems: [placeEmblem(40, 22, 'cloth')],
    title: placeTitle(79, 50, 'cloth', 66),
    author: placeAuthor(113, 'cloth'),
  };
}

const LABEL_LAYOUTS = COVER_PATTERNS.map(createLabelLayout);

/** Each group is equally likely, and so is each layout within its group. */
export const EMBLEM_LAYOUT_GROUPS: CoverLayout[][] = [
  ...[
    FRAME,
    BANDS,
    DISC,
    ARCH,
    POSTER,
    SPLIT,
    DIAGONAL,
    SUNBURST,
    HILL,
    LOZENGE,
    FRIEZE,
  ].map((layout) => [layout]),
  LABEL_LAYOUTS.slice(0, 4),
  LABEL_LAYOUTS.slice(4),
];

/** A scene takes the emblem's place. */
export const SCENE_LAYOUTS: CoverLayout[] = COVER_MOTIFS.map((shapes) => ({
  shapes,
  emblems: [],
  title: placeTitle(55, 62),
  author: placeAuthor(15),
}));
