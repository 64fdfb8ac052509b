import { useQuery } from '@tanstack/react-query';
import { useTRPC } from '../connection/trpc';
import { useIsInForeground } from '../connection/use-is-in-foreground';

const POLL_INTERVAL_MS = 60_000;

export function useHasUnseenActivity(): boolean {
  const isInForeground = useIsInForeground();
  const { data: hasUnseenActivity = false } = useQuery(
    useTRPC().activity.hasUnseenActivity.queryOptions(undefined, {
      refetchInterval: isInForeground && POLL_INTERVAL_MS,
    }),
  );
  return hasUnseenActivity;
}
