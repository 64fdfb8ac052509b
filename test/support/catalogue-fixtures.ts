import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import type { CatalogueWork } from '@book-lovers/catalogue/catalogue-work';
import type { DumpKind } from '@book-lovers/catalogue/open-library/dump-reader';
import { onTestFinished } from 'vitest';

/** Each dump as its lines, or as the raw bytes of its file. */
export type DumpContents = Partial<Record<DumpKind, string[] | Uint8Array>>;

export function createWork(
  title: string,
  fields: Partial<CatalogueWork> = {},
): CatalogueWork {
  return {
    workKey: title,
    title,
    alternativeTitles: [],
    authors: ['Vera Quill'],
    year: null,
    isbns: [],
    alternativeAuthors: [],
    series: null,
    seriesNumber: null,
    genre: null,
    coverFile: null,
    coverId: null,
    ...fields,
  };
}

/** Writes `files` to a directory that is removed after the test. */
export async function createTemporaryDirectory(
  files: Record<string, string | Uint8Array>,
) {
  const directory = await mkdtemp(path.join(tmpdir(), 'catalogue-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    await writeFile(path.join(directory, name), content);
  }
  return directory;
}

export function formatRecord(key: string, fields: object) {
  const json = JSON.stringify({ key, ...fields });
  return ['/type/record', key, 1, '2026-01-01T00:00:00', json].join('\t');
}

export function formatRatings(workKey: string, rowCount: number): string[] {
  return Array(rowCount).fill(`/works/${workKey}\t\\N\t4\t2026-01-01`);
}

/** Writes all six dumps. By default they describe the work OL1W and unrelated records. */
export function createDumpDirectory(contents: DumpContents = {}) {
  const dumps = {
    authors: [formatRecord('/authors/OL99A', {})],
    editions: [formatRecord('/books/OL99M', {})],
    ratings: formatRatings('OL99W', 1),
    'reading-log': formatRatings('OL99W', 1),
    redirects: [formatRecord('/books/OL98M', { location: '/books/OL99M' })],
    works: [formatRecord('/works/OL1W', { title: 'Salt Road' })],
    ...contents,
  };
  const files = Object.entries(dumps).map(([kind, content]) => [
    `ol_dump_${kind}_latest.txt.gz`,
    Array.isArray(content)
      ? gzipSync(content.map((line) => `${line}\n`).join(''))
      : content,
  ]);
  return createTemporaryDirectory(Object.fromEntries(files));
}
