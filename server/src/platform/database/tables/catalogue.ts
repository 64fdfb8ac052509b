export type BookLookupKind = 'isbn' | 'title' | 'description';

export interface CatalogueTables {
  search_word: {
    word: string;
  };
  edition_title: {
    isbn13: string;
    title: string;
  };
  book_lookup: {
    book_id: string;
    kind: BookLookupKind;
    expires_at: Date;
  };
}
