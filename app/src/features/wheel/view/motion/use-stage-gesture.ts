import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  applyOverscroll,
  getDragDelta,
  getDragVelocity,
} from '../geometry/motion-geometry';
import { findSpineOffset, type RimLayout } from '../geometry/rim-geometry';
import { toStagePoint } from '../geometry/stage-geometry';
import type { RimRange } from '../wheel-contents';
import type { WheelMotion } from './use-wheel-motion';

const MIN_DRAG_DISTANCE = 6;

interface StageGestureOptions {
  motion: WheelMotion;
  layout: RimLayout;
  range: RimRange;
  scale: number;
}

interface StageGesture {
  gesture: ComposedGesture;
  isDragging: SharedValue<boolean>;
}

/** Drag and fling anywhere on the stage, and tap a spine to bring it to the top. */
export function useStageGesture({
  motion,
  layout,
  range,
  scale,
}: StageGestureOptions): StageGesture {
  const isDragging = useSharedValue(false);
  const previousPoint = useSharedValue({ x: 0, y: 0 });
  const unboundedPosition = useSharedValue(0);

  const gesture = useMemo(() => {
    const { position, releaseWheel, turnToIndex } = motion;

    const pan = Gesture.Pan()
      .minDistance(MIN_DRAG_DISTANCE)
      .maxPointers(1)
      .onBegin((event) => {
        previousPoint.set(toStagePoint(event, scale));
      })
      .onStart(() => {
        cancelAnimation(position);
        unboundedPosition.set(position.get());
        isDragging.set(true);
      })
      .onUpdate((event) => {
        const point = toStagePoint(event, scale);
        const delta = getDragDelta(layout, previousPoint.get(), point);
        previousPoint.set(point);
        unboundedPosition.set(unboundedPosition.get() + delta);
        position.set(applyOverscroll(unboundedPosition.get(), range));
      })
      .onEnd(({ velocityX, velocityY }) => {
        const velocity = { x: velocityX / scale, y: velocityY / scale };
        releaseWheel(getDragVelocity(layout, previousPoint.get(), velocity));
        // A browser clicks the dragged cover right after the mouse is released.
        requestAnimationFrame(() => isDragging.set(false));
      });

    const tap = Gesture.Tap()
      .onTouchesDown(({ changedTouches: [touch] }, stateManager) => {
        // Failing early leaves taps on the covers to their own buttons.
        if (
          !touch ||
          findSpineOffset(layout, toStagePoint(touch, scale)) === null
        ) {
          stateManager.fail();
        } else {
          // A finger on the spines stops a fling.
          releaseWheel(0);
        }
      })
      .onEnd((event) => {
        const offset = findSpineOffset(layout, toStagePoint(event, scale));
        const rimIndex = Math.round(position.get() + (offset ?? 0));
        if (rimIndex >= range.min && rimIndex <= range.max) {
          scheduleOnRN(turnToIndex, rimIndex);
        }
      });

    return Gesture.Race(pan, tap);
  }, [
    isDragging,
    layout,
    motion,
    previousPoint,
    range,
    scale,
    unboundedPosition,
  ]);

  return { gesture, isDragging };
}
