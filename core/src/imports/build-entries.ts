import { parseISO } from 'date-fns/parseISO';
import type { EntryState } from '../wheel/wheel-entry';
import { fitTexts } from './fit-texts';
import type { ImportEntry, ImportRead } from './import-protocol';
import { listReads } from './list-reads';
import type { EntryDetails } from './read-details';
import type { ImportRow } from './read-rows';
import type { RowChoice } from './row-choices';

/** What comes along with the books, unless the member leaves it out. */
export const DETAIL_KINDS = [
  'ratings',
  'reviews',
  'notes',
  'tags',
  'earlierReads',
] as const;
export type DetailKind = (typeof DETAIL_KINDS)[number];

export interface ImportOptions {
  pileOrder: 'file' | 'goodreads';
  /** Overrides the privacy of each row without discarding it. */
  isAllPrivate: boolean;
  omittedKinds: DetailKind[];
}

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = {
  pileOrder: 'file',
  isAllPrivate: false,
  omittedKinds: [],
};

/** The earliest timestamp that an entry accepts is in the year before. */
const MIN_ADDED_DATE = '1971';

/** Keeps only the read that `target` stands for. A pile book has none. */
function omitEarlierReads(
  reads: ImportRead[],
  target: EntryState,
): ImportRead[] {
  const candidates =
    target === 'shelf'
      ? reads.filter((read) => read.outcome === 'finished')
      : reads;
  return target === 'pile' ? [] : candidates.slice(-1);
}

export function countDetails(
  row: ImportRow,
  target: EntryState,
  kind: DetailKind,
): number {
  switch (kind) {
    case 'ratings':
      return Number(row.details.rating !== null);
    case 'reviews':
      return Number(row.details.review !== null);
    case 'notes':
      return Number(row.details.note !== null);
    case 'tags':
      return row.details.tags.length;
    case 'earlierReads': {
      const reads = listReads(row, target);
      return reads.length - omitEarlierReads(reads, target).length;
    }
  }
}

/** Leaves out `omittedKinds`, and the empty values, which would double a request's size. */
function pickDetails(
  details: EntryDetails,
  omittedKinds: DetailKind[],
): Partial<EntryDetails> {
  const { rating, review, note, tags, fiveSlot, progress, progressPage } =
    details;
  const { isReviewShared, isReviewSpoiler, isNoteShared, isBookPinned } =
    details;
  const isIncluded = (kind: DetailKind): boolean =>
    !omittedKinds.includes(kind);
  return {
    ...(rating !== null && isIncluded('ratings') && { rating }),
    ...(review !== null &&
      isIncluded('reviews') && { review, isReviewShared, isReviewSpoiler }),
    ...(note !== null && isIncluded('notes') && { note, isNoteShared }),
    ...(tags.length > 0 && isIncluded('tags') && { tags }),
    ...(fiveSlot !== null && { fiveSlot }),
    ...((progress > 0 || progressPage !== null) && { progress, progressPage }),
    ...(isBookPinned && { isBookPinned }),
  };
}

/** Rows without a position sort last and keep their file order. */
function getGoodreadsSortKey(row: ImportRow): number {
  return row.goodreadsPosition ?? Number.MAX_SAFE_INTEGER;
}

/** Builds the entries of an import request from the selected rows. */
export function buildImportEntries(
  rows: ImportRow[],
  choices: RowChoice[],
  {
    pileOrder,
    isAllPrivate,
    omittedKinds,
  }: ImportOptions = DEFAULT_IMPORT_OPTIONS,
): ImportEntry[] {
  const pairs = rows.map((row, index) => ({ row, choice: choices[index] }));
  if (pileOrder === 'goodreads') {
    pairs.sort(
      (a, b) => getGoodreadsSortKey(a.row) - getGoodreadsSortKey(b.row),
    );
  }
  return pairs.flatMap(({ row, choice }) => {
    if (!choice?.isSelected || choice.target === null) {
      return [];
    }
    const { book, details, addedOn } = row;
    const reads = listReads(row, choice.target);
    return {
      book,
      state: choice.target,
      isPrivate: isAllPrivate || choice.isPrivate,
      reads: omittedKinds.includes('earlierReads')
        ? omitEarlierReads(reads, choice.target)
        : reads,
      ...fitTexts(pickDetails(details, omittedKinds)),
      ...(addedOn !== null &&
        addedOn > MIN_ADDED_DATE && {
          addedAt: parseISO(addedOn).toISOString(),
        }),
    };
  });
}
