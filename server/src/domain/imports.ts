export const IMPORT_KINDS = ['inventory', 'clients'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_ROW_STATUSES = ['new', 'update', 'error'] as const;
export type ImportRowStatus = (typeof IMPORT_ROW_STATUSES)[number];

export const PRODUCT_IMPORT_FIELDS = [
  'sku',
  'name',
  'category',
  'brand',
  'containerSize',
  'unit',
  'costPerContainer',
  'qtyOnHand',
  'reorderLevel',
  'defaultDilutionN',
] as const;
export type ProductImportField = (typeof PRODUCT_IMPORT_FIELDS)[number];

export const REQUIRED_PRODUCT_FIELDS = [
  'name',
  'containerSize',
  'unit',
  'costPerContainer',
] as const;

export const CLIENT_IMPORT_FIELDS = ['name', 'email', 'phone', 'address', 'preferences'] as const;
export type ClientImportField = (typeof CLIENT_IMPORT_FIELDS)[number];

export const VEHICLE_IMPORT_FIELDS = [
  'year',
  'make',
  'model',
  'color',
  'plate',
  'sizeId',
  'notes',
] as const;
export type VehicleImportField = (typeof VEHICLE_IMPORT_FIELDS)[number];

export const IMPORT_FIELDS = [
  ...new Set([...PRODUCT_IMPORT_FIELDS, ...CLIENT_IMPORT_FIELDS, ...VEHICLE_IMPORT_FIELDS]),
];
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const IMPORT_ERROR_CODES = [
  'required',
  'too_long',
  'too_many_cells',
  'not_a_number',
  'ambiguous_number',
  'negative',
  'not_positive',
  'too_large',
  'exponent_notation',
  'unsupported_unit',
  'unit_mismatch',
  'unit_locked',
  'required_for_unit_change',
  'not_a_ratio',
  'dilution_not_allowed',
  'invalid_email',
  'invalid_year',
  'unknown_size',
  'duplicate_product',
  'ambiguous_product',
  'duplicate_vehicle',
  'ambiguous_client',
  'conflicting_value',
  'record_changed',
] as const;
export type ImportErrorCode = (typeof IMPORT_ERROR_CODES)[number];
