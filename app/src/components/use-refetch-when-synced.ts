import { useIsFocused } from '@react-navigation/native';
import type { RefetchOptions } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePendingChangeCount } from '../state/wheel/use-wheel';

/** For a query that depends on the member's wheel: refetches on focus and after a sync. */
export function useRefetchWhenSynced(
  refetch: (options: RefetchOptions) => unknown,
): void {
  const isFocused = useIsFocused();
  const isWheelSynced = usePendingChangeCount() === 0;
  useEffect(() => {
    if (isFocused && isWheelSynced) {
      refetch({ cancelRefetch: false });
    }
  }, [isFocused, isWheelSynced, refetch]);
}
