import { timingSafeEqual } from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@book-lovers/core/members/sign-in';
import { addMinutes } from 'date-fns/addMinutes';
import type { ServerContext } from '../../platform/context';
import { computeHmac } from '../../platform/hmac';
import type { RequestContext } from '../../platform/http/trpc';
import { generateRandomCode } from './random-code';
import { MAX_FAILURES_PER_CODE } from './sign-in-limits';

// A code's `subject` is what it proves. For a sign-in, that is the address.

/** 'missing' covers a code that was used, was pruned or was never sent. */
export type CodeStatus =
  'correct' | 'incorrect' | 'expired' | 'exhausted' | 'missing';

export function generateCode(): string {
  return generateRandomCode('0123456789', SIGN_IN_CODE_LENGTH);
}

export function hashSubject(
  { config }: ServerContext,
  subject: string,
): string {
  return computeHmac(config.secret, 'sign-in-email', subject);
}

export function hashCode(
  { config }: ServerContext,
  subject: string,
  code: string,
): string {
  return computeHmac(config.secret, 'sign-in-code', `${subject}:${code}`);
}

export function areHashesEqual(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(first), Buffer.from(second));
}

function hashNetwork({ config, clientIp }: RequestContext): string {
  return computeHmac(config.secret, 'sign-in-network', clientIp);
}

/** Replaces only the same network's code, so a stranger's request cancels none. */
export async function storeCode(
  context: RequestContext,
  subject: string,
  code: string,
): Promise<void> {
  const columns = {
    code_hmac: hashCode(context, subject, code),
    attempt_count: 0,
    expires_at: addMinutes(context.clock.now(), SIGN_IN_CODE_LIFETIME_MINUTES),
  };
  await context.database
    .insertInto('sign_in_code')
    .values({
      email_hmac: hashSubject(context, subject),
      network_hmac: hashNetwork(context),
      ...columns,
    })
    .onConflict((conflict) =>
      conflict.columns(['email_hmac', 'network_hmac']).doUpdateSet(columns),
    )
    .execute();
}

/**
 * Compares `code` with this network's code and with the latest one, because a
 * phone can change networks while its member reads the mail. In a transaction,
 * the row locks serialize concurrent attempts for `subject`.
 */
export async function attemptStoredCode(
  context: RequestContext,
  subject: string,
  code: string,
): Promise<CodeStatus> {
  const { database, clock } = context;
  const subjectHmac = hashSubject(context, subject);
  const rows = await database
    .selectFrom('sign_in_code')
    .select(['network_hmac', 'code_hmac', 'attempt_count', 'expires_at'])
    .where('email_hmac', '=', subjectHmac)
    .orderBy('expires_at', 'desc')
    .forUpdate()
    .execute();
  if (rows.length === 0) {
    return 'missing';
  }

  const networkHmac = hashNetwork(context);
  const liveRows = rows
    .filter((row, index) => index === 0 || row.network_hmac === networkHmac)
    .filter((row) => row.expires_at > clock.now());
  const candidates = liveRows.filter(
    (row) => row.attempt_count < MAX_FAILURES_PER_CODE,
  );
  if (candidates.length === 0) {
    return liveRows.length === 0 ? 'expired' : 'exhausted';
  }

  const codeHmac = hashCode(context, subject, code);
  if (candidates.some((row) => areHashesEqual(row.code_hmac, codeHmac))) {
    return 'correct';
  }
  await database
    .updateTable('sign_in_code')
    .set((eb) => ({ attempt_count: eb('attempt_count', '+', 1) }))
    .where('email_hmac', '=', subjectHmac)
    .where(
      'network_hmac',
      'in',
      candidates.map((row) => row.network_hmac),
    )
    .execute();
  return 'incorrect';
}

export async function deleteCodes(
  context: ServerContext,
  subject: string,
): Promise<void> {
  await context.database
    .deleteFrom('sign_in_code')
    .where('email_hmac', '=', hashSubject(context, subject))
    .execute();
}
