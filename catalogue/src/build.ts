import { readFile } from 'node:fs/promises';
import { readCatalogueWorks } from './read-catalogue';
import { ensureStarterCatalogue } from './starter-catalogue';
import { BUILT_CATALOGUE_PATH, writeCatalogueFile } from './write-catalogue';

const prebuiltPath = process.env.CATALOGUE_FILE;
if (prebuiltPath) {
  await writeCatalogueFile(BUILT_CATALOGUE_PATH, await readFile(prebuiltPath));
} else {
  await ensureStarterCatalogue();
}
const works = await readCatalogueWorks(BUILT_CATALOGUE_PATH);
console.error(`${BUILT_CATALOGUE_PATH}: ${works.length} works`);
