import type { Product } from '@/backend/types';
import { normalizeText } from '@/components/list/searchIndex';
import { memoizeByProduct } from './memoizeByProduct';

const PADDED_NUMBER_LENGTH = 10;

/** Pads numbers, so that "Pad 5" sorts before "Pad 10". */
const getSortKey = memoizeByProduct(({ name, sku }) =>
  normalizeText(`${name}\t${sku ?? ''}`).replace(/\d+/g, (digits) =>
    digits.padStart(PADDED_NUMBER_LENGTH, '0'),
  ),
);

/** Sorts by name. Compares cached keys, since Hermes makes a native call per `localeCompare`. */
export function sortProducts(products: readonly Product[]): Product[] {
  return products
    .map((product) => ({ product, sortKey: getSortKey(product) }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : Number(a.sortKey > b.sortKey)))
    .map(({ product }) => product);
}
