import { parseInviteCode } from '@book-lovers/core/members/invite-code';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../shell/routes';
import { LoadingState } from '../../../ui/layout/loading-state';
import { Screen } from '../../../ui/layout/screen';
import { useTRPC } from '../../../state/connection/trpc';
import { useSessionState } from '../../../state/session/session-provider';
import { InvalidInvite } from './invalid-invite';
import { MemberInvite } from './member-invite';
import { VisitorInvite } from './visitor-invite';

export function InviteLandingScreen({
  route,
}: ScreenProps<'InviteLanding'>): ReactNode {
  const { session } = useSessionState();
  const inviteCode = parseInviteCode(route.params.code);
  const check = useQuery(
    useTRPC().auth.checkInvite.queryOptions(
      inviteCode ? { inviteCode } : skipToken,
    ),
  );

  if (check.isLoading) {
    return (
      <Screen title="">
        <LoadingState />
      </Screen>
    );
  }
  // A code that could not be checked proceeds: the server validates it on use.
  if (!inviteCode || check.data?.isValid === false) {
    return <InvalidInvite />;
  }
  return session ? (
    <MemberInvite inviteCode={inviteCode} />
  ) : (
    <VisitorInvite inviteCode={inviteCode} />
  );
}
