import type { CurrentMember } from '@book-lovers/core/members/current-member';
import type { CodeVerification } from '@book-lovers/core/members/sign-in';
import { normalizeIP } from '@fastify/rate-limit';
import { TRPCError } from '@trpc/server';
import type { ServerContext } from '../../platform/context';
import type { RequestContext } from '../../platform/http/trpc';
import { createAccount, findAccount } from './accounts';
import { getCurrentMember } from './current-member';
import { connectToInviter, findInviterId } from './invites';
import {
  assertWithinRateLimit,
  consumeRateLimit,
} from '../../platform/rate-limits';
import { createSession } from './sessions';
import {
  attemptSignInCode,
  deleteSignInCode,
  issueSignInCode,
} from './sign-in-codes';
import {
  FAILURES_PER_EMAIL,
  MAILS_PER_EMAIL,
  MAILS_PER_IP,
} from './sign-in-limits';
import { buildSignInMail } from './sign-in-mail';

interface SignInResult {
  token: string;
  member: CurrentMember;
}

const CODE_MESSAGES = {
  incorrect: "That code isn't right. Check the latest mail and try again.",
  expired: 'That code has expired. Send a new code and try again.',
};

/** Never reads the member table, so known and unknown addresses behave alike. */
export async function requestSignInCode(
  context: RequestContext,
  email: string,
): Promise<void> {
  await consumeRateLimit(context, MAILS_PER_IP, normalizeIP(context.clientIp));
  await assertWithinRateLimit(context, FAILURES_PER_EMAIL, email);
  await consumeRateLimit(context, MAILS_PER_EMAIL, email);

  const code = await issueSignInCode(context, email);
  try {
    await context.mailer.sendMail(buildSignInMail(email, code));
  } catch (err) {
    context.logger.warn({ err }, 'Sign-in mail failed');
    throw new TRPCError({
      code: 'UNPROCESSABLE_CONTENT',
      message: "We couldn't send the code. Check the address and try again.",
    });
  }
}

/** Returns the id of the existing or new member for `email`, or a refusal. */
async function resolveMemberId(
  context: ServerContext,
  { email, inviteCode }: CodeVerification,
): Promise<string | TRPCError> {
  const { contactEmail, signUpMode } = context.config;
  const account = await findAccount(context, email);
  if (account?.suspendedAt) {
    return new TRPCError({
      code: 'FORBIDDEN',
      message: `This account is suspended. You can write to ${contactEmail}.`,
    });
  }
  if (account) {
    return account.id;
  }

  const inviterId = inviteCode
    ? await findInviterId(context, inviteCode)
    : null;
  if (signUpMode === 'invite' && !inviterId) {
    return new TRPCError({
      code: 'PRECONDITION_FAILED',
      message: 'To join, you need a current invite from a member.',
    });
  }
  const memberId = await createAccount(context, { email, inviterId });
  await connectToInviter(context, memberId);
  return memberId;
}

/** Returns a refusal instead of throwing it, so that the counters commit. */
async function attemptSignIn(
  context: ServerContext,
  verification: CodeVerification,
): Promise<SignInResult | TRPCError> {
  const { email, code } = verification;
  const status = await attemptSignInCode(context, email, code);
  // Checked under the code's row lock, so concurrent guesses cannot exceed it.
  await assertWithinRateLimit(context, FAILURES_PER_EMAIL, email);
  if (status === 'incorrect') {
    await consumeRateLimit(context, FAILURES_PER_EMAIL, email);
  }
  if (status !== 'correct') {
    return new TRPCError({
      code: 'BAD_REQUEST',
      message: CODE_MESSAGES[status],
    });
  }

  const memberId = await resolveMemberId(context, verification);
  if (memberId instanceof TRPCError) {
    return memberId;
  }
  await deleteSignInCode(context, email);
  return {
    token: await createSession(context, memberId),
    member: await getCurrentMember(context, memberId),
  };
}

/** Exchanges a code for a session. The first sign-in creates the account. */
export async function verifySignInCode(
  context: ServerContext,
  verification: CodeVerification,
): Promise<SignInResult> {
  const result = await context.database
    .transaction()
    .execute((database) =>
      attemptSignIn({ ...context, database }, verification),
    );
  if (result instanceof TRPCError) {
    throw result;
  }
  return result;
}
