import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Requests the camera on mount, and checks again after a visit to the system settings. */
export function useCameraAccess(): 'pending' | 'granted' | 'denied' {
  const [permission, , refreshPermission] = useCameraPermissions({
    request: true,
  });
  const isDenied = permission?.granted === false;

  useEffect(() => {
    if (!isDenied) {
      return;
    }
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        refreshPermission().catch(() => {
          // A browser without the Permissions API rejects; the denial stands.
        });
      }
    });
    return () => subscription.remove();
  }, [isDenied, refreshPermission]);

  if (!permission) {
    return 'pending';
  }
  return isDenied ? 'denied' : 'granted';
}
