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
    cover_url: string | null;
    source: BookSource;
    /** Position in the bundled catalogue; 1 is the best-known work. */
    popularity_rank: number | null;
    search_vector: Generated<string>;
  };
  book_work_key: {
    work_key: string;
    book_id: string;
  };
  book_isbn: {
    isbn13: string;
    book_id: string;
    /** True if a catalogue supplied the ISBN; false if a member did. */
    is_verified: boolean;
  };
  book_title: {
    id: Generated<number>;
    title_key: string;
    book_id: string;
    title: string;
    authors: string[];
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
