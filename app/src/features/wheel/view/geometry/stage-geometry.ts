/**
 * Lengths are in stage units, which `scale` converts to points. The origin is
 * the wheel's centre. Angles are in degrees, clockwise from the top.
 */
export const STAGE = { width: 400, height: 494, centerX: 200, centerY: 294 };

export const FIVE_RING_RADIUS = 100;
export const FACE_RADIUS = 130;
/** The outer edge of the ring, on which the books stand. */
export const RIM_RADIUS = 138;
/** The outer edge of the panel behind the spines. */
export const PANEL_RADIUS = 194;

export interface Point {
  x: number;
  y: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };

export interface Size {
  width: number;
  height: number;
}

interface AbsoluteFrame extends Size {
  position: 'absolute';
  left: number;
  top: number;
}

export function getStageScale(available: Size): number {
  return Math.min(
    available.width / STAGE.width,
    available.height / STAGE.height,
  );
}

export function getPolarPoint(angle: number, radius: number): Point {
  'worklet';
  const radians = (angle * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** Returns an angle from -180 to 180. */
export function getPointAngle({ x, y }: Point): number {
  'worklet';
  return (Math.atan2(x, -y) * 180) / Math.PI;
}

/** Converts a touch in the stage view to stage units. */
export function toStagePoint(touch: Point, scale: number): Point {
  'worklet';
  return {
    x: touch.x / scale - STAGE.centerX,
    y: touch.y / scale - STAGE.centerY,
  };
}

/** The style of a view of `size` points, centred on the stage point `center`. */
export function getCenteredFrame(
  center: Point,
  size: Size,
  scale: number,
): AbsoluteFrame {
  return {
    position: 'absolute',
    left: (STAGE.centerX + center.x) * scale - size.width / 2,
    top: (STAGE.centerY + center.y) * scale - size.height / 2,
    ...size,
  };
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: width * scale, height: height * scale };
}
