import { Migrator } from 'kysely';
import type { Database } from './database';
import * as members from './migrations/0001-members';
import * as books from './migrations/0002-books';
import * as wheel from './migrations/0003-wheel';
import * as imports from './migrations/0004-imports';
import * as people from './migrations/0005-people';
import * as chat from './migrations/0006-chat';
import * as moderation from './migrations/0007-moderation';
import * as digests from './migrations/0008-digests';
import * as deletedAccountSessions from './migrations/0009-deleted-account-sessions';
import * as accounts from './migrations/0010-accounts';
import * as entryRecords from './migrations/0011-entry-records';
import * as sharedBooks from './migrations/0012-shared-books';
import * as catalogue from './migrations/0013-catalogue';
import * as importHistory from './migrations/0014-import-history';
import * as conversation from './migrations/0015-conversation';
import * as activity from './migrations/0016-activity';
import * as reportedTexts from './migrations/0017-reported-texts';
import * as discovery from './migrations/0018-discovery';
import * as queryPlans from './migrations/0019-query-plans';
import * as indexedNames from './migrations/0020-indexed-names';

/** Append only: a released migration is never edited or renamed. */
const MIGRATIONS = {
  '0001-members': members,
  '0002-books': books,
  '0003-wheel': wheel,
  '0004-imports': imports,
  '0005-people': people,
  '0006-chat': chat,
  '0007-moderation': moderation,
  '0008-digests': digests,
  '0009-deleted-account-sessions': deletedAccountSessions,
  '0010-accounts': accounts,
  '0011-entry-records': entryRecords,
  '0012-shared-books': sharedBooks,
  '0013-catalogue': catalogue,
  '0014-import-history': importHistory,
  '0015-conversation': conversation,
  '0016-activity': activity,
  '0017-reported-texts': reportedTexts,
  '0018-discovery': discovery,
  '0019-query-plans': queryPlans,
  '0020-indexed-names': indexedNames,
};

/** Safe to run concurrently: kysely takes an advisory lock for the transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error instanceof Error
      ? error
      : new Error('Migration failed', { cause: error });
  }
}
