import { AppState } from 'react-native';

/** Calls `listener` when the app becomes active. Returns the unsubscribe function. */
export function addForegroundListener(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}
