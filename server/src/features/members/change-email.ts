import type { CodeConfirmation } from '@book-lovers/core/members/sign-in';
import { TRPCError } from '@trpc/server';
import type { ServerContext } from '../../platform/context';
import { isUniqueViolation } from '../../platform/database/database';
import type { RequestContext } from '../../platform/http/trpc';
import { getCurrentMember } from '../auth/current-member';
import { mailCode, redeemCode } from '../auth/mailed-codes';
import { findReviewerCode } from '../auth/reviewer-codes';
import { attemptStoredCode, deleteCodes } from '../auth/stored-codes';
import { releaseRecipient } from '../digests/recipients';
import {
  queueEmailChangeNotice,
  sendEmailChangeNotices,
} from './email-change-notices';

/** Binds a code to one member and one address, and makes it useless for sign-in. */
function getCodeSubject(memberId: string, newEmail: string): string {
  return `email-change ${memberId} ${newEmail}`;
}

/** A taken address gets a code too: only its owner learns that it is taken. */
export async function requestEmailChange(
  context: RequestContext,
  memberId: string,
  newEmail: string,
): Promise<void> {
  const { email } = await getCurrentMember(context, memberId);
  if (await findReviewerCode(context, email)) {
    throw new TRPCError({
      code: 'FORBIDDEN',
      message: 'A review account keeps its address.',
    });
  }
  if (email === newEmail) {
    throw new TRPCError({
      code: 'BAD_REQUEST',
      message: "That's already your address.",
    });
  }
  await mailCode(context, {
    email: newEmail,
    subject: getCodeSubject(memberId, newEmail),
    codeName: 'code to confirm this address',
  });
}

async function updateEmail(
  { database }: ServerContext,
  memberId: string,
  email: string,
): Promise<void> {
  try {
    await database
      .updateTable('member')
      .set({ email })
      .where('id', '=', memberId)
      .execute();
  } catch (error) {
    if (isUniqueViolation(error, 'member_email_key')) {
      throw new TRPCError({
        code: 'CONFLICT',
        message:
          'That address has its own account. Delete that account first, or use another address.',
      });
    }
    throw error;
  }
}

export async function confirmEmailChange(
  requestContext: RequestContext,
  memberId: string,
  { email: newEmail, code }: CodeConfirmation,
): Promise<void> {
  const { email: oldEmail } = await getCurrentMember(requestContext, memberId);
  const isRetryAfterLostReply = oldEmail === newEmail;
  if (isRetryAfterLostReply) {
    return;
  }

  const subject = getCodeSubject(memberId, newEmail);
  await redeemCode(requestContext, {
    email: newEmail,
    attemptCode: (context) => attemptStoredCode(context, subject, code),
    async onCorrect(context) {
      await deleteCodes(context, subject);
      await deleteCodes(context, oldEmail);
      await updateEmail(context, memberId, newEmail);
      await releaseRecipient(context.database, memberId, { failure_count: 0 });
      await queueEmailChangeNotice(context, memberId, oldEmail);
    },
  });
  await sendEmailChangeNotices(requestContext, { memberId });
}
