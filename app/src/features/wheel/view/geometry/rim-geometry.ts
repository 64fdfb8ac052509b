import { interpolateLinear } from './interpolation';
import {
  getPointAngle,
  getPolarPoint,
  PANEL_RADIUS,
  RIM_RADIUS,
  type Point,
} from './stage-geometry';

export const TOP_COVER_SIZE = { width: 88, height: 132 };
export const SPINE_SIZE = { width: 12, height: 52 };
/** Spines pass under the bookend beyond this offset from the top. */
export const MAX_SPINE_OFFSET = 18;
/** The books within this offset have room for a full date beside them. */
export const MAX_FULL_DATE_OFFSET = 2;
/** Below this scale a date stops shrinking with the stage, and needs more room. */
export const MIN_TEXT_SCALE = 0.87;

const MAX_SPARSE_ENTRY_COUNT = 9;
/** How far the outermost cover extends towards the first spine. */
const COVER_EDGE_OFFSET = 0.7;
const PREMOUNTED_COVER_COUNT = 2;
const OUTWARD_SHIFT_RATIO = 0.14;
/** An outer book's date lies along the gap above it, this many degrees from its centre. */
const GAP_DATE_ANGLE = 8.5;
const GAP_DATE_RADIUS = 172;
/** The radius at which that gap would close. */
const GAP_APEX_RADIUS = 115;
/** In points. Nearer to the apex, the gap is too narrow for the smallest text. */
const MIN_APEX_DISTANCE = 46;
const DATE_OFFSETS = [0, 0.5, 1, 1.5, 2];
/** The centre of a full date, which stays clear of the covers and the stage's edge. */
const DATE_PATH = {
  dateXs: [0, 76, 140, 168, 171],
  dateYs: [-283, -262, -218, -181, -150],
};
/**
 * The leading keyframes while the Now slot is at the top. The covers close up to
 * the ribbon, and each is smaller than the current read in the centre.
 */
const NOW_KEYFRAMES = {
  angles: [0, 20, 51],
  coverWidths: [60, 60, 50],
  heights: [90, 90, 75],
  dateXs: [0, 56, 112, 142, 168],
  dateYs: [-252, -248, -234, -206, -177],
};

/** Keyframes by a book's offset from the top. The left side mirrors them. */
export interface RimLayout {
  hasSpines: boolean;
  /** True when rim index 0 holds the Now ribbon instead of a book. */
  hasNowSlot: boolean;
  maxFaceOutOffset: number;
  offsets: number[];
  angles: number[];
  coverWidths: number[];
  spineWidths: number[];
  heights: number[];
  /** By `DATE_OFFSETS`. */
  dateXs: number[];
  dateYs: number[];
}

const DENSE_LAYOUT: RimLayout = {
  ...DATE_PATH,
  hasSpines: true,
  hasNowSlot: false,
  maxFaceOutOffset: 2,
  offsets: [0, 1, 2, 3, 22],
  angles: [0, 33, 57, 71, 181.2],
  coverWidths: [TOP_COVER_SIZE.width, 60, 44, 0, 0],
  spineWidths: [0, 0, 0, SPINE_SIZE.width, SPINE_SIZE.width],
  heights: [
    TOP_COVER_SIZE.height,
    90,
    66,
    SPINE_SIZE.height,
    SPINE_SIZE.height,
  ],
};

const SPARSE_LAYOUT: RimLayout = {
  ...DATE_PATH,
  hasSpines: false,
  hasNowSlot: false,
  maxFaceOutOffset: MAX_SPARSE_ENTRY_COUNT + 1,
  offsets: [0, 1, 2, 3, 10],
  angles: [0, 33, 57, 76, 195],
  coverWidths: [TOP_COVER_SIZE.width, 60, 44, 34, 34],
  spineWidths: [0, 0, 0, 0, 0],
  heights: [TOP_COVER_SIZE.height, 90, 66, 51, 51],
};

/** A book standing on the rim. While it turns, its spine is left of its cover. */
export interface BookPose {
  angle: number;
  coverWidth: number;
  spineWidth: number;
  height: number;
}

export function selectRimLayout(
  rimEntryCount: number,
  hasNowSlot = false,
): RimLayout {
  const isDense = rimEntryCount > MAX_SPARSE_ENTRY_COUNT;
  return { ...(isDense ? DENSE_LAYOUT : SPARSE_LAYOUT), hasNowSlot };
}

