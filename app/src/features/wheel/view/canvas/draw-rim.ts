import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkPicture,
} from '@shopify/react-native-skia';
import { COVER_PALETTES } from '../../../../ui/cover/cover-palettes';
import type { Colors } from '../../../../ui/theme';
import {
  getAngleAtOffset,
  getBookPose,
  getLayoutAtPosition,
  MAX_SPINE_OFFSET,
  SPINE_SIZE,
  type BookPose,
  type RimLayout,
} from '../geometry/rim-geometry';
import {
  FACE_RADIUS,
  RIM_RADIUS,
  type Point,
} from '../geometry/stage-geometry';
import type { RimRange } from '../wheel-contents';
import { SPINE_IMAGE_MARGIN } from './spine-image';
import type { Spine } from './use-spines';

const FALLBACK_COLORS = COVER_PALETTES.map((palette) => palette.cloth);
const GOLD_FRAME_WIDTH = 1.3;
const MARK_RADIUS = 3.2;
/** Keeps the two rows of studs from overlapping at the bottom. */
const MAX_STUD_ANGLE = 172;
const PICTURE_BOUNDS = { x: -300, y: -300, width: 600, height: 600 };
const STUD_Y = -(FACE_RADIUS + RIM_RADIUS) / 2;

/** What a frame needs besides the position. Its size is independent of the library's. */
export interface RimScene {
  layout: RimLayout;
  range: RimRange;
  /** The rim indexes whose covers are mounted as views. */
  mountedRange: RimRange;
  spines: Record<number, Spine>;
  colors: Colors;
}

interface Painter {
  canvas: SkCanvas;
  paint: SkPaint;
}

function drawBlock(
  { canvas, paint }: Painter,
  color: string,
  left: number,
  width: number,
  height: number,
): void {
  'worklet';
  const rect = { x: left, y: -RIM_RADIUS - height, width, height };
  paint.setColor(Skia.Color(color));
  canvas.drawRRect({ rect, rx: 1.6, ry: 1.6 }, paint);
}

function drawSpineImage(
  canvas: SkCanvas,
  image: SkImage,
  pose: BookPose,
): void {
  'worklet';
  const width =
    pose.spineWidth * (1 + (2 * SPINE_IMAGE_MARGIN) / SPINE_SIZE.width);
  const height = pose.height + 2 * SPINE_IMAGE_MARGIN;
  canvas.save();
  canvas.translate(-pose.coverWidth / 2, -RIM_RADIUS - pose.height / 2);
  // Keeps the titles upright on the right side of the wheel.
  canvas.rotate(pose.angle > 0 ? 180 : 0, 0, 0);
  canvas.drawImageRectOptions(
    image,
    { x: 0, y: 0, width: image.width(), height: image.height() },
    { x: -width / 2, y: -height / 2, width, height },
    FilterMode.Linear,
    MipmapMode.Linear,
    null,
  );
  canvas.restore();
}

/** A disc with a border, which separates it from the spine and the ring. */
function drawDot(
  { canvas, paint }: Painter,
  center: Point,
  radius: number,
  color: string,
  borderColor: string,
): void {
  'worklet';
  paint.setColor(Skia.Color(borderColor));
  canvas.drawCircle(center.x, center.y, radius * 1.35, paint);
  paint.setColor(Skia.Color(color));
  canvas.drawCircle(center.x, center.y, radius, paint);
}

function drawSpine(
  painter: Painter,
  spine: Spine,
  pose: BookPose,
  colors: Colors,
): void {
  'worklet';
  const left = -(pose.coverWidth + pose.spineWidth) / 2;
  const turnFraction = pose.spineWidth / SPINE_SIZE.width;
  if (spine.isInFive) {
    const frame = GOLD_FRAME_WIDTH * turnFraction;
    const width = pose.spineWidth + 2 * frame;
    drawBlock(
      painter,
      colors.gold,
      left - frame,
      width,
      pose.height + 2 * frame,
    );
  }
  if (spine.image) {
    drawSpineImage(painter.canvas, spine.image, pose);
  }
  const x = left + pose.spineWidth / 2;
  const radius = MARK_RADIUS * turnFraction;
  if (spine.isInFive) {
    drawDot(painter, { x, y: STUD_Y }, radius, colors.gold, colors.surface);
  }
  if (spine.isShared) {
    const y = -RIM_RADIUS - pose.height;
    drawDot(painter, { x, y }, radius, colors.pile, colors.surface);
  }
}

/** A solid rectangle replaces a spine or a cover that React has not supplied yet. */
function drawBook(
  painter: Painter,
  scene: RimScene,
  rimIndex: number,
  position: number,
): void {
  'worklet';
  const spine = scene.spines[rimIndex];
  const pose = getBookPose(
    scene.layout,
    rimIndex - position,
    spine?.heightRatio ?? 1,
  );
  const width = pose.coverWidth + pose.spineWidth;
  const isCoverMissing =
    pose.coverWidth > 0 &&
    (rimIndex < scene.mountedRange.min || rimIndex > scene.mountedRange.max);

  painter.canvas.save();
  painter.canvas.rotate(pose.angle, 0, 0);
  if (!spine?.image || isCoverMissing) {
    const fallbackColor =
      FALLBACK_COLORS[Math.abs(rimIndex) % FALLBACK_COLORS.length];
    const color = spine?.clothColor ?? fallbackColor ?? scene.colors.shelf;
    drawBlock(painter, color, -width / 2, width, pose.height);
  }
  if (spine && pose.spineWidth > 0) {
    drawSpine(painter, spine, pose, scene.colors);
  }
  painter.canvas.restore();
}

/** One stud on the ring for each index, so that the ring is seen to turn. */
function drawStud(
  { canvas, paint }: Painter,
  color: string,
  angle: number,
): void {
  'worklet';
  canvas.save();
  canvas.rotate(angle, 0, 0);
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(0.75);
  canvas.drawCircle(0, STUD_Y, 1.1, paint);
  canvas.restore();
}

/** Records one frame of the rim's moving parts, in stage units. */
export function recordRimPicture(scene: RimScene, position: number): SkPicture {
  'worklet';
  const { range } = scene;
  const layout = getLayoutAtPosition(scene.layout, position);
  const posedScene = { ...scene, layout };
  const recorder = Skia.PictureRecorder();

  const painter = {
    canvas: recorder.beginRecording(PICTURE_BOUNDS),
    paint: Skia.Paint(),
  };

  const firstIndex = Math.floor(position) - MAX_SPINE_OFFSET;
  const lastIndex = Math.ceil(position) + MAX_SPINE_OFFSET;
  for (let rimIndex = firstIndex; rimIndex <= lastIndex; rimIndex += 1) {
    const angle = getAngleAtOffset(layout, rimIndex - position);
    if (Math.abs(angle) < MAX_STUD_ANGLE) {
      drawStud(painter, scene.colors.surface, angle);
    }
    const isInRange = rimIndex >= range.min && rimIndex <= range.max;
    const isNowSlot = layout.hasNowSlot && rimIndex === 0;
    if (layout.hasSpines && isInRange && !isNowSlot) {
      drawBook(painter, posedScene, rimIndex, position);
    }
  }

  const picture = recorder.finishRecordingAsPicture();
  // CanvasKit has no finalizer for these two.
  painter.paint.dispose();
  recorder.dispose();
  return picture;
}
