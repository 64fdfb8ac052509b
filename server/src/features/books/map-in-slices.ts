import { yieldToInteractiveCalls } from '../../platform/interactive-priority';

const SLICE_DURATION_MS = 4;

/** Like `Array.prototype.map`, but yields to interactive calls between time slices. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceEndMs = performance.now() + SLICE_DURATION_MS;
  for (const item of items) {
    if (performance.now() > sliceEndMs) {
      await yieldToInteractiveCalls();
      sliceEndMs = performance.now() + SLICE_DURATION_MS;
    }
    results.push(mapItem(item, results.length));
  }
  return results;
}
