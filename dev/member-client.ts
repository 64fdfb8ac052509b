import { randomInt } from 'node:crypto';
import { createTRPCClient, httpLink, type TRPCClient } from '@trpc/client';
import { createSession } from '../server/src/features/auth/sessions';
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
): TRPCClient<AppRouter> {
  return createTRPCClient<AppRouter>({
    links: [
      httpLink({
        url: `${serverUrl}/trpc`,
        methodOverride: 'POST',
        headers: token ? { authorization: `Bearer ${token}` } : {},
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
  const { id } = await context.database
    .insertInto('member')
    .values({
      email,
      display_name: displayName,
      name_key: displayName.toLowerCase(),
      invite_code: String(randomInt(22_222_222, 99_999_999)),
      created_at: context.clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const token = await createSession(context, id);
  return {
    id,
    displayName,
    email,
    token,
    api: createHttpClient(serverUrl, token),
  };
}
