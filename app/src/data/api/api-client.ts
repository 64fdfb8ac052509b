import type { AppRouter } from '@book-lovers/server/router';
import {
  createTRPCClient,
  httpLink,
  splitLink,
  type TRPCClient,
  type TRPCLink,
} from '@trpc/client';
import type { inferRouterOutputs } from '@trpc/server';
import { fetchWithTimeout, type Transport } from './fetch-with-timeout';

const LONG_RUNNING_TIMEOUT_MS = 60_000;

/** Call options that select the longer timeout. */
export const LONG_RUNNING_CALL = { context: { isLongRunning: true } };

export type ApiClient = TRPCClient<AppRouter>;
export type ApiOutputs = inferRouterOutputs<AppRouter>;

export interface ApiClientOptions extends Transport {
  serverUrl: string;
  token: string | null;
  onUnauthorized?: () => void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { serverUrl, token, onUnauthorized } = options;

  function createLink(timeoutMs?: number): TRPCLink<AppRouter> {
    return httpLink({
      url: `${serverUrl}/trpc`,
      methodOverride: 'POST',
      headers: token ? { authorization: `Bearer ${token}` } : {},
      async fetch(url, init) {
        const response = await fetchWithTimeout(options, url as string, {
          ...(init as RequestInit),
          timeoutMs,
        });
        if (token && response.status === 401) {
          onUnauthorized?.();
        }
        return response;
      },
    });
  }

  return createTRPCClient<AppRouter>({
    links: [
      splitLink({
        condition: (operation) => operation.context.isLongRunning === true,
        true: createLink(LONG_RUNNING_TIMEOUT_MS),
        false: createLink(),
      }),
    ],
  });
}
