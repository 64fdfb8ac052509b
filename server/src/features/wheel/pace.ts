import type { CalendarDate } from '@book-lovers/core/dates/calendar-date';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';

/** The pace that other members see leaves out private books. */
export async function getDaysPerBook(
  database: Database,
  memberId: string,
  today: CalendarDate,
  { includesPrivate = false } = {},
): Promise<number> {
  const { daysPerBook } = await database
    .selectNoFrom(
      sql<number>`days_per_book(${memberId}, ${today}, ${includesPrivate})`.as(
        'daysPerBook',
      ),
    )
    .executeTakeFirstOrThrow();
  return daysPerBook;
}
