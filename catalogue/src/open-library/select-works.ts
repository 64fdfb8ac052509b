import { Counter } from './counter';
import type { DumpReader } from './dump-reader';
import {
  findRecordId,
  splitRecordLine,
  workRecordSchema,
} from './dump-records';
import { loadRedirects } from './redirects';

interface SelectedWork {
  id: number;
  title: string;
  year: number | null;
  coverId: number | null;
  authorIds: number[];
  popularity: number;
}

export interface WorkSelection {
  /** Most popular first. */
  works: SelectedWork[];
  /** Follows the redirects of works that have a rating or a reading-log row. */
  resolveWorkId: (id: number) => number;
}

/** Selects the `workCount` works with the most ratings and reading-log rows. */
export async function selectWorks(
  readDump: DumpReader,
  workCount: number,
): Promise<WorkSelection> {
  const rowCounts = await countRowsByWorkId(readDump);
  const workIds = rowCounts.listKeys();
  const resolveWorkId = await loadRedirects(readDump, 'work', workIds);

  const popularities = new Counter<number>();
  for (const id of workIds) {
    popularities.add(resolveWorkId(id), rowCounts.getCount(id));
  }
  const works = await readTopWorks(readDump, popularities, workCount);
  if (works.length === 0) {
    throw new Error('The works dump has no work with a title');
  }
  return { works, resolveWorkId };
}

async function countRowsByWorkId(
  readDump: DumpReader,
): Promise<Counter<number>> {
  const rowCounts = new Counter<number>();
  for (const kind of ['ratings', 'reading-log'] as const) {
    await readDump(kind, (line) => {
      const id = findRecordId('work', line);
      if (id !== null) {
        rowCounts.add(id);
      }
    });
  }
  return rowCounts;
}

/** Holds at most `2 * workCount` works, and skips records below the lowest retained popularity. */
async function readTopWorks(
  readDump: DumpReader,
  popularities: Counter<number>,
  workCount: number,
): Promise<SelectedWork[]> {
  let works: SelectedWork[] = [];
  let minPopularity = 0;

  function pruneWorks(): void {
    works = works
      .sort((a, b) => b.popularity - a.popularity)
      .slice(0, workCount);
    minPopularity = (works.at(-1)?.popularity ?? 0) + 1;
  }

  await readDump('works', (line) => {
    const { key, json } = splitRecordLine(line);
    const id = findRecordId('work', key);
    if (id === null || popularities.getCount(id) < minPopularity) {
      return;
    }
    const { title, ...record } = workRecordSchema.parse(JSON.parse(json));
    if (title !== null) {
      works.push({
        ...record,
        id,
        title,
        popularity: popularities.getCount(id),
      });
    }
    if (works.length === 2 * workCount) {
      pruneWorks();
    }
  });
  pruneWorks();
  return works;
}
