import {
  Kysely,
  PostgresDialect,
  type PostgresPoolClient,
  type QueryCompiler,
  type Transaction,
} from 'kysely';
import pg from 'pg';
import {
  findStatementName,
  StatementNamingCompiler,
} from './prepared-statements';
import type { Schema } from './schema';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
const DEADLOCK_DETECTED = '40P01';
const LOCK_NOT_AVAILABLE = '55P03';

/** A pool or a transaction. */
export type Database = Kysely<Schema>;
export type DatabaseTransaction = Transaction<Schema>;

export type PoolClient = Pick<pg.PoolClient, 'query' | 'release'>;

class StatementNamingDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new StatementNamingCompiler();
  }
}

/** pg prepares a statement that has a name. Kysely itself passes none. */
function toKyselyClient(client: PoolClient): PostgresPoolClient {
  const runQuery = (text: string, values: unknown[]): Promise<unknown> =>
    client.query({ text, values, name: findStatementName(text) });
  return {
    // The type's other overload is for cursors, which no dialect here has.
    query: runQuery as PostgresPoolClient['query'],
    release: (shouldDestroy) => client.release(shouldDestroy),
  };
}

export function createDatabase(pool: {
  connect(): Promise<PoolClient>;
  end(): Promise<void>;
}): Database {
  const dialect = new StatementNamingDialect({
    pool: {
      connect: async () => toKyselyClient(await pool.connect()),
      end: () => pool.end(),
    },
  });
  return new Kysely<Schema>({ dialect });
}

export function isUniqueViolation(error: unknown, constraint: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION &&
    error.constraint === constraint
  );
}

/** A lock timeout or a deadlock. The same transaction can succeed later. */
export function isLockConflict(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    (error.code === LOCK_NOT_AVAILABLE || error.code === DEADLOCK_DETECTED)
  );
}

/** A write referred to a member whose deletion committed while it was running. */
export function isMissingMemberViolation(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === FOREIGN_KEY_VIOLATION &&
    // Only `detail` names the referenced table.
    /\bmember\b/.test(error.detail ?? '')
  );
}
