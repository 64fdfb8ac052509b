import {
  REFUSAL_MESSAGES,
  type RefusalCode,
} from '@book-lovers/core/wheel/refusals';
import { TRPCError } from '@trpc/server';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../platform/database/database';
import { createUnauthorizedError } from '../auth/procedures';

/** A transaction that holds the lock on one member's wheel. */
export interface WheelScope {
  transaction: DatabaseTransaction;
  memberId: string;
  now: Date;
}

/** A scope that has raised the wheel's version, and so may write entries. */
export interface WheelWrite extends WheelScope {
  version: number;
}

/**
 * Serializes access to one wheel until the transaction ends. To avoid
 * deadlocks, call it before `resolveBooks`.
 */
export async function lockWheel(
  transaction: DatabaseTransaction,
  memberId: string,
): Promise<void> {
  await transaction
    .selectFrom('member')
    .select('id')
    .where('id', '=', memberId)
    // FOR UPDATE would also block every insert that references the member.
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createUnauthorizedError);
}

/** The update of a member's row that every wheel write makes. */
export const VERSION_INCREMENT = {
  wheel_version: sql<number>`wheel_version + 1`,
  wheel_xid: sql<string>`pg_current_xact_id()`,
};

export async function beginWheelWrite(
  transaction: DatabaseTransaction,
  memberId: string,
  now: Date,
): Promise<WheelWrite> {
  const member = await transaction
    .updateTable('member')
    .set(VERSION_INCREMENT)
    .where('id', '=', memberId)
    .returning('wheel_version')
    .executeTakeFirstOrThrow(createUnauthorizedError);
  return { transaction, memberId, version: member.wheel_version, now };
}

/** For a write that a procedure makes directly, and that so has no receipt. */
export function createRefusalError(code: RefusalCode): TRPCError {
  return new TRPCError({
    code: 'BAD_REQUEST',
    message: REFUSAL_MESSAGES[code],
  });
}
