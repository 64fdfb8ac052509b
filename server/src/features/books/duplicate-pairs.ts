import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';

/** Lists two books for an admin to merge or dismiss. A dismissed pair stays so. */
export async function recordDuplicatePair(
  database: Database,
  bookId: string,
  otherBookId: string,
): Promise<void> {
  await sql`
    insert into duplicate_book_pair (book_id, other_book_id)
    select least(first_id, second_id), greatest(first_id, second_id)
    from (values (${bookId}::uuid, ${otherBookId}::uuid))
      as pair (first_id, second_id)
    where first_id <> second_id
    on conflict do nothing
  `.execute(database);
}
