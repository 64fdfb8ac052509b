import { readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { toLocalDate } from '@book-lovers/core/dates/calendar-date';
import { ImportFileError } from '@book-lovers/core/imports/import-file-error';
import type { MemberClient } from '../member-client';
import { startScratchServer, type ScratchServer } from '../scratch-server';
import { fetchDiscoveries } from './discover';
import { importFile } from './import-file';
import { createBookNumbering, createReport, listWarnings } from './report';

/** npm runs a script in the project's root, and passes the caller's directory. */
const workingDirectory = process.env.INIT_CWD ?? process.cwd();

interface Options {
  paths: string[];
  shouldDiscover: boolean;
}

function exitWithUsage(): never {
  console.error('Usage: npm run -s try-import -- [--discover] FILE...');
  process.exit(2);
}

function readOptions(): Options {
  try {
    const { values, positionals } = parseArgs({
      options: { discover: { type: 'boolean', default: false } },
      allowPositionals: true,
    });
    return { paths: positionals, shouldDiscover: values.discover };
  } catch (error) {
    console.error((error as Error).message);
    exitWithUsage();
  }
}

function isInputError(error: unknown): error is Error {
  const isFileSystemError = error instanceof Error && 'syscall' in error;
  return isFileSystemError || error instanceof ImportFileError;
}

async function importFiles(
  server: ScratchServer,
  { paths, shouldDiscover }: Options,
): Promise<void> {
  const catalogueBooks = await server.context.database
    .selectFrom('book')
    .select('id')
    .execute();
  const catalogueBookIds = new Set(catalogueBooks.map((book) => book.id));
  const assignBookNumber = createBookNumbering();
  const fileIndexesByMemberId = new Map<string, number>();
  const deferredReports = new Map<MemberClient, object>();
  const today = toLocalDate(server.clock.now());

  for (const [fileIndex, path] of paths.entries()) {
    try {
      const bytes = await readFile(resolve(workingDirectory, path));
      const file = { name: basename(path), bytes };
      const member = await server.createMember();
      const result = await importFile(member, file, today);
      for (const warning of listWarnings(result)) {
        console.error(`${path}: ${warning}`);
      }
      const report = createReport(result, catalogueBookIds, assignBookNumber);
      fileIndexesByMemberId.set(member.id, fileIndex);
      if (shouldDiscover) {
        deferredReports.set(member, report);
      } else {
        console.log(JSON.stringify(report));
      }
    } catch (error) {
      if (!isInputError(error)) {
        throw error;
      }
      console.error(`${path}: ${error.message}`);
      process.exitCode = 1;
    }
  }

  for (const [member, report] of deferredReports) {
    const discoveries = await fetchDiscoveries(
      member,
      fileIndexesByMemberId,
      assignBookNumber,
    );
    console.log(JSON.stringify({ ...report, ...discoveries }));
  }
}

const options = readOptions();
if (options.paths.length === 0) {
  exitWithUsage();
}

const server = await startScratchServer();
try {
  await importFiles(server, options);
} finally {
  await server.close();
}
