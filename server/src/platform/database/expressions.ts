import { type RawBuilder, sql } from 'kysely';

/** Unlike IN, this takes one parameter and accepts an empty list. */
export function matchAny(values: string[]): RawBuilder<string> {
  return sql<string>`any(${values})`;
}

/** Formats like `Date.prototype.toISOString`, without a Date for each row. */
export function formatTimestamp<Value = string>(
  column: string,
): RawBuilder<Value> {
  return sql`to_char(
    ${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'
  )`;
}
