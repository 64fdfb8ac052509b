import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table report (
      id bigint primary key generated always as identity,
      reporter_id uuid references member on delete set null,
      reported_id uuid references member on delete set null,
      subject text not null
        check (subject in ('member', 'roomMessage', 'directMessage')),
      message_id uuid,
      reported_text text not null,
      reason text not null,
      details text not null,
      created_at timestamptz not null,
      resolved_at timestamptz
    );
    create index on report (reporter_id, created_at);
    create index on report (reported_id);
    create index on report (resolved_at);
  `.execute(database);
}
