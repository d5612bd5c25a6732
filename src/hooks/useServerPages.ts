import { useCallback, useEffect, useMemo, useState } from 'react';
import type { ApiRequest } from '@/backend/request';
import { getErrorMessage } from '@/i18n/errorMessages';
import { PULL_STATE } from '@/sync/syncStore';
import { useRuntime } from './useRuntime';
import { useStoredValue } from './useStoredValue';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface ServerPages<Item> {
  items: Item[];
  /** True while there is neither a cached page nor an answer. */
  isLoading: boolean;
  isLoadingMore: boolean;
  hasMore: boolean;
  errorMessage: string | null;
  loadMore(): Promise<void>;
  refresh(): Promise<void>;
}

/**
 * Pages a log that phones do not replicate. Its latest page is cached under `cacheKey` and fetched
 * again when the shop changes. `createPageRequest` must be a stable function.
 */
export function useServerPages<Item>(
  cacheKey: string,
  createPageRequest: (cursor?: string) => ApiRequest<Page<Item>>,
): ServerPages<Item> {
  const { api } = useRuntime();
  const [firstPage, setFirstPage] = useStoredValue<Page<Item> | null>(
    useMemo(() => ({ key: `page.${cacheKey}`, scope: 'shop', defaultValue: null }), [cacheKey]),
  );
  const [{ cursor: syncCursor }] = useStoredValue(PULL_STATE);
  // Once the user has paged on, the list stays as it is until they refresh it.
  const [extendedPage, setExtendedPage] = useState<Page<Item> | null>(null);
  const [isLoadingMore, setIsLoadingMore] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const fetchFirstPage = useCallback(
    () =>
      api
        .send(createPageRequest())
        .then(setFirstPage)
        .then(
          () => setErrorMessage(null),
          (error: unknown) => setErrorMessage(getErrorMessage(error)),
        ),
    [api, createPageRequest, setFirstPage],
  );

  useEffect(() => {
    void fetchFirstPage();
  }, [fetchFirstPage, syncCursor]);

  const page = extendedPage ?? firstPage;
  return {
    items: page?.items ?? [],
    isLoading: !page && !errorMessage,
    isLoadingMore,
    hasMore: Boolean(page?.nextCursor),
    errorMessage,
    async loadMore() {
      if (!page?.nextCursor || isLoadingMore) return;
      setIsLoadingMore(true);
      try {
        const nextPage = await api.send(createPageRequest(page.nextCursor));
        setExtendedPage({ ...nextPage, items: [...page.items, ...nextPage.items] });
        setErrorMessage(null);
      } catch (error) {
        setErrorMessage(getErrorMessage(error));
      } finally {
        setIsLoadingMore(false);
      }
    },
    async refresh() {
      await fetchFirstPage();
      setExtendedPage(null);
    },
  };
}
