import path from 'node:path';
import { buildCatalogue } from './build-catalogue';
import { BUILT_CATALOGUE_PATH } from './write-catalogue';

// npm runs this script in the workspace, and sets INIT_CWD to the caller's directory.
const { CATALOGUE_FILE, INIT_CWD = '' } = process.env;
try {
  const workCount = await buildCatalogue(
    BUILT_CATALOGUE_PATH,
    CATALOGUE_FILE && path.resolve(INIT_CWD, CATALOGUE_FILE),
  );
  console.error(`Built ${BUILT_CATALOGUE_PATH} with ${workCount} works`);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
