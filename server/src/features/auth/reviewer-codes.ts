import { addDays } from 'date-fns/addDays';
import type { ServerContext } from '../../platform/context';
import { findAccount } from './accounts';
import { deleteMemberSessions } from './sessions';
import {
  areHashesEqual,
  generateCode,
  hashCode,
  hashSubject,
  type CodeStatus,
} from './stored-codes';

const LIFETIME_DAYS = 30;

/** Lets a store's reviewer sign in as `email` repeatedly, without its mailbox. */
export async function issueReviewerCode(
  context: ServerContext,
  email: string,
): Promise<{ code: string; expiresAt: Date }> {
  await revokeReviewerCode(context, email);
  const code = generateCode();
  const expiresAt = addDays(context.clock.now(), LIFETIME_DAYS);
  await context.database
    .insertInto('reviewer_code')
    .values({
      email_hmac: hashSubject(context, email),
      code_hmac: hashCode(context, email, code),
      expires_at: expiresAt,
    })
    .execute();
  return { code, expiresAt };
}

/** Also ends the account's sessions. Returns false if there was no code. */
export async function revokeReviewerCode(
  context: ServerContext,
  email: string,
): Promise<boolean> {
  const { numDeletedRows } = await context.database
    .deleteFrom('reviewer_code')
    .where('email_hmac', '=', hashSubject(context, email))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) {
    return false;
  }
  const account = await findAccount(context, email);
  if (account) {
    await deleteMemberSessions(context, account.id);
  }
  return true;
}

/** Finds and locks the live code of `email`. An admin's address never has one. */
export async function findReviewerCode(
  context: ServerContext,
  email: string,
): Promise<{ codeHmac: string; expiresAt: Date } | undefined> {
  const reviewerCode = await context.database
    .selectFrom('reviewer_code')
    .select(['code_hmac as codeHmac', 'expires_at as expiresAt'])
    .where('email_hmac', '=', hashSubject(context, email))
    .where('expires_at', '>', context.clock.now())
    .forUpdate()
    .executeTakeFirst();
  const isAdmin = reviewerCode && (await findAccount(context, email))?.isAdmin;
  return isAdmin ? undefined : reviewerCode;
}

export async function attemptReviewerCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<CodeStatus> {
  const reviewerCode = await findReviewerCode(context, email);
  if (!reviewerCode) {
    return 'missing';
  }
  return areHashesEqual(reviewerCode.codeHmac, hashCode(context, email, code))
    ? 'correct'
    : 'incorrect';
}
