import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Separate from member: the worker locks this row while it waits for SMTP,
    -- and a lock on the member row would block wheel writes.
    create table digest_recipient (
      member_id uuid primary key references member on delete cascade,
      unsubscribe_token uuid not null unique default gen_random_uuid(),
      cursor_at timestamptz not null,
      delivered_event_ids bigint[] not null default '{}',
      last_sent_at timestamptz
    );
  `.execute(database);
}
