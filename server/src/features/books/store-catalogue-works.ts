import { randomUUID } from 'node:crypto';
import { joinTitle } from '@book-lovers/core/books/matching/title-wording';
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
import { recordDuplicatePair } from './duplicate-pairs';
import { type CandidateQuery, loadCandidates } from './load-candidates';

type CatalogueSource = Exclude<BookSource, 'manual'>;

/** A work from a trusted source: the bundled catalogue or an external one. */
export interface CatalogueRecord extends Omit<
  BookRow,
  'id' | 'isbn13' | 'source'
> {
  isbns: string[];
  /** The title of the edition that was asked for, if it is not the work's. */
  editionTitle?: string;
}

interface ParsedRecord {
  record: CatalogueRecord;
  /** The work's title, and the edition's. */
  mainTitles: CandidateQuery[];
  /** Its other titles and its series form, and each title with its authors' other names. */
  alternativeTitles: CandidateQuery[];
}

type AssignedRecord = ParsedRecord & { bookId: string; duplicateIds: string[] };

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
  await insertEditionTitles(transaction, records);
  for (const { bookId, duplicateIds } of assignedRecords) {
    for (const duplicateId of duplicateIds) {
      await recordDuplicatePair(transaction, bookId, duplicateId);
    }
  }
  return assignedRecords.map(({ bookId }) => bookId);
}

function parseRecord(record: CatalogueRecord): ParsedRecord {
  const { editionTitle, alternativeAuthors = [] } = record;
  const alternativeTitles = [
    ...new Set([...record.alternativeTitles, joinTitle(record)]),
  ].filter((title) => title !== record.title);
  const titles = editionTitle ? [record.title, editionTitle] : [record.title];
  const toQueries = (texts: string[], authors: string[]): CandidateQuery[] =>
    texts.map((title) => ({
      title,
      authors,
      signature: createWorkSignature({ title, authors }),
    }));
  return {
    record,
    mainTitles: toQueries(titles, record.authors),
    alternativeTitles: [
      ...toQueries(alternativeTitles, record.authors),
      ...(alternativeAuthors.length > 0
        ? toQueries([...titles, ...alternativeTitles], alternativeAuthors)
        : []),
    ],
  };
}

function listTitles({
  mainTitles,
  alternativeTitles,
}: ParsedRecord): CandidateQuery[] {
  return [...mainTitles, ...alternativeTitles];
}

function listKeyQueries({
  record,
  mainTitles,
}: ParsedRecord): CandidateQuery[] {
  return mainTitles.map((query) => ({ ...query, workKey: record.workKey }));
}

/** A record that matches several stored books adopts one, and an admin decides on the rest. */
async function assignBookIds(
  transaction: DatabaseTransaction,
  records: ParsedRecord[],
): Promise<AssignedRecord[]> {
  const matcher = new WorkMatcher<string>();
  await loadCandidates(transaction, matcher, [
    ...records.flatMap(listKeyQueries),
    ...records.flatMap(listTitles),
  ]);
  const findIds = (queries: CandidateQuery[]): string[] =>
    queries.flatMap((query) => matcher.find(query) ?? []);

  // Two catalogue works can share an alternative title such as "Short Stories",
  // so an alternative title adopts only a member-made book.
  const manualIds = await filterManualIds(
    transaction,
    findIds(records.flatMap(listTitles)),
  );

  return records.map((record) => {
    const manualMatchIds = findIds(listTitles(record)).filter((id) =>
      manualIds.has(id),
    );
    const [bookId = randomUUID(), ...duplicateIds] = new Set([
      ...findIds(listKeyQueries(record)),
      ...manualMatchIds,
    ]);
    for (const { signature } of record.mainTitles) {
      matcher.addTitle(signature, bookId);
    }
    manualIds.delete(bookId);
    return { ...record, bookId, duplicateIds };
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
  const books = records.map(
    ({ bookId, record: { isbns, editionTitle, ...fields } }) => ({
      ...fields,
      id: bookId,
      title: editionTitle ?? fields.title,
      alternativeTitles: [fields.title, ...fields.alternativeTitles],
      isbn13: isbns[0] ?? null,
      source,
    }),
  );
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
    record.isbns.map((isbn13) => ({ isbn13, bookId })),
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

async function insertEditionTitles(
  transaction: DatabaseTransaction,
  records: CatalogueRecord[],
): Promise<void> {
  const rows = records.flatMap(({ isbns, editionTitle: title }) =>
    title ? isbns.map((isbn13) => ({ isbn13, title })) : [],
  );
  if (rows.length > 0) {
    await transaction
      .insertInto('edition_title')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Keeps the first row of each key, since an upsert cannot change a row twice. */
function removeDuplicates<Row>(
  rows: Row[],
  getKey: (row: Row) => string,
): Row[] {
  const rowsByKey = new Map(rows.toReversed().map((row) => [getKey(row), row]));
  return rows.filter((row) => rowsByKey.get(getKey(row)) === row);
}
