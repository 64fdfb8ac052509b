import type { WheelChange } from '@book-lovers/core/wheel/wheel-change';
import type { EntriesById } from '@book-lovers/core/wheel/wheel-entry';
import { sql, type RawBuilder } from 'kysely';
import { listWheelEntries } from './read-entries';
import type { WheelScope } from './wheel-write';

type SqlFragment = RawBuilder<unknown>;

/** Returns one query of entry ids for each thing that the change's rule reads. */
function listIdQueries(memberId: string, change: WheelChange): SqlFragment[] {
  const selectIds = (clauses: SqlFragment): SqlFragment =>
    sql`(select id from wheel_entry where member_id = ${memberId} and ${clauses})`;
  const selectFirstOnPile = (filter: SqlFragment): SqlFragment =>
    selectIds(sql`state = 'pile' and ${filter} order by pile_position limit 1`);
  const selectLastOnPile = (filter: SqlFragment): SqlFragment =>
    selectIds(
      sql`state = 'pile' and ${filter} order by pile_position desc limit 1`,
    );

  if (change.type === 'keepAllOnPile') {
    return [selectIds(sql`state = 'pile'`)];
  }

  const target = sql`(select ${change.entryId}::uuid)`;
  const five = sql`(select entry_id from five_slot where member_id = ${memberId})`;
  const pileEnds = [selectFirstOnPile(sql`true`), selectLastOnPile(sql`true`)];

  switch (change.type) {
    case 'addBook':
      return [target, ...pileEnds, selectIds(sql`book_id = ${change.book.id}`)];
    case 'restoreEntry':
      return [
        target,
        five,
        ...pileEnds,
        selectIds(sql`book_id = ${change.book.id}`),
        selectFirstOnPile(sql`pile_position = ${change.fields.pilePosition}`),
      ];
    case 'undoMove':
      return [
        target,
        five,
        ...pileEnds,
        selectFirstOnPile(sql`pile_position = ${change.previous.pilePosition}`),
      ];
    case 'combineEntries':
      return [target, sql`(select ${change.otherEntryId}::uuid)`];
    case 'moveToPile':
      return [target, ...pileEnds];
    case 'reorderPile': {
      const position = sql`(
        select pile_position from wheel_entry
        where member_id = ${memberId} and id = ${change.entryId}
      )`;
      return [
        target,
        ...pileEnds,
        selectLastOnPile(sql`pile_position < ${position}`),
        selectFirstOnPile(sql`pile_position > ${position}`),
      ];
    }
    case 'addToFive':
    case 'moveInFive':
    case 'setPrivacy':
      return [target, five];
    case 'chooseBook':
    case 'dismissMergeNotice':
    case 'editBook':
    case 'keepOnPile':
    case 'markRead':
    case 'readAgain':
    case 'removeEntry':
    case 'removeFromFive':
    case 'removeRead':
    case 'saveRead':
    case 'separateBook':
    case 'setDates':
    case 'setNote':
    case 'setPage':
    case 'setProgress':
    case 'setRating':
    case 'setReview':
    case 'setTags':
    case 'startReading':
    case 'stopReading':
      return [target];
  }
}

/**
 * Loads only the entries that `applyChange` reads for `change`, so that its
 * cost does not depend on the size of the wheel.
 */
export async function loadWorkingSet(
  { transaction, memberId }: WheelScope,
  change: WheelChange,
): Promise<EntriesById> {
  const ids = sql.join(listIdQueries(memberId, change), sql` union all `);
  const entries = await listWheelEntries(
    transaction,
    memberId,
    sql`wheel_entry.id = any(array(${ids}))`,
  );
  return new Map(entries.map((entry) => [entry.id, entry]));
}
