import { timingSafeEqual } from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@book-lovers/core/members/sign-in';
import { addMinutes } from 'date-fns/addMinutes';
import type { ServerContext } from '../../platform/context';
import { computeHmac } from '../../platform/hmac';
import { generateRandomCode } from './random-code';
import { MAX_ATTEMPTS_PER_CODE } from './sign-in-limits';

/** 'expired' also covers a missing, used or exhausted code. */
type CodeStatus = 'correct' | 'incorrect' | 'expired';

function hashEmail({ config }: ServerContext, email: string): string {
  return computeHmac(config.secret, 'sign-in-email', email);
}

function hashCode(
  { config }: ServerContext,
  email: string,
  code: string,
): string {
  return computeHmac(config.secret, 'sign-in-code', `${email}:${code}`);
}

/** Returns a new code for `email`, which replaces any earlier one. */
export async function issueSignInCode(
  context: ServerContext,
  email: string,
): Promise<string> {
  const code = generateRandomCode('0123456789', SIGN_IN_CODE_LENGTH);
  const columns = {
    code_hmac: hashCode(context, email, code),
    attempt_count: 0,
    expires_at: addMinutes(context.clock.now(), SIGN_IN_CODE_LIFETIME_MINUTES),
  };
  await context.database
    .insertInto('sign_in_code')
    .values({ email_hmac: hashEmail(context, email), ...columns })
    .onConflict((conflict) =>
      conflict.column('email_hmac').doUpdateSet(columns),
    )
    .execute();
  return code;
}

/**
 * Counts one attempt and compares `code`. In a transaction, the row lock
 * serializes concurrent attempts for `email`.
 */
export async function attemptSignInCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<CodeStatus> {
  const storedCode = await context.database
    .updateTable('sign_in_code')
    .set((eb) => ({ attempt_count: eb('attempt_count', '+', 1) }))
    .where('email_hmac', '=', hashEmail(context, email))
    .where('expires_at', '>', context.clock.now())
    .where('attempt_count', '<', MAX_ATTEMPTS_PER_CODE)
    .returning('code_hmac')
    .executeTakeFirst();
  if (!storedCode) {
    return 'expired';
  }
  const isMatch = timingSafeEqual(
    Buffer.from(storedCode.code_hmac),
    Buffer.from(hashCode(context, email, code)),
  );
  return isMatch ? 'correct' : 'incorrect';
}

export async function deleteSignInCode(
  context: ServerContext,
  email: string,
): Promise<void> {
  await context.database
    .deleteFrom('sign_in_code')
    .where('email_hmac', '=', hashEmail(context, email))
    .execute();
}
