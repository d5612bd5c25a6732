import { useRoute, type RouteProp } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { Product } from '@/backend/types';
import { useSearch } from '@/components/list/useSearch';
import { useActiveRecords } from '@/hooks/useReplica';
import type { TabParams } from '@/navigation/types';
import { isProductLow } from '../product.view';
import { createProductIndex, groupByStockFilter, type StockFilter } from './inventoryList.view';

export interface ListCriteria {
  query: string;
  category: string | null;
  filter: StockFilter;
}

interface InventoryList {
  products: readonly Product[];
  lowCount: number;
  matchesByFilter: Record<StockFilter, readonly Product[]>;
  criteria: ListCriteria;
  changeCriteria(changes: Partial<ListCriteria>): void;
}

const NO_CRITERIA: ListCriteria = { query: '', category: null, filter: 'all' };

export function useInventoryList(): InventoryList {
  const { params } = useRoute<RouteProp<TabParams, 'InventoryTab'>>();
  const products = useActiveRecords('products');
  const [criteria, setCriteria] = useState(NO_CRITERIA);

  // The tab stays mounted, and each navigation to it with a filter brings a new `params` object.
  const [appliedParams, setAppliedParams] = useState<typeof params>();
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params?.filter) setCriteria({ ...NO_CRITERIA, filter: params.filter });
  }

  const index = useMemo(() => createProductIndex(products), [products]);
  const matches = useSearch(index, criteria.query);
  return {
    products,
    lowCount: useMemo(() => products.filter(isProductLow).length, [products]),
    matchesByFilter: useMemo(
      () => groupByStockFilter(matches, criteria.category),
      [matches, criteria.category],
    ),
    criteria,
    changeCriteria: (changes) => setCriteria((current) => ({ ...current, ...changes })),
  };
}
