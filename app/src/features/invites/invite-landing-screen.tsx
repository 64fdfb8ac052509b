import { parseInviteCode } from '@book-lovers/core/members/invite-code';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../shell/routes';
import { useSessionState } from '../session/session-provider';
import { InvalidInvite } from './invalid-invite';
import { MemberInvite } from './member-invite';
import { VisitorInvite } from './visitor-invite';

export function InviteLandingScreen({
  route,
}: ScreenProps<'InviteLanding'>): ReactNode {
  const { session } = useSessionState();
  const inviteCode = parseInviteCode(route.params.code);
  if (!inviteCode) {
    return <InvalidInvite />;
  }
  return session ? (
    <MemberInvite inviteCode={inviteCode} />
  ) : (
    <VisitorInvite inviteCode={inviteCode} />
  );
}
