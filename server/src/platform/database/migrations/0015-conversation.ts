import { sql, type Kysely } from 'kysely';

const ROOMS_AND_GROUPS = sql`
  -- A book's own room keeps the book's id. A reading group's room has a random one.
  alter table room
    drop constraint room_id_fkey,
    add book_id uuid references book on delete cascade;
  update room set book_id = id;
  alter table room alter book_id set not null, add unique (book_id, id);

  alter table room_read_marker rename book_id to room_id;

  create table room_mute (
    member_id uuid not null references member on delete cascade,
    room_id uuid not null references room on delete cascade,
    primary key (member_id, room_id)
  );
  create index on room_mute (room_id);

  create table reading_group (
    id uuid primary key references room on delete cascade,
    created_by uuid references member on delete set null,
    request_id uuid not null,
    starts_on date,
    finishes_on date check (finishes_on > starts_on),
    created_at timestamptz not null,
    unique (created_by, request_id)
  );

  -- A row outlives the membership, because the daily limits count invitations.
  create table group_member (
    group_id uuid not null references reading_group on delete cascade,
    member_id uuid not null references member on delete cascade,
    status text not null check (status in ('invited', 'joined', 'left')),
    invited_by uuid references member on delete set null,
    invited_at timestamptz not null,
    join_order integer,
    reveals_private_book boolean not null default false,
    primary key (group_id, member_id),
    check ((status = 'joined') = (join_order is not null))
  );
  create index on group_member (member_id, status);
  create index on group_member (invited_by, invited_at);
`;

const MESSAGES = sql`
  drop view chat_message;
  alter view thread rename to member_conversation;

  alter table room_message rename spoiler_level to spoiler_percent;
  alter table room_message
    drop constraint room_message_book_id_fkey,
    drop constraint room_message_book_id_sequence_key,
    add room_id uuid;
  drop index room_message_book_id_deleted_sequence_idx;
  -- Spoiler levels were quarters of the book.
  update room_message set room_id = book_id, spoiler_percent = spoiler_percent * 25;
  alter table room_message
    alter room_id set not null,
    add foreign key (book_id, room_id) references room (book_id, id) on update cascade,
    add unique (room_id, sequence),
    add reply_to_id uuid references room_message on delete set null,
    add reply_to_member_id uuid references member on delete set null,
    add card_book_id uuid references book on delete set null,
    add reaction_sequence integer,
    add revision integer not null generated always as
      (greatest(sequence, deleted_sequence, reaction_sequence)) stored;
  create index on room_message (room_id, revision);
  create index on room_message (reply_to_id) where reply_to_id is not null;
  create index on room_message (reply_to_member_id, created_at)
    where reply_to_member_id is not null;
  create index on room_message (reply_to_member_id, room_id, sequence)
    where reply_to_member_id is not null;
  create index on room_message (card_book_id) where card_book_id is not null;

  drop index direct_message_conversation_id_deleted_sequence_idx;
  alter table direct_message
    add spoiler_percent smallint not null default 0,
    add reply_to_id uuid references direct_message on delete set null,
    add card_book_id uuid references book on delete set null,
    add reaction_sequence integer,
    add revision integer not null generated always as
      (greatest(sequence, deleted_sequence, reaction_sequence)) stored;
  create index on direct_message (conversation_id, revision);
  create index on direct_message (reply_to_id) where reply_to_id is not null;
  create index on direct_message (card_book_id) where card_book_id is not null;

  create view chat_message as
    select
      'room' as kind, id, room_id as stream_id, member_id as author_id,
      sequence, deleted_sequence, revision, body, spoiler_percent,
      reply_to_id, card_book_id, created_at
    from room_message
    union all
    select
      'conversation', id, conversation_id, sender_id,
      sequence, deleted_sequence, revision, body, spoiler_percent,
      reply_to_id, card_book_id, created_at
    from direct_message;

  create table message_reaction (
    room_message_id uuid references room_message on delete cascade,
    direct_message_id uuid references direct_message on delete cascade,
    member_id uuid not null references member on delete cascade,
    kind text not null,
    unique (room_message_id, member_id),
    unique (direct_message_id, member_id),
    check (num_nonnulls(room_message_id, direct_message_id) = 1)
  );
  create index on message_reaction (member_id);

  -- Unsent messages that their author deleted, whose request may yet arrive.
  create table discarded_message (
    member_id uuid not null references member on delete cascade,
    id uuid not null,
    created_at timestamptz not null,
    primary key (member_id, id)
  );
`;

