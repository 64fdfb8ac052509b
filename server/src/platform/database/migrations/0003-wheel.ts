import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table member
      add wheel_version integer not null default 0,
      add wheel_xid xid8 not null default pg_current_xact_id();
    create index on member (wheel_xid);

    create type date_precision as enum ('day', 'month');

    -- The client chooses an entry's id, so it is unique only within a member.
    create table wheel_entry (
      member_id uuid not null references member on delete cascade,
      id uuid not null default gen_random_uuid(),
      book_id uuid not null references book,
      state text not null check (state in ('pile', 'reading', 'shelf')),
      pile_position integer,
      note text,
      is_note_shared boolean not null default false,
      is_private boolean not null default false,
      progress smallint not null default 0,
      added_at timestamptz not null,
      moved_at timestamptz not null,
      started_at date,
      started_precision date_precision not null default 'day',
      finished_on date,
      finished_precision date_precision not null default 'day',
      last_prompted_at timestamptz,
      imported boolean not null default false,
      import_job_id uuid,
      version integer not null default 0,
      primary key (member_id, id),
      unique (member_id, book_id) include (state, is_private),
      check ((state = 'pile') = (pile_position is not null))
    );
    create index on wheel_entry (book_id, state, member_id) include (is_private);
    create index on wheel_entry (member_id, version);
    create index on wheel_entry (member_id, pile_position)
      where state = 'pile';
    create index on wheel_entry (member_id, finished_on)
      where state = 'shelf' and started_at is not null;

    create table five_slot (
      member_id uuid not null,
      slot smallint not null check (slot between 1 and 5),
      entry_id uuid not null,
      primary key (member_id, slot),
      unique (member_id, entry_id),
      foreign key (member_id, entry_id) references wheel_entry on delete cascade
    );

    create table shelf_event (
      id bigint primary key generated always as identity,
      member_id uuid not null references member on delete cascade,
      book_id uuid not null references book,
      created_at timestamptz not null,
      unique (member_id, book_id)
    );
    create index on shelf_event (book_id, created_at);

    create table wheel_receipt (
      member_id uuid not null references member on delete cascade,
      change_id uuid not null,
      refusal text,
      acknowledged_at timestamptz,
      primary key (member_id, change_id)
    );

    create table wheel_tombstone (
      member_id uuid not null references member on delete cascade,
      entry_id uuid not null,
      replacement_entry_id uuid,
      version integer not null,
      primary key (member_id, entry_id)
    );
    create index on wheel_tombstone (member_id, version);

    create table wheel_cursor (
      id uuid primary key default gen_random_uuid(),
      member_id uuid not null references member on delete cascade,
      version integer not null,
      issued_at timestamptz not null,
      unique (member_id, version)
    );

    create function format_partial_date(value date, unit date_precision)
    returns text language sql stable as $$
      select to_char(
        value::timestamp,
        case unit when 'day' then 'YYYY-MM-DD' else 'YYYY-MM' end
      )
    $$;

    create function days_per_book(reader_id uuid, today date)
    returns double precision language sql stable as $$
      select case
        when count(*) < 3 then 21
        else greatest(
          1,
          percentile_cont(0.5) within group (order by finished_on - started_at)
        )
      end
      from wheel_entry
      where member_id = reader_id
        and state = 'shelf'
        and started_at is not null
        and started_precision = 'day'
        and finished_precision = 'day'
        and finished_on >= (today - interval '12 months')::date
    $$;
  `.execute(database);
}
