export type InventoryParams = {
  ProductDetail: { productId: string };
  /** `name` prefills a new product. */
  ProductEdit: { productId?: string; name?: string };
  Reorder: undefined;
};
