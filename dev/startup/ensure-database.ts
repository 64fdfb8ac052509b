import pg from 'pg';
import { replaceDatabaseName } from '../database/database-url';
import { runMaintenanceQuery } from '../database/maintenance-query';
import { StartupError } from './startup-error';

const SQLSTATE = {
  invalidAuthorization: '28000',
  invalidPassword: '28P01',
  unknownDatabase: '3D000',
  insufficientPrivilege: '42501',
};

function describeFailure(
  error: NodeJS.ErrnoException,
  { user, host, port, database }: pg.Client,
): string {
  if (error.code === SQLSTATE.invalidAuthorization) {
    return `PostgreSQL has no role "${user}" that may connect: create it with "sudo -u postgres createuser --createdb ${user}", or set DATABASE_URL.`;
  }
  if (error.code === SQLSTATE.insufficientPrivilege) {
    return `The role "${user}" may not create the database "${database}": run "alter role ${user} createdb" as a PostgreSQL superuser.`;
  }
  // pg reports a missing password as a SASL error with no SQLSTATE.
  if (
    error.code === SQLSTATE.invalidPassword ||
    error.message.startsWith('SASL')
  ) {
    return `PostgreSQL needs the password of "${user}": set DATABASE_URL to postgresql://${user}:PASSWORD@localhost/${database}.`;
  }
  return `PostgreSQL is not reachable at ${host}, port ${port} (${error.code ?? error.message}): start it, or set DATABASE_URL to a running server.`;
}

async function isDatabasePresent(databaseUrl: string): Promise<boolean> {
  try {
    await runMaintenanceQuery('select 1', databaseUrl);
    return true;
  } catch (error) {
    if (
      error instanceof pg.DatabaseError &&
      error.code === SQLSTATE.unknownDatabase
    ) {
      return false;
    }
    throw error;
  }
}

/** Creates the database of `databaseUrl` if it is missing. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  // An unconnected client exposes the parsed URL with pg's defaults applied.
  const target = new pg.Client(databaseUrl);
  try {
    if (!(await isDatabasePresent(databaseUrl))) {
      const name = pg.escapeIdentifier(target.database ?? '');
      await runMaintenanceQuery(
        `create database ${name} template template0 encoding 'UTF8'`,
        replaceDatabaseName(databaseUrl, 'postgres'),
      );
    }
  } catch (error) {
    throw new StartupError(
      describeFailure(error as NodeJS.ErrnoException, target),
    );
  }
}
