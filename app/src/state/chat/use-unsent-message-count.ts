import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { countUnsentMessages } from '../../data/chat/outbox-storage';
import { useMemberStorage } from '../session/session-provider';

/** Reads the device's storage on every mount. Drafts count as unsent. */
export function useUnsentMessageCount(): UseQueryResult<number> {
  const storage = useMemberStorage();
  return useQuery({
    queryKey: ['unsentMessageCount'],
    queryFn: () => countUnsentMessages(storage),
    gcTime: 0,
  });
}
