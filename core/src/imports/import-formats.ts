import type { EntryState } from '../wheel/wheel-entry';
import { toKeywords } from './cell-text';
import type { AuthorStyle } from './parse-authors';

export type ImportField =
  | 'title'
  | 'subtitle'
  | 'volume'
  | 'series'
  | 'seriesNumber'
  | 'authors'
  | 'authorGivenName'
  | 'authorSurname'
  | 'isbn'
  | 'year'
  | 'pageCount'
  | 'bookId'
  | 'isBookPinned'
  | 'status'
  | 'startDate'
  | 'finishDate'
  | 'stopDate'
  | 'dateRanges'
  | 'readCount'
  /** Never imported: it only helps to infer the file's date order. */
  | 'addedDate'
  /** When the book joined a wheel in this app. */
  | 'wheelDate'
  | 'pilePosition'
  | 'fiveSlot'
  | 'progress'
  | 'progressPage'
  | 'rating'
  /** The cells of all columns are joined, as for `note` and `tags`. */
  | 'review'
  | 'isReviewShared'
  | 'isReviewSpoiler'
  /** Any text here marks the review as a spoiler. */
  | 'contentWarning'
  | 'note'
  | 'isNoteShared'
  | 'tags'
  | 'privacy'
  | 'isPrivate'
  | 'isRead'
  | 'isDeleted';

/** Column names and status words are compared by `toKeyword`. */
export interface ImportFormat {
  id: string;
  displayName: string;
  /** A header that has all of these columns is in this format. */
  signature: string[];
  /** The columns that can hold each field, in order of preference. */
  columns: Partial<Record<ImportField, string[]>>;
  statuses: Record<EntryState, string[]>;
  authorStyle: AuthorStyle;
  /** The status cell is a comma-separated list of non-exclusive collections. */
  hasStatusList?: boolean;
  /** Cells are tab-separated, and a quotation mark is ordinary text. */
  isUnquoted?: boolean;
  /** Reviews and notes hold HTML. */
  hasHtmlText?: boolean;
  /** The read count includes a read that is not finished. */
  isCurrentReadCounted?: boolean;
  /** Text cells were written by `escapeCell`. */
  hasEscapedCells?: boolean;
}

const GOODREADS: ImportFormat = {
  id: 'goodreads',
  displayName: 'Goodreads',
  signature: ['Exclusive Shelf'],
  columns: {
    title: ['Title'],
    // "Additional Authors" includes translators, who would cause false matches.
    authors: ['Author'],
    isbn: ['ISBN13', 'ISBN'],
    year: ['Original Publication Year'],
    pageCount: ['Number of Pages'],
    status: ['Exclusive Shelf'],
    readCount: ['Read Count'],
    finishDate: ['Date Read'],
    addedDate: ['Date Added'],
    pilePosition: ['Bookshelves with positions'],
    rating: ['My Rating'],
    review: ['My Review'],
    isReviewSpoiler: ['Spoiler'],
    note: ['Private Notes'],
    tags: ['Bookshelves'],
    // Only this app's export has it, but it applies even without the id column.
    privacy: ['Privacy'],
  },
  statuses: {
    pile: toKeywords('to-read'),
    reading: toKeywords('currently-reading'),
    shelf: toKeywords('read'),
    stopped: toKeywords(
      'did-not-finish',
      'dnf',
      'abandoned',
      'stopped-reading',
    ),
  },
  authorStyle: 'single',
  hasHtmlText: true,
  isCurrentReadCounted: true,
};

const BOOK_LOVERS: ImportFormat = {
  ...GOODREADS,
  id: 'book-lovers',
  displayName: 'Book Lovers Social',
  signature: ['Book Lovers Id'],
  columns: {
    ...GOODREADS.columns,
    authors: ['All Authors', 'Author'],
    bookId: ['Book Lovers Id'],
    isBookPinned: ['Book Chosen By Me'],
    series: ['Series'],
    seriesNumber: ['Series Number'],
    startDate: ['Date Started'],
    dateRanges: ['Reads'],
    wheelDate: ['Date Added'],
    fiveSlot: ['Five'],
    progress: ['Percent Read'],
    progressPage: ['Current Page'],
    isReviewShared: ['Review Shown'],
    isNoteShared: ['Note Shown'],
    // The rows are already in pile order.
    pilePosition: [],
  },
  authorStyle: 'semicolon-list',
  hasHtmlText: false,
  hasEscapedCells: true,
};

