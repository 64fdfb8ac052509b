import { createRequestHeaders } from '@book-lovers/core/protocol-version';
import { createTRPCClient, httpLink, type TRPCClient } from '@trpc/client';
import { createAccount } from '../server/src/features/auth/accounts';
import { createSession } from '../server/src/features/auth/sessions';
import {
  acceptTerms,
  updateProfile,
} from '../server/src/features/members/profile';
import type { ServerContext } from '../server/src/platform/context';
import type { AppRouter } from '../server/src/router';

export interface MemberClient {
  id: string;
  displayName: string;
  email: string;
  token: string;
  api: TRPCClient<AppRouter>;
}

export function createHttpClient(
  serverUrl: string,
  token?: string,
  extraHeaders: Record<string, string> = {},
): TRPCClient<AppRouter> {
  return createTRPCClient<AppRouter>({
    links: [
      httpLink({
        url: `${serverUrl}/trpc`,
        methodOverride: 'POST',
        headers: { ...createRequestHeaders(token ?? null), ...extraHeaders },
      }),
    ],
  });
}

/** Creates a named member and a session without the e-mailed code. */
export async function createMemberClient(
  context: ServerContext,
  serverUrl: string,
  { displayName, email }: { displayName: string; email: string },
): Promise<MemberClient> {
  const id = await createAccount(context, { email, inviterId: null });
  await updateProfile(context, id, { displayName, bio: '' });
  await acceptTerms(context, id);
  const token = await createSession(context, id);
  return {
    id,
    displayName,
    email,
    token,
    api: createHttpClient(serverUrl, token),
  };
}
