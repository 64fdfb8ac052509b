import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../../platform/database/database';
import { publishStreamChange } from '../delivery/notifications';

/** Invalidates every cursor of the rooms, so that their clients reload. */
async function resetRooms(
  transaction: DatabaseTransaction,
  bookIds: string[],
): Promise<void> {
  await sql`
    update room
    set last_sequence = last_sequence + 1, reset_sequence = last_sequence + 1
    where id = any(${bookIds})
  `.execute(transaction);
  for (const bookId of bookIds) {
    await publishStreamChange(transaction, { kind: 'room', bookId });
  }
}

/**
 * Interleaves both rooms' messages by time, and moves each read marker to the
 * latest message that its member had read. The new sequences start above the
 * target's counter, so that none collides with an old one.
 */
async function renumberMessages(
  transaction: DatabaseTransaction,
  sourceBookId: string,
  targetBookId: string,
): Promise<void> {
  await sql`
    with renumbered as (
      select
        id, book_id, sequence,
        (select last_sequence from room where id = ${targetBookId})
          + row_number() over (order by created_at, sequence, id) as new_sequence
      from room_message
      where book_id in (${sourceBookId}, ${targetBookId})
        -- Most duplicates have no messages, and the target may have very many.
        and exists (select from room_message where book_id = ${sourceBookId})
    ),
    moved_messages as (
      update room_message
      set
        book_id = ${targetBookId},
        sequence = new_sequence,
        deleted_sequence = case when deleted_sequence > 0 then new_sequence end
      from renumbered
      where room_message.id = renumbered.id
    ),
    moved_markers as (
      insert into room_read_marker (member_id, book_id, last_read_sequence)
      select member_id, ${targetBookId}, max(new_sequence)
      from room_read_marker as marker
      join renumbered on renumbered.id = (
        select id from room_message
        where book_id = marker.book_id and sequence <= last_read_sequence
        order by sequence desc
        limit 1
      )
      where marker.book_id in (${sourceBookId}, ${targetBookId})
      group by member_id
      on conflict (member_id, book_id) do update
      set last_read_sequence = excluded.last_read_sequence
    )
    update room
    set last_sequence = last_sequence + (select count(*) from renumbered)
    where id = ${targetBookId}
  `.execute(transaction);
}

/**
 * Moves the source book's room into the target's. To avoid deadlocks with
 * senders, call it after `mergeWheelEntries`, which locks member rows.
 */
export async function mergeRooms(
  transaction: DatabaseTransaction,
  sourceBookId: string,
  targetBookId: string,
): Promise<void> {
  // The upsert locks both rooms, including one that has no message yet.
  await transaction
    .insertInto('room')
    .values([sourceBookId, targetBookId].sort().map((id) => ({ id })))
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ last_sequence: sql`room.last_sequence` }),
    )
    .execute();
  await renumberMessages(transaction, sourceBookId, targetBookId);
  await resetRooms(transaction, [sourceBookId, targetBookId]);
  await transaction.deleteFrom('room').where('id', '=', sourceBookId).execute();
}

/** Deletes every room message of a member whose row the caller has locked. */
export async function eraseRoomMessages(
  transaction: DatabaseTransaction,
  memberId: string,
): Promise<void> {
  const rooms = await transaction
    .selectFrom('room')
    .select('id')
    .where(
      'id',
      'in',
      transaction
        .selectFrom('room_message')
        .select('book_id')
        .where('member_id', '=', memberId),
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await transaction
    .deleteFrom('room_message')
    .where('member_id', '=', memberId)
    .execute();
  await resetRooms(
    transaction,
    rooms.map((room) => room.id),
  );
}
