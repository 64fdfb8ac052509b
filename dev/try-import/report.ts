import {
  DEFECT_ADVICE,
  listOmissions,
} from '@book-lovers/core/imports/import-notices';
import { listFinishedReads } from '@book-lovers/core/wheel/reads';
import type { FileImport } from './import-file';

export type BookNumbering = (bookId: string) => number;

/** Returns a function that numbers books from 1, by first appearance. */
export function createBookNumbering(): BookNumbering {
  const numbersByBookId = new Map<string, number>();
  return (bookId) => {
    const bookNumber = numbersByBookId.get(bookId) ?? numbersByBookId.size + 1;
    numbersByBookId.set(bookId, bookNumber);
    return bookNumber;
  };
}

export function createReport(
  result: FileImport,
  catalogueBookIds: ReadonlySet<string>,
  assignBookNumber: BookNumbering,
): Record<string, unknown> {
  return {
    format: result.formatId,
    added: result.addedCount,
    skipped: result.skippedCount,
    rows: result.rows.map((row, rowIndex) => {
      const entry = result.rowEntries[rowIndex];
      const bookId = entry?.book.id ?? null;
      return {
        title: row.book.title,
        authors: row.book.authors,
        isbn13: row.book.isbn13,
        target: bookId === null ? null : row.target,
        finishedOn: row.target === 'stopped' ? null : row.finishedOn,
        book: bookId === null ? null : assignBookNumber(bookId),
        inCatalogue: bookId !== null && catalogueBookIds.has(bookId),
        rating: entry?.rating ?? null,
        review: entry?.review ?? null,
        note: entry?.note ?? null,
        readCount: entry ? listFinishedReads(entry).length : 0,
        tags: entry?.tags ?? [],
        pageCount: entry?.book.pageCount ?? null,
      };
    }),
  };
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
  if (result.unusedColumnNames.length > 0) {
    warnings.push(
      `These columns were not recognised and were left out: ${result.unusedColumnNames.join(', ')}. The app asks what they hold.`,
    );
  }
  if (result.rows.every((row) => row.target === null)) {
    warnings.push(
      'No row has a known status, so none is selected. The app asks for a target.',
    );
  }
  return warnings;
}
