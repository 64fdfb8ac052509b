import { parseList } from '../exports/escape-cell';
import { FIVE_SLOT_COUNT } from '../limits';
import { countCodePoints } from '../text/text-schema';
import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '../wheel/entry-schemas';
import { MAX_PROGRESS, type WheelEntry } from '../wheel/wheel-entry';
import { splitList, toKeyword } from './cell-text';
import { convertHtmlToText, type PlainText } from './html-text';
import type { ImportField } from './import-formats';
import {
  readCell,
  readCells,
  readFlag,
  readInteger,
  readParagraphs,
  type ImportRecord,
} from './import-record';
import { readPageNumber } from './read-book';

const MAX_RATING = 5;
/** "4", "4,5", "4/5" or "4 stars". */
const NUMERIC_RATING =
  /^(\d+(?:[.,]\d+)?) ?(?:(?:\/|of|out of) ?5)? ?(?:stars?|★)?$/i;
const STAR_RATING = /^((?:[★⭐*]\uFE0F? ?)*)(½)?[☆ ]*$/;
/** If this share of a file's ratings is over five, the file uses another scale. */
const OTHER_SCALE_SHARE = 0.25;
/** Hardcover appends a book's position in a list: "Owned (#19)". */
const LIST_POSITION = / \(#\d+\)$/;

/** What the member recorded about a book, apart from reading it. */
export type EntryDetails = Pick<
  WheelEntry,
  | 'rating'
  | 'review'
  | 'isReviewShared'
  | 'isReviewSpoiler'
  | 'note'
  | 'isNoteShared'
  | 'tags'
  | 'fiveSlot'
  | 'progress'
  | 'progressPage'
  | 'isBookPinned'
>;

export interface RowDetails {
  details: EntryDetails;
  /** The cell was not a number of stars from 0 to 5. */
  hasDroppedRating: boolean;
  /** A tag was over `MAX_TAG_LENGTH`, or past `MAX_TAG_COUNT`. */
  hasDroppedTag: boolean;
}

/** Returns 0 for an empty cell, and NaN for a cell that is not a rating. */
function parseStarCount(cell: string): number {
  const number = NUMERIC_RATING.exec(cell.normalize('NFKC'))?.[1];
  if (number !== undefined) {
    return Number(number.replace(',', '.'));
  }
  const [, stars, half] = STAR_RATING.exec(cell) ?? [];
  return stars === undefined
    ? NaN
    : stars.replace(/\uFE0F| /g, '').length + (half ? 0.5 : 0);
}

/** False for ratings out of 10 or 100, where a 4 is not four stars. */
export function hasFiveStarScale(records: ImportRecord[]): boolean {
  const ratings = records
    .map((record) => parseStarCount(readCell(record, 'rating')))
    .filter((rating) => rating > 0);
  const highCount = ratings.filter((rating) => rating > MAX_RATING).length;
  return highCount < Math.max(2, ratings.length * OTHER_SCALE_SHARE);
}

function readText(record: ImportRecord, field: ImportField): PlainText {
  const text = readParagraphs(record, field);
  return text && record.header.format.hasHtmlText
    ? convertHtmlToText(text)
    : { text, hasSpoiler: false };
}

function readTags(record: ImportRecord): string[] {
  const cells = readCells(record, 'tags');
  if (cells.length === 0 || record.header.format.hasEscapedCells) {
    return cells.flatMap((cell) => parseList(cell, ','));
  }
  // Goodreads repeats the status among a book's shelves.
  const status = toKeyword(readCell(record, 'status'));
  const tags = cells
    .flatMap((cell) => splitList(cell, /[,;|]/))
    .map((tag) => tag.replace(LIST_POSITION, ''))
    .filter((tag) => status === '' || toKeyword(tag) !== status);
  return [...new Set(tags)];
}

export function readDetails(
  record: ImportRecord,
  isFiveStarScale: boolean,
): RowDetails {
  const starCount = parseStarCount(readCell(record, 'rating'));
  const isRatingValid = isFiveStarScale && starCount <= MAX_RATING;
  const rating = (isRatingValid && Math.round(starCount * 4) / 4) || null;
  const review = readText(record, 'review');
  const note = readText(record, 'note');
  const isSpoiler =
    review.hasSpoiler ||
    readFlag(record, 'isReviewSpoiler') ||
    readCell(record, 'contentWarning') !== '';
  const allTags = readTags(record);
  const tags = allTags
    .filter((tag) => countCodePoints(tag) <= MAX_TAG_LENGTH)
    .slice(0, MAX_TAG_COUNT);
  return {
    details: {
      rating,
      review: review.text || null,
      isReviewShared: review.text !== '' && readFlag(record, 'isReviewShared'),
      isReviewSpoiler: review.text !== '' && isSpoiler,
      note: note.text || null,
      isNoteShared: note.text !== '' && readFlag(record, 'isNoteShared'),
      tags,
      fiveSlot: readInteger(record, 'fiveSlot', FIVE_SLOT_COUNT) || null,
      progress: readInteger(record, 'progress', MAX_PROGRESS) ?? 0,
      progressPage: readPageNumber(record, 'progressPage'),
      isBookPinned: readFlag(record, 'isBookPinned'),
    },
    hasDroppedRating: rating === null && starCount !== 0,
    hasDroppedTag: tags.length < allTags.length,
  };
}
