import {
  splitTitle,
  toPublicTitle,
} from '@book-lovers/core/books/matching/title-wording';
import { listSearchTokens } from '@book-lovers/core/search/search-document';
import { sql, type Kysely } from 'kysely';

const BATCH_SIZE = 5000;

interface MemberMadeBook {
  id: string;
  title: string;
  authors: string[];
}

async function createTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table book
      add series text,
      add series_number real,
      add page_count integer,
      add genre text,
      add description text,
      add created_at timestamptz not null default now(),
      add details_changed_at timestamptz;
    create index on book (details_changed_at)
      where details_changed_at is not null;
    create index book_member_made_idx on book (id) where source = 'manual';
    alter table wheel_entry add book_changed_at timestamptz;
    alter table wheel_cursor
      add books_checked_at timestamptz not null default now();

    alter table book_title add is_derived boolean not null default false;
    update book_title set is_derived = true
    from book
    where book.id = book_id
      and book.source = 'manual'
      and (book.title, book.authors) = (book_title.title, book_title.authors);

    -- The only definition of which entries supply facts to a shared book.
    create view visible_entry as
      select member_id, id, book_id, title, authors, year, isbn13,
        series, series_number, page_count, is_book_pinned, added_at
      from wheel_entry
      where state in ('pile', 'reading', 'shelf')
        and not is_private
        and not exists (
          select from member
          where member.id = member_id and suspended_at is not null
        );
    create index on wheel_entry (isbn13)
      where isbn13 is not null and not is_private;

    create table detached_isbn (
      isbn13 text collate "C" not null,
      book_id uuid not null references book on delete cascade,
      primary key (isbn13, book_id)
    );
    create index on detached_isbn (book_id);

    create table book_redirect (
      book_id uuid primary key,
      target_book_id uuid not null references book on delete cascade
    );
    create index on book_redirect (target_book_id);

    create table duplicate_book_pair (
      book_id uuid not null references book on delete cascade,
      other_book_id uuid not null references book on delete cascade,
      is_dismissed boolean not null default false,
      created_at timestamptz not null default now(),
      primary key (book_id, other_book_id),
      check (book_id < other_book_id)
    );
    create index on duplicate_book_pair (other_book_id);

    -- No unique book_id and no foreign key, so that an insert never waits.
    create table stale_book (
      id bigint primary key generated always as identity,
      book_id uuid not null
    );

    create unlogged table title_lock (bucket integer primary key);
  `.execute(database);
}

/**
 * A sole holder wrote the book's wording. With several, a remark may be anyone's,
 * and the year and ISBN are kept unless a private entry may have supplied them.
 */
async function copyWording(
  database: Kysely<unknown>,
  books: MemberMadeBook[],
): Promise<void> {
  const rows = books.map(({ id, title, authors }) => {
    const own = splitTitle(title);
    const shared = own.series
      ? { ...own, title: toPublicTitle(own.title) }
      : splitTitle(toPublicTitle(title));
    const tokens = listSearchTokens({ ...shared, authors });
    return { id, own, shared, tokens };
  });
  await sql`
    with input as (
      select id, shared, tokens, keeps_facts, book.authors, book.year,
        case when is_sole then own else shared end as copied
      from json_to_recordset(${JSON.stringify(rows)})
        as input (id uuid, own json, shared json, tokens text[])
      join book using (id)
      cross join lateral (
        select count(*) = 1 as is_sole,
          count(*) = 1 or not bool_or(is_private) as keeps_facts
        from wheel_entry where book_id = book.id
      ) as holders
    ), updated_entries as (
      update wheel_entry set
        title = copied ->> 'title',
        series = copied ->> 'series',
        series_number = (copied ->> 'seriesNumber')::real,
        authors = input.authors,
        year = case when keeps_facts then input.year end
      from input
      where book_id = input.id
    )
    update book set
      title = shared ->> 'title',
      series = shared ->> 'series',
      series_number = (shared ->> 'seriesNumber')::real,
      year = case when keeps_facts then book.year end,
      isbn13 = case when keeps_facts then book.isbn13 end,
      search_vector = case
        when (select true from visible_entry where book_id = book.id limit 1)
        then array_to_tsvector(tokens) else '' end
    from input
    where book.id = input.id
  `.execute(database);
}

async function copyAllWording(database: Kysely<unknown>): Promise<void> {
  let lastId: string | undefined = '00000000-0000-0000-0000-000000000000';
  while (lastId) {
    const { rows }: { rows: MemberMadeBook[] } = await sql<MemberMadeBook>`
      select id, title, authors from book
      where source = 'manual' and id > ${lastId}
      order by id limit ${BATCH_SIZE}
    `.execute(database);
    await copyWording(database, rows);
    lastId = rows.at(-1)?.id;
  }
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTables(database);
  await copyAllWording(database);
  await sql`
    -- A member's ISBN becomes a vote, where it is known whose it was.
    update wheel_entry set isbn13 = book_isbn.isbn13
    from book_isbn
    where book_isbn.book_id = wheel_entry.book_id
      and not is_verified
      and not exists (
        select from wheel_entry as other
        where other.book_id = wheel_entry.book_id
          and other.member_id <> wheel_entry.member_id
      );
    update wheel_entry set isbn13 = book.isbn13
    from book
    join book_isbn on (book_isbn.book_id, book_isbn.isbn13) = (book.id, book.isbn13)
    where book.id = wheel_entry.book_id and book.source = 'manual';
    delete from book_isbn where not is_verified;
    alter table book_isbn drop is_verified;

    create function stamp_book_details() returns trigger
    language plpgsql as $$
    begin
      new.details_changed_at = clock_timestamp();
      return new;
    end $$;
    -- These are the columns that a holder's own wheel takes from the shared book.
    create trigger book_details_changed before update on book for each row
      when (
        (old.work_key, old.cover_url, old.genre, old.source)
          is distinct from (new.work_key, new.cover_url, new.genre, new.source)
        or (new.work_key is not null or new.source <> 'manual')
          and (old.year, old.series, old.series_number, old.page_count)
          is distinct from (new.year, new.series, new.series_number, new.page_count)
      )
      execute function stamp_book_details();
  `.execute(database);
}
