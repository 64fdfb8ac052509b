import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { buildCatalogueDatabase } from './build-database';
import type { CatalogueWork } from './catalogue-work';
import { parseWorkList, type ListedWork } from './parse-work-list';
import { BUILT_CATALOGUE_PATH, writeCatalogueFile } from './write-catalogue';

const WORKS_DIRECTORY = path.join(import.meta.dirname, '../works');
const COVERS_DIRECTORY = path.join(
  import.meta.dirname,
  '../../app/assets/covers',
);

/** Brings the built catalogue up to date with catalogue/works and returns its path. */
export async function ensureStarterCatalogue(): Promise<string> {
  const bytes = await buildCatalogueDatabase(await readStarterWorks());
  await writeCatalogueFile(BUILT_CATALOGUE_PATH, bytes);
  return BUILT_CATALOGUE_PATH;
}

/** Returns the works of every list in `directory`, best-known first. */
export async function readStarterWorks(
  directory: string = WORKS_DIRECTORY,
): Promise<CatalogueWork[]> {
  const works = await readWorkLists(directory);
  const coverFiles = await readdir(COVERS_DIRECTORY);
  const coverFileByKey = new Map(
    coverFiles.map((fileName) => [path.parse(fileName).name, fileName]),
  );
  return works
    .toSorted((a, b) => a.tier - b.tier || a.year - b.year)
    .map(({ workKey, title, alternativeTitles, authors, year, isbns }) => ({
      workKey,
      title,
      alternativeTitles,
      authors,
      year,
      isbns,
      coverFile: coverFileByKey.get(workKey) ?? null,
    }));
}

async function readWorkLists(directory: string): Promise<ListedWork[]> {
  const fileNames = (await readdir(directory)).filter((name) =>
    name.endsWith('.txt'),
  );
  const workByKey = new Map<string, ListedWork>();
  for (const fileName of fileNames.toSorted()) {
    const text = await readFile(path.join(directory, fileName), 'utf8');
    for (const work of parseWorkList(text, fileName)) {
      if (workByKey.has(work.workKey)) {
        throw new Error(`${fileName}: duplicate workKey "${work.workKey}"`);
      }
      workByKey.set(work.workKey, work);
    }
  }
  return [...workByKey.values()];
}
