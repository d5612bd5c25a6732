import type { TableFormat } from '../../../csv/readTable.ts';
import type { ProductImportField } from '../../../domain/imports.ts';
import type { ProductRow } from '../../products/tables.ts';

export type ProductValues = Pick<ProductRow, ProductImportField>;

export const NUMBER_FIELDS: readonly ProductImportField[] = [
  'containerSize',
  'costPerContainer',
  'qtyOnHand',
  'reorderLevel',
  'defaultDilutionN',
];

export const inventoryFormat: TableFormat<ProductImportField> = {
  keyFields: ['sku', 'name'],
  fields: [
    { field: 'sku', heading: 'sku', synonyms: ['product code', 'item code', 'part number'] },
    { field: 'name', heading: 'name', synonyms: ['product name', 'product', 'item name', 'item'] },
    { field: 'category', heading: 'category', synonyms: [] },
    { field: 'brand', heading: 'brand', synonyms: ['manufacturer'] },
    { field: 'containerSize', heading: 'container_size', synonyms: ['size'] },
    { field: 'unit', heading: 'unit', synonyms: ['units', 'uom'] },
    {
      field: 'costPerContainer',
      heading: 'cost_per_container',
      synonyms: ['container cost', 'cost'],
    },
    {
      field: 'qtyOnHand',
      heading: 'qty_on_hand',
      synonyms: ['quantity on hand', 'on hand', 'quantity', 'qty'],
    },
    { field: 'reorderLevel', heading: 'reorder_level', synonyms: ['reorder point', 'reorder at'] },
    {
      field: 'defaultDilutionN',
      heading: 'default_dilution_n',
      synonyms: ['default dilution', 'dilution ratio', 'dilution'],
    },
  ],
};
