import type { ActivityPage } from '@book-lovers/core/activity/activity-line';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState, type ReactNode } from 'react';
import { OfflineNotice } from '../../../components/offline-notice';
import { PagedList } from '../../../components/paged-list';
import type { ScreenProps } from '../../../shell/routes';
import { useTRPC } from '../../../state/connection/trpc';
import { useRefetchOnFocus } from '../../../state/connection/use-refetch-on-focus';
import { Button } from '../../../ui/controls/button';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Screen } from '../../../ui/layout/screen';
import { ActivityRow } from './activity-row';

/** Clears the People tab's dot once `firstPage` is on screen. */
function useMarkSeen(firstPage: ActivityPage | undefined): void {
  const trpc = useTRPC();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const { mutate: markSeen } = useMutation(
    trpc.activity.markActivitySeen.mutationOptions({
      onSuccess: () =>
        queryClient.invalidateQueries(
          trpc.activity.hasUnseenActivity.queryFilter(),
        ),
    }),
  );
  const seenAt = firstPage?.items[0]?.occurredAt;

  useEffect(() => {
    if (isFocused && seenAt) {
      markSeen({ seenAt });
    }
  }, [isFocused, seenAt, markSeen]);
}

export function ActivityScreen({
  navigation,
}: ScreenProps<'Activity'>): ReactNode {
  const query = useInfiniteQuery(
    useTRPC().activity.listActivity.infiniteQueryOptions(
      {},
      // A cached page would have the previous visit's `seenAt`.
      { getNextPageParam: (page) => page.nextCursor, gcTime: 0 },
    ),
  );
  useRefetchOnFocus(query.refetch);
  const firstPage = query.data?.pages[0];
  useMarkSeen(firstPage);

  // Lines stay marked as new during this visit, although a refetch finds them seen.
  const [initialSeenAt, setInitialSeenAt] = useState<string | null>();
  if (firstPage && initialSeenAt === undefined) {
    setInitialSeenAt(firstPage.seenAt);
  }

  return (
    <Screen title="Activity">
      {query.data && <OfflineNotice />}
      <PagedList
        query={query}
        getKey={(line) => line.key}
        renderItem={(line) => (
          <ActivityRow
            line={line}
            isNew={!initialSeenAt || line.occurredAt > initialSeenAt}
          />
        )}
        emptyState={
          <EmptyState
            icon={Bell}
            title="All quiet"
            message="You'll see it here when someone starts the book you're reading or loves one you love, and what your friends read."
          >
            <Button
              label="Find friends"
              onPress={() => navigation.navigate('Following')}
            />
            <Button
              label="Invite a friend"
              variant="plain"
              onPress={() => navigation.navigate('InviteFriends')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
