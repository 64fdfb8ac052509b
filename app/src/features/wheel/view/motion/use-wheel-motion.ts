import { useEffect, useMemo } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useAccessibilityPreferences } from '../../../../ui/use-accessibility-preferences';
import { clampNumber } from '../geometry/interpolation';
import { planFling, SNAP_DURATION_MS } from '../geometry/motion-geometry';
import type { RimRange } from '../wheel-contents';

/** A longer jump skips to this many books before its target. */
const MAX_ANIMATED_DISTANCE = 10;
const DURATION_PER_BOOK_MS = 40;
const FADE_START_OPACITY = 0.3;
const FADE_TIMING = { duration: 180, reduceMotion: ReduceMotion.Never };

export interface WheelMotion {
  /** The fractional rim index at the top. Every moving part derives from it. */
  position: SharedValue<number>;
  /** Under reduced motion, the stage fades in at its target instead of turning. */
  opacity: SharedValue<number>;
  turnToIndex: (rimIndex: number) => void;
  turnByCount: (bookCount: number) => void;
  /** A worklet that ends a gesture: the wheel coasts, then rests on a book. */
  releaseWheel: (booksPerSecond: number) => void;
}

export function useWheelMotion(
  range: RimRange,
  initialIndex: number,
): WheelMotion {
  const { isMotionReduced } = useAccessibilityPreferences();
  const position = useSharedValue(initialIndex);
  const targetIndex = useSharedValue(initialIndex);
  const opacity = useSharedValue(1);
  const { min, max } = range;

  const motion = useMemo((): WheelMotion => {
    const animateToIndex = (index: number, durationMs: number): void => {
      'worklet';
      targetIndex.set(index);
      if (!isMotionReduced) {
        const easing = Easing.out(Easing.cubic);
        position.set(withTiming(index, { duration: durationMs, easing }));
      } else if (position.get() !== index) {
        position.set(index);
        opacity.set(FADE_START_OPACITY);
        opacity.set(withTiming(1, FADE_TIMING));
      }
    };
    const turnToIndex = (rimIndex: number): void => {
      'worklet';
      const index = clampNumber(rimIndex, min, max);
      const distance = clampNumber(
        index - position.get(),
        -MAX_ANIMATED_DISTANCE,
        MAX_ANIMATED_DISTANCE,
      );
      position.set(index - distance);
      animateToIndex(
        index,
        SNAP_DURATION_MS + Math.abs(distance) * DURATION_PER_BOOK_MS,
      );
    };
    const turnByCount = (bookCount: number): void => {
      'worklet';
      turnToIndex(targetIndex.get() + bookCount);
    };
    const releaseWheel = (booksPerSecond: number): void => {
      'worklet';
      const fling = planFling(position.get(), booksPerSecond, { min, max });
      animateToIndex(fling.targetIndex, fling.durationMs);
    };
    return {
      position,
      opacity,
      turnToIndex: (rimIndex) => scheduleOnUI(turnToIndex, rimIndex),
      turnByCount: (bookCount) => scheduleOnUI(turnByCount, bookCount),
      releaseWheel,
    };
  }, [isMotionReduced, max, min, opacity, position, targetIndex]);

  // Brings the position back within the range when the rim shrinks.
  useEffect(() => motion.turnByCount(0), [motion]);

  return motion;
}
