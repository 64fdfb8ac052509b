import { sql, type RawBuilder } from 'kysely';
import { onTestFinished } from 'vitest';
import { runMaintenanceQuery } from '../../../dev/database/maintenance-query';
import type { Database } from '../../../server/src/platform/database/database';

/** Distinguishes the connections of the processes under test from the test's own. */
export const PRODUCT_APPLICATION_NAME = 'product-under-test';

export function createDatabaseFaults(database: Database, databaseName: string) {
  const productConnections = `pg_stat_activity
    where datname = '${databaseName}' and application_name = '${PRODUCT_APPLICATION_NAME}'`;

  /** Runs `statement` in a transaction. Returns the function that ends it. */
  async function holdLock(statement: RawBuilder<unknown>) {
    const transaction = await database.startTransaction().execute();
    await statement.execute(transaction);

    async function releaseLock() {
      if (!transaction.isRolledBack) {
        await transaction.rollback().execute();
      }
    }
    onTestFinished(releaseLock);
    return releaseLock;
  }

  return {
    holdLock,

    /**
     * Stalls writes partway through their transactions: a shelf event follows
     * its entry row, and a message follows its counter update.
     */
    stallWrites: () =>
      holdLock(sql`lock table shelf_event, room_message in exclusive mode`),

    async countStalledWrites() {
      const { rows } =
        await sql`select pid from ${sql.raw(productConnections)} and wait_event_type = 'Lock'`.execute(
          database,
        );
      return rows.length;
    },

    terminateConnections: () =>
      runMaintenanceQuery(
        `select pg_terminate_backend(pid) from ${productConnections}`,
      ),

    setAllowsConnections: (isAllowed: boolean) =>
      runMaintenanceQuery(
        `alter database ${databaseName} allow_connections ${isAllowed}`,
      ),
  };
}
