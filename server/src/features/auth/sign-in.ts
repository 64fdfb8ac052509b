import type { CurrentMember } from '@book-lovers/core/members/current-member';
import {
  describeSuspension,
  type CodeVerification,
} from '@book-lovers/core/members/sign-in';
import { TRPCError } from '@trpc/server';
import type { ServerContext } from '../../platform/context';
import type { RequestContext } from '../../platform/http/trpc';
import { createAccount, findAccount } from './accounts';
import { getCurrentMember } from './current-member';
import { connectToInviter, findInviterId } from './invites';
import { mailCode, redeemCode } from './mailed-codes';
import { attemptReviewerCode, findReviewerCode } from './reviewer-codes';
import { createSession } from './sessions';
import { attemptStoredCode, deleteCodes } from './stored-codes';

interface SignInResult {
  token: string;
  member: CurrentMember;
}

/** Members' addresses and unknown ones behave alike. A reviewer needs no mail. */
export async function requestSignInCode(
  context: RequestContext,
  email: string,
): Promise<void> {
  if (!(await findReviewerCode(context, email))) {
    await mailCode(context, {
      email,
      subject: email,
      codeName: 'sign-in code',
    });
  }
}

/** Returns the id of the existing or new member for `email`. */
async function resolveMemberId(
  context: ServerContext,
  { email, inviteCode }: CodeVerification,
  { isInviteRequired }: { isInviteRequired: boolean },
): Promise<string> {
  const account = await findAccount(context, email);
  if (account?.suspendedAt) {
    throw new TRPCError({
      code: 'FORBIDDEN',
      message: describeSuspension(context.config.contactEmail),
    });
  }
  if (account) {
    return account.id;
  }

  const inviterId = inviteCode
    ? await findInviterId(context, inviteCode)
    : null;
  if (isInviteRequired && !inviterId) {
    throw new TRPCError({
      code: 'PRECONDITION_FAILED',
      message: 'To join, you need a current invite from a member.',
    });
  }
  const memberId = await createAccount(context, { email, inviterId });
  await connectToInviter(context, memberId);
  return memberId;
}

/** Exchanges a code for a session. The first sign-in creates the account. */
export async function verifySignInCode(
  requestContext: RequestContext,
  verification: CodeVerification,
): Promise<SignInResult> {
  const { email, code } = verification;
  const reviewerCode = await findReviewerCode(requestContext, email);
  const attemptCode = reviewerCode ? attemptReviewerCode : attemptStoredCode;

  return redeemCode(requestContext, {
    email,
    attemptCode: (context) => attemptCode(context, email, code),
    async onCorrect(context) {
      const memberId = await resolveMemberId(context, verification, {
        isInviteRequired:
          context.config.signUpMode === 'invite' && !reviewerCode,
      });
      await deleteCodes(context, email);
      return {
        token: await createSession(context, memberId, reviewerCode?.expiresAt),
        member: await getCurrentMember(context, memberId),
      };
    },
  });
}
