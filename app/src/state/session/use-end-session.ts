import type { SessionEndReason } from '../../data/session/session-store';
import { useSession, useSessionStore } from './session-provider';

/** Returns a function that signs out and deletes the member's local data. */
export function useEndSession(reason: SessionEndReason): () => Promise<void> {
  const { endSession } = useSessionStore();
  const { token, memberId } = useSession();
  return () => endSession(token, memberId, reason);
}
