import type { RimRange } from '../wheel-contents';
import { clampNumber, interpolateLinear } from './interpolation';
import { getOffsetAtAngle, type RimLayout } from './rim-geometry';
import { getPointAngle, type Point } from './stage-geometry';

/** Near the centre, a small movement sweeps a large angle. */
const MIN_DRAG_RADIUS = 36;
/** Under half a book, so that the rounded position stays within the range. */
const MAX_OVERSCROLL = 0.45;
const VELOCITY_SAMPLE_SECONDS = 0.004;
const MAX_BOOKS_PER_SECOND = 120;
/** A fling travels as far as it would in this time at its release velocity. */
const FLING_PROJECTION_SECONDS = 0.4;
/** The initial slope of a cubic ease-out. */
const EASING_SLOPE = 3;
const MIN_FLING_BOOKS_PER_SECOND = 1.5;
export const SNAP_DURATION_MS = 320;

interface Fling {
  targetIndex: number;
  durationMs: number;
}

/** The change of position that keeps the grabbed book under the finger. */
export function getDragDelta(
  layout: RimLayout,
  from: Point,
  to: Point,
): number {
  'worklet';
  const fromAngle = getPointAngle(from);
  const toAngle = getPointAngle(to);
  const isCrossingBottom = Math.abs(toAngle - fromAngle) >= 180;
  const radius = Math.min(Math.hypot(from.x, from.y), Math.hypot(to.x, to.y));
  if (isCrossingBottom || radius < MIN_DRAG_RADIUS) {
    return 0;
  }
  return (
    getOffsetAtAngle(layout, fromAngle) - getOffsetAtAngle(layout, toAngle)
  );
}

/** Converts `velocity` at `point` from stage units to books per second. */
export function getDragVelocity(
  layout: RimLayout,
  point: Point,
  velocity: Point,
): number {
  'worklet';
  const nextPoint = {
    x: point.x + velocity.x * VELOCITY_SAMPLE_SECONDS,
    y: point.y + velocity.y * VELOCITY_SAMPLE_SECONDS,
  };
  return getDragDelta(layout, point, nextPoint) / VELOCITY_SAMPLE_SECONDS;
}

/** Compresses the part of `position` that lies outside `range`. */
export function applyOverscroll(position: number, range: RimRange): number {
  'worklet';
  const clampedPosition = clampNumber(position, range.min, range.max);
  const excess = position - clampedPosition;
  return clampedPosition + (MAX_OVERSCROLL * excess) / (1 + Math.abs(excess));
}

/**
 * Picks the book on which a release comes to rest, and the duration at which a
 * cubic ease-out starts at the release velocity.
 */
export function planFling(
  position: number,
  booksPerSecond: number,
  range: RimRange,
): Fling {
  'worklet';
  const speed = Math.min(Math.abs(booksPerSecond), MAX_BOOKS_PER_SECOND);
  const isFling = speed >= MIN_FLING_BOOKS_PER_SECOND;
  const travel = isFling
    ? Math.sign(booksPerSecond) * speed * FLING_PROJECTION_SECONDS
    : 0;
  const targetIndex = clampNumber(
    Math.round(position + travel),
    range.min,
    range.max,
  );
  const coastSeconds = isFling
    ? Math.min(
        Math.abs(targetIndex - position) / speed,
        FLING_PROJECTION_SECONDS,
      )
    : 0;
  return {
    targetIndex,
    durationMs: Math.max(
      SNAP_DURATION_MS,
      Math.round(EASING_SLOPE * coastSeconds * 1000),
    ),
  };
}

/** Maps a position to the scrubber's track, from 0 to 1, with index 0 at 0.5. */
export function getScrubberFraction(position: number, range: RimRange): number {
  'worklet';
  const inputs = [Math.min(range.min, -1), 0, Math.max(range.max, 1)];
  return interpolateLinear(position, inputs, [0, 0.5, 1]);
}

export function getScrubberPosition(fraction: number, range: RimRange): number {
  'worklet';
  const position = interpolateLinear(
    fraction,
    [0, 0.5, 1],
    [range.min, 0, range.max],
  );
  return clampNumber(position, range.min, range.max);
}
