import { TRPCError } from '@trpc/server';
import { sql, type SelectQueryBuilder } from 'kysely';
import pg from 'pg';
import type { Database } from './database';

const DATA_EXCEPTION_CLASS = '22';

export interface KeysetPosition {
  /** The `lastKey` of the previous page, as the client sent it. Null for the first. */
  afterKey: string[] | null;
  limit: number;
}

interface KeysetPage<Row> {
  rows: Row[];
  /** Null for an empty page. */
  lastKey: string[] | null;
}

export type MemberPageReader = (
  database: Database,
  memberId: string,
  position: KeysetPosition,
) => Promise<KeysetPage<unknown>>;

function createInvalidKeyError(): TRPCError {
  return new TRPCError({
    code: 'BAD_REQUEST',
    message: "That couldn't be continued. Please start again.",
  });
}

/**
 * Reads the rows of `query` after a key. Unlike an offset, a key costs the same
 * on every page, and a concurrent write skips or repeats no row. `keyColumns`
 * must be non-null, and unique together.
 */
export async function readKeysetPage<Tables, Name extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Name, Row>,
  keyColumns: string[],
  { afterKey, limit }: KeysetPosition,
): Promise<KeysetPage<Row>> {
  if (afterKey && afterKey.length !== keyColumns.length) {
    throw createInvalidKeyError();
  }
  const columns = sql.join(keyColumns.map((column) => sql.ref(column)));
  const isAfterKey = afterKey
    ? sql<boolean>`(${columns}) > (${sql.join(afterKey)})`
    : sql<boolean>`true`;
  const rows: (Row & { pageKey?: string[] })[] = await query
    .select(sql`array[${columns}]::text[]`.as('pageKey'))
    .where(isAfterKey)
    .orderBy(columns)
    .limit(limit)
    .$castTo<Row & { pageKey?: string[] }>()
    .execute()
    .catch((error: unknown) => {
      const isInvalidKey =
        error instanceof pg.DatabaseError &&
        error.code?.startsWith(DATA_EXCEPTION_CLASS);
      throw afterKey && isInvalidKey ? createInvalidKeyError() : error;
    });
  const lastKey = rows.at(-1)?.pageKey ?? null;
  rows.forEach((row) => delete row.pageKey);
  return { rows, lastKey };
}
