import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table wheel_entry (
      id uuid primary key,
      member_id uuid not null references member on delete cascade,
      book_id uuid not null references book,
      state text not null,
      is_private boolean not null default false,
      unique (member_id, book_id)
    );
  `.execute(database);
}
