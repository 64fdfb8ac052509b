import {
  getPrecision,
  toFirstDay,
} from '@book-lovers/core/dates/calendar-date';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { sql, type RawBuilder } from 'kysely';
import type { WheelEntryTable } from '../../platform/database/tables/wheel';
import { mapInSlices } from '../books/map-in-slices';
import { countTextBytes } from './wheel-capacity';
import type { WheelWrite } from './wheel-write';

/** Named, so that a column added by a newer server keeps its default. */
const ENTRY_COLUMNS = [
  'id',
  'book_id',
  'is_book_pinned',
  'title',
  'authors',
  'year',
  'isbn13',
  'series',
  'series_number',
  'page_count',
  'state',
  'pile_position',
  'note',
  'is_note_shared',
  'is_private',
  'rating',
  'review',
  'is_review_shared',
  'is_review_spoiler',
  'tags',
  'reads',
  'progress',
  'progress_page',
  'merge_notice',
  'text_bytes',
  'added_at',
  'moved_at',
  'started_at',
  'started_precision',
  'finished_on',
  'finished_precision',
  'last_prompted_at',
] as const satisfies (keyof WheelEntryTable)[];

const columnList = sql.join(ENTRY_COLUMNS.map((column) => sql.ref(column)));
const excludedList = sql.join(
  ENTRY_COLUMNS.map((column) => sql.ref(`excluded.${column}`)),
);

export function getBookId({ id, book }: WheelEntry): string {
  if (book.id === null) {
    throw new Error(`Entry ${id} has an unresolved book.id`);
  }
  return book.id;
}

function toEntryRow(
  entry: WheelEntry,
): Record<(typeof ENTRY_COLUMNS)[number], unknown> {
  const { book, startedOn, finishedOn } = entry;
  return {
    id: entry.id,
    book_id: getBookId(entry),
    is_book_pinned: entry.isBookPinned,
    title: book.title,
    authors: book.authors,
    year: book.year,
    isbn13: book.isbn13,
    series: book.series,
    series_number: book.seriesNumber,
    page_count: book.pageCount,
    state: entry.state,
    pile_position: entry.pilePosition,
    note: entry.note,
    is_note_shared: entry.isNoteShared,
    is_private: entry.isPrivate,
    rating: entry.rating,
    review: entry.review,
    is_review_shared: entry.isReviewShared,
    is_review_spoiler: entry.isReviewSpoiler,
    tags: entry.tags,
    reads: entry.reads,
    progress: entry.progress,
    progress_page: entry.progressPage,
    merge_notice: entry.mergeNotice,
    text_bytes: countTextBytes(entry),
    added_at: entry.addedAt,
    moved_at: entry.movedAt,
    started_at: startedOn && toFirstDay(startedOn),
    started_precision: startedOn ? getPrecision(startedOn) : 'day',
    finished_on: finishedOn && toFirstDay(finishedOn),
    finished_precision: finishedOn ? getPrecision(finishedOn) : 'day',
    last_prompted_at: entry.lastPromptedAt,
  };
}

async function buildInsert(
  { memberId, version }: WheelWrite,
  entries: WheelEntry[],
  importJobId: string | null,
): Promise<{ statement: RawBuilder<unknown> }> {
  const rows = await mapInSlices(entries, (entry) =>
    JSON.stringify(toEntryRow(entry)),
  );
  // One JSON parameter, because an import's rows exceed the parameter limit.
  const statement = sql`
    insert into wheel_entry
      (member_id, version, imported, import_job_id, ${columnList})
    select
      ${memberId}, ${version}, ${importJobId !== null}, ${importJobId}, ${columnList}
    from json_populate_recordset(null::wheel_entry, ${`[${rows.join()}]`})
  `;
  return { statement };
}

export async function insertEntryRows(
  write: WheelWrite,
  entries: WheelEntry[],
  importJobId: string | null,
): Promise<void> {
  const { statement } = await buildInsert(write, entries, importJobId);
  await statement.execute(write.transaction);
}

/** Detaches only the entries in `editedEntryIds` from the import that added them. */
export async function upsertEntryRows(
  write: WheelWrite,
  entries: WheelEntry[],
  editedEntryIds: string[],
): Promise<void> {
  const { statement } = await buildInsert(write, entries, null);
  await sql`
    ${statement}
    on conflict (member_id, id) do update set
      (${columnList}) = (${excludedList}),
      version = excluded.version,
      import_job_id = case when excluded.id <> all(${editedEntryIds})
        then wheel_entry.import_job_id end
  `.execute(write.transaction);
}
