import {
  AndroidHaptics,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { useCallback, useState } from 'react';
import { Platform } from 'react-native';
import {
  useAnimatedReaction,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const THROTTLE_INTERVAL_MS = 60;

/** Android's view feedback needs no vibration permission. Browsers have no tick. */
function playHapticTick(): void {
  if (Platform.OS === 'ios') {
    void selectionAsync();
  } else if (Platform.OS === 'android') {
    void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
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
