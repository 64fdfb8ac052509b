import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { addForegroundListener } from '../../devices/foreground-listener';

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
    return addForegroundListener(() => {
      refreshPermission().catch(() => {
        // A browser without the Permissions API rejects; the denial stands.
      });
    });
  }, [isDenied, refreshPermission]);

  if (!permission) {
    return 'pending';
  }
  return isDenied ? 'denied' : 'granted';
}
