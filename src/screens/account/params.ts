export type AccountParams = {
  Settings: undefined;
  ShopSettings: undefined;
  Shops: undefined;
  PasswordEdit: undefined;
  Privacy: undefined;
  DataDeletion: undefined;
};
