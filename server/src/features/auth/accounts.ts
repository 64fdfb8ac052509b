import type { ServerContext } from '../../platform/context';
import { generateInviteCode } from './invites';

export async function findAccount(
  { database }: ServerContext,
  email: string,
): Promise<
  { id: string; isAdmin: boolean; suspendedAt: Date | null } | undefined
> {
  return database
    .selectFrom('member')
    .select(['id', 'is_admin as isAdmin', 'suspended_at as suspendedAt'])
    .where('email', '=', email)
    .executeTakeFirst();
}

/** Inserts a member with no display name and returns their id. */
export async function createAccount(
  { database, clock }: ServerContext,
  { email, inviterId }: { email: string; inviterId: string | null },
): Promise<string> {
  const { id } = await database
    .insertInto('member')
    .values({
      email,
      invite_code: generateInviteCode(),
      invited_by: inviterId,
      created_at: clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
