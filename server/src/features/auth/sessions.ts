import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInDay } from 'date-fns/constants';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/database';
import { withPreparedStatements } from '../../platform/database/prepared-statements';
import { signToken, verifyToken } from './session-tokens';

const SESSION_LIFETIME_MS = 365 * millisecondsInDay;

/** A trigger publishes the id of each deleted `session` row on this channel. */
export const SESSION_ENDED_CHANNEL = 'session_ended';

export interface Session {
  sessionId: string;
  memberId: string;
  displayName: string | null;
  isAdmin: boolean;
}

/** Inserts a session row and returns the JWT that names it. */
export async function createSession(
  context: ServerContext,
  memberId: string,
  expiresAt = addMilliseconds(context.clock.now(), SESSION_LIFETIME_MS),
): Promise<string> {
  const session = await context.database
    .insertInto('session')
    .values({ member_id: memberId, expires_at: expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();

  return signToken(context, { sessionId: session.id, memberId, expiresAt });
}

/** Returns undefined unless `token` is valid and its member is not suspended. */
export async function findSession(
  context: ServerContext,
  token: string | null,
): Promise<Session | undefined> {
  const claims = await verifyToken(context, token);
  if (!claims) {
    return undefined;
  }
  return withPreparedStatements(context.database)
    .selectFrom('session')
    .innerJoin('member', 'member.id', 'session.member_id')
    .select([
      'session.id as sessionId',
      'member.id as memberId',
      'member.display_name as displayName',
      'member.is_admin as isAdmin',
    ])
    .where('session.id', '=', claims.sessionId)
    .where('member.suspended_at', 'is', null)
    .executeTakeFirst();
}

export async function deleteSession(
  { database }: ServerContext,
  sessionId: string,
): Promise<void> {
  await database.deleteFrom('session').where('id', '=', sessionId).execute();
}

export async function deleteMemberSessions(
  { database }: ServerContext,
  memberId: string,
  { keptSessionId = null }: { keptSessionId?: string | null } = {},
): Promise<void> {
  await database
    .deleteFrom('session')
    .where('member_id', '=', memberId)
    .where('id', 'is distinct from', keptSessionId)
    .execute();
}

/**
 * Keeps the ids of the member's sessions, so that each device can be told to
 * erase its data. A missing member row is not proof of a deletion: the database
 * may be in the middle of a restore.
 */
export async function recordDeletedAccountSessions(
  database: Database,
  memberId: string,
): Promise<void> {
  await database
    .insertInto('deleted_account_session')
    .columns(['id', 'expires_at'])
    .expression(
      database
        .selectFrom('session')
        .select(['id', 'expires_at'])
        .where('member_id', '=', memberId),
    )
    .execute();
}

export async function isTokenOfDeletedAccount(
  context: ServerContext,
  token: string | null,
): Promise<boolean> {
  const claims = await verifyToken(context, token);
  if (!claims) {
    return false;
  }
  const session = await context.database
    .selectFrom('deleted_account_session')
    .select('id')
    .where('id', '=', claims.sessionId)
    .executeTakeFirst();
  return session !== undefined;
}

/** Suspension deletes the session rows, so this goes by the token's subject. */
export async function isTokenOfSuspendedAccount(
  context: ServerContext,
  token: string | null,
): Promise<boolean> {
  const claims = await verifyToken(context, token);
  if (!claims) {
    return false;
  }
  const member = await context.database
    .selectFrom('member')
    .select('id')
    .where('id', '=', claims.memberId)
    .where('suspended_at', 'is not', null)
    .executeTakeFirst();
  return member !== undefined;
}
