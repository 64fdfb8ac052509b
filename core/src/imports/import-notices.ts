import { formatCount } from '../text/format-count';
import { hasLongNote, hasLongReview } from './fit-texts';
import type { ImportContents, ImportRow, RowDefect } from './read-rows';

export const DEFECT_ADVICE: Record<RowDefect, string> = {
  damagedText:
    'Some letters were lost when the file was saved. Import the original export, or save your sheet as "CSV UTF-8".',
  extraCells:
    'There are more cells than columns, so the details may be mixed up. Put quotation marks around any title or name with a comma in it.',
  unknownIsbn:
    "These rows have no title, and our catalogue doesn't know their ISBNs. If you include them, you can type their titles on your wheel.",
  notBookList:
    'This sheet has no authors or ISBNs, so it may not be a list of books. Tick the rows that are books.',
};

const OMISSIONS: {
  isAffected: (row: ImportRow) => boolean;
  describe: (books: string) => string;
}[] = [
  {
    isAffected: (row) => row.hasDroppedDate,
    describe: (books) =>
      `We left out an impossible, incomplete or future date on ${books}.`,
  },
  {
    isAffected: (row) => row.hasDroppedRating,
    describe: (books) =>
      `We left out a rating that isn't out of five stars on ${books}.`,
  },
  {
    isAffected: (row) => row.hasDroppedTag,
    describe: (books) =>
      `We left out tags that were too long or too many on ${books}.`,
  },
  {
    isAffected: (row) => hasLongNote(row.details),
    describe: (books) =>
      `We moved a very long note into your private review on ${books}.`,
  },
  {
    isAffected: (row) => hasLongReview(row.details),
    describe: (books) =>
      `We kept only the first 40,000 characters of a review on ${books}.`,
  },
];

/** Describes, for the member, what the reader left out of a file. */
export function listOmissions({
  rows,
  untitledRowCount,
}: ImportContents): string[] {
  const omissions = OMISSIONS.flatMap(({ isAffected, describe }) => {
    const rowCount = rows.filter(isAffected).length;
    return rowCount > 0 ? describe(formatCount(rowCount, 'book')) : [];
  });
  if (untitledRowCount > 0) {
    omissions.push(
      `We left out ${formatCount(untitledRowCount, 'row')} with no title.`,
    );
  }
  return omissions;
}
