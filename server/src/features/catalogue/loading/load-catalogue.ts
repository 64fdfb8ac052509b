import type { RankedWork } from '@book-lovers/catalogue/catalogue-work';
import {
  readCatalogueHash,
  readCatalogueWorks,
} from '@book-lovers/catalogue/read-catalogue';
import { sql } from 'kysely';
import type { ServerContext } from '../../../platform/context';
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
  { database, logger }: ServerContext,
  filePath?: string,
): Promise<void> {
  const contentHash = await readCatalogueHash(filePath);
  if (await isLoaded(database, contentHash)) {
    return;
  }
  await database.transaction().execute(async (transaction) => {
    // Another process may have loaded it while this one waited for the lock.
    await lockBookTables(transaction);
    if (await isLoaded(transaction, contentHash)) {
      return;
    }
    const works = await readCatalogueWorks(filePath);
    logger.info({ workCount: works.length }, 'Loading the catalogue');
    await replaceWorks(transaction, works);
    await transaction.deleteFrom('loaded_catalogue').execute();
    await transaction
      .insertInto('loaded_catalogue')
      .values({ content_hash: contentHash })
      .execute();
  });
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
  await sql`analyze book, book_title, book_isbn, book_work_key`.execute(
    transaction,
  );
}

function toRecord({ coverFile, ...work }: RankedWork): CatalogueRecord {
  return {
    ...work,
    coverUrl: coverFile === null ? null : `bundled:${coverFile}`,
  };
}
