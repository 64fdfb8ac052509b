import { formatCount } from '../text/format-count';
import type { ImportContents, RowDefect } from './read-rows';

export const DEFECT_ADVICE: Record<RowDefect, string> = {
  damagedText:
    'Some letters were lost when the file was saved. Import the original export, or save your sheet as "CSV UTF-8".',
  extraCells:
    'There are more cells than columns, so the details may be mixed up. Put quotation marks around any title or name with a comma in it.',
};

/** Describes, for the member, what the reader left out of a file. */
export function listOmissions(contents: ImportContents): string[] {
  const { rows, untitledRowCount } = contents;
  const droppedDateCount = rows.filter((row) => row.hasDroppedDate).length;
  const omissions: string[] = [];
  if (droppedDateCount > 0) {
    omissions.push(
      `We left out an impossible, incomplete or future date on ${formatCount(droppedDateCount, 'book')}.`,
    );
  }
  if (untitledRowCount > 0) {
    omissions.push(
      `We left out ${formatCount(untitledRowCount, 'row')} with no title.`,
    );
  }
  return omissions;
}
