/**
 * Returns the key by which active products are unique: the SKU, or the name of a product
 * without one, ignoring case.
 */
export function getProductIdentityKey(product: { sku: string | null; name: string }): string {
  const key = product.sku === null ? `name:${product.name}` : `sku:${product.sku}`;
  return key.normalize('NFC').toLowerCase();
}
