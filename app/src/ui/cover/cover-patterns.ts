import {
  createCircle,
  createDiamond,
  createLeaf,
  createRectangle,
  createStar,
  createTriangle,
  repeatShape,
} from './svg-shapes';

function createRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** Tiles the 100 × 150 cover, with each second row shifted by half a step. */
function tileShape(
  step: number,
  createShape: (x: number, y: number) => string,
): string {
  return repeatShape(createRange(Math.ceil(300 / step) + 1), (row) =>
    repeatShape(createRange(Math.ceil(100 / step) + 1), (column) =>
      createShape(2 + (column + (row % 2) / 2) * step, (row * step) / 2),
    ),
  );
}

/** Paths that fill a whole cover, like patterned paper. */
export const COVER_PATTERNS = [
  tileShape(20, (x, y) => createCircle(x, y, 3.4)),
  tileShape(20, (x, y) => createDiamond(x, y, 6, 9)),
  tileShape(25, (x, y) => createStar(x, y, 8)),
  tileShape(20, (x, y) => createTriangle(x, y, 16, 10)),
  tileShape(25, (x, y) => createLeaf(x, y, 13, -40) + createLeaf(x, y, 13, 40)),
  repeatShape(createRange(8), (index) =>
    createRectangle(index * 13 + 4, 0, 5, 150),
  ),
  repeatShape(
    createRange(11),
    (index) =>
      `M0 ${index * 15 - 6}${'l10 8l10 -8'.repeat(5)}v6${'l-10 8l-10 -8'.repeat(5)}z`,
  ),
];

/** Wedges that radiate from (`x`, `y`) to `radius`. */
export function createSunburst(x: number, y: number, radius: number): string {
  return repeatShape(createRange(20), (index) =>
    createLeaf(x, y, radius, index * 18, 0.1),
  );
}
