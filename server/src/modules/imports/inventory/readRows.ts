import { drainInBatches } from '../../../batches.ts';
import {
  inferNumberFormat,
  parseNumberCell,
  type NumberCell,
  type NumberFormat,
} from '../../../csv/numbers.ts';
import type { Table, TableRow } from '../../../csv/readTable.ts';
import type { ProductImportField } from '../../../domain/imports.ts';
import { LIMITS } from '../../../domain/limits.ts';
import { PRODUCT_UNITS } from '../../../domain/units.ts';
import {
  createCellReader,
  createTextParser,
  InvalidCell,
  isExponentNotation,
} from '../cellReader.ts';
import { createRowError } from '../rowErrors.ts';
import type { RowError } from '../schemas.ts';
import { NUMBER_FIELDS, type ProductValues } from './columns.ts';
import { createCostParser, createDilutionParser, createQuantityParser } from './numberParsers.ts';
import type { ProductIndex } from './productIndex.ts';
import type { StoredProduct } from './storedProducts.ts';
import { findFileUnit, getStoredUnit, type FileUnit } from './units.ts';

/** A row whose values are in their stored form, with the product that it matches. */
export interface MatchedRow {
  lineNumber: number;
  product: StoredProduct | undefined;
  values: Partial<ProductValues>;
  errors: RowError[];
}

const parseName = createTextParser(LIMITS.nameLength);

function parseUnit(text: string): FileUnit | InvalidCell {
  return findFileUnit(text) ?? new InvalidCell('unsupported_unit');
}

/** A size of "16 oz" stands in for a blank unit. "1 gal" would leave the other quantities unclear. */
function findUnitInSize(sizeText: string | undefined): FileUnit | undefined {
  const sizeUnit = findFileUnit(parseNumberCell(sizeText ?? '')?.affix ?? '');
  return PRODUCT_UNITS.find((unit) => unit === sizeUnit);
}

export function matchProduct(
  index: ProductIndex,
  row: Pick<Partial<ProductValues>, 'sku' | 'name'>,
): Pick<MatchedRow, 'product' | 'errors'> {
  const matches = index.findMatches(row);
  if (matches.length <= 1) return { product: matches[0], errors: [] };
  const error = createRowError('ambiguous_product', { field: 'name', value: row.name });
  return { product: undefined, errors: [error] };
}

function readRow(
  row: TableRow<ProductImportField>,
  index: ProductIndex,
  format: NumberFormat,
): MatchedRow {
  const { product, errors: matchErrors } = matchProduct(index, row.cells);
  const { readCell, errors } = createCellReader(row);
  const sku = readCell('sku', (text) => {
    if (product?.sku) return product.sku;
    return isExponentNotation(text) ? new InvalidCell('exponent_notation') : parseName(text);
  });
  const fileUnit =
    readCell('unit', parseUnit) ?? product?.unit ?? findUnitInSize(row.cells.containerSize);
  const units = fileUnit && { file: fileUnit, stored: getStoredUnit(fileUnit, product?.unit) };
  const parseQuantity = createQuantityParser(format, units);
  const values = {
    sku,
    name: readCell('name', parseName),
    category: readCell('category', parseName),
    brand: readCell('brand', parseName),
    containerSize: readCell('containerSize', parseQuantity),
    unit: units?.stored,
    costPerContainer: readCell('costPerContainer', createCostParser(format)),
    qtyOnHand: readCell('qtyOnHand', parseQuantity),
    reorderLevel: readCell('reorderLevel', parseQuantity),
    defaultDilutionN: readCell('defaultDilutionN', createDilutionParser(format)),
  };
  return { lineNumber: row.lineNumber, product, values, errors: [...matchErrors, ...errors] };
}

function* generateCellsWithSeparator(table: Table<ProductImportField>): Generator<NumberCell> {
  for (const { cells } of table.rows) {
    for (const field of NUMBER_FIELDS) {
      const text = cells[field] ?? '';
      const cell = /[.,]/.test(text) && parseNumberCell(text);
      if (cell) yield cell;
    }
  }
}

/** Empties `table.rows`. */
export function readProductRows(
  table: Table<ProductImportField>,
  index: ProductIndex,
): Promise<MatchedRow[]> {
  const format = inferNumberFormat(generateCellsWithSeparator(table), table.delimiter);
  return drainInBatches(table.rows, (row) => readRow(row, index, format));
}
