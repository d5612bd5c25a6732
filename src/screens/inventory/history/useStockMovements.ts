import { useCallback } from 'react';
import { createRequest } from '@/backend/request';
import type { Schemas } from '@/backend/types';
import { useServerPages, type ServerPages } from '@/hooks/useServerPages';

export type StockMovement = Schemas['StockMovement'];

const PAGE_SIZE = 20;

/** Pages a product's movements from the server, newest first. */
export function useStockMovements(productId: string): ServerPages<StockMovement> {
  const createPageRequest = useCallback(
    (cursor?: string) =>
      createRequest('get', '/stock-movements', { query: { productId, cursor, limit: PAGE_SIZE } }),
    [productId],
  );
  return useServerPages(`stockMovements.${productId}`, createPageRequest);
}
