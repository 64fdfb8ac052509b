import { readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { toLocalDate } from '@book-lovers/core/dates/calendar-date';
import { ImportFileError } from '@book-lovers/core/imports/import-file-error';
import { loadCatalogue } from '../../server/src/features/catalogue/loading/load-catalogue';
import { startScratchServer, type ScratchServer } from '../scratch-server';
import { importFile } from './import-file';
import { createReportFormatter, listWarnings } from './report';

/** npm runs a script in the project's root, and passes the caller's directory. */
const workingDirectory = process.env.INIT_CWD ?? process.cwd();

function isInputError(error: unknown): error is Error {
  const isFileSystemError = error instanceof Error && 'syscall' in error;
  return isFileSystemError || error instanceof ImportFileError;
}

async function importFiles(
  server: ScratchServer,
  paths: string[],
): Promise<void> {
  await loadCatalogue(server.context);
  const catalogueBooks = await server.context.database
    .selectFrom('book')
    .select('id')
    .execute();
  const formatReport = createReportFormatter(
    new Set(catalogueBooks.map((book) => book.id)),
  );
  const today = toLocalDate(server.clock.now());

  for (const path of paths) {
    try {
      const bytes = await readFile(resolve(workingDirectory, path));
      const file = { name: basename(path), bytes };
      const result = await importFile(await server.createMember(), file, today);
      for (const warning of listWarnings(result)) {
        console.error(`${path}: ${warning}`);
      }
      console.log(formatReport(result));
    } catch (error) {
      if (!isInputError(error)) {
        throw error;
      }
      console.error(`${path}: ${error.message}`);
      process.exitCode = 1;
    }
  }
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run -s try-import -- FILE...');
  process.exit(2);
}

const server = await startScratchServer();
try {
  await importFiles(server, paths);
} finally {
  await server.close();
}
