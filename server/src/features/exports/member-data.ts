import type {
  ExportCursor,
  ExportPage,
} from '@book-lovers/core/exports/member-data';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { CHAT_EXPORT_QUERIES } from '../chat/export-queries';
import { listWheelEntries } from '../wheel/read-entries';
import { EXPORT_QUERIES, type ExportQuery } from './export-queries';

/** A page holds fewer than twice this many rows, which bounds its memory and its time. */
const PAGE_ROW_COUNT = 500;

const FIRST_CURSOR: ExportCursor = { sectionIndex: 0, offset: 0, lastId: null };

interface SectionRows {
  rows: unknown[];
  lastId?: string;
}

type SectionReader = (
  database: Database,
  memberId: string,
  cursor: ExportCursor,
) => Promise<SectionRows>;

/** Pages by id, so that a change on another device skips or repeats no entry. */
const readWheel: SectionReader = async (database, memberId, { lastId }) => {
  const rows = await listWheelEntries(
    database,
    memberId,
    sql`wheel_entry.id = any(array(
      select id from wheel_entry
      where member_id = ${memberId} and ${lastId === null ? sql`true` : sql`id > ${lastId}`}
      order by id limit ${PAGE_ROW_COUNT}
    ))`,
  );
  return {
    rows,
    lastId: rows
      .map((row) => row.id)
      .sort()
      .at(-1),
  };
};

function toSectionReader(buildQuery: ExportQuery): SectionReader {
  return (database, memberId, { offset }) =>
    sql`${buildQuery(database, memberId)} limit ${PAGE_ROW_COUNT} offset ${offset}`.execute(
      database,
    );
}

/** The top-level keys of the export. */
const SECTIONS: { name: string; readRows: SectionReader }[] = [
  ...Object.entries({ ...EXPORT_QUERIES, ...CHAT_EXPORT_QUERIES }).map(
    ([name, buildQuery]) => ({
      name,
      readRows: toSectionReader(buildQuery),
    }),
  ),
  { name: 'wheel', readRows: readWheel },
];

/** Reads the next page of a member's data. No connection is held between pages. */
export async function getExportPage(
  database: Database,
  memberId: string,
  startCursor: ExportCursor | null,
): Promise<ExportPage> {
  const sections: ExportPage['sections'] = {};
  let cursor = startCursor ?? FIRST_CURSOR;
  let rowCount = 0;
  for (const { name, readRows } of SECTIONS.slice(cursor.sectionIndex)) {
    const { rows, lastId = null } = await readRows(database, memberId, cursor);
    sections[name] = rows;
    rowCount += rows.length;
    cursor =
      rows.length < PAGE_ROW_COUNT
        ? { ...FIRST_CURSOR, sectionIndex: cursor.sectionIndex + 1 }
        : { ...cursor, offset: cursor.offset + rows.length, lastId };
    if (rowCount >= PAGE_ROW_COUNT) {
      return { sections, nextCursor: cursor };
    }
  }
  return { sections, nextCursor: null };
}
