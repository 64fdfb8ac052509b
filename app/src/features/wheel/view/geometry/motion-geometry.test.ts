import { describe, expect, it } from 'vitest';
import {
  applyOverscroll,
  getDragDelta,
  getDragVelocity,
  getScrubberFraction,
  getScrubberPosition,
  planFling,
} from './motion-geometry';
import { selectRimLayout } from './rim-geometry';
import { getPolarPoint } from './stage-geometry';

const LAYOUT = selectRimLayout(1601);
const RANGE = { min: -1200, max: 400 };

function getDelta(fromAngle: number, toAngle: number, radius = 160) {
  return getDragDelta(
    LAYOUT,
    getPolarPoint(fromAngle, radius),
    getPolarPoint(toAngle, radius),
  );
}

describe('getDragDelta', () => {
  it('advances one book when the next cover is dragged to the top', () => {
    expect(getDelta(33, 0)).toBeCloseTo(1);
  });

  it('moves ten books when a spine is dragged past ten others', () => {
    expect(getDelta(71, 129)).toBeCloseTo(-10);
  });

  it('ignores the step across the bottom, where the rim has its two ends', () => {
    expect(getDelta(178, -178)).toBe(0);
  });

  it('ignores movement at the centre', () => {
    expect(getDelta(0, 90, 10)).toBe(0);
  });
});

describe('getDragVelocity', () => {
  it('converts movement along the spines to books per second', () => {
    expect(
      getDragVelocity(LAYOUT, { x: 160, y: 0 }, { x: 0, y: -810 }),
    ).toBeCloseTo(50, 0);
  });

  it('ignores radial movement', () => {
    expect(getDragVelocity(LAYOUT, { x: 160, y: 0 }, { x: 900, y: 0 })).toBe(0);
  });
});

describe('applyOverscroll', () => {
  it('leaves a position within the range unchanged', () => {
    expect(applyOverscroll(12.3, RANGE)).toBe(12.3);
  });

  it('stays within half a book of an end', () => {
    expect(applyOverscroll(9000, RANGE)).toBeCloseTo(400.45);
  });
});

describe('planFling', () => {
  it('snaps a slow release to the nearest book', () => {
    expect(planFling(3.4, 1, RANGE)).toEqual({
      targetIndex: 3,
      durationMs: 320,
    });
  });

  it('carries a fast release for dozens of books', () => {
    expect(planFling(0, -60, RANGE)).toEqual({
      targetIndex: -24,
      durationMs: 1200,
    });
  });

  it('limits the release velocity', () => {
    expect(planFling(0, 5000, RANGE).targetIndex).toBe(48);
  });

  it('stops sooner at the end of the rim', () => {
    expect(planFling(390, 60, RANGE)).toEqual({
      targetIndex: 400,
      durationMs: 500,
    });
  });
});

describe('the scrubber', () => {
  it.each([
    [0, -1200],
    [0.25, -600],
    [0.5, 0],
    [0.75, 200],
    [1, 400],
  ])(
    'maps the fraction %d to the position %d and back',
    (fraction, position) => {
      expect(getScrubberPosition(fraction, RANGE)).toBe(position);
      expect(getScrubberFraction(position, RANGE)).toBe(fraction);
    },
  );

  it('stops at the newest finish when the pile is empty', () => {
    expect(getScrubberPosition(0.9, { min: -30, max: -1 })).toBe(-1);
  });

  it('rests in the middle when the rim has one index', () => {
    expect(getScrubberFraction(0, { min: 0, max: 0 })).toBe(0.5);
  });
});
