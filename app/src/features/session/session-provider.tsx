import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import type { KeyValueStorage } from '../../devices/devices';
import { useDevices } from '../../devices/devices-context';
import { createPrefixedStorage } from '../../devices/prefixed-storage';
import { useRequiredContext } from '../../ui/use-required-context';
import { ApiProvider } from '../connection/api-provider';

const SESSION_KEY = 'session';

export interface Session {
  token: string;
  memberId: string;
  /** False until the member has chosen a display name. */
  isNamed: boolean;
}

interface SessionState {
  session: Session | null;
  /** True from choosing a name until the app restarts. */
  isNewMember: boolean;
  saveSession: (session: Session) => Promise<void>;
}

const SessionContext = createContext<SessionState | null>(null);

/** Restores the stored session and provides an API client that uses it. */
export function SessionProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { secrets } = useDevices();
  const [session, setSession] = useState<Session | null>();

  useEffect(() => {
    void secrets
      .getSecret(SESSION_KEY)
      .then((json) => setSession(json ? (JSON.parse(json) as Session) : null));
  }, [secrets]);

  const expireSession = useCallback(() => {
    setSession(null);
    void secrets.deleteSecret(SESSION_KEY);
  }, [secrets]);

  if (session === undefined) {
    return null;
  }
  async function saveSession(newSession: Session): Promise<void> {
    await secrets.setSecret(SESSION_KEY, JSON.stringify(newSession));
    setSession(newSession);
  }
  return (
    <SessionContext value={{ session, isNewMember: false, saveSession }}>
      <ApiProvider
        key={session?.memberId}
        token={session?.token ?? null}
        onUnauthorized={expireSession}
      >
        {children}
      </ApiProvider>
    </SessionContext>
  );
}

export function useSessionState(): SessionState {
  return useRequiredContext(SessionContext);
}

/** For components that are mounted only while a member is signed in. */
export function useSession(): Session {
  const { session } = useSessionState();
  if (!session) {
    throw new Error('useSession was called while signed out.');
  }
  return session;
}

/** The signed-in member's storage. Sign-out deletes all of it. */
export function useMemberStorage(): KeyValueStorage {
  const { storage } = useDevices();
  const { memberId } = useSession();
  return useMemo(
    () => createPrefixedStorage(storage, `member/${memberId}/`),
    [storage, memberId],
  );
}
