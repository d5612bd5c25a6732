import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 250;

/** Maps `items` in order and yields to the event loop between batches, for other shops' requests. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item));
    if (results.length % BATCH_SIZE === 0) await setImmediate();
  }
  return results;
}
