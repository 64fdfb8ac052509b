import {
  QueryClient,
  QueryClientProvider,
  type Query,
} from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import {
  createApiClient,
  type UnauthorizedHandler,
} from '../../data/api/api-client';
import { subscribeToRecovery } from '../../data/api/connectivity';
import { addForegroundListener } from '../../devices/foreground-listener';
import { useConnection } from './connection-provider';
import { TRPCProvider } from './trpc';

function createQueryClient(): QueryClient {
  // 'always' makes an offline call fail, so that the screen can say so,
  // instead of pausing it.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

interface ApiProviderProps {
  token: string | null;
  onUnauthorized: UnauthorizedHandler;
  children: ReactNode;
}

/** Key it by member, so that no cached response outlives its account. */
export function ApiProvider({
  token,
  onUnauthorized,
  children,
}: ApiProviderProps): ReactNode {
  const connection = useConnection();
  const [queryClient] = useState(createQueryClient);
  const apiClient = useMemo(
    () => createApiClient({ ...connection, token, onUnauthorized }),
    [connection, token, onUnauthorized],
  );

  useEffect(() => {
    const unsubscribe = subscribeToRecovery(
      connection.connectivity,
      (previousStatus) => {
        // A failing server is not asked again for what it did deliver.
        const predicate = (query: Query): boolean =>
          previousStatus !== 'unavailable' || query.state.status === 'error';
        void queryClient.invalidateQueries(
          { predicate },
          { cancelRefetch: false },
        );
      },
    );
    const removeForegroundListener = addForegroundListener(() => {
      void queryClient.invalidateQueries();
    });
    return () => {
      unsubscribe();
      removeForegroundListener();
    };
  }, [connection, queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <TRPCProvider trpcClient={apiClient} queryClient={queryClient}>
        {children}
      </TRPCProvider>
    </QueryClientProvider>
  );
}
