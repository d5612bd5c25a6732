import type { Product } from '@/backend/types';

/** Caches `compute` by record identity. The replica replaces a record when it changes. */
export function memoizeByProduct<Value extends string | boolean>(
  compute: (product: Product) => Value,
): (product: Product) => Value {
  const valuesByProduct = new WeakMap<Product, Value>();
  return (product) => {
    let value = valuesByProduct.get(product);
    if (value === undefined) {
      value = compute(product);
      valuesByProduct.set(product, value);
    }
    return value;
  };
}
