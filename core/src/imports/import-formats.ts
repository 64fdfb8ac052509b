import type { EntryState } from '../wheel/wheel-entry';
import { toKeyword } from './cell-text';
import type { AuthorStyle } from './parse-authors';

export type ImportField =
  | 'title'
  | 'authors'
  | 'authorGivenName'
  | 'authorSurname'
  | 'isbn'
  | 'year'
  | 'bookId'
  | 'status'
  | 'startDate'
  | 'finishDate'
  | 'dateRanges'
  /** Never imported: it only helps to infer the file's date order. */
  | 'addedDate'
  | 'pilePosition'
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
  /** Text cells were written by `escapeCell`. */
  hasEscapedCells?: boolean;
}

function toKeywords(...words: string[]): string[] {
  return words.map(toKeyword);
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
    status: ['Exclusive Shelf'],
    finishDate: ['Date Read'],
    addedDate: ['Date Added'],
    pilePosition: ['Bookshelves with positions'],
    // Only this app's export has it, but it applies even without the id column.
    privacy: ['Privacy'],
  },
  statuses: {
    pile: toKeywords('to-read'),
    reading: toKeywords('currently-reading'),
    shelf: toKeywords('read'),
  },
  authorStyle: 'single',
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
    startDate: ['Date Started'],
    // The rows are already in pile order.
    pilePosition: [],
  },
  authorStyle: 'semicolon-list',
  hasEscapedCells: true,
};

const STORYGRAPH: ImportFormat = {
  id: 'storygraph',
  displayName: 'StoryGraph',
  signature: ['Authors', 'Read Status'],
  columns: {
    title: ['Title'],
    authors: ['Authors'],
    isbn: ['ISBN/UID', 'ISBN'],
    status: ['Read Status'],
    finishDate: ['Last Date Read'],
    dateRanges: ['Dates Read'],
    addedDate: ['Date Added'],
  },
  statuses: GOODREADS.statuses,
  authorStyle: 'comma-list',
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
  },
  statuses: {
    pile: toKeywords('To read', 'Wishlist'),
    reading: toKeywords('Currently reading'),
    shelf: toKeywords('Read but unowned'),
  },
  authorStyle: 'surname-first',
  hasStatusList: true,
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
  },
  statuses: {
    pile: toKeywords('Want to Read'),
    reading: toKeywords('Currently Reading'),
    shelf: toKeywords('Read'),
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
    addedDate: ['shelf_date'],
  },
  statuses: {
    pile: toKeywords('to-read'),
    reading: toKeywords('reading'),
    shelf: toKeywords('read'),
  },
  authorStyle: 'comma-list',
};

const OPENREADS: ImportFormat = {
  id: 'openreads',
  displayName: 'Openreads',
  signature: ['status', 'readings'],
  columns: {
    title: ['title'],
    authors: ['author'],
    isbn: ['isbn'],
    year: ['publication_year'],
    status: ['status'],
    dateRanges: ['readings'],
    isDeleted: ['deleted'],
  },
  statuses: {
    pile: toKeywords('planned'),
    reading: toKeywords('in_progress'),
    shelf: toKeywords('finished'),
  },
  authorStyle: 'free-text',
};

/** The formats with a signature. The first one that matches a header wins. */
export const SERVICE_FORMATS = [
  BOOK_LOVERS,
  GOODREADS,
  STORYGRAPH,
  LIBRARYTHING,
  HARDCOVER,
  BOOKWYRM,
  OPENREADS,
];

/** The format of any other file that has a title column. */
export const PLAIN_FORMAT: ImportFormat = {
  id: 'plain',
  displayName: 'Spreadsheet',
  signature: [],
  columns: {
    title: ['Title', 'Book Title', 'Book Name', 'Book'],
    authors: [
      'Author',
      'Authors',
      'Author Name',
      'Book Author',
      'Writer',
      'Author (first, last)',
    ],
    authorGivenName: ['Author First Name', 'Author First', 'First Name'],
    authorSurname: [
      'Author Last Name',
      'Author Last',
      'Author Surname',
      'Last Name',
      'Surname',
    ],
    isbn: ['ISBN13', 'ISBN', 'ISBN10', 'ISBN/UID'],
    status: ['Status', 'Read Status', 'Reading Status', 'Shelf', 'Shelves'],
    startDate: ['Date Started', 'Start Date', 'Started'],
    finishDate: [
      'Date Read',
      'Last Date Read',
      'Date Finished',
      'Finish Date',
      'Finished',
    ],
    addedDate: ['Date Added'],
    privacy: ['Privacy'],
    isPrivate: ['Private'],
    isRead: ['Read', 'Finished'],
    isDeleted: ['Deleted'],
  },
  statuses: {
    pile: toKeywords(
      'pile',
      'to read',
      'want to read',
      'to be read',
      'tbr',
      'not started',
      'unread',
      'planned',
    ),
    reading: toKeywords('reading', 'currently reading', 'in progress'),
    shelf: toKeywords('shelf', 'read', 'finished', 'completed', 'done'),
  },
  authorStyle: 'free-text',
};
