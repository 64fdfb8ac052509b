import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- One row is one work. The three tables after it map identifiers to it.
    create table book (
      id uuid primary key default gen_random_uuid(),
      work_key text,
      isbn13 text,
      title text not null,
      authors text[] not null,
      year integer,
      cover_url text,
      source text not null
        check (source in ('bundled', 'openlibrary', 'isbndb', 'manual')),
      popularity_rank integer,
      search_vector tsvector not null default ''
    );
    create index on book (popularity_rank, id);
    create index on book using gin (search_vector);
    create index on book (cover_url) where cover_url is not null;

    create table book_work_key (
      work_key text collate "C" primary key,
      book_id uuid not null references book on delete cascade
    );
    create index on book_work_key (book_id);

    create table book_isbn (
      isbn13 text collate "C" primary key,
      book_id uuid not null references book on delete cascade,
      is_verified boolean not null
    );
    create index on book_isbn (book_id);

    -- title_key only selects candidates, which are compared by title and authors.
    create table book_title (
      id bigint generated always as identity,
      title_key text collate "C" not null,
      book_id uuid not null references book on delete cascade,
      title text not null,
      authors text[] not null,
      primary key (title_key, id)
    );
    create index on book_title (book_id);

    create table book_cover (id integer primary key, image bytea);

    create table loaded_catalogue (content_hash text primary key);

    create table external_lookup (
      query_hash text primary key,
      book_ids uuid[] not null,
      expires_at timestamptz not null
    );
    create index on external_lookup (expires_at);

    create table external_rate_limit (
      source text primary key,
      last_slot_at timestamptz not null
    );
  `.execute(database);
}
