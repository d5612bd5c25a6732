import { setImmediate } from 'node:timers/promises';

/** Bounds the memory of one step, and the time for which other shops' requests wait. */
const BATCH_SIZE = 500;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/**
 * Maps `items` in order, yielding to the event loop after each batch. It empties `items` as it
 * goes, so that a large list is never in memory in two forms.
 */
export async function drainInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  while (items.length > 0) {
    results.push(...items.splice(0, BATCH_SIZE).map((item) => mapItem(item)));
    await setImmediate();
  }
  return results;
}
