import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table member
      add column shows_ratings boolean not null default true,
      add column terms_accepted_at timestamptz;

    alter table feedback
      add column client_id uuid not null default gen_random_uuid(),
      add unique (member_id, client_id);
    drop index feedback_member_id_idx;

    create table reviewer_code (
      member_id uuid primary key references member on delete cascade,
      code_hmac text not null,
      expires_at timestamptz not null
    );
  `.execute(database);
}
