import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The only definition of what other members may see of an entry. The
    -- planner removes the left join from a query that reads no rating.
    create view public_entry as
      select
        entry.member_id, entry.id, book_id, state, pile_position, moved_at,
        -- Off the shelf, the date belongs to an earlier read, which is private.
        case when state = 'shelf' then finished_on end as finished_on,
        finished_precision,
        case when owner.shows_ratings then rating end as rating,
        case when is_note_shared then note end as note,
        case when is_review_shared then review end as review,
        is_review_shared and is_review_spoiler as is_review_spoiler,
        (is_note_shared and note is not null)
          or (is_review_shared and review is not null) as has_opinion
      from wheel_entry as entry
      left join member as owner on owner.id = entry.member_id
      where state in ('pile', 'reading', 'shelf') and not is_private;

    create index wheel_entry_opinion_idx on wheel_entry (book_id, member_id)
      where (is_note_shared and note is not null)
        or (is_review_shared and review is not null);

    -- No key to book, so that a row outlives a merge and follows its redirect.
    create table dismissed_suggestion (
      member_id uuid not null references member on delete cascade,
      book_id uuid not null,
      primary key (member_id, book_id)
    );

    create index member_newest_idx on member (created_at desc, id);
    create index book_author_idx on book ((authors[1]), popularity_rank);
    create index book_series_idx on book (lower(series), series_number)
      where series is not null;
    create index book_genre_idx on book (genre, popularity_rank)
      where genre is not null;

    -- The People index holds no library of a member who is hidden from everyone.
    create function stamp_wheel_xid() returns trigger language plpgsql as $$
    begin
      new.wheel_xid := pg_current_xact_id();
      return new;
    end $$;
    create trigger member_visibility_changed
      before update of display_name, suspended_at on member
      for each row when (
        (old.display_name is null, old.suspended_at is null)
          <> (new.display_name is null, new.suspended_at is null)
      ) execute function stamp_wheel_xid();

    -- Tells the People index that a book's author or series changed.
    create table book_change (
      book_id uuid primary key references book on delete cascade,
      xid xid8 not null default pg_current_xact_id()
    );
    create index on book_change (xid);
    create function record_book_change() returns trigger
    language plpgsql as $$
    begin
      insert into book_change (book_id) values (new.id)
        on conflict (book_id) do update set xid = excluded.xid;
      return null;
    end $$;
    create trigger book_changed
      after update of authors, series, series_number on book
      for each row when (
        (old.authors, old.series, old.series_number)
          is distinct from (new.authors, new.series, new.series_number)
      ) execute function record_book_change();
  `.execute(database);
}
