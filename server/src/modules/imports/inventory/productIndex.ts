import type { ShopScope } from '../../../context.ts';
import { getProductIdentityKey } from '../../../domain/products.ts';
import { toMatchKey } from '../matchKey.ts';
import { groupItems } from '../multimap.ts';
import { selectActiveProducts, type StoredProduct } from './storedProducts.ts';

/** The shop's active products. Archived products never match a row. */
export interface ProductIndex {
  products: StoredProduct[];
  /** Returns every product that the row can mean. More than one is ambiguous. */
  findMatches(row: { sku?: string | null; name?: string }): StoredProduct[];
}

function preferExactMatch(matches: StoredProduct[], identityKey: string): StoredProduct[] {
  const exactMatch = matches.find((product) => product.identityKey === identityKey);
  return exactMatch ? [exactMatch] : matches;
}

export async function loadProductIndex(scope: ShopScope): Promise<ProductIndex> {
  const products = await selectActiveProducts(scope);
  // Built on first use: a file of known SKUs needs no names, and confirming it needs neither.
  let productsBySku: Map<string, StoredProduct[]> | undefined;
  let productsByName: Map<string, StoredProduct[]> | undefined;

  function findBySku(sku: string): StoredProduct[] {
    productsBySku ??= groupItems(products, (product) => toMatchKey(product.sku));
    const matches = productsBySku.get(toMatchKey(sku)) ?? [];
    return preferExactMatch(matches, getProductIdentityKey({ sku, name: '' }));
  }

  function findByName(name: string, sku: string | null): StoredProduct[] {
    productsByName ??= groupItems(products, (product) => toMatchKey(product.name));
    const matches = productsByName.get(toMatchKey(name)) ?? [];
    const matchesWithoutSku = matches.filter((product) => product.sku === null);
    if (matchesWithoutSku.length > 0) {
      return preferExactMatch(matchesWithoutSku, getProductIdentityKey({ sku: null, name }));
    }
    if (sku === null) return matches;
    // A spreadsheet drops the leading zeros of a numeric SKU.
    return matches.filter((product) => product.sku?.replace(/^0+(?=\d+$)/, '') === sku);
  }

  return {
    products,
    findMatches({ sku = null, name = '' }) {
      const skuMatches = sku === null ? [] : findBySku(sku);
      return skuMatches.length > 0 ? skuMatches : findByName(name, sku);
    },
  };
}
