import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 200;

/** Maps `items`, and yields the event loop between batches so that other requests keep running. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    results.push(...items.slice(start, start + BATCH_SIZE).map(mapItem));
    await setImmediate();
  }
  return results;
}
