import { parseArgs } from 'node:util';
import { buildCatalogueDatabase } from '../build-database';
import { readStarterWorks } from '../starter-catalogue';
import { writeCatalogueFile } from '../write-catalogue';
import { openDumps } from './dump-reader';
import { mergeDuplicateWorks } from './merge-works';
import { readDumpWorks } from './read-dump-works';

const USAGE =
  'Usage: npm run build:catalogue:open-library -- --dumps DIRECTORY --output FILE [--works N]';

async function buildFromDumps(): Promise<void> {
  const { values } = parseArgs({
    options: {
      dumps: { type: 'string' },
      output: { type: 'string' },
      works: { type: 'string', default: '75000' },
    },
  });
  if (!values.dumps || !values.output) {
    throw new Error(USAGE);
  }
  if (!/^[1-9]\d*$/.test(values.works)) {
    throw new Error(
      `--works must be a positive integer, got "${values.works}"`,
    );
  }

  // Starter works come first, so they keep their keys, ranks and covers.
  const starterWorks = await readStarterWorks();
  const readDump = await openDumps(values.dumps, console.error);
  const dumpWorks = await readDumpWorks(readDump, Number(values.works));
  const works = mergeDuplicateWorks([...starterWorks, ...dumpWorks]);
  await writeCatalogueFile(values.output, await buildCatalogueDatabase(works));
  console.error(`${values.output}: ${works.length} works`);
}

await buildFromDumps().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
