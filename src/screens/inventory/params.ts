export type InventoryParams = {
  ProductDetail: { productId: string };
  ProductEdit: { productId?: string };
  Reorder: undefined;
};
