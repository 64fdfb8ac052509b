import {
  MAX_NAME_RESULT_COUNT,
  type ListedMember,
} from '@book-lovers/core/activity/following';
import { toNameKey } from '@book-lovers/core/members/display-name';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { selectListedMembers } from './listed-members';

/**
 * Finds the names that contain every word of `query`, ignoring case and
 * accents. Names with a word that starts with `query` are first, shortest first.
 */
export async function searchMembers(
  database: Database,
  viewerId: string,
  query: string,
): Promise<ListedMember[]> {
  const queryKey = toNameKey(query);
  if (queryKey === '') {
    return [];
  }
  const wordConditions = queryKey
    .split(' ')
    .map(
      (word) =>
        sql<boolean>`strpos(name_search_key, remove_name_accents(${word})) > 0`,
    );
  const startsWord = sql<boolean>`
    strpos(' ' || name_search_key, ' ' || remove_name_accents(${queryKey})) > 0
  `;
  return selectListedMembers(database, viewerId)
    .where((builder) => builder.and(wordConditions))
    .where('is_discoverable', '=', true)
    .orderBy(startsWord, 'desc')
    .orderBy(sql`length(name_search_key)`)
    .orderBy('name_key')
    .limit(MAX_NAME_RESULT_COUNT)
    .execute();
}
