import type { ServerContext } from '../../platform/context';
import { deleteSignInCode } from '../auth/sign-in-codes';

/** Foreign keys delete or anonymize every row that refers to the member. */
export async function deleteAccount(
  context: ServerContext,
  memberId: string,
  { shouldEraseRoomMessages }: { shouldEraseRoomMessages: boolean },
): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    void shouldEraseRoomMessages;
    const member = await transaction
      .deleteFrom('member')
      .where('id', '=', memberId)
      .returning('email')
      .executeTakeFirst();
    if (member) {
      await deleteSignInCode(
        { ...context, database: transaction },
        member.email,
      );
    }
  });
}
