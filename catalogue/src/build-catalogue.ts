import { existsSync } from 'node:fs';
import { buildCatalogueDatabase } from './build-database';
import { isOpenLibraryWork, type CatalogueWork } from './catalogue-work';
import { mergeDuplicateWorks } from './open-library/merge-works';
import { readCatalogueWorks } from './read-catalogue';
import { readStarterWorks } from './starter-catalogue';
import { writeCatalogueFile } from './write-catalogue';

/**
 * Writes today's starter list, then the works of a full catalogue, in today's format.
 * The full catalogue is at `sourcePath`, or else is the one already at `outputPath`.
 * Returns the number of works.
 */
export async function buildCatalogue(
  outputPath: string,
  sourcePath?: string,
): Promise<number> {
  const starterWorks = await readStarterWorks();
  const fullWorks = sourcePath
    ? await readSourceWorks(sourcePath)
    : await readInstalledWorks(outputPath);
  const works =
    fullWorks.length > 0
      ? mergeDuplicateWorks([...starterWorks, ...fullWorks])
      : starterWorks;
  await writeCatalogueFile(outputPath, await buildCatalogueDatabase(works));
  return works.length;
}

function readSourceWorks(filePath: string): Promise<CatalogueWork[]> {
  return readCatalogueWorks(filePath).catch((cause: Error) => {
    throw new Error(`${filePath} is not a catalogue: ${cause.message}`);
  });
}

async function readInstalledWorks(filePath: string): Promise<CatalogueWork[]> {
  const works = existsSync(filePath) ? await readSourceWorks(filePath) : [];
  return works.some(isOpenLibraryWork) ? works : [];
}
