import { CLOSE_CODES } from '@book-lovers/core/chat/socket-protocol';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { matchAny } from '../../../platform/database/expressions';
import { toAccessLevel, type AccessLevel } from '../../access/room-access';
import type { Stream } from '../messages/stream';
import type { Connection } from './connection';

export interface SubscriberAccess {
  level: AccessLevel;
  /** The authors in the batch whose messages the subscriber must not get. */
  hiddenAuthorIds: string[];
}

const THREAD_ACCESS: SubscriberAccess = { level: 'full', hiddenAuthorIds: [] };

async function listActiveSessionIds(
  database: Database,
  connections: Connection[],
): Promise<string[]> {
  const sessionIds = connections.map(({ sessionId }) => sessionId);
  const sessions = await database
    .selectFrom('session')
    .select('id')
    .where('id', '=', matchAny(sessionIds))
    .execute();
  return sessions.map(({ id }) => id);
}

export function closeEndedSession({ socket }: Connection): void {
  socket.close(CLOSE_CODES.unauthorized, 'Session ended');
}

/** Closes each of the connections whose session row has been deleted. */
export async function verifySessions(
  database: Database,
  connections: Connection[],
): Promise<void> {
  const activeIds = new Set(await listActiveSessionIds(database, connections));
  connections
    .filter(({ sessionId }) => !activeIds.has(sessionId))
    .forEach(closeEndedSession);
}

/**
 * Checks all of a stream's subscribers in one query. Returns their access by
 * session id, omitting those who have none or whose session has ended.
 */
export async function listSubscriberAccess(
  database: Database,
  stream: Stream,
  {
    connections,
    authorIds,
  }: { connections: Connection[]; authorIds: string[] },
): Promise<Map<string, SubscriberAccess>> {
  if (stream.kind === 'thread') {
    // The stream is derived from the subscriber's own id, so they belong to it.
    const activeIds = await listActiveSessionIds(database, connections);
    return new Map(activeIds.map((id) => [id, THREAD_ACCESS]));
  }

  const sessionIds = connections.map(({ sessionId }) => sessionId);
  const rows = await database
    .selectFrom('session')
    .innerJoin('wheel_entry', 'wheel_entry.member_id', 'session.member_id')
    .select([
      'session.id',
      'state',
      sql<string[] | null>`(
        select json_agg(hidden.member_id)
        from hidden_members(session.member_id) as hidden
        where hidden.member_id = any(${authorIds})
      )`.as('hiddenAuthorIds'),
    ])
    .where('session.id', '=', matchAny(sessionIds))
    .where('book_id', '=', stream.bookId)
    .execute();
  return new Map(
    rows.map(({ id, state, hiddenAuthorIds }) => [
      id,
      { level: toAccessLevel(state), hiddenAuthorIds: hiddenAuthorIds ?? [] },
    ]),
  );
}
