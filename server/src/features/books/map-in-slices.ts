import { setImmediate } from 'node:timers/promises';

const SLICE_DURATION_MS = 0.25;

/** Like `Array.prototype.map`, but yields to the event loop between time slices. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceEndMs = performance.now() + SLICE_DURATION_MS;
  for (const item of items) {
    if (performance.now() > sliceEndMs) {
      await setImmediate();
      sliceEndMs = performance.now() + SLICE_DURATION_MS;
    }
    results.push(mapItem(item, results.length));
  }
  return results;
}
