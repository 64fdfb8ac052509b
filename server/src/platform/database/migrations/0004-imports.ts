import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The client chooses a job's id, so it is unique only within a member.
    create table import_job (
      member_id uuid not null references member on delete cascade,
      id uuid not null,
      file_name text not null,
      rows integer not null,
      imported integer not null,
      status text not null check (status in ('parsed', 'done', 'failed')),
      book_ids uuid[] not null,
      removed_count integer,
      created_at timestamptz not null,
      primary key (member_id, id)
    );
  `.execute(database);
}
