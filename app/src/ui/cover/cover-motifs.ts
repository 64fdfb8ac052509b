import type { CoverPalette } from './cover-palettes';
import {
  createArch,
  createCircle,
  createDiamond,
  createLeaf,
  createRectangle,
  createStar,
  createTriangle,
  repeatShape,
} from './svg-shapes';

/** Filled paths in paint order, below y = 90 of the 100 × 150 cover. */
export type CoverMotif = readonly (readonly [
  color: keyof CoverPalette,
  path: string,
])[];

function createWave(y: number, startX: number): string {
  return `M${startX} ${y}${'q12.5 10 25 0'.repeat(5)}V150H${startX}z`;
}

function createPine(x: number, y: number): string {
  return repeatShape([0, 1, 2], (tier) =>
    createTriangle(x, y + tier * 8, 14 + tier * 5, 15 + tier * 2),
  );
}

function createHouse(x: number, y: number): string {
  return `M${x} ${y}l10 11V150h-20V${y + 11}z`;
}

function createBird(x: number, y: number): string {
  return `M${x} ${y}q-4 -6 -10 -4q6 1 10 7q4 -6 10 -7q-6 -2 -10 4z`;
}

function createSprig(x: number, y: number): string {
  const leaves = repeatShape([8, 19, 30, 41], (dy) =>
    repeatShape([-52, 52], (degrees) => createLeaf(x, y + dy, 16, degrees)),
  );
  return (
    createRectangle(x - 0.6, y - 1, 1.2, 50) + createLeaf(x, y, 14, 0) + leaves
  );
}

const SUNRISE: CoverMotif = [
  [
    'shade',
    repeatShape([-80, -60, -40, -20, 0, 20, 40, 60, 80], (degrees) =>
      createLeaf(51, 134, 43, degrees, 0.13),
    ),
  ],
  ['accent', createArch(51, 134, 19)],
  ['shade', createRectangle(0, 134, 100, 16)],
  ['ink', 'M35 137h32v1.4h-32zM41 141h20v1.4h-20zM46 145h10v1.4h-10z'],
];

const WAVES: CoverMotif = [
  ['ink', createCircle(70, 106, 11)],
  ['shade', createWave(108, -4)],
  ['accent', createWave(120, -16)],
  ['cloth', createWave(129, -4)],
  ['shade', createWave(138, -16)],
];

const MOUNTAINS: CoverMotif = [
  ['accent', createCircle(72, 110, 14)],
  ['shade', createTriangle(36, 96, 96, 54) + createTriangle(82, 118, 64, 32)],
  ['ink', 'M36 96l12.4 14l-7 -3l-4.4 6l-5 -6l-8.4 3z'],
  ['accent', 'M0 141q26 -9 52 0t48 -1V150H0z'],
];

const ARCADE: CoverMotif = [
  ['shade', repeatShape([22, 51, 80], (x) => createArch(x, 110, 13, 40))],
  ['cloth', repeatShape([22, 80], (x) => createArch(x, 111, 8, 39))],
  ['accent', createArch(51, 111, 8, 39)],
  ['ink', repeatShape([22, 80], (x) => createStar(x, 115, 4.5))],
];

const NIGHT: CoverMotif = [
  ['accent', 'M52 95a17 17 0 1 0 15 25a14.5 14.5 0 0 1 -15 -25z'],
  ['shade', 'M0 134q22 -10 48 2q28 -14 52 -6V150H0z'],
  [
    'ink',
    createStar(65, 104, 5) + createStar(20, 108, 4) + createStar(84, 116, 3),
  ],
];

const SPRIGS: CoverMotif = [
  ['shade', createSprig(21, 120) + createSprig(81, 120)],
  ['accent', createSprig(51, 107)],
  ['ink', repeatShape([34, 68], (x) => createCircle(x, 104, 1.6))],
];

const HARLEQUIN: CoverMotif = [
  [
    'shade',
    repeatShape([11, 31, 51, 71, 91], (x) =>
      repeatShape([108, 136], (y) => createDiamond(x, y, 10, 14)),
    ),
  ],
  [
    'accent',
    repeatShape([1, 21, 41, 61, 81, 101], (x) => createDiamond(x, 122, 10, 14)),
  ],
  ['ink', repeatShape([11, 31, 51, 71, 91], (x) => createCircle(x, 122, 1.8))],
];

const SCALLOPS: CoverMotif = [110, 123.5, 137, 150.5].flatMap((y, rowIndex) => {
  const centers = rowIndex % 2 === 0 ? [-3, 24, 51, 78, 105] : [10, 37, 64, 91];
  const createRow = (radius: number): string =>
    repeatShape(centers, (x) => createCircle(x, y, radius));
  return [
    ['shade', createRow(14)],
    ['cloth', createRow(10)],
    ['accent', createRow(6.5)],
  ] as const;
});

const FOREST: CoverMotif = [
  ['ink', createCircle(70, 101, 5)],
  ['shade', repeatShape([6, 28, 74, 96], (x) => createPine(x, 109))],
  ['accent', createPine(51, 100) + createRectangle(49.5, 134, 3, 10)],
  ['shade', createRectangle(0, 143, 100, 7)],
];

const TOWN: CoverMotif = [
  ['shade', createHouse(10, 116) + createHouse(31, 103) + createHouse(73, 110)],
  ['accent', createHouse(52, 96) + createHouse(94, 120)],
  [
    'cloth',
    repeatShape([48, 56], (x) =>
      repeatShape([113, 124], (y) => createArch(x, y, 2, 4)),
    ) + createArch(52, 140, 3.5, 10),
  ],
  ['ink', createArch(31, 120, 2.2, 5) + createArch(73, 128, 2.2, 5)],
];

const RAINBOW: CoverMotif = [
  ['shade', createArch(51, 138, 42, 12)],
  ['accent', createArch(51, 138, 33, 12)],
  ['cloth', createArch(51, 138, 24, 12)],
  ['shade', createArch(51, 138, 17, 12)],
  ['ink', createArch(51, 138, 8, 12)],
];

const FLOWER: CoverMotif = [
  [
    'shade',
    repeatShape([0, 1, 2, 3, 4, 5, 6, 7], (index) =>
      repeatShape([-1, 103], (x) => createLeaf(x, 118, 22, index * 45)),
    ) + createCircle(51, 118, 20),
  ],
  [
    'accent',
    repeatShape([0, 1, 2, 3, 4, 5, 6, 7], (index) =>
      createLeaf(51, 118, 25, index * 45),
    ),
  ],
  ['ink', createCircle(51, 118, 4.5)],
];

const SAILBOAT: CoverMotif = [
  ['ink', 'M50 94q-5 20 -19 33h19z'],
  ['accent', 'M53 100q13 10 16 27h-16zM29 130h45l-8 10h-30z'],
  ['shade', createWave(134, -11)],
];

const BIRDS: CoverMotif = [
  ['accent', createCircle(36, 126, 18)],
  ['shade', 'M0 128q24 2 46 8q26 -16 54 -12V150H0z'],
  ['ink', createBird(60, 100) + createBird(78, 112)],
];

export const COVER_MOTIFS: readonly [CoverMotif, ...CoverMotif[]] = [
  SUNRISE,
  WAVES,
  MOUNTAINS,
  ARCADE,
  NIGHT,
  SPRIGS,
  HARLEQUIN,
  SCALLOPS,
  FOREST,
  TOWN,
  RAINBOW,
  FLOWER,
  SAILBOAT,
  BIRDS,
];
