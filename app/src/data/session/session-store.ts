import type { CurrentMember } from '@book-lovers/core/members/current-member';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  Devices,
  KeyValueStorage,
  SecretStorage,
} from '../../devices/devices';
import { createPrefixedStorage } from '../../devices/prefixed-storage';

const SESSION_KEY = 'session';

/** Requires only what every version of the app has stored. */
const storedSessionSchema = z.object({
  token: z.string(),
  member: z.looseObject({ id: z.string() }),
});

/** Fills the fields that an older version did not store, until the server answers. */
const MEMBER_DEFAULTS: Omit<CurrentMember, 'id'> = {
  email: '',
  displayName: null,
  bio: '',
  inviteCode: '',
  inviteLink: '',
  digest: { isEnabled: false, frequency: 'weekly' },
  allowsNewConversations: true,
  showsRatings: true,
  isDiscoverable: true,
  // Agreeing needs the server, so the wheel must open offline without it.
  hasAcceptedTerms: true,
  isAdmin: false,
};

interface StoredSession {
  token: string;
  member: CurrentMember;
}

export type SessionEndReason =
  'signedOut' | 'expired' | 'suspended' | 'deleted';

export interface SessionState {
  session: StoredSession | null;
  /** True from choosing a first name until the app restarts. */
  isNewMember: boolean;
  /** Why the previous session ended. Null after a sign-in or a restart. */
  endReason: SessionEndReason | null;
}

export interface SessionStore {
  state: StoreApi<SessionState>;
  startSession: (session: StoredSession) => Promise<void>;
  /** Replaces the offline copy of the signed-in member. */
  updateMember: (member: CurrentMember) => Promise<void>;
  /** Handles a 401. Unsent changes stay until the same member signs in again. */
  expireSession: (token: string, reason?: SessionEndReason) => Promise<void>;
  /** Signs out, and deletes everything that the device stores for the member. */
  endSession: (
    token: string,
    memberId: string,
    endReason: SessionEndReason,
  ) => Promise<void>;
  createMemberStorage: (memberId: string) => KeyValueStorage;
}

/** An unreadable value, as after a restore from backup, means signed out. */
async function readStoredSession(
  secrets: SecretStorage,
): Promise<StoredSession | null> {
  try {
    const json = await secrets.getSecret(SESSION_KEY);
    if (!json) {
      return null;
    }
    const { token, member } = storedSessionSchema.parse(JSON.parse(json));
    return { token, member: { ...MEMBER_DEFAULTS, ...member } };
  } catch {
    return null;
  }
}

export async function openSessionStore({
  secrets,
  storage,
  clearCaches,
}: Pick<
  Devices,
  'secrets' | 'storage' | 'clearCaches'
>): Promise<SessionStore> {
  const restoredSession = await readStoredSession(secrets);
  const state = createStore<SessionState>(() => ({
    session: restoredSession,
    isNewMember: false,
    endReason: null,
  }));
  const signedOutMemberIds = new Set<string>();

  /** Another browser tab may have stored a different session since. */
  async function isTokenStored(token: string): Promise<boolean> {
    return (await readStoredSession(secrets))?.token === token;
  }

  async function startSession(session: StoredSession): Promise<void> {
    await secrets.setSecret(SESSION_KEY, JSON.stringify(session));
    signedOutMemberIds.delete(session.member.id);
    state.setState({ session, isNewMember: false, endReason: null });
  }

  async function updateMember(member: CurrentMember): Promise<void> {
    const { session: previous, isNewMember } = state.getState();
    if (previous?.member.id !== member.id) {
      return;
    }
    const session = { token: previous.token, member };
    const isFirstName =
      previous.member.displayName === null && member.displayName !== null;
    state.setState({ session, isNewMember: isNewMember || isFirstName });

    const isStored = await isTokenStored(session.token);
    if (isStored && state.getState().session === session) {
      await secrets.setSecret(SESSION_KEY, JSON.stringify(session));
    }
  }

  async function expireSession(
    token: string,
    reason: SessionEndReason = 'expired',
  ): Promise<void> {
    const { session, endReason } = state.getState();
    if (session?.token === token) {
      state.setState({
        session: null,
        isNewMember: false,
        endReason: endReason ?? reason,
      });
    }
    if (await isTokenStored(token)) {
      await secrets.deleteSecret(SESSION_KEY);
    }
  }

  function createMemberStorage(memberId: string): KeyValueStorage {
    const memberStorage = createPrefixedStorage(storage, `member/${memberId}/`);
    return {
      ...memberStorage,
      async writeItems(items) {
        // A response that arrives after sign-out must not store data again.
        if (!signedOutMemberIds.has(memberId)) {
          await memberStorage.writeItems(items);
        }
      },
    };
  }

  async function endSession(
    token: string,
    memberId: string,
    endReason: SessionEndReason,
  ): Promise<void> {
    state.setState({ endReason });
    signedOutMemberIds.add(memberId);
    await Promise.all([
      expireSession(token),
      createMemberStorage(memberId).deleteItems(''),
      clearCaches(),
    ]);
  }

  return {
    state,
    startSession,
    updateMember,
    expireSession,
    endSession,
    createMemberStorage,
  };
}
