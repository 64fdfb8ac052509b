import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create function remove_name_accents(name_key text)
    returns text language sql immutable as $$
      select regexp_replace(normalize(name_key, nfd), '[\u0300-\u036f]', '', 'g')
    $$;

    alter table member
      add is_discoverable boolean not null default true,
      add invited_at timestamptz,
      add name_search_key text
        generated always as (remove_name_accents(name_key)) stored;
    drop index member_invited_by_idx;
    create index on member (invited_by, invited_at)
      where invited_by is not null;

    create table follow (
      follower_id uuid not null references member on delete cascade,
      followed_id uuid not null references member on delete cascade,
      created_at timestamptz not null,
      primary key (follower_id, followed_id),
      check (follower_id <> followed_id)
    );
    create index on follow (followed_id);

    -- The only definition of which follows are in effect.
    create function followed_members(viewer uuid)
    returns table (member_id uuid) language sql stable as $$
      select followed_id
      from follow
      join member on member.id = followed_id
      where follower_id = viewer
        and member.is_discoverable
        and not exists (
          select from hidden_members(viewer) as hidden_member
          where hidden_member.member_id = followed_id
        )
    $$;

    -- An event follows its entry through a merge, and is deleted with it.
    create table activity_event (
      member_id uuid not null,
      book_id uuid not null,
      kind text not null check (kind in (
        'started', 'finished', 'loved', 'reviewed',
        'noteHidden', 'reviewHidden', 'titleHidden'
      )),
      created_at timestamptz not null,
      primary key (member_id, book_id, kind),
      foreign key (member_id, book_id)
        references wheel_entry (member_id, book_id)
        on update cascade on delete cascade
    );
    create index on activity_event (book_id, kind, created_at);
    create index on activity_event (member_id, kind, created_at);

    -- Separate from member, whose row is locked during every wheel write.
    create table activity_read_marker (
      member_id uuid primary key references member on delete cascade,
      seen_at timestamptz not null
    );

    alter table digest_recipient
      add next_attempt_at timestamptz,
      add failure_count integer not null default 0;
  `.execute(database);
}