/** Blends `layout` into `NOW_KEYFRAMES` as the Now slot nears the top. */
export function getLayoutAtPosition(
  layout: RimLayout,
  position: number,
): RimLayout {
  'worklet';
  const weight = 1 - Math.abs(position);
  if (!layout.hasNowSlot || weight <= 0) {
    return layout;
  }
  const blendKeyframes = (name: keyof typeof NOW_KEYFRAMES): number[] =>
    layout[name].map(
      (value, index) =>
        value + ((NOW_KEYFRAMES[name][index] ?? value) - value) * weight,
    );
  return {
    ...layout,
    angles: blendKeyframes('angles'),
    coverWidths: blendKeyframes('coverWidths'),
    heights: blendKeyframes('heights'),
    dateXs: blendKeyframes('dateXs'),
    dateYs: blendKeyframes('dateYs'),
  };
}

/** Covers are mounted before they turn face out, since renders lag the animation. */
export function getMountRadius(layout: RimLayout): number {
  return layout.maxFaceOutOffset + PREMOUNTED_COVER_COUNT;
}

/** `offset` is a rim index minus the wheel's position. */
export function getAngleAtOffset(layout: RimLayout, offset: number): number {
  'worklet';
  const angle = interpolateLinear(
    Math.abs(offset),
    layout.offsets,
    layout.angles,
  );
  return offset < 0 ? -angle : angle;
}

export function getOffsetAtAngle(layout: RimLayout, angle: number): number {
  'worklet';
  const offset = interpolateLinear(
    Math.abs(angle),
    layout.angles,
    layout.offsets,
  );
  return angle < 0 ? -offset : offset;
}

/** The offset of the spine at `point`, or null where the rim shows no spines. */
export function findSpineOffset(
  layout: RimLayout,
  point: Point,
): number | null {
  'worklet';
  const radius = Math.hypot(point.x, point.y);
  const offset = getOffsetAtAngle(layout, getPointAngle(point));
  const distance = Math.abs(offset);
  const isOnRim = radius >= RIM_RADIUS && radius <= PANEL_RADIUS;
  const isAmongSpines =
    distance > layout.maxFaceOutOffset + COVER_EDGE_OFFSET &&
    distance < MAX_SPINE_OFFSET + 0.5;
  return isOnRim && isAmongSpines ? offset : null;
}

/** `heightRatio` shortens the book as it turns from its cover to its spine. */
export function getBookPose(
  layout: RimLayout,
  offset: number,
  heightRatio: number,
): BookPose {
  'worklet';
  const distance = Math.abs(offset);
  const { offsets } = layout;
  const spineWidth = interpolateLinear(distance, offsets, layout.spineWidths);
  const heightLoss = ((1 - heightRatio) * spineWidth) / SPINE_SIZE.width;
  return {
    angle: getAngleAtOffset(layout, offset),
    coverWidth: interpolateLinear(distance, offsets, layout.coverWidths),
    spineWidth,
    height:
      interpolateLinear(distance, offsets, layout.heights) * (1 - heightLoss),
  };
}

/** The angle of the boundary between the shelf and the pile. */
export function getNowAngle(layout: RimLayout, position: number): number {
  'worklet';
  const nowPosition = layout.hasNowSlot ? 0 : -0.5;
  return getAngleAtOffset(
    getLayoutAtPosition(layout, position),
    nowPosition - position,
  );
}

/** A date fades out halfway between the offsets at which its format changes. */
export function getDatePose(
  layout: RimLayout,
  offset: number,
  scale: number,
): Point & { rotation: number; opacity: number } {
  'worklet';
  const distance = Math.abs(offset);
  const opacity = interpolateLinear(
    distance,
    [0.15, 0.5, 0.85, 2, 2.25, 2.6, 2.9],
    [1, 0, 1, 1, 0, 0, layout.hasSpines ? 0 : 1],
  );
  if (distance > MAX_FULL_DATE_OFFSET + 0.5) {
    const side = Math.sign(offset);
    const angle = getAngleAtOffset(layout, offset) - side * GAP_DATE_ANGLE;
    const radius = Math.max(
      GAP_DATE_RADIUS,
      GAP_APEX_RADIUS + MIN_APEX_DISTANCE / scale,
    );
    const { x, y } = getPolarPoint(angle, radius);
    return { x, y, rotation: angle - side * 90, opacity };
  }
  const spread =
    1 + (Math.max(0, MIN_TEXT_SCALE - scale) * OUTWARD_SHIFT_RATIO) / scale;
  const x = interpolateLinear(distance, DATE_OFFSETS, layout.dateXs) * spread;
  const y = interpolateLinear(distance, DATE_OFFSETS, layout.dateYs);
  return { x: offset < 0 ? -x : x, y, rotation: 0, opacity };
}
