import { CLOSE_CODES } from '@book-lovers/core/chat/socket-protocol';
import type { Database } from '../../../platform/database/database';
import { matchAny } from '../../../platform/database/expressions';
import type { Connection } from './connection';

export function closeEndedSession({ socket }: Connection): void {
  socket.close(CLOSE_CODES.unauthorized, 'Session ended');
}

/** Closes each of the connections whose session row has been deleted. */
export async function verifySessions(
  database: Database,
  connections: Connection[],
): Promise<void> {
  const sessions = await database
    .selectFrom('session')
    .select('id')
    .where('id', '=', matchAny(connections.map(({ sessionId }) => sessionId)))
    .execute();
  const activeIds = new Set(sessions.map(({ id }) => id));
  connections
    .filter(({ sessionId }) => !activeIds.has(sessionId))
    .forEach(closeEndedSession);
}
