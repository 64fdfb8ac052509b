import { joinTitle } from '@book-lovers/core/books/matching/title-wording';
import type {
  WorkMatcher,
  WorkQuery,
} from '@book-lovers/core/books/matching/work-matcher';
import {
  createWorkSignature,
  type TitleAndAuthors,
  toExactKey,
  type WorkSignature,
} from '@book-lovers/core/books/matching/work-signature';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/database';
import { isBookPublic } from './book-columns';
import { listIsbnBooks } from './isbns';
import { mapInSlices } from './map-in-slices';

/** Past this, a book is found by its other keys, or by its exact title and authors. */
const MAX_ROWS_PER_TITLE_KEY = 100;

export type CandidateQuery = WorkQuery & TitleAndAuthors;

/** The member whose own private books are candidates too. */
export interface CandidateOwner {
  memberId: string;
  /** An entry whose book is being derived again, and so does not count. */
  ignoredEntryId?: string;
}

interface CandidateTitle {
  title_key: string;
  book_id: string;
  title: string;
  authors: string[];
}

function isHeldBy(owner: CandidateOwner | undefined): RawBuilder<boolean> {
  if (!owner) {
    return sql`false`;
  }
  return sql`(
    select true from wheel_entry
    where member_id = ${owner.memberId}
      and wheel_entry.book_id = book.id
      and wheel_entry.id is distinct from ${owner.ignoredEntryId ?? null}
  ) is not null`;
}

/**
 * Adds to `matcher` the id of every stored book that one of `queries` could
 * name. A book that is not public is a candidate only for a member who holds it.
 */
export async function loadCandidates(
  database: Database,
  matcher: WorkMatcher<string>,
  queries: CandidateQuery[],
  owner?: CandidateOwner,
): Promise<void> {
  await loadIdentifiers(database, matcher, queries, owner);

  const getSignature = createSignatureCache(queries);
  const isbns = queries.flatMap((query) => query.isbn13 ?? []);
  await mapInSlices(await listIsbnBooks(database, isbns, owner), (row) =>
    matcher.addIsbn(row.isbn13, {
      signature: getSignature(row),
      value: row.bookId,
      isVerified: row.isVerified,
    }),
  );

  const unidentifiedQueries = queries.filter(
    (query) => matcher.findByTrustedIdentifier(query) === undefined,
  );
  await loadTitleCandidates(database, matcher, unidentifiedQueries, owner);
}

async function loadIdentifiers(
  database: Database,
  matcher: WorkMatcher<string>,
  queries: CandidateQuery[],
  owner: CandidateOwner | undefined,
): Promise<void> {
  const ids = queries.flatMap((query) => query.id ?? []);
  const workKeys = queries.flatMap((query) => query.workKey ?? []);
  if (ids.length > 0) {
    const { rows } = await sql<{ input_id: string; id: string }>`
      select input_id, book.id
      from unnest(${ids}::uuid[]) as input_id
      left join book_redirect on book_redirect.book_id = input_id
      join book on book.id = coalesce(target_book_id, input_id)
      where ${isBookPublic} or ${isHeldBy(owner)}
    `.execute(database);
    rows.forEach((row) => matcher.addId(row.input_id, row.id));
  }
  if (workKeys.length > 0) {
    const { rows } = await sql<{ work_key: string; id: string }>`
      select book_work_key.work_key, book.id
      from book_work_key join book on book.id = book_id
      where book_work_key.work_key = any(${workKeys})
        and (${isBookPublic} or ${isHeldBy(owner)})
    `.execute(database);
    rows.forEach((row) => matcher.addWorkKey(row.work_key, row.id));
  }
}

/** The part of `loadCandidates` that matches by title and author. */
export async function loadTitleCandidates(
  database: Database,
  matcher: WorkMatcher<string>,
  queries: CandidateQuery[],
  owner?: CandidateOwner,
): Promise<void> {
  const getSignature = createSignatureCache(queries);
  await mapInSlices(
    await listCandidateTitles(database, queries, owner),
    (row) => matcher.addTitle(getSignature(row), row.book_id),
  );
}

/** Lists the owner's books first, and then the oldest. */
export async function listCandidateTitles(
  database: Database,
  queries: CandidateQuery[],
  owner?: CandidateOwner,
): Promise<CandidateTitle[]> {
  const titleKeys = new Set(
    queries.flatMap((query) => query.signature.titleKeys),
  );
  if (titleKeys.size === 0) {
    return [];
  }
  const { rows } = await sql<CandidateTitle>`
    select title_key, book_id, title, authors
    from unnest(${[...titleKeys]}::text[]) as input_key
    cross join lateral (
      select title_key, book_id, book_title.id, book_title.title,
        book_title.authors, book.created_at, ${isHeldBy(owner)} as is_held
      from book_title join book on book.id = book_id
      where title_key = input_key and (${isBookPublic} or ${isHeldBy(owner)})
      order by book_title.id
      limit ${MAX_ROWS_PER_TITLE_KEY}
    ) as candidate
    order by is_held desc, created_at, id
  `.execute(database);

  const rowCounts = new Map<string, number>();
  for (const { title_key: key } of rows) {
    rowCounts.set(key, (rowCounts.get(key) ?? 0) + 1);
  }
  const truncatedQueries = queries.filter(({ signature }) =>
    signature.titleKeys.some(
      (key) => rowCounts.get(key) === MAX_ROWS_PER_TITLE_KEY,
    ),
  );
  return truncatedQueries.length > 0
    ? [...rows, ...(await listExactTitles(database, truncatedQueries, owner))]
    : rows;
}

async function listExactTitles(
  database: Database,
  queries: CandidateQuery[],
  owner: CandidateOwner | undefined,
): Promise<CandidateTitle[]> {
  const inputRows = queries.map((query) => ({
    title_key: query.signature.titleKeys[0],
    title: joinTitle(query),
    authors: query.authors,
  }));
  const titleKeys = new Set(inputRows.map((row) => row.title_key));
  // Materialized, so that each long bucket is read once for the whole batch.
  const { rows } = await sql<CandidateTitle>`
    with bucket as materialized (
      select id, title_key, book_id, title, authors from book_title
      where title_key = any(${[...titleKeys]})
    )
    select title_key, book_id, bucket.title, bucket.authors
    from json_to_recordset(${JSON.stringify(inputRows)})
      as input (title_key text, title text, authors text[])
    join bucket using (title_key, title, authors)
    where (
      select ${isBookPublic} or ${isHeldBy(owner)} from book where book.id = bucket.book_id
    )
    order by bucket.id
  `.execute(database);
  return rows;
}

/** Parsing dominates a large batch, and most rows repeat a query or another row. */
function createSignatureCache(
  queries: CandidateQuery[],
): (book: TitleAndAuthors) => WorkSignature {
  const signatures = new Map(
    queries.map(({ signature }) => [signature.exactKey, signature]),
  );
  return (book) => {
    const key = toExactKey(book);
    const signature = signatures.get(key) ?? createWorkSignature(book);
    signatures.set(key, signature);
    return signature;
  };
}
