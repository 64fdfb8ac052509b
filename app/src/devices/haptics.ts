import {
  AndroidHaptics,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

/** On Android, `selectionAsync` needs the VIBRATE permission, which the app blocks. */
export function playHapticTick(): void {
  if (Platform.OS === 'ios') {
    void selectionAsync();
  } else if (Platform.OS === 'android') {
    void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
  }
}
