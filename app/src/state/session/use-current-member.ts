import type { CurrentMember } from '@book-lovers/core/members/current-member';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useTRPC } from '../connection/trpc';
import { useRefetchOnFocus } from '../connection/use-refetch-on-focus';
import { useSessionStore } from './session-provider';

type NamedMember = CurrentMember & { displayName: string };

function isNamed(member: CurrentMember | undefined): member is NamedMember {
  return typeof member?.displayName === 'string';
}

/** The signed-in member. It is read from the device, so it works offline. */
export function useCurrentMember(): NamedMember {
  const { state } = useSessionStore();
  const member = useStore(state, ({ session }) => session?.member);
  if (!isNamed(member)) {
    throw new Error('useCurrentMember was called without a named member.');
  }
  return member;
}

/** Rereads the member whenever the screen gains focus: another device may have changed it. */
export function useRefreshCurrentMember(): {
  /** True once the first request since mounting has succeeded or failed. */
  isRefreshed: boolean;
  refreshMember: () => Promise<unknown>;
} {
  const { isFetchedAfterMount, refetch } = useQuery(
    useTRPC().members.getCurrentMember.queryOptions(),
  );
  useRefetchOnFocus(refetch);
  return { isRefreshed: isFetchedAfterMount, refreshMember: refetch };
}

/** Returns the `onSuccess` of a mutation that responds with the member. */
export function useSetCurrentMember(): (
  member: CurrentMember,
) => Promise<void> {
  const { updateMember } = useSessionStore();
  const queryClient = useQueryClient();
  const queryKey = useTRPC().members.getCurrentMember.queryKey();

  return async (member) => {
    // A refetch in flight would overwrite the member with older values.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, member);
    await updateMember(member);
  };
}
