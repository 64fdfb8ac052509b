import { useCallback, useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playHapticTick } from '../../../../devices/haptics';

const THROTTLE_INTERVAL_MS = 60;

/**
 * The rim index at the top of the wheel, as React state. Updates are throttled,
 * so a fast fling causes neither a render nor a haptic tick on every frame.
 */
export function useFocusIndex(
  position: SharedValue<number>,
  initialIndex: number,
): number {
  const [focusIndex, setFocusIndex] = useState(initialIndex);
  const publishedIndex = useSharedValue(initialIndex);
  const isThrottled = useSharedValue(false);

  const publishIndex = useCallback(
    (index: number) => {
      setFocusIndex(index);
      playHapticTick();
      setTimeout(() => isThrottled.set(false), THROTTLE_INTERVAL_MS);
    },
    [isThrottled],
  );

  useAnimatedReaction(
    () => (isThrottled.get() ? null : Math.round(position.get())),
    (index) => {
      if (index !== null && index !== publishedIndex.get()) {
        publishedIndex.set(index);
        isThrottled.set(true);
        scheduleOnRN(publishIndex, index);
      }
    },
  );

  return focusIndex;
}
