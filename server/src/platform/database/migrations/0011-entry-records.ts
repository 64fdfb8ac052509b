import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table wheel_entry
      drop constraint wheel_entry_state_check,
      add constraint wheel_entry_state_check
        check (state in ('pile', 'reading', 'shelf', 'stopped')),
      add title text,
      add authors text[],
      add year integer,
      add isbn13 text collate "C",
      add series text,
      add series_number real,
      add page_count integer,
      add is_book_pinned boolean not null default false,
      add reads jsonb not null default '[]',
      add has_finished boolean not null generated always as (
        state = 'shelf' or reads @> '[{"outcome": "finished"}]'
      ) stored,
      add progress_page integer,
      add rating real check (rating > 0 and rating <= 5),
      add review text,
      add is_review_shared boolean not null default false,
      add is_review_spoiler boolean not null default false,
      add tags text[] not null default '{}',
      add merge_notice text,
      add text_bytes integer not null default 0,
      add check ((title is null) = (authors is null));

    -- Progress was in quarters. The reads match listImpliedReads in core.
    update wheel_entry set
      progress = progress * 25,
      text_bytes = coalesce(octet_length(note), 0),
      reads = case
        when state = 'shelf' or finished_on is not null then jsonb_build_array(
          jsonb_build_object(
            'id', '00000000-0000-4000-8000-000000000001',
            'startedOn', case when state <> 'reading'
              then format_partial_date(started_at, started_precision) end,
            'endedOn', format_partial_date(finished_on, finished_precision),
            'outcome', 'finished'
          )
        )
        else '[]'
      end || case
        when state = 'reading' then jsonb_build_array(
          jsonb_build_object(
            'id', '00000000-0000-4000-8000-000000000002',
            'startedOn', format_partial_date(started_at, started_precision),
            'endedOn', null,
            'outcome', null
          )
        )
        else '[]'
      end;

    alter table member
      add entry_count_bound integer,
      add text_bytes_bound bigint;

    create table removed_entry (
      member_id uuid not null references member on delete cascade,
      id uuid not null,
      book_id uuid not null references book,
      entry jsonb not null,
      byte_count integer not null,
      removed_at timestamptz not null,
      version integer not null,
      primary key (member_id, id)
    );
    create index on removed_entry (book_id);
    create index on removed_entry (removed_at);

    alter table wheel_receipt
      add duplicate_entry_id uuid,
      add had_effect boolean not null default true;
    update wheel_receipt set refusal = case refusal
      when 'Already on your wheel' then 'alreadyOnWheel'
      when 'This book is no longer on your wheel.' then 'entryMissing'
      when 'This book was changed on another device.' then 'entryChanged'
      when 'This book has a different note from another device.' then 'noteChanged'
      when 'That date hasn''t come yet.' then 'futureDate'
      when 'The finish can''t be before the start.' then 'finishBeforeStart'
      when 'Your five is already full.' then 'fiveFull'
      when 'Your five can''t hold a private book or one that''s still on your pile.'
        then 'fiveIneligible'
      else 'invalidChange'
    end
    where refusal is not null;

    drop function days_per_book;
    create function days_per_book(
      reader_id uuid, today date, includes_private boolean default false
    ) returns double precision language sql stable as $$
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
        and (includes_private or not is_private)
        and started_at is not null
        and started_precision = 'day'
        and finished_precision = 'day'
        and finished_on >= (today - interval '12 months')::date
    $$;
  `.execute(database);
}
