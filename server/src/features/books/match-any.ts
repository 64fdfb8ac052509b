import { type RawBuilder, sql } from 'kysely';

/** Unlike IN, this takes one parameter and accepts an empty list. */
export function matchAny(values: string[]): RawBuilder<string> {
  return sql<string>`any(${values})`;
}
