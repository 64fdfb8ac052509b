import { useQuery } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { UnauthorizedHandler } from '../../data/api/api-client';
import { subscribeToRecovery } from '../../data/api/connectivity';
import { revokeEndedSessions } from '../../data/session/ended-sessions';
import {
  openSessionStore,
  type SessionState,
  type SessionStore,
} from '../../data/session/session-store';
import type { KeyValueStorage } from '../../devices/devices';
import { useDevices } from '../../devices/devices-context';
import { useRequiredContext } from '../../ui/use-required-context';
import { ApiProvider } from '../connection/api-provider';
import { useConnection } from '../connection/connection-provider';
import { useTRPC, useTRPCClient } from '../connection/trpc';

interface Session {
  token: string;
  memberId: string;
  /** False until the member has chosen a display name. */
  isNamed: boolean;
  hasAcceptedTerms: boolean;
}

const SessionStoreContext = createContext<SessionStore | null>(null);

function selectSession({ session }: SessionState): Session | null {
  return (
    session && {
      token: session.token,
      memberId: session.member.id,
      isNamed: session.member.displayName !== null,
      hasAcceptedTerms: session.member.hasAcceptedTerms,
    }
  );
}

export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionStoreContext);
}

export function useSessionState(): {
  session: Session | null;
  isNewMember: boolean;
} {
  const { state } = useSessionStore();
  return {
    session: useStore(state, useShallow(selectSession)),
    isNewMember: useStore(state, ({ isNewMember }) => isNewMember),
  };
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
  const { createMemberStorage } = useSessionStore();
  const { memberId } = useSession();
  return useMemo(
    () => createMemberStorage(memberId),
    [createMemberStorage, memberId],
  );
}

/** Copies changes made elsewhere, such as an unsubscription, to the store. */
function CurrentMemberRefresher(): ReactNode {
  const { updateMember } = useSessionStore();
  const { data: member } = useQuery(
    useTRPC().members.getCurrentMember.queryOptions(),
  );
  useEffect(() => {
    if (member) {
      void updateMember(member);
    }
  }, [member, updateMember]);
  return null;
}

/** Mounts at start and after each sign-out, and tries again on each recovery. */
function EndedSessionRevoker(): ReactNode {
  const { storage } = useDevices();
  const { connectivity } = useConnection();
  const api = useTRPCClient();
  useEffect(() => {
    function revokeSessions(): void {
      revokeEndedSessions(storage, api).catch(() => {
        // The sessions stay recorded for the next attempt.
      });
    }
    revokeSessions();
    return subscribeToRecovery(connectivity, revokeSessions);
  }, [api, connectivity, storage]);
  return null;
}

function SessionApiProvider({ children }: PropsWithChildren): ReactNode {
  const { endSession, expireSession } = useSessionStore();
  const { session } = useSessionState();
  const token = session?.token ?? null;
  const handleUnauthorized = useCallback<UnauthorizedHandler>(
    ({ isAccountDeleted, isAccountSuspended }) => {
      if (!session) {
        return;
      }
      if (isAccountDeleted) {
        void endSession(session.token, session.memberId, 'deleted');
      } else {
        void expireSession(
          session.token,
          isAccountSuspended ? 'suspended' : 'expired',
        );
      }
    },
    [endSession, expireSession, session],
  );

  return (
    <ApiProvider key={token} token={token} onUnauthorized={handleUnauthorized}>
      {token !== null && <CurrentMemberRefresher />}
      <EndedSessionRevoker />
      {children}
    </ApiProvider>
  );
}

/** Restores the stored session and provides an API client that uses it. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const devices = useDevices();
  const [store, setStore] = useState<SessionStore | null>(null);

  useEffect(() => {
    void openSessionStore(devices).then(setStore);
  }, [devices]);

  return (
    store && (
      <SessionStoreContext value={store}>
        <SessionApiProvider>{children}</SessionApiProvider>
      </SessionStoreContext>
    )
  );
}
