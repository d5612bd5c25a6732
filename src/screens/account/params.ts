export type AccountParams = {
  Settings: undefined;
  ShopSettings: undefined;
};
