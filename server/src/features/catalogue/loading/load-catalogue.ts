import {
  isOpenLibraryWork,
  type RankedWork,
} from '@book-lovers/catalogue/catalogue-work';
import {
  readCatalogueHash,
  readCatalogueWorks,
} from '@book-lovers/catalogue/read-catalogue';
import { toCoverUrl } from '@book-lovers/core/books/cover-path';
import { sql } from 'kysely';
import {
  runWithoutTimeouts,
  type ServerContext,
} from '../../../platform/context';
import type {
  Database,
  DatabaseTransaction,
} from '../../../platform/database/database';
import { lockBookTables } from '../../books/book-rows';
import {
  type CatalogueRecord,
  storeCatalogueWorks,
} from '../../books/store-catalogue-works';

const BATCH_SIZE = 5000;

/**
 * Copies the catalogue that the app bundles into PostgreSQL, unless this version
 * is already there. A work that has left the catalogue keeps its book.
 */
export async function loadCatalogue(
  context: ServerContext,
  filePath?: string,
): Promise<void> {
  const contentHash = await readCatalogueHash(filePath);
  if (await isLoaded(context.database, contentHash)) {
    return;
  }
  await runWithoutTimeouts(context, (database) =>
    database.transaction().execute(async (transaction) => {
      // Another process may have loaded it while this one waited for the lock.
      await lockBookTables(transaction);
      if (await isLoaded(transaction, contentHash)) {
        return;
      }
      const works = await readCatalogueWorks(filePath);
      await assertKeepsFullCatalogue(transaction, works);
      context.logger.info({ workCount: works.length }, 'Loading the catalogue');
      await replaceWorks(transaction, works);
      await transaction.deleteFrom('loaded_catalogue').execute();
      await transaction
        .insertInto('loaded_catalogue')
        .values({ content_hash: contentHash })
        .execute();
    }),
  );
}

/** A new checkout that was built without CATALOGUE_FILE has only the starter list. */
async function assertKeepsFullCatalogue(
  database: Database,
  works: RankedWork[],
): Promise<void> {
  if (works.some(isOpenLibraryWork)) {
    return;
  }
  const loadedWork = await database
    .selectFrom(['book', 'loaded_catalogue'])
    .select('id')
    .where('popularity_rank', 'is not', null)
    .where('work_key', 'like', 'OL%')
    .limit(1)
    .executeTakeFirst();
  if (loadedWork) {
    throw new Error(
      'The database has a full catalogue, but this build has only the starter list. ' +
        'Run `CATALOGUE_FILE=<your catalogue file> npm run build` and start again. ' +
        'To return to the starter list, run the SQL `delete from loaded_catalogue` first.',
    );
  }
}

async function isLoaded(
  database: Database,
  contentHash: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('loaded_catalogue')
    .selectAll()
    .executeTakeFirst();
  return row?.content_hash === contentHash;
}

async function replaceWorks(
  transaction: DatabaseTransaction,
  works: RankedWork[],
): Promise<void> {
  await transaction
    .updateTable('book')
    .set({ popularity_rank: null })
    .where('popularity_rank', 'is not', null)
    .execute();
  for (let offset = 0; offset < works.length; offset += BATCH_SIZE) {
    const records = works.slice(offset, offset + BATCH_SIZE).map(toRecord);
    await storeCatalogueWorks(transaction, 'bundled', records);
  }
  // Search plans depend on statistics, which autovacuum would update too late.
  await sql`analyze book, book_title, book_isbn, book_work_key, search_word`.execute(
    transaction,
  );
}

function toRecord({
  coverFile,
  coverId,
  ...work
}: RankedWork): CatalogueRecord {
  return { ...work, pageCount: null, coverUrl: toCoverUrl(coverFile, coverId) };
}
