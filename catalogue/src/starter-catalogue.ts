import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { buildCatalogueDatabase } from './build-database';
import type { CatalogueWork } from './catalogue-work';
import {
  parseAuthorList,
  parseWorkList,
  type ListedWork,
} from './parse-work-list';
import { BUILT_CATALOGUE_PATH, writeCatalogueFile } from './write-catalogue';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '..');
const AUTHORS_FILE_NAME = 'authors.txt';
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

/** Returns the works in `directory`'s works/ and authors.txt, best-known first. */
export async function readStarterWorks(
  directory: string = SOURCE_DIRECTORY,
): Promise<CatalogueWork[]> {
  const works = await readWorkLists(path.join(directory, 'works'));
  const otherNamesByName = parseAuthorList(
    await readFile(path.join(directory, AUTHORS_FILE_NAME), 'utf8'),
    AUTHORS_FILE_NAME,
    new Set(works.flatMap((work) => work.authors)),
  );
  const coverFiles = await readdir(COVERS_DIRECTORY);
  const coverFileByKey = new Map(
    coverFiles.map((fileName) => [path.parse(fileName).name, fileName]),
  );
  return works
    .toSorted((a, b) => a.tier - b.tier || a.year - b.year)
    .map((work) => ({
      ...work,
      alternativeAuthors: work.authors.flatMap(
        (name) => otherNamesByName.get(name) ?? [],
      ),
      coverFile: coverFileByKey.get(work.workKey) ?? null,
      coverId: null,
    }));
}

type WorkWithGenre = ListedWork & { genre: string };

async function readWorkLists(directory: string): Promise<WorkWithGenre[]> {
  const fileNames = (await readdir(directory)).filter((name) =>
    name.endsWith('.txt'),
  );
  const workByKey = new Map<string, WorkWithGenre>();
  for (const fileName of fileNames.toSorted()) {
    const text = await readFile(path.join(directory, fileName), 'utf8');
    for (const work of parseWorkList(text, fileName)) {
      if (workByKey.has(work.workKey)) {
        throw new Error(`${fileName}: duplicate workKey "${work.workKey}"`);
      }
      workByKey.set(work.workKey, {
        ...work,
        genre: path.parse(fileName).name,
      });
    }
  }
  return [...workByKey.values()];
}
