import type { DigestPreferences } from '@book-lovers/core/members/digest-preferences';
import type { ServerContext } from '../../platform/context';

export async function updateDigestPreferences(
  { database, clock }: ServerContext,
  memberId: string,
  { isEnabled, frequency }: DigestPreferences,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const previous = await transaction
      .selectFrom('member')
      .select('digest_enabled')
      .where('id', '=', memberId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    await transaction
      .updateTable('member')
      .set({ digest_enabled: isEnabled, digest_freq: frequency })
      .where('id', '=', memberId)
      .execute();

    const isOptIn = isEnabled && previous?.digest_enabled === false;
    if (isOptIn) {
      const cursor = { cursor_at: clock.now() };
      await transaction
        .insertInto('digest_recipient')
        .values({ member_id: memberId, ...cursor })
        .onConflict((conflict) =>
          conflict.column('member_id').doUpdateSet(cursor),
        )
        .execute();
    }
  });
}

/** Returns false if no member has `unsubscribeToken`. */
export async function unsubscribeByToken(
  { database }: ServerContext,
  unsubscribeToken: string,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('member')
    .from('digest_recipient')
    .set({ digest_enabled: false })
    .whereRef('digest_recipient.member_id', '=', 'member.id')
    .where('unsubscribe_token', '=', unsubscribeToken)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}
