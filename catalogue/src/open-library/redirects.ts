import type { DumpReader } from './dump-reader';
import {
  findRecordId,
  redirectRecordSchema,
  splitRecordLine,
  type RecordType,
} from './dump-records';

/**
 * Returns a function that maps each of `ids` to the end of its redirect chain.
 * The dump is unordered, so it is read once for each link of the longest chain.
 */
export async function loadRedirects(
  readDump: DumpReader,
  type: RecordType,
  ids: number[],
): Promise<(id: number) => number> {
  const targetIdBySourceId = new Map<number, number>();
  let pendingIds = new Set(ids);
  while (pendingIds.size > 0) {
    const targetIds: number[] = [];
    await readDump('redirects', (line) => {
      const { key, json } = splitRecordLine(line);
      const sourceId = findRecordId(type, key);
      if (sourceId === null || !pendingIds.has(sourceId)) {
        return;
      }
      const { location } = redirectRecordSchema.parse(JSON.parse(json));
      const targetId = findRecordId(type, location);
      if (targetId !== null) {
        targetIdBySourceId.set(sourceId, targetId);
        targetIds.push(targetId);
      }
    });
    pendingIds = new Set(targetIds.filter((id) => !targetIdBySourceId.has(id)));
  }
  return (id) => followChain(targetIdBySourceId, id);
}

function followChain(
  targetIdBySourceId: Map<number, number>,
  startId: number,
): number {
  const visitedIds = new Set<number>();
  let id = startId;
  while (!visitedIds.has(id)) {
    visitedIds.add(id);
    id = targetIdBySourceId.get(id) ?? id;
  }
  return id;
}
