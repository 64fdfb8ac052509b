import { isDeepStrictEqual } from 'node:util';
import { isVaguerThan } from '@book-lovers/core/books/matching/author-names';
import {
  joinTitle,
  splitTitle,
  toPublicTitle,
  type TitleParts,
} from '@book-lovers/core/books/matching/title-wording';
import {
  createWorkSignature,
  isSameWork,
  type WorkSignature,
} from '@book-lovers/core/books/matching/work-signature';
import { listSearchTokens } from '@book-lovers/core/search/search-document';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../platform/database/database';
import { insertTitles, type TitleRow } from './book-rows';
import { mapInSlices } from './map-in-slices';

const MAX_VARIANT_COUNT = 10;

interface Wording extends TitleParts {
  authors: string[];
}

interface SharedFacts extends Wording {
  isbn13: string | null;
  year: number | null;
  pageCount: number | null;
}

/** The visible entries of one book that have the same wording. */
interface Variant extends SharedFacts {
  voteCount: number;
}

interface DerivationRow {
  id: string;
  stored: SharedFacts;
  isSearchable: boolean;
  /** The titles of the books that were merged into this one. */
  mergedTitles: string[];
  /** Commonest first. Empty for a book that is not public. */
  variants: Variant[];
}

/** Returns an entry's wording as other members may see it. */
export function toSharedWording({
  title,
  authors,
  series,
  seriesNumber,
}: Wording): Wording {
  const publicTitle = toPublicTitle(title);
  return series === null
    ? { ...splitTitle(publicTitle), authors }
    : { title: publicTitle, series, seriesNumber, authors };
}

/** Remarks stay in a match title: "(Inferno)" and "(Purgatorio)" are two books. */
export function toTitleRow(
  bookId: string,
  wording: Wording,
  { titleKeys }: WorkSignature,
): TitleRow {
  const { authors } = wording;
  return {
    bookId,
    title: joinTitle(wording),
    authors,
    titleKeys,
    isDerived: true,
  };
}

function sumVotes(variants: Variant[]): number {
  return variants.reduce((sum, { voteCount }) => sum + voteCount, 0);
}

/** Returns the variants that have the commonest title and authors, remarks aside. */
function listWinningVariants(variants: Variant[]): Variant[] {
  const groups = new Map<string, Variant[]>();
  for (const variant of variants) {
    const key = JSON.stringify([
      toSharedWording(variant).title,
      variant.authors,
    ]);
    groups.set(key, [...(groups.get(key) ?? []), variant]);
  }
  return (
    [...groups.values()].sort((a, b) => sumVotes(b) - sumVotes(a))[0] ?? []
  );
}

/** A fuller name beside a vague one keeps other writers of that surname out. */
function listMatchTitles(
  bookId: string,
  winners: Variant[],
  variants: Variant[],
): TitleRow[] {
  const signatures = new Map(
    variants.map((variant) => [variant, createWorkSignature(variant)]),
  );
  const winningSignatures = winners.flatMap(
    (winner) => signatures.get(winner) ?? [],
  );
  return [...signatures]
    .filter(([, signature]) =>
      winningSignatures.some(
        (winner) =>
          winner === signature ||
          (isVaguerThan(winner.authors, signature.authors) &&
            isSameWork(winner, signature)),
      ),
    )
    .map(([variant, signature]) => toTitleRow(bookId, variant, signature));
}

function deriveBook({
  id,
  stored,
  isSearchable,
  mergedTitles,
  variants,
}: DerivationRow): {
  /** Null if the book's row is up to date. */
  update: (SharedFacts & { id: string; tokens: string[] }) | null;
  titles: TitleRow[];
} {
  const winners = listWinningVariants(variants);
  const wordings = winners.map(toSharedWording);
  const wording = wordings.find(({ series }) => series !== null) ?? wordings[0];
  if (!wording) {
    // Only its holders can reach the book now, so it keeps its last wording.
    return {
      update: isSearchable ? { ...stored, id, tokens: [] } : null,
      titles: [],
    };
  }
  const findFact = <Key extends keyof SharedFacts>(
    key: Key,
  ): Variant[Key] | null =>
    variants.find((variant) => variant[key] !== null)?.[key] ?? null;
  const facts: SharedFacts = {
    ...wording,
    isbn13: findFact('isbn13'),
    year: findFact('year'),
    pageCount: findFact('pageCount'),
  };
  const alternativeTitles = mergedTitles.map(toPublicTitle);
  const isCurrent = isSearchable && isDeepStrictEqual(facts, stored);
  return {
    update: isCurrent
      ? null
      : {
          ...facts,
          id,
          tokens: listSearchTokens({ ...wording, alternativeTitles }),
        },
    titles: listMatchTitles(id, winners, variants),
  };
}

