import {
  DEFECT_ADVICE,
  listOmissions,
} from '@book-lovers/core/imports/import-notices';
import type { FileImport } from './import-file';

/** Returns a formatter of JSON lines that numbers books across its calls. */
export function createReportFormatter(
  catalogueBookIds: ReadonlySet<string>,
): (result: FileImport) => string {
  const numbersByBookId = new Map<string, number>();

  function assignBookNumber(bookId: string): number {
    const bookNumber = numbersByBookId.get(bookId) ?? numbersByBookId.size + 1;
    numbersByBookId.set(bookId, bookNumber);
    return bookNumber;
  }

  return (result) =>
    JSON.stringify({
      format: result.formatId,
      added: result.addedCount,
      skipped: result.skippedCount,
      rows: result.rows.map((row, rowIndex) => {
        const bookId = result.rowBookIds[rowIndex] ?? null;
        return {
          title: row.book.title,
          authors: row.book.authors,
          isbn13: row.book.isbn13,
          target: bookId === null ? null : row.target,
          finishedOn: row.finishedOn,
          book: bookId === null ? null : assignBookNumber(bookId),
          inCatalogue: bookId !== null && catalogueBookIds.has(bookId),
        };
      }),
    });
}

export function listWarnings(result: FileImport): string[] {
  const defects = new Set(result.rows.flatMap((row) => row.defect ?? []));
  const warnings = [
    ...listOmissions(result),
    ...Array.from(defects, (defect) => DEFECT_ADVICE[defect]),
  ];
  if (result.ambiguousDateText !== null) {
    warnings.push(
      `Dates such as ${result.ambiguousDateText} are ambiguous (day first or month first) and were left empty.`,
    );
  }
  if (result.rows.every((row) => row.target === null)) {
    warnings.push(
      'No row has a known status, so none is selected. The app asks for a target.',
    );
  }
  return warnings;
}
