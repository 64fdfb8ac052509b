import { describe, expect, it } from 'vitest';
import {
  findSpineOffset,
  getAngleAtOffset,
  getBookPose,
  getDatePose,
  getLayoutAtPosition,
  getNowAngle,
  getOffsetAtAngle,
  selectRimLayout,
  type BookPose,
} from './rim-geometry';
import {
  getPointAngle,
  getPolarPoint,
  RIM_RADIUS,
  STAGE,
} from './stage-geometry';

const SPARSE = selectRimLayout(9);
const DENSE = selectRimLayout(10);

function listOffsets(maxOffset: number) {
  return Array.from(
    { length: maxOffset * 40 + 1 },
    (_, index) => index / 20 - maxOffset,
  );
}

/** A book is widest, in degrees, at its foot. */
function getHalfAngle({ coverWidth, spineWidth }: BookPose) {
  return (
    (Math.atan((coverWidth + spineWidth) / 2 / RIM_RADIUS) * 180) / Math.PI
  );
}

function listHeadCorners({ angle, coverWidth, spineWidth, height }: BookPose) {
  const head = getPolarPoint(angle, RIM_RADIUS + height);
  return [-90, 90].map((turn) => {
    const { x, y } = getPolarPoint(angle + turn, (coverWidth + spineWidth) / 2);
    return { x: STAGE.centerX + head.x + x, y: STAGE.centerY + head.y + y };
  });
}

describe('getBookPose', () => {
  it.each([
    [0, { angle: 0, coverWidth: 88, spineWidth: 0, height: 132 }],
    [1, { angle: 33, coverWidth: 60, spineWidth: 0, height: 90 }],
    [-2, { angle: -57, coverWidth: 44, spineWidth: 0, height: 66 }],
    [2.5, { angle: 64, coverWidth: 22, spineWidth: 6, height: 59 }],
    [3, { angle: 71, coverWidth: 0, spineWidth: 12, height: 52 }],
  ])('poses the book at offset %d of a dense rim', (offset, expected) => {
    expect(getBookPose(DENSE, offset, 1)).toEqual(expected);
  });

  it('keeps the outer books of a sparse rim face out', () => {
    expect(getBookPose(SPARSE, 3, 1)).toEqual({
      angle: 76,
      coverWidth: 34,
      spineWidth: 0,
      height: 51,
    });
  });

  it('applies the height ratio to spines only', () => {
    expect(getBookPose(DENSE, 2, 0.5).height).toBe(66);
    expect(getBookPose(DENSE, 3, 0.5).height).toBe(26);
  });
});

describe.each([
  { name: 'dense', layout: DENSE, offsets: listOffsets(18) },
  { name: 'sparse', layout: SPARSE, offsets: listOffsets(9) },
])('at every position of a $name rim', ({ layout, offsets }) => {
  it('keeps neighbours apart', () => {
    const overlappingOffsets = offsets.filter((offset) => {
      const left = getBookPose(layout, offset, 1);
      const right = getBookPose(layout, offset + 1, 1);
      return (
        right.angle - left.angle < getHalfAngle(left) + getHalfAngle(right)
      );
    });

    expect(overlappingOffsets).toEqual([]);
  });

  it('keeps every book on the stage', () => {
    const outsideCorners = offsets
      .flatMap((offset) => listHeadCorners(getBookPose(layout, offset, 1)))
      .filter(
        ({ x, y }) => x < 0 || x > STAGE.width || y < 0 || y > STAGE.height,
      );

    expect(outsideCorners).toEqual([]);
  });

  it('recovers an offset from its angle', () => {
    for (const offset of offsets) {
      expect(
        getOffsetAtAngle(layout, getAngleAtOffset(layout, offset)),
      ).toBeCloseTo(offset);
    }
  });
});

describe.each([9, 10])('a rim of %d books with a Now slot', (entryCount) => {
  const layout = selectRimLayout(entryCount, true);
  const poseLists = listOffsets(1).map((position) =>
    [-4, -3, -2, -1, 1, 2, 3, 4].map((rimIndex) =>
      getBookPose(
        getLayoutAtPosition(layout, position),
        rimIndex - position,
        1,
      ),
    ),
  );

  it('rests with the front of the pile beside the ribbon', () => {
    expect(getBookPose(getLayoutAtPosition(layout, 0), 1, 1)).toEqual({
      angle: 20,
      coverWidth: 60,
      spineWidth: 0,
      height: 90,
    });
  });

  it('gives the front of the pile its full size at the top', () => {
    expect(getBookPose(getLayoutAtPosition(layout, 1), 0, 1).coverWidth).toBe(
      88,
    );
  });

  it('keeps neighbours apart while it turns through Now', () => {
    const gaps = poseLists.flatMap((poses) =>
      poses
        .slice(1)
        .map(
          (right, index) =>
            right.angle -
            poses[index].angle -
            getHalfAngle(poses[index]) -
            getHalfAngle(right),
        ),
    );

    expect(Math.min(...gaps)).toBeGreaterThan(0);
  });

  it('keeps every book on the stage while it turns through Now', () => {
    const corners = poseLists.flat().flatMap(listHeadCorners);

    expect(corners.filter(({ x }) => x < 0 || x > STAGE.width)).toEqual([]);
  });
});

describe('getNowAngle', () => {
  it('is at the top while the wheel rests on the Now slot', () => {
    expect(getNowAngle(selectRimLayout(10, true), 0)).toBe(0);
  });

  it('lies between the newest finish and the front of the pile', () => {
    expect(getNowAngle(DENSE, 0)).toBe(-16.5);
  });
});

describe('getDatePose', () => {
  it('shows the dates of face-out books only', () => {
    const opacities = [0, 1, 2, 3].map(
      (offset) => getDatePose(DENSE, offset, 1).opacity,
    );

    expect(opacities).toEqual([1, 1, 1, 0]);
  });

  it('shows the dates of the outer books on a sparse rim', () => {
    expect(getDatePose(SPARSE, 8, 1).opacity).toBe(1);
  });

  it.each([
    [4, 84.5, -5.5],
    [-4, -84.5, 5.5],
  ])(
    'lays the date at offset %d along the gap above its cover',
    (offset, expectedAngle, expectedRotation) => {
      const pose = getDatePose(SPARSE, offset, 1);

      expect(getPointAngle(pose)).toBeCloseTo(expectedAngle);
      expect(pose.rotation).toBeCloseTo(expectedRotation);
    },
  );
});

describe('findSpineOffset', () => {
  it('finds the spine under a point', () => {
    expect(findSpineOffset(DENSE, getPolarPoint(-100, 160))).toBeCloseTo(-8);
  });

  it.each([
    ['a face-out cover', DENSE, getPolarPoint(57, 160)],
    ['the face', DENSE, getPolarPoint(100, 95)],
    ['the bookend', DENSE, getPolarPoint(175, 160)],
    ['a sparse rim', SPARSE, getPolarPoint(100, 160)],
  ])('finds none on %s', (_, layout, point) => {
    expect(findSpineOffset(layout, point)).toBeNull();
  });
});
