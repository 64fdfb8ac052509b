import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../../platform/database/database';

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
        id, room_id, sequence,
        (select last_sequence from room where id = ${targetBookId})
          + row_number() over (order by created_at, sequence, id) as new_sequence
      from room_message
      where room_id in (${sourceBookId}, ${targetBookId})
        -- Most duplicates have no messages, and the target may have very many.
        and exists (select from room_message where room_id = ${sourceBookId})
    ),
    moved_messages as (
      update room_message
      set
        room_id = ${targetBookId},
        book_id = ${targetBookId},
        sequence = new_sequence,
        deleted_sequence = case when deleted_sequence > 0 then new_sequence end,
        reaction_sequence = case when reaction_sequence > 0 then new_sequence end
      from renumbered
      where room_message.id = renumbered.id
    ),
    moved_markers as (
      insert into room_read_marker (member_id, room_id, last_read_sequence)
      select member_id, ${targetBookId}, max(new_sequence)
      from room_read_marker as marker
      join renumbered on renumbered.id = (
        select id from room_message
        where room_id = marker.room_id and sequence <= last_read_sequence
        order by sequence desc
        limit 1
      )
      where marker.room_id in (${sourceBookId}, ${targetBookId})
      group by member_id
      on conflict (member_id, room_id) do update
      set last_read_sequence = excluded.last_read_sequence
    )
    update room
    set last_sequence = last_sequence + (select count(*) from renumbered)
    where id = ${targetBookId}
  `.execute(transaction);
}

/**
 * Moves the source book's room, groups and book cards to the target. To avoid
 * deadlocks with senders, call it after `mergeWheelEntries`, which locks member rows.
 */
export async function mergeRooms(
  transaction: DatabaseTransaction,
  sourceBookId: string,
  targetBookId: string,
): Promise<void> {
  // The upsert locks both rooms, including one that has no message yet.
  await transaction
    .insertInto('room')
    .values(
      [sourceBookId, targetBookId].sort().map((id) => ({ id, book_id: id })),
    )
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ last_sequence: sql`room.last_sequence` }),
    )
    .execute();
  await renumberMessages(transaction, sourceBookId, targetBookId);
  // Voids every cursor of both rooms, so that their clients reload.
  await sql`
    update room
    set last_sequence = last_sequence + 1, reset_sequence = last_sequence + 1
    where id in (${sourceBookId}, ${targetBookId})
  `.execute(transaction);
  await sql`
    insert into room_mute (member_id, room_id)
    select member_id, ${targetBookId} from room_mute where room_id = ${sourceBookId}
    on conflict do nothing
  `.execute(transaction);
  await transaction.deleteFrom('room').where('id', '=', sourceBookId).execute();
  await transaction
    .updateTable('room')
    .set({ book_id: targetBookId })
    .where('book_id', '=', sourceBookId)
    .execute();
  for (const table of ['room_message', 'direct_message'] as const) {
    await transaction
      .updateTable(table)
      .set({ card_book_id: targetBookId })
      .where('card_book_id', '=', sourceBookId)
      .execute();
  }
}

/** Deletes every room and group message of a member whose row the caller has locked. */
export async function eraseRoomMessages(
  transaction: DatabaseTransaction,
  memberId: string,
): Promise<void> {
  await sql`select reset_member_rooms(${memberId})`.execute(transaction);
  await transaction
    .deleteFrom('room_message')
    .where('member_id', '=', memberId)
    .execute();
}
