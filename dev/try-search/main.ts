import { readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { toLocalDate } from '@book-lovers/core/dates/calendar-date';
import { loadCatalogue } from '../../server/src/features/catalogue/loading/load-catalogue';
import type { MemberClient } from '../member-client';
import { startScratchServer, type ScratchServer } from '../scratch-server';
import { importFile } from '../try-import/import-file';
import { createSearchReporter } from './report';

const USAGE =
  'Usage: npm run -s try-search -- [--others FILE] [--mine FILE] QUERY...';

/** npm runs a script in the project's root, and passes the caller's directory. */
const workingDirectory = process.env.INIT_CWD ?? process.cwd();

async function createMemberWithFile(
  server: ScratchServer,
  path: string | undefined,
): Promise<MemberClient> {
  const member = await server.createMember();
  if (path !== undefined) {
    const bytes = await readFile(resolve(workingDirectory, path));
    const { addedCount } = await importFile(
      member,
      { name: basename(path), bytes },
      toLocalDate(server.clock.now()),
    ).catch((cause: Error) => {
      throw new Error(`${path}: ${cause.message}`, { cause });
    });
    if (addedCount === 0) {
      console.error(`${path}: no book was imported. try-import shows why.`);
    }
  }
  return member;
}

async function runSearches(): Promise<void> {
  const { values, positionals: queries } = parseArgs({
    options: { others: { type: 'string' }, mine: { type: 'string' } },
    allowPositionals: true,
  });
  if (queries.length === 0) {
    console.error(USAGE);
    process.exitCode = 2;
    return;
  }
  const server = await startScratchServer();
  try {
    await loadCatalogue(server.context);
    await createMemberWithFile(server, values.others);
    const reportSearch = await createSearchReporter(
      await createMemberWithFile(server, values.mine),
    );
    for (const query of queries) {
      console.log(JSON.stringify(await reportSearch(query)));
    }
  } finally {
    await server.close();
  }
}

await runSearches().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
