import { sql, type RawBuilder } from 'kysely';

const PAGE_SIZE = 40;

export interface ListPage<Item> {
  items: Item[];
  /** The offset of the next page, or null after the last. */
  nextCursor: number | null;
}

/** Selects one row more than a page, which tells whether another follows. */
export function limitToPage(offset: number): RawBuilder<unknown> {
  return sql`limit ${PAGE_SIZE + 1} offset ${offset}`;
}

export function toListPage<Item>(
  items: Item[],
  offset: number,
): ListPage<Item> {
  return {
    items: items.slice(0, PAGE_SIZE),
    nextCursor: items.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}
