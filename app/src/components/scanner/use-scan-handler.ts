import { useCallback, useLayoutEffect, useRef } from 'react';

/** How long a code must be out of view before it counts as a new scan. */
const RESCAN_DELAY_MS = 2500;

/**
 * Returns a handler for `onBarcodeScanned`, which fires for every frame. It calls
 * `onScan` once for as long as a code stays in view. The handler is stable,
 * because expo-camera's web scanner keeps the first one that it receives.
 */
export function useScanHandler(
  onScan: (data: string) => void,
  isPaused: boolean,
): (result: { data: string }) => void {
  const latestProps = useRef({ onScan, isPaused });
  const lastScan = useRef({ data: '', seenAtMs: 0 });
  useLayoutEffect(() => {
    latestProps.current = { onScan, isPaused };
  });

  return useCallback(({ data }) => {
    const nowMs = Date.now();
    const isSameCode = data === lastScan.current.data;
    const isRepeat =
      isSameCode && nowMs - lastScan.current.seenAtMs < RESCAN_DELAY_MS;
    const isNewScan = !isRepeat && !latestProps.current.isPaused;
    if (isSameCode || isNewScan) {
      lastScan.current = { data, seenAtMs: nowMs };
    }
    if (isNewScan) {
      latestProps.current.onScan(data);
    }
  }, []);
}
