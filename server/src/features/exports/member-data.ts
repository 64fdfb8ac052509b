import type {
  ExportCursor,
  ExportPage,
} from '@book-lovers/core/exports/member-data';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import {
  readKeysetPage,
  type MemberPageReader,
} from '../../platform/database/keyset-page';
import { CHAT_EXPORT_QUERIES } from '../chat/export-queries';
import { listWheelEntries } from '../wheel/read-entries';
import { EXPORT_QUERIES } from './export-queries';

/** A page holds fewer than twice this many rows, which bounds its memory and its time. */
const PAGE_ROW_COUNT = 500;

const FIRST_CURSOR: ExportCursor = { sectionIndex: 0, afterKey: null };

const readWheelPage: MemberPageReader = async (
  database,
  memberId,
  position,
) => {
  const { rows, lastKey } = await readKeysetPage(
    database
      .selectFrom('wheel_entry')
      .select('id')
      .where('member_id', '=', memberId),
    ['id'],
    position,
  );
  const isInPage = sql<boolean>`wheel_entry.id = any(${rows.map(({ id }) => id)})`;
  return {
    rows: await listWheelEntries(database, memberId, isInPage),
    lastKey,
  };
};

/** The top-level keys of the export, and their readers. */
const SECTIONS = Object.entries({
  ...EXPORT_QUERIES,
  ...CHAT_EXPORT_QUERIES,
  wheel: readWheelPage,
});

/** Reads the next page of a member's data. No connection is held between pages. */
export async function getExportPage(
  database: Database,
  memberId: string,
  startCursor: ExportCursor | null,
): Promise<ExportPage> {
  const sections: ExportPage['sections'] = {};
  let cursor = startCursor ?? FIRST_CURSOR;
  let rowCount = 0;
  for (const [name, readPage] of SECTIONS.slice(cursor.sectionIndex)) {
    const { rows, lastKey } = await readPage(database, memberId, {
      afterKey: cursor.afterKey,
      limit: PAGE_ROW_COUNT,
    });
    sections[name] = rows;
    rowCount += rows.length;
    cursor =
      rows.length < PAGE_ROW_COUNT
        ? { ...FIRST_CURSOR, sectionIndex: cursor.sectionIndex + 1 }
        : { ...cursor, afterKey: lastKey };
    if (rowCount >= PAGE_ROW_COUNT) {
      return { sections, nextCursor: cursor };
    }
  }
  return { sections, nextCursor: null };
}
