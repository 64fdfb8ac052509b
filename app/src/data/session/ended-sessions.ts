import { z } from 'zod';
import type { KeyValueStorage } from '../../devices/devices';
import type { ApiClient } from '../api/api-client';

const KEY_PREFIX = 'ended-session/';

const claimsSchema = z.object({ jti: z.string() });

function readSessionId(token: string): string {
  const payload = token.split('.')[1] ?? '';
  const base64 = payload.replace(/-/g, '+').replace(/_/g, '/');
  return claimsSchema.parse(JSON.parse(atob(base64))).jti;
}

/** Stores only the session's id, which can end the session but not use it. */
export async function recordEndedSession(
  storage: KeyValueStorage,
  token: string,
): Promise<void> {
  const sessionId = readSessionId(token);
  await storage.writeItems([[KEY_PREFIX + sessionId, sessionId]]);
}

/** Tells the server of each sign-out. After a failure, the rest stay recorded. */
export async function revokeEndedSessions(
  storage: KeyValueStorage,
  api: ApiClient,
): Promise<void> {
  for (const [key, sessionId] of await storage.listItems(KEY_PREFIX)) {
    await api.auth.revokeSession.mutate({ sessionId });
    await storage.writeItems([[key, null]]);
  }
}