/** Locks the member-made books among `bookIds`, and leaves a busy one to the worker. */
async function lockMemberMadeBooks(
  transaction: DatabaseTransaction,
  bookIds: string[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with locked as materialized (
      select id from book
      where id = any(${bookIds}) and source = 'manual'
      for no key update skip locked
    ), deferred as (
      insert into stale_book (book_id)
      select id from book where id = any(${bookIds}) and source = 'manual'
      except select id from locked
    )
    select id from locked
  `.execute(transaction);
  return rows.map(({ id }) => id);
}

/** A pinned entry's wording need not describe its book, so it has no vote. */
async function listDerivationRows(
  transaction: DatabaseTransaction,
  bookIds: string[],
): Promise<DerivationRow[]> {
  const { rows } = await sql<DerivationRow>`
    select id, search_vector <> '' as "isSearchable",
      array(
        select distinct title from book_title
        where book_id = book.id and not is_derived
      ) as "mergedTitles",
      json_build_object(
        'title', title, 'authors', authors, 'series', series,
        'seriesNumber', series_number, 'isbn13', isbn13, 'year', year,
        'pageCount', page_count
      ) as stored,
      to_json(array(
        select to_json(variant) from (
          select entry.title, entry.authors, entry.series,
            entry.series_number as "seriesNumber",
            count(*) filter (where not is_book_pinned) as "voteCount",
            min(entry.isbn13) filter (where detached.isbn13 is null) as isbn13,
            min(entry.year) as year,
            mode() within group (order by entry.page_count) as "pageCount"
          from visible_entry as entry
          left join detached_isbn as detached using (isbn13, book_id)
          where book_id = book.id and entry.title is not null
          group by 1, 2, 3, 4
          order by "voteCount" desc, min(added_at), 1, 2
          limit ${MAX_VARIANT_COUNT}
        ) as variant
      )) as variants
    from book where id = any(${bookIds})
  `.execute(transaction);
  return rows;
}

/** Derives the member-made books among `bookIds` from their visible entries. Never waits. */
export async function refreshSharedBooks(
  transaction: DatabaseTransaction,
  bookIds: string[],
): Promise<void> {
  const lockedIds =
    bookIds.length > 0 ? await lockMemberMadeBooks(transaction, bookIds) : [];
  if (lockedIds.length === 0) {
    return;
  }
  const books = await mapInSlices(
    await listDerivationRows(transaction, lockedIds),
    deriveBook,
  );
  const updates = books.flatMap(({ update }) => update ?? []);
  const titles = books.flatMap((book) => book.titles);
  // Once a catalogue has identified the book, its year and length are kept.
  await sql`
    with updated as (
      update book set
        title = input.title,
        authors = input.authors,
        series = input.series,
        series_number = input."seriesNumber",
        isbn13 = input.isbn13,
        year = coalesce(case when work_key is not null then book.year end, input.year),
        page_count = coalesce(
          case when work_key is not null then page_count end, input."pageCount"
        ),
        search_vector = array_to_tsvector(tokens)
      from json_to_recordset(${JSON.stringify(updates)}) as input (
        id uuid, title text, authors text[], series text, "seriesNumber" real,
        isbn13 text, year integer, "pageCount" integer, tokens text[]
      )
      where book.id = input.id
    ), kept as (
      select "bookId", title, authors from json_to_recordset(${JSON.stringify(titles)})
        as input ("bookId" uuid, title text, authors text[])
    )
    delete from book_title
    where is_derived
      and book_id = any(array(select "bookId" from kept))
      and (book_id, title, authors) not in (table kept)
  `.execute(transaction);
  await insertTitles(transaction, titles);
}

export async function markBooksStale(
  transaction: DatabaseTransaction,
  bookIds: string[],
): Promise<void> {
  await sql`
    insert into stale_book (book_id) select unnest(${bookIds}::uuid[])
  `.execute(transaction);
}

/** Lists the member-made books to which a member's entries can supply facts. */
export async function listMemberBookIds(
  transaction: DatabaseTransaction,
  memberId: string,
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('wheel_entry')
    .innerJoin('book', 'book.id', 'book_id')
    .select('book_id')
    .where('member_id', '=', memberId)
    .where('is_private', '=', false)
    .where('source', '=', 'manual')
    .execute();
  return rows.map((row) => row.book_id);
}

/** Call it after suspending or restoring a member. */
export async function refreshMemberBooks(
  transaction: DatabaseTransaction,
  memberId: string,
): Promise<void> {
  const bookIds = await listMemberBookIds(transaction, memberId);
  await refreshSharedBooks(transaction, bookIds);
  // Others may have made the same books while these were hidden.
  await markBooksStale(transaction, bookIds);
}
