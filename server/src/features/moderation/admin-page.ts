import { z } from 'zod';

export const ADMIN_PAGE_SIZE = 30;

/** The id below which a page starts. Pages run from the newest row to the oldest. */
export const adminCursorSchema = z
  .int()
  .nullish()
  .transform((cursor) => cursor ?? Number.MAX_SAFE_INTEGER);

export interface AdminPage<Item> {
  items: Item[];
  nextCursor: number | null;
}

/** `rows` holds one row more than a page when another page follows. */
export function toAdminPage<Item extends { id: number }>(
  rows: Item[],
): AdminPage<Item> {
  const items = rows.slice(0, ADMIN_PAGE_SIZE);
  const lastItem = rows.length > items.length ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem?.id ?? null };
}
