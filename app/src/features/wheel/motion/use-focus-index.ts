import { selectionAsync } from 'expo-haptics';
import { useCallback, useState } from 'react';
import { Platform } from 'react-native';
import {
  useAnimatedReaction,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const THROTTLE_INTERVAL_MS = 60;

function playHapticTick(): void {
  // The browser's equivalent is a long vibration, not a tick.
  if (Platform.OS !== 'web') {
    void selectionAsync();
  }
}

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
