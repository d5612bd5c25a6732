import type { Product } from '@/backend/types';
import { normalizeText } from '@/components/list/searchIndex';

const PADDED_NUMBER_LENGTH = 10;

const sortKeysByProduct = new WeakMap<Product, string>();

/** Pads numbers, so that "Pad 5" sorts before "Pad 10". */
function getSortKey(product: Product): string {
  let sortKey = sortKeysByProduct.get(product);
  if (sortKey === undefined) {
    sortKey = normalizeText(`${product.name}\t${product.sku ?? ''}`).replace(/\d+/g, (digits) =>
      digits.padStart(PADDED_NUMBER_LENGTH, '0'),
    );
    sortKeysByProduct.set(product, sortKey);
  }
  return sortKey;
}

/** Sorts by name. Compares cached keys, since Hermes makes a native call per `localeCompare`. */
export function sortProducts(products: readonly Product[]): Product[] {
  return products
    .map((product) => ({ product, sortKey: getSortKey(product) }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : Number(a.sortKey > b.sortKey)))
    .map(({ product }) => product);
}
