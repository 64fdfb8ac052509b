import { REOPEN_THRESHOLD_MS } from '@book-lovers/core/wheel/prompts';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the time of the cold start, or of the last return after a long absence. */
export function useOpenedAt(): Date {
  const [openedAt, setOpenedAt] = useState(() => new Date());

  useEffect(() => {
    let leftAtMs: number | null = null;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') {
        leftAtMs ??= Date.now();
        return;
      }
      if (leftAtMs !== null && Date.now() - leftAtMs >= REOPEN_THRESHOLD_MS) {
        setOpenedAt(new Date());
      }
      leftAtMs = null;
    });
    return () => subscription.remove();
  }, []);

  return openedAt;
}
