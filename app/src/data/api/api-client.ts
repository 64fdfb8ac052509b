import { createRequestHeaders } from '@book-lovers/core/protocol-version';
import type { AppRouter } from '@book-lovers/server/router';
import {
  createTRPCClient,
  httpLink,
  splitLink,
  type TRPCClient,
  type TRPCClientError,
  type TRPCLink,
} from '@trpc/client';
import type { inferRouterOutputs } from '@trpc/server';
import { tap } from '@trpc/server/observable';
import { updateConnectivity } from './connectivity';
import { fetchWithTimeout, type Transport } from './fetch-with-timeout';

const LONG_RUNNING_TIMEOUT_MS = 60_000;

/** Call options that select the longer timeout. */
export const LONG_RUNNING_CALL = { context: { isLongRunning: true } };

export type ApiClient = TRPCClient<AppRouter>;
export type ApiOutputs = inferRouterOutputs<AppRouter>;

export type UnauthorizedHandler = (details: {
  isAccountDeleted: boolean;
  isAccountSuspended: boolean;
}) => void;

export interface ApiClientOptions extends Transport {
  serverUrl: string;
  token: string | null;
  onUnauthorized?: UnauthorizedHandler;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { serverUrl, token, connectivity, onUnauthorized } = options;

  function createLink(timeoutMs?: number): TRPCLink<AppRouter> {
    return httpLink({
      url: `${serverUrl}/trpc`,
      methodOverride: 'POST',
      headers: createRequestHeaders(token),
      fetch: (url, init) =>
        fetchWithTimeout(options, url as string, {
          ...(init as RequestInit),
          timeoutMs,
        }),
    });
  }

  function handleSuccess(): void {
    updateConnectivity(connectivity, { isUpdateRequired: false });
  }

  function handleError({ data }: TRPCClientError<AppRouter>): void {
    if (data?.isUpdateRequired) {
      updateConnectivity(connectivity, { isUpdateRequired: true });
    }
    if (token && data?.code === 'UNAUTHORIZED') {
      onUnauthorized?.(data);
    }
  }

  return createTRPCClient<AppRouter>({
    links: [
      () =>
        ({ op, next }) =>
          next(op).pipe(tap({ next: handleSuccess, error: handleError })),
      splitLink({
        condition: (operation) => operation.context.isLongRunning === true,
        true: createLink(LONG_RUNNING_TIMEOUT_MS),
        false: createLink(),
      }),
    ],
  });
}
