import { useEffect, useMemo } from 'react';
import type { SearchIndex } from './searchIndex';

/** Lets the screen's opening transition and first rows come first. */
const INDEXING_DELAY_MS = 300;

/**
 * Returns the items that match `query`. It fills `index`, which must be memoized, between frames
 * while the user reaches for the search field, so that no keystroke has to.
 */
export function useSearch<Item>(index: SearchIndex<Item>, query: string): readonly Item[] {
  useEffect(() => {
    function runBatch(): void {
      if (index.indexNextBatch()) timer = setTimeout(runBatch, 0);
    }
    let timer = setTimeout(runBatch, INDEXING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [index]);

  return useMemo(() => index.search(query), [index, query]);
}
