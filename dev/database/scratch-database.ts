import { randomBytes } from 'node:crypto';
import { getSiblingDatabaseUrl } from './database-url';
import { runMaintenanceQuery } from './maintenance-query';

export interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Creates a randomly named database beside the dev database. */
export async function createScratchDatabase(
  templateName = 'template0',
): Promise<ScratchDatabase> {
  const name = `book_lovers_scratch_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(
    `create database ${name} template ${templateName} encoding 'UTF8'`,
  );
  return {
    name,
    url: getSiblingDatabaseUrl(name),
    drop: () => runMaintenanceQuery(`drop database ${name} with (force)`),
  };
}
