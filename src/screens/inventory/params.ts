export type InventoryParams = {
  ProductDetail: { productId: string };
  /** `name` prefills a new product. */
  ProductEdit: { productId?: string; name?: string };
  StockHistory: { productId: string };
  Reorder: undefined;
};
