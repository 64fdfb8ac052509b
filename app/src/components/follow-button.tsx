import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../data/api/api-error';
import { useTRPC, useTRPCClient } from '../state/connection/trpc';
import { Button } from '../ui/controls/button';
import { useShowToast } from '../ui/overlays/toast';

interface FollowButtonProps {
  member: MemberSummary;
}

/** Follows or unfollows a member who is known to accept followers. */
export function FollowToggle({ member }: FollowButtonProps): ReactNode {
  const trpc = useTRPC();
  const { activity } = useTRPCClient();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const followedMembers = useQuery(
    trpc.activity.listFollowedMembers.queryOptions(),
  );
  const input = { memberId: member.id };
  const mutation = useMutation({
    mutationFn: (shouldFollow: boolean) =>
      shouldFollow
        ? activity.followMember.mutate(input)
        : activity.unfollowMember.mutate(input),
    onSuccess(_result, shouldFollow) {
      if (!shouldFollow) {
        showToast({
          key: member.id,
          message: `You no longer follow ${member.displayName}.`,
          action: { label: 'Undo', onPress: () => mutation.mutate(true) },
        });
      }
    },
    onError: (error) => showToast({ message: getErrorMessage(error) }),
    // Also after an error: only the response may have been lost.
    onSettled: () =>
      queryClient.invalidateQueries(
        trpc.activity.listFollowedMembers.queryFilter(),
      ),
  });

  if (!followedMembers.data) {
    return null;
  }
  const isFollowing = followedMembers.data.some(({ id }) => id === member.id);
  const label = isFollowing ? 'Following' : 'Follow';
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${member.displayName}`}
      icon={isFollowing ? Check : undefined}
      variant={isFollowing ? 'plain' : 'secondary'}
      isCompact
      isDisabled={mutation.isPending}
      onPress={() => mutation.mutate(!isFollowing)}
    />
  );
}

/** Renders nothing for the current member, or one who accepts no followers. */
export function FollowButton({ member }: FollowButtonProps): ReactNode {
  const trpc = useTRPC();
  const { data: canFollow } = useQuery(
    trpc.activity.canFollowMember.queryOptions({ memberId: member.id }),
  );
  return canFollow ? <FollowToggle member={member} /> : null;
}
