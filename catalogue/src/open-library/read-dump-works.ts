import { MAX_AUTHOR_COUNT } from '@book-lovers/core/limits';
import type { DumpReader } from './dump-reader';
import {
  authorRecordSchema,
  editionRecordSchema,
  findRecordId,
  splitRecordLine,
} from './dump-records';
import { EditionSummary } from './edition-summary';
import type { MergeableWork } from './merge-works';
import { loadRedirects } from './redirects';
import { selectWorks, type WorkSelection } from './select-works';

/** Finds an edition's work without parsing its JSON, since most editions are skipped. */
const WORKS_FIELD = /"works":\s*\[[^\]]*\]/;

/** Returns the `workCount` most popular works of the dumps, most popular first. */
export async function readDumpWorks(
  readDump: DumpReader,
  workCount: number,
): Promise<MergeableWork[]> {
  const selection = await selectWorks(readDump, workCount);
  const authorIds = selection.works.flatMap((work) => work.authorIds);
  const findAuthorName = await loadAuthorNames(readDump, authorIds);
  const summaryByWorkId = await summarizeEditions(readDump, selection);

  return selection.works.map((work) => {
    const editions = summaryByWorkId.get(work.id) ?? new EditionSummary();
    const authors = new Set(
      work.authorIds.flatMap((id) => findAuthorName(id) ?? []),
    );
    return {
      workKey: `OL${work.id}W`,
      recordTitle: work.title,
      ...editions.selectTitles(work.title),
      authors: [...authors].slice(0, MAX_AUTHOR_COUNT),
      year: editions.estimateFirstYear(work.year),
      isbns: editions.listIsbns(),
      alternativeAuthors: [],
      series: null,
      seriesNumber: null,
      genre: null,
      coverFile: null,
      coverId: work.coverId ?? editions.getCoverId(),
    };
  });
}

async function loadAuthorNames(
  readDump: DumpReader,
  authorIds: number[],
): Promise<(id: number) => string | null> {
  const resolveAuthorId = await loadRedirects(readDump, 'author', authorIds);
  const requiredIds = new Set(authorIds.map(resolveAuthorId));
  const nameById = new Map<number, string | null>();
  await readDump('authors', (line) => {
    const { key, json } = splitRecordLine(line);
    const id = findRecordId('author', key);
    if (id !== null && requiredIds.has(id)) {
      nameById.set(id, authorRecordSchema.parse(JSON.parse(json)).name);
    }
  });
  return (id) => nameById.get(resolveAuthorId(id)) ?? null;
}

async function summarizeEditions(
  readDump: DumpReader,
  { works, resolveWorkId }: WorkSelection,
): Promise<Map<number, EditionSummary>> {
  const summaryByWorkId = new Map(
    works.map((work) => [work.id, new EditionSummary()]),
  );
  await readDump('editions', (line) => {
    const { json } = splitRecordLine(line);
    const workId = findRecordId('work', WORKS_FIELD.exec(json)?.[0] ?? '');
    if (workId !== null) {
      summaryByWorkId
        .get(resolveWorkId(workId))
        ?.addEdition(editionRecordSchema.parse(JSON.parse(json)));
    }
  });
  return summaryByWorkId;
}
