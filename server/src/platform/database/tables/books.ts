import type { Generated } from 'kysely';

export type ExternalSource = 'openlibrary' | 'isbndb';
export type BookSource = ExternalSource | 'bundled' | 'manual';

export interface BookTables {
  book: {
    id: Generated<string>;
    work_key: string | null;
    isbn13: string | null;
    title: string;
    authors: string[];
    year: number | null;
    series: string | null;
    series_number: number | null;
    page_count: number | null;
    genre: string | null;
    description: string | null;
    cover_url: string | null;
    source: BookSource;
    /** Position in the bundled catalogue; 1 is the best-known work. */
    popularity_rank: number | null;
    search_vector: Generated<string>;
    created_at: Generated<Date>;
    /** Set by a trigger when a column that holders' wheels show changes. */
    details_changed_at: Date | null;
  };
  book_work_key: {
    work_key: string;
    book_id: string;
  };
  /** Catalogues' ISBNs. A member's ISBN is a vote, on their entry. */
  book_isbn: {
    isbn13: string;
    book_id: string;
  };
  /** An admin's ruling that the ISBN is not this book's. */
  detached_isbn: {
    isbn13: string;
    book_id: string;
  };
  book_title: {
    id: Generated<number>;
    title_key: string;
    book_id: string;
    title: string;
    authors: string[];
    /** True if an entry supplied it; false if a catalogue or a merge did. */
    is_derived: Generated<boolean>;
  };
  /** A book that was merged into another. */
  book_redirect: {
    book_id: string;
    target_book_id: string;
  };
  /** Two books that may be one work. `book_id` is the smaller id. */
  duplicate_book_pair: {
    book_id: string;
    other_book_id: string;
    is_dismissed: Generated<boolean>;
    created_at: Generated<Date>;
  };
  /** The worker's queue of books to derive again and check for a duplicate. */
  stale_book: {
    id: Generated<number>;
    book_id: string;
  };
  /** Exists only for its row locks. See `lockTitleKeys`. */
  title_lock: {
    bucket: number;
  };
  book_cover: {
    /** Open Library's cover id. */
    id: number;
    /** Null if Open Library has no usable image. */
    image: Buffer | null;
  };
  loaded_catalogue: {
    content_hash: string;
  };
  external_lookup: {
    query_hash: string;
    book_ids: string[];
    expires_at: Date;
  };
  external_rate_limit: {
    source: ExternalSource;
    last_slot_at: Date;
  };
}
