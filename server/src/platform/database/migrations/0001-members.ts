import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table member (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      display_name text,
      name_key text unique,
      bio text,
      avatar_url text,
      invite_code text not null unique,
      invited_by uuid references member on delete set null,
      digest_enabled boolean not null default false,
      digest_freq text not null default 'weekly'
        check (digest_freq in ('daily', 'weekly')),
      allows_new_conversations boolean not null default true,
      is_admin boolean not null default false,
      suspended_at timestamptz,
      created_at timestamptz not null
    );
    create index on member (invited_by);

    create table session (
      id uuid primary key default gen_random_uuid(),
      member_id uuid not null references member on delete cascade,
      expires_at timestamptz not null
    );
    create index on session (member_id);

    -- Sign-out, suspension, pruning and account deletion all delete the row.
    create function notify_session_ended() returns trigger
    language plpgsql as $$
    begin
      perform pg_notify('session_ended', old.id::text);
      return null;
    end $$;
    create trigger session_ended after delete on session
      for each row execute function notify_session_ended();

    create table sign_in_code (
      email_hmac text primary key,
      code_hmac text not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table rate_limit_counter (
      key_hmac text primary key,
      hit_count integer not null,
      expires_at timestamptz not null
    );

    create table feedback (
      id bigint primary key generated always as identity,
      member_id uuid not null references member on delete cascade,
      body text not null,
      created_at timestamptz not null
    );
    create index on feedback (member_id);
  `.execute(database);
}
