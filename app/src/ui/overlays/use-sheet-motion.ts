import { useEffect, useMemo } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { startSheetExit } from './sheet-exit';

const ENTRY_DISTANCE = 160;
const ENTRY_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };
const MIN_DRAG_DISTANCE = 8;
/** A release dismisses if the panel would coast past this part of its height. */
const DISMISS_FRACTION = 0.4;
const COAST_SECONDS = 0.15;

interface SheetMotion {
  offsetY: SharedValue<number>;
  dragGesture: PanGesture;
  measurePanel: (event: LayoutChangeEvent) => void;
}

/** Slides a sheet's panel in, lets it be dragged down, and starts its exit on unmount. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const offsetY = useSharedValue(ENTRY_DISTANCE);
  const panelHeight = useSharedValue(0);

  useEffect(() => {
    offsetY.set(withTiming(0, ENTRY_TIMING));
    return () => startSheetExit(panelHeight.get() - offsetY.get());
  }, [offsetY, panelHeight]);

  const dragGesture = useMemo(() => {
    // The owner may keep the sheet open, as a form with unsaved text does.
    function requestDismissal(): void {
      onDismiss();
      offsetY.set(withTiming(0, ENTRY_TIMING));
    }

    return Gesture.Pan()
      .activeOffsetY(MIN_DRAG_DISTANCE)
      .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
      .onEnd(({ translationY, velocityY }, isCompleted) => {
        const restingY = translationY + velocityY * COAST_SECONDS;
        if (isCompleted && restingY > panelHeight.get() * DISMISS_FRACTION) {
          scheduleOnRN(requestDismissal);
        } else {
          offsetY.set(withTiming(0));
        }
      });
  }, [offsetY, panelHeight, onDismiss]);

  return {
    offsetY,
    dragGesture,
    measurePanel: ({ nativeEvent }) =>
      panelHeight.set(nativeEvent.layout.height),
  };
}
