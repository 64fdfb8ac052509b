import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { RankedWork } from './catalogue-work';
import { openInMemoryDatabase } from './in-memory-database';

/** A file of the first release lacks the optional columns. */
interface WorkRow {
  popularity_rank: number;
  work_key: string;
  title: string;
  alternative_titles: string;
  authors: string;
  year: number | null;
  isbns: string | null;
  cover_file: string | null;
  alternative_authors?: string;
  series?: string | null;
  series_number?: number | null;
  genre?: string | null;
  cover_id?: number | null;
}

const SELECT_WORKS = `
  SELECT work.*, isbns
  FROM work
  LEFT JOIN (
    SELECT popularity_rank, json_group_array(CAST(isbn13 AS TEXT)) AS isbns
    FROM edition
    GROUP BY popularity_rank
  ) USING (popularity_rank)
  ORDER BY popularity_rank
`;

/** Returns a hash that changes with the content, without opening the database. */
export async function readCatalogueHash(
  filePath: string = resolveBuiltCatalogue(),
): Promise<string> {
  return createHash('sha256')
    .update(await readFile(filePath))
    .digest('hex');
}

/** Returns every work of a catalogue file, best-known first. */
export async function readCatalogueWorks(
  filePath: string = resolveBuiltCatalogue(),
): Promise<RankedWork[]> {
  const database = await openInMemoryDatabase(await readFile(filePath));
  try {
    return (await database.selectRows<WorkRow>(SELECT_WORKS)).map(toWork);
  } finally {
    database.close();
  }
}

function toWork(row: WorkRow): RankedWork {
  const parseList = (json: string | null | undefined): string[] =>
    JSON.parse(json ?? '[]') as string[];
  return {
    popularityRank: row.popularity_rank,
    workKey: row.work_key,
    title: row.title,
    alternativeTitles: parseList(row.alternative_titles),
    authors: parseList(row.authors),
    alternativeAuthors: parseList(row.alternative_authors),
    series: row.series ?? null,
    seriesNumber: row.series_number ?? null,
    genre: row.genre ?? null,
    year: row.year,
    isbns: parseList(row.isbns),
    coverFile: row.cover_file,
    coverId: row.cover_id ?? null,
  };
}

// Resolved by package name because the server's build moves this module into its bundle.
function resolveBuiltCatalogue(): string {
  try {
    return createRequire(import.meta.url).resolve(
      '@book-lovers/catalogue/catalogue.db',
    );
  } catch (cause) {
    throw new Error(
      'catalogue/dist/catalogue.db is missing. Run `npm run build:catalogue`.',
      { cause },
    );
  }
}
