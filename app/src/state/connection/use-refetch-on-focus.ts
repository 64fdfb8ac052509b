import { useFocusEffect } from '@react-navigation/native';
import type { RefetchOptions } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Screens stay mounted behind others, so mounting alone does not refresh them. */
export function useRefetchOnFocus(
  refetch: (options: RefetchOptions) => unknown,
): void {
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
}
