export type InventoryParams = {
  ProductDetail: { productId: string };
  /** A new product starts with `name`, and takes the id `newProductId`. */
  ProductEdit: { productId?: string; name?: string; newProductId?: string };
  StockHistory: { productId: string };
  Reorder: undefined;
};
