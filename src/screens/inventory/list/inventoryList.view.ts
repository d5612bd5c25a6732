import type { Product } from '@/backend/types';
import { createSearchIndex, type SearchIndex } from '@/components/list/searchIndex';
import { isProductLow } from '../product.view';
import { sortProducts } from '../sortProducts';

export const STOCK_FILTERS = ['all', 'low', 'recount'] as const;
export type StockFilter = (typeof STOCK_FILTERS)[number];

export interface Category {
  name: string;
  productCount: number;
}

export function createProductIndex(products: readonly Product[]): SearchIndex<Product> {
  return createSearchIndex(
    sortProducts(products),
    ({ name, brand, category, sku }) => `${name} ${brand ?? ''} ${category} ${sku ?? ''}`,
  );
}

/** Returns the products of `category` (null for all) that each stock filter would show. */
export function groupByStockFilter(
  products: readonly Product[],
  category: string | null,
): Record<StockFilter, readonly Product[]> {
  const all = category === null ? products : products.filter((item) => item.category === category);
  return {
    all,
    low: all.filter(isProductLow),
    recount: all.filter((product) => product.needsRecount),
  };
}

/** Returns the categories in use, by name. Products without one have the name ''. */
export function listCategories(products: readonly Product[]): Category[] {
  const countsByName = new Map<string, number>();
  for (const { category } of products) {
    countsByName.set(category, (countsByName.get(category) ?? 0) + 1);
  }
  return [...countsByName]
    .map(([name, productCount]) => ({ name, productCount }))
    .sort((a, b) => a.name.localeCompare(b.name));
}
