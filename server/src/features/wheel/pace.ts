import type { CalendarDate } from '@book-lovers/core/dates/calendar-date';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';

export async function getDaysPerBook(
  database: Database,
  memberId: string,
  today: CalendarDate,
): Promise<number> {
  const { daysPerBook } = await database
    .selectNoFrom(
      sql<number>`days_per_book(${memberId}, ${today})`.as('daysPerBook'),
    )
    .executeTakeFirstOrThrow();
  return daysPerBook;
}
