import type { Book, BookReference } from './book';
import { splitTitle } from './matching/title-wording';
import { toExactKey } from './matching/work-signature';

type PartialBook = BookReference & {
  coverUrl?: string | null;
  genre?: string | null;
};

/** Fills in what `reference` omits, and moves a series note out of its title. */
export function toBook(reference: PartialBook): Book {
  const { title, series, seriesNumber = null } = reference;
  return {
    id: reference.id ?? null,
    workKey: reference.workKey ?? null,
    isbn13: reference.isbn13 ?? null,
    ...(series ? { title, series, seriesNumber } : splitTitle(title)),
    authors: reference.authors,
    year: reference.year ?? null,
    pageCount: reference.pageCount ?? null,
    genre: reference.genre ?? null,
    coverUrl: reference.coverUrl ?? null,
  };
}

/** Whether two books agree on every fact from which a shared book is derived. */
export function hasSameIdentity(first: Book, second: Book): boolean {
  return (
    toExactKey(first) === toExactKey(second) && first.isbn13 === second.isbn13
  );
}
