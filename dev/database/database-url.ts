import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

export const DEV_DATABASE_NAME = 'book_lovers_dev';
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/run/postgresql', '/tmp'];

/** `psql` has its socket directory compiled in; `pg` would default to TCP. */
function findLocalHost(): string {
  const socketName = `.s.PGSQL.${process.env.PGPORT ?? 5432}`;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/${socketName}`),
  );
  return process.env.PGHOST ?? socketDirectory ?? 'localhost';
}

/** DATABASE_URL, or the dev database on the local server as the current user. */
export function getDevDatabaseUrl(): string {
  const parameters = new URLSearchParams({
    host: findLocalHost(),
    user: process.env.PGUSER ?? userInfo().username,
  });
  return (
    process.env.DATABASE_URL ||
    `postgresql:///${DEV_DATABASE_NAME}?${parameters.toString()}`
  );
}

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** The URL of another database on the dev database's server. */
export function getSiblingDatabaseUrl(databaseName: string): string {
  return replaceDatabaseName(getDevDatabaseUrl(), databaseName);
}