const STORYGRAPH: ImportFormat = {
  id: 'storygraph',
  displayName: 'StoryGraph',
  signature: ['Authors', 'Read Status'],
  columns: {
    title: ['Title'],
    authors: ['Authors', 'Author'],
    isbn: ['ISBN/UID', 'ISBN'],
    status: ['Read Status'],
    finishDate: ['Last Date Read'],
    dateRanges: ['Dates Read'],
    readCount: ['Read Count'],
    addedDate: ['Date Added'],
    rating: ['Star Rating'],
    review: ['Review'],
    tags: ['Tags'],
  },
  statuses: GOODREADS.statuses,
  authorStyle: 'comma-list',
  hasHtmlText: true,
};

const LIBRARYTHING: ImportFormat = {
  id: 'librarything',
  displayName: 'LibraryThing',
  signature: ['Primary Author'],
  columns: {
    title: ['Title'],
    authors: ['Primary Author'],
    isbn: ['ISBN'],
    status: ['Collections'],
    startDate: ['Date Started'],
    finishDate: ['Date Read'],
    addedDate: ['Entry Date'],
    pageCount: ['Page Count'],
    rating: ['Rating'],
    review: ['Review'],
    note: ['Private Comment', 'Comment'],
    tags: ['Tags'],
  },
  statuses: {
    pile: toKeywords('To read', 'Wishlist'),
    reading: toKeywords('Currently reading'),
    shelf: toKeywords('Read but unowned'),
    stopped: GOODREADS.statuses.stopped,
  },
  authorStyle: 'surname-first',
  hasStatusList: true,
  hasHtmlText: true,
  isUnquoted: true,
};

const HARDCOVER: ImportFormat = {
  id: 'hardcover',
  displayName: 'Hardcover',
  signature: ['Status', 'Privacy', 'ISBN 10', 'ISBN 13'],
  columns: {
    title: ['Title'],
    authors: ['Author'],
    isbn: ['ISBN 13', 'ISBN 10'],
    status: ['Status'],
    startDate: ['Date Started'],
    finishDate: ['Date Finished'],
    addedDate: ['Date Added'],
    privacy: ['Privacy'],
    series: ['Series'],
    pageCount: ['Pages'],
    rating: ['Rating'],
    review: ['Review'],
    isReviewSpoiler: ['Review Contains Spoilers'],
    note: ['Private Notes'],
    tags: ['Tags', 'Lists'],
  },
  statuses: {
    pile: toKeywords('Want to Read'),
    reading: toKeywords('Currently Reading'),
    shelf: toKeywords('Read'),
    stopped: toKeywords('Did Not Finish', 'Stopped'),
  },
  authorStyle: 'comma-list',
};

const BOOKWYRM: ImportFormat = {
  id: 'bookwyrm',
  displayName: 'BookWyrm',
  signature: ['author_text'],
  columns: {
    title: ['title'],
    authors: ['author_text'],
    isbn: ['isbn_13', 'isbn_10'],
    status: ['shelf'],
    startDate: ['start_date'],
    finishDate: ['finish_date'],
    stopDate: ['stopped_date'],
    addedDate: ['shelf_date'],
    pageCount: ['pages'],
    rating: ['rating'],
    review: ['review_name', 'review_cw', 'review_content'],
    contentWarning: ['review_cw'],
  },
  statuses: {
    pile: toKeywords('to-read'),
    reading: toKeywords('reading'),
    shelf: toKeywords('read'),
    stopped: toKeywords('stopped-reading'),
  },
  authorStyle: 'comma-list',
  hasHtmlText: true,
};

const OPENREADS: ImportFormat = {
  id: 'openreads',
  displayName: 'Openreads',
  signature: ['status', 'readings'],
  columns: {
    title: ['title'],
    subtitle: ['subtitle'],
    authors: ['author'],
    isbn: ['isbn'],
    year: ['publication_year'],
    status: ['status'],
    dateRanges: ['readings'],
    isDeleted: ['deleted'],
    pageCount: ['pages'],
    rating: ['rating'],
    review: ['my_review'],
    note: ['notes'],
    tags: ['tags'],
  },
  statuses: {
    pile: toKeywords('planned'),
    reading: toKeywords('in_progress'),
    shelf: toKeywords('finished'),
    stopped: toKeywords('abandoned'),
  },
  authorStyle: 'free-text',
};

/** The formats with a signature. The first one that matches a header wins. */
export const SERVICE_FORMATS = [
  BOOK_LOVERS,
  GOODREADS,
  STORYGRAPH,
  { ...STORYGRAPH, signature: ['Author', 'Contributors', 'Read Status'] },
  LIBRARYTHING,
  HARDCOVER,
  BOOKWYRM,
  OPENREADS,
];