const CURSOR_VALIDITY = sql`
  create function blocked_members(viewer uuid)
  returns uuid[] language sql stable as $$
    select array(
      select blocked from block where blocker = viewer
      union
      select blocker from block where blocked = viewer
      order by 1
    )
  $$;

  -- A dump restores into new files, and a physical backup needs a restart.
  create function chat_epoch(viewer uuid)
  returns text language sql stable as $$
    select md5(concat_ws(
      ' ',
      extract(epoch from pg_postmaster_start_time()),
      pg_relation_filepath('room'),
      blocked_members(viewer)
    ))
  $$;

  -- Voids every cursor of the rooms in which the member has written or reacted.
  create function reset_member_rooms(author uuid)
  returns void language sql as $$
    update room
    set last_sequence = last_sequence + 1, reset_sequence = last_sequence + 1
    where id in (
      select id from room
      where id in (
        select room_id from room_message where member_id = author
        union
        select room_id
        from message_reaction as reaction
        join room_message on room_message.id = room_message_id
        where reaction.member_id = author
      )
      order by id
      for no key update
    )
  $$;

  create function reset_member_chat() returns trigger
  language plpgsql as $$
  begin
    perform reset_member_rooms(old.id);
    perform pg_notify('chat_visibility', other_id::text)
    from member_conversation where member_id = old.id;
    return old;
  end $$;
  create trigger member_deleting before delete on member
    for each row execute function reset_member_chat();
  create trigger member_suspension_changed after update of suspended_at on member
    for each row when ((old.suspended_at is null) <> (new.suspended_at is null))
    execute function reset_member_chat();
`;

const TRIGGERS = sql`
  -- The payload is the stream's key and its counter.
  create function notify_room_change() returns trigger
  language plpgsql as $$
  begin
    perform pg_notify('chat_stream', format(
      '%s:%s %s',
      case when new.id = new.book_id then 'room' else 'group' end,
      new.id,
      new.last_sequence
    ));
    return null;
  end $$;
  create trigger room_changed after update of last_sequence on room
    for each row execute function notify_room_change();

  create function notify_conversation_change() returns trigger
  language plpgsql as $$
  begin
    perform pg_notify('chat_stream', format(
      'conversation:%s:%s %s', new.member_a, new.member_b, new.last_sequence
    ));
    perform pg_notify('chat_inbox', new.member_a::text);
    perform pg_notify('chat_inbox', new.member_b::text);
    return null;
  end $$;
  create trigger conversation_changed after update of last_sequence on conversation
    for each row execute function notify_conversation_change();

  -- Servers cache each subscriber's access until this names the member.
  create function notify_chat_access() returns trigger
  language plpgsql as $$
  begin
    perform pg_notify('chat_access', old.member_id::text);
    return null;
  end $$;
  create trigger entry_access_ended after delete on wheel_entry
    for each row execute function notify_chat_access();
  create trigger entry_access_changed after update on wheel_entry
    for each row when (old.state <> new.state or old.book_id <> new.book_id)
    execute function notify_chat_access();
  create trigger group_access_changed after update of status or delete on group_member
    for each row when (old.status = 'joined')
    execute function notify_chat_access();

  -- A trigger, because the last member may also go by deleting their account.
  create function close_empty_group() returns trigger
  language plpgsql as $$
  begin
    perform from room where id = old.group_id for no key update;
    if not exists (
      select from group_member where group_id = old.group_id and status = 'joined'
    ) then
      delete from room_message where room_id = old.group_id;
      update group_member set status = 'left'
      where group_id = old.group_id and status = 'invited';
    end if;
    return null;
  end $$;
  create trigger group_member_left after update of status or delete on group_member
    for each row when (old.status = 'joined')
    execute function close_empty_group();
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  for (const step of [ROOMS_AND_GROUPS, MESSAGES, CURSOR_VALIDITY, TRIGGERS]) {
    await step.execute(database);
  }
}
