import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { readCatalogueWorks } from './read-catalogue';
import { ensureStarterCatalogue } from './starter-catalogue';
import { BUILT_CATALOGUE_PATH, writeCatalogueFile } from './write-catalogue';

async function installCatalogue(filePath: string): Promise<void> {
  await readCatalogueWorks(filePath).catch((cause: Error) => {
    throw new Error(
      `CATALOGUE_FILE ${filePath} is not a catalogue: ${cause.message}`,
    );
  });
  await writeCatalogueFile(BUILT_CATALOGUE_PATH, await readFile(filePath));
}

// npm runs this script in the workspace, and sets INIT_CWD to the caller's directory.
const { CATALOGUE_FILE, INIT_CWD = '' } = process.env;
try {
  if (CATALOGUE_FILE) {
    await installCatalogue(path.resolve(INIT_CWD, CATALOGUE_FILE));
  } else {
    await ensureStarterCatalogue();
  }
  console.error(`Built ${BUILT_CATALOGUE_PATH}`);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
