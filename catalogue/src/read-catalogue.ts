import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { RankedWork } from './catalogue-work';
import { openInMemoryDatabase } from './in-memory-database';

const SELECT_WORKS = `
  SELECT json_object(
    'popularityRank', popularity_rank,
    'workKey', work_key,
    'title', title,
    'alternativeTitles', json(alternative_titles),
    'authors', json(authors),
    'alternativeAuthors', json(alternative_authors),
    'series', series,
    'seriesNumber', series_number,
    'genre', genre,
    'coverId', cover_id,
    'year', year,
    'isbns', json(coalesce(isbns, '[]')),
    'coverFile', cover_file
  ) AS json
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
    const rows = await database.selectRows<{ json: string }>(SELECT_WORKS);
    return rows.map((row) => JSON.parse(row.json) as RankedWork);
  } finally {
    database.close();
  }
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
