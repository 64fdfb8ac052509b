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

    alter table sign_in_code
      add column network_hmac text not null default '',
      drop constraint sign_in_code_pkey,
      add primary key (email_hmac, network_hmac);
    alter table sign_in_code alter column network_hmac drop default;

    create table reviewer_code (
      email_hmac text primary key,
      code_hmac text not null,
      expires_at timestamptz not null
    );

    create table email_change_notice (
      id bigint primary key generated always as identity,
      member_id uuid not null references member on delete cascade,
      old_email text not null,
      next_attempt_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on email_change_notice (member_id);
  `.execute(database);
}
