import type { ServerContext } from '../../platform/context';
import { recordDeletedAccountSessions } from '../auth/sessions';
import { deleteSignInCode } from '../auth/sign-in-codes';
import { eraseRoomMessages } from '../chat/rooms/rewrite-rooms';

/** Foreign keys delete or anonymize every row that refers to the member. */
export async function deleteAccount(
  context: ServerContext,
  memberId: string,
  { shouldEraseRoomMessages }: { shouldEraseRoomMessages: boolean },
): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    const member = await transaction
      .selectFrom('member')
      .select('email')
      .where('id', '=', memberId)
      .forUpdate()
      .executeTakeFirst();
    if (!member) {
      return;
    }

    if (shouldEraseRoomMessages) {
      await eraseRoomMessages(transaction, memberId);
    }
    await deleteSignInCode({ ...context, database: transaction }, member.email);
    await recordDeletedAccountSessions(transaction, memberId);
    await transaction.deleteFrom('member').where('id', '=', memberId).execute();
  });
}
