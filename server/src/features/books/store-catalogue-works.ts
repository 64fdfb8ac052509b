import { randomUUID } from 'node:crypto';
import { WorkMatcher } from '@book-lovers/core/books/matching/work-matcher';
import { createWorkSignature } from '@book-lovers/core/books/matching/work-signature';
import type { DatabaseTransaction } from '../../platform/database/database';
import { matchAny } from '../../platform/database/expressions';
import type { BookSource } from '../../platform/database/tables/books';
import {
  type BookRow,
  fillMissingCovers,
  insertTitles,
  insertWorkKeys,
  lockBookTables,
  upsertBooks,
  upsertIsbns,
} from './book-rows';
import { type CandidateQuery, loadCandidates } from './load-candidates';

type CatalogueSource = Exclude<BookSource, 'manual'>;

/** A work from a trusted source: the bundled catalogue or an external one. */
export interface CatalogueRecord extends Omit<
  BookRow,
  'id' | 'isbn13' | 'source'
> {
  isbns: string[];
}

interface ParsedRecord {
  record: CatalogueRecord;
  mainTitle: CandidateQuery;
  alternativeTitles: CandidateQuery[];
}

type AssignedRecord = ParsedRecord & { bookId: string };

/**
 * Stores catalogue records and returns their book ids, in order. A record adopts
 * the stored book of the same work, so that book's entries and room are kept.
 */
export async function storeCatalogueWorks(
  transaction: DatabaseTransaction,
  source: CatalogueSource,
  records: CatalogueRecord[],
): Promise<string[]> {
  const parsedRecords = records.map(parseRecord);
  await lockBookTables(transaction);
  const assignedRecords = await assignBookIds(transaction, parsedRecords);
  await writeRecords(transaction, source, assignedRecords);
  return assignedRecords.map(({ bookId }) => bookId);
}

function parseRecord(record: CatalogueRecord): ParsedRecord {
  const { workKey, authors } = record;
  const toQuery = (title: string): CandidateQuery => ({
    title,
    authors,
    workKey,
    signature: createWorkSignature({ title, authors }),
  });
  return {
    record,
    mainTitle: toQuery(record.title),
    alternativeTitles: record.alternativeTitles.map(toQuery),
  };
}

function listTitles({
  mainTitle,
  alternativeTitles,
}: ParsedRecord): CandidateQuery[] {
  return [mainTitle, ...alternativeTitles];
}

async function assignBookIds(
  transaction: DatabaseTransaction,
  records: ParsedRecord[],
): Promise<AssignedRecord[]> {
  const matcher = new WorkMatcher<string>();
  await loadCandidates(transaction, matcher, records.flatMap(listTitles));

  // Two catalogue works can share an alternative title such as "Short Stories",
  // so an alternative title adopts only a member-made book.
  const findAlternativeIds = ({ alternativeTitles }: ParsedRecord): string[] =>
    alternativeTitles.flatMap((query) => matcher.find(query) ?? []);
  const manualIds = await filterManualIds(
    transaction,
    records.flatMap(findAlternativeIds),
  );

  return records.map((record) => {
    const bookId =
      matcher.find(record.mainTitle) ??
      findAlternativeIds(record).find((id) => manualIds.has(id)) ??
      randomUUID();
    matcher.addTitle(record.mainTitle.signature, bookId);
    manualIds.delete(bookId);
    return { ...record, bookId };
  });
}

async function filterManualIds(
  transaction: DatabaseTransaction,
  bookIds: string[],
): Promise<Set<string>> {
  const rows = await transaction
    .selectFrom('book')
    .select('id')
    .where('id', '=', matchAny(bookIds))
    .where('source', '=', 'manual')
    .execute();
  return new Set(rows.map((row) => row.id));
}

async function writeRecords(
  transaction: DatabaseTransaction,
  source: CatalogueSource,
  records: AssignedRecord[],
): Promise<void> {
  const books = records.map(({ bookId, record: { isbns, ...fields } }) => ({
    ...fields,
    id: bookId,
    isbn13: isbns[0] ?? null,
    source,
  }));
  const titles = records.flatMap((assigned) =>
    listTitles(assigned).map(({ title, authors, signature }) => ({
      bookId: assigned.bookId,
      title,
      authors,
      titleKeys: signature.titleKeys,
    })),
  );
  const workKeys = records.flatMap(({ bookId, record: { workKey } }) =>
    workKey === null ? [] : { workKey, bookId },
  );
  const isbns = records.flatMap(({ bookId, record }) =>
    record.isbns.map((isbn13) => ({ isbn13, bookId, isVerified: true })),
  );

  await upsertBooks(
    transaction,
    removeDuplicates(books, (book) => book.id),
  );
  await fillMissingCovers(transaction, books);
  await insertTitles(transaction, titles);
  await insertWorkKeys(transaction, workKeys);
  await upsertIsbns(
    transaction,
    removeDuplicates(isbns, (row) => row.isbn13),
  );
}

/** Keeps the first row of each key, since an upsert cannot change a row twice. */
function removeDuplicates<Row>(
  rows: Row[],
  getKey: (row: Row) => string,
): Row[] {
  const rowsByKey = new Map(rows.toReversed().map((row) => [getKey(row), row]));
  return rows.filter((row) => rowsByKey.get(getKey(row)) === row);
}
