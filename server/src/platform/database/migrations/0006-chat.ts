import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A room has its book's id. Its first message creates the row.
    create table room (
      id uuid primary key references book,
      last_sequence integer not null default 0,
      reset_sequence integer not null default 0
    );

    create table room_message (
      id uuid primary key,
      book_id uuid not null references room,
      member_id uuid references member on delete set null,
      sequence integer not null,
      deleted_sequence integer,
      body text not null,
      spoiler_level smallint not null default 0,
      created_at timestamptz not null,
      unique (book_id, sequence)
    );
    create index on room_message (book_id, deleted_sequence)
      where deleted_sequence is not null;
    create index on room_message (member_id, created_at);

    create table room_read_marker (
      member_id uuid not null references member on delete cascade,
      book_id uuid not null references room on delete cascade,
      last_read_sequence integer not null,
      primary key (member_id, book_id)
    );
    create index on room_read_marker (book_id);

    create table conversation (
      id uuid primary key default gen_random_uuid(),
      member_a uuid not null references member on delete cascade,
      member_b uuid not null references member on delete cascade,
      started_by uuid not null check (started_by in (member_a, member_b)),
      last_sequence integer not null default 0,
      created_at timestamptz not null,
      unique (member_a, member_b),
      check (member_a < member_b)
    );
    create index on conversation (member_b);
    create index on conversation (started_by, created_at);

    create table direct_message (
      id uuid primary key,
      conversation_id uuid not null references conversation on delete cascade,
      sender_id uuid not null references member on delete cascade,
      sequence integer not null,
      deleted_sequence integer,
      body text not null,
      created_at timestamptz not null,
      read_at timestamptz,
      unique (conversation_id, sequence)
    );
    create index on direct_message (conversation_id, deleted_sequence)
      where deleted_sequence is not null;
    create index on direct_message (sender_id, created_at);
    create index on direct_message (conversation_id, sender_id, sequence)
      where read_at is null and deleted_sequence is null;

    -- Both kinds of message in one shape, so that one query reads either.
    create view chat_message as
      select
        'room' as kind, id, book_id as stream_id, member_id as author_id,
        sequence, deleted_sequence, body, spoiler_level, created_at
      from room_message
      union all
      select
        'thread', id, conversation_id, sender_id,
        sequence, deleted_sequence, body, 0::smallint, created_at
      from direct_message;

    -- Each conversation twice, once for each of its members.
    create view thread as
      select id as conversation_id, member_a as member_id, member_b as other_id
      from conversation
      union all
      select id, member_b, member_a from conversation;

    -- These changes alter what a member sees without advancing any counter.
    -- The trigger's arguments name the columns that hold the members' ids.
    create function notify_chat_visibility() returns trigger
    language plpgsql as $$
    begin
      perform pg_notify('chat_visibility', to_jsonb(coalesce(new, old)) ->> name)
      from unnest(tg_argv) as name;
      return null;
    end $$;
    create trigger block_changed after insert or delete on block
      for each row execute function notify_chat_visibility('blocker', 'blocked');
    create trigger conversation_deleted after delete on conversation
      for each row execute function notify_chat_visibility('member_a', 'member_b');
  `.execute(database);
}
