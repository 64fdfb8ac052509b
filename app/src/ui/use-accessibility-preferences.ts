import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface AccessibilityPreferences {
  isMotionReduced: boolean;
  isScreenReaderEnabled: boolean;
}

export function useAccessibilityPreferences(): AccessibilityPreferences {
  const isMotionReduced = useReducedMotion();
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);

  useEffect(() => {
    // A browser cannot detect one, and React Native for Web always reports true.
    if (Platform.OS === 'web') {
      return;
    }
    void AccessibilityInfo.isScreenReaderEnabled().then(
      setIsScreenReaderEnabled,
    );
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      setIsScreenReaderEnabled,
    );
    return () => subscription.remove();
  }, []);

  return { isMotionReduced, isScreenReaderEnabled };
}
