import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

type CameraAccess = 'pending' | 'granted' | 'denied';

/** Requests the camera on mount, and checks again after a visit to the system settings. */
export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>('pending');

  useEffect(() => {
    void toAccess(Camera.requestCameraPermissionsAsync()).then(setAccess);
  }, []);

  useEffect(() => {
    if (access !== 'denied') {
      return;
    }
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void toAccess(Camera.getCameraPermissionsAsync()).then(setAccess);
      }
    });
    return () => subscription.remove();
  }, [access]);

  return access;
}

/** A browser without the Permissions API rejects, which counts as a denial. */
function toAccess(
  permission: Promise<{ granted: boolean }>,
): Promise<CameraAccess> {
  return permission.then(
    ({ granted }) => (granted ? 'granted' : 'denied'),
    () => 'denied',
  );
}
