import { setImmediate } from 'node:timers/promises';

/** Bounds the memory of one step, and the time for which other shops' requests wait. */
const BATCH_SIZE = 500;

/**
 * Yields `items` in batches, and yields to the event loop after each. It empties `items` as it
 * goes, so that a large list is never in memory in two forms.
 */
export async function* drainBatches<Item>(items: Item[]): AsyncGenerator<Item[]> {
  while (items.length > 0) {
    yield items.splice(0, BATCH_SIZE);
    await setImmediate();
  }
}

/** Maps `items` in order through `drainBatches`, which empties it. */
export async function drainInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for await (const batch of drainBatches(items))
    results.push(...batch.map((item) => mapItem(item)));
  return results;
}
