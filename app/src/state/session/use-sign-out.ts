import { recordEndedSession } from '../../data/session/ended-sessions';
import { useDevices } from '../../devices/devices-context';
import { useSession } from './session-provider';
import { useEndSession } from './use-end-session';

/** Works offline: `SessionProvider` tells the server as soon as it can. */
export function useSignOut(): () => void {
  const { storage } = useDevices();
  const { token } = useSession();
  const endSession = useEndSession('signedOut');
  return () => {
    void recordEndedSession(storage, token).finally(() => void endSession());
  };
}
