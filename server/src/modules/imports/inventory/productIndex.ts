import { isNull } from 'drizzle-orm';
import type { ShopScope } from '../../../context.ts';
import { normalizeLineEndings } from '../../../csv/decodeCsv.ts';
import { selectRows } from '../../../db/records.ts';
import { getProductIdentityKey } from '../../../domain/products.ts';
import { products, type ProductRow } from '../../products/tables.ts';
import { addToMultimap } from '../multimap.ts';

/** The shop's active products. Archived products never match a row. */
export interface ProductIndex {
  productsById: Map<string, ProductRow>;
  /** Returns every product that the row can mean. More than one is ambiguous. */
  findMatches(row: { sku?: string | null; name?: string }): ProductRow[];
  /** Whether another product has the SKU, or the name without a SKU, of `product`. */
  isIdentityTaken(product: ProductRow): boolean;
}

/** Reading a file normalizes its line endings, those inside a cell included. */
function getMatchKey(product: { sku: string | null; name: string }): string {
  return normalizeLineEndings(getProductIdentityKey(product));
}

function getNameKey(name: string): string {
  return getMatchKey({ sku: null, name });
}

export function selectActiveProducts(scope: ShopScope): Promise<ProductRow[]> {
  return selectRows(scope, products, { where: isNull(products.archivedAt) });
}

export async function loadProductIndex(scope: ShopScope): Promise<ProductIndex> {
  const activeProducts = await selectActiveProducts(scope);
  const productsByIdentityKey = new Map(activeProducts.map((row) => [getMatchKey(row), row]));
  const productsByNameKey = new Map<string, ProductRow[]>();
  for (const product of activeProducts) {
    addToMultimap(productsByNameKey, getNameKey(product.name), product);
  }

  return {
    productsById: new Map(activeProducts.map((product) => [product.id, product])),
    isIdentityTaken(product) {
      const owner = productsByIdentityKey.get(getMatchKey(product));
      return owner !== undefined && owner.id !== product.id;
    },
    findMatches({ sku, name = '' }) {
      const skuMatch = sku && productsByIdentityKey.get(getMatchKey({ sku, name }));
      // A name is the identity key only of a product without a SKU.
      const identityMatch = skuMatch || productsByIdentityKey.get(getNameKey(name));
      if (identityMatch) return [identityMatch];

      const nameMatches = productsByNameKey.get(getNameKey(name)) ?? [];
      if (!sku) return nameMatches;
      // A spreadsheet drops the leading zeros of a numeric SKU.
      return nameMatches.filter((product) => product.sku?.replace(/^0+(?=\d+$)/, '') === sku);
    },
  };
}
