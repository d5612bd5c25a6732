import { drainInBatches } from '../../../batches.ts';
import { PRODUCT_IMPORT_FIELDS, REQUIRED_PRODUCT_FIELDS } from '../../../domain/imports.ts';
import { getProductIdentityKey } from '../../../domain/products.ts';
import { describeChanges, selectChangedValues } from '../changes.ts';
import { createRowError, findMissingFields } from '../rowErrors.ts';
import type { PreviewRow, RowError } from '../schemas.ts';
import { NUMBER_FIELDS, type ProductValues } from './columns.ts';
import type { MatchedRow } from './readRows.ts';

export interface PlannedRow extends MatchedRow {
  changedValues: Partial<ProductValues>;
  /** Set instead of `changedValues.qtyOnHand` when that would undo later movements. */
  staleQty?: string;
}

const QUANTITY_FIELDS = ['containerSize', 'qtyOnHand', 'reorderLevel'] as const;

export function isUnitChange({ product, values }: MatchedRow): boolean {
  return product !== undefined && (values.unit ?? product.unit) !== product.unit;
}

function findRecordErrors(row: MatchedRow): RowError[] {
  if (!row.product) {
    const isAmbiguous = row.errors.some((error) => error.code === 'ambiguous_product');
    return isAmbiguous ? [] : findMissingFields(row, REQUIRED_PRODUCT_FIELDS);
  }
  if (!isUnitChange(row)) return [];
  return row.product.isUnitLocked
    ? [createRowError('unit_locked', { field: 'unit', value: row.values.unit })]
    : findMissingFields(row, QUANTITY_FIELDS, 'required_for_unit_change');
}

/** Only changed values are checked, so that an export with negative stock stays valid. */
function findValueErrors({ values }: MatchedRow, changed: Partial<ProductValues>): RowError[] {
  const errors = NUMBER_FIELDS.flatMap((field) => {
    const value = changed[field];
    return value?.startsWith('-') ? createRowError('negative', { field, value }) : [];
  });
  if (changed.containerSize === '0') {
    errors.push(createRowError('not_positive', { field: 'containerSize', value: '0' }));
  }
  const dilutionN = values.defaultDilutionN ?? '0';
  if (values.unit === 'each' && dilutionN !== '0') {
    const details = { field: 'defaultDilutionN', value: dilutionN } as const;
    errors.push(createRowError('dilution_not_allowed', details));
  }
  return errors;
}

function planRow(row: MatchedRow, staleProductIds: Set<string>): PlannedRow {
  const { product, values } = row;
  const changedValues = selectChangedValues(PRODUCT_IMPORT_FIELDS, product, values);
  if (changedValues.unit === 'each' && product?.defaultDilutionN) {
    changedValues.defaultDilutionN ??= null;
  }

  const isStale = product && staleProductIds.has(product.id) && !isUnitChange(row);
  const staleQty = isStale ? changedValues.qtyOnHand : undefined;
  if (isStale) delete changedValues.qtyOnHand;

  const errors = [...row.errors, ...findRecordErrors(row), ...findValueErrors(row, changedValues)];
  return { lineNumber: row.lineNumber, product, values, changedValues, staleQty, errors };
}

/** Two rows collide if they match one product, or would leave two products with one identity. */
function getCollisionKeys({ product, values }: MatchedRow): string[] {
  const sku = values.sku ?? product?.sku ?? null;
  const name = values.name ?? product?.name ?? '';
  const identityKeys = sku || name ? [getProductIdentityKey({ sku, name })] : [];
  return product ? [product.id, ...identityKeys] : identityKeys;
}

function addDuplicateError(row: PlannedRow, otherRow: PlannedRow): void {
  if (row.errors.some((error) => error.code === 'duplicate_product')) return;
  row.errors.push(createRowError('duplicate_product', { otherLineNumber: otherRow.lineNumber }));
}

function addDuplicateErrors(rows: PlannedRow[]): void {
  const firstRowsByKey = new Map<string, PlannedRow>();
  for (const row of rows) {
    if (row.errors.some((error) => error.code === 'exponent_notation')) continue;
    for (const key of getCollisionKeys(row)) {
      const firstRow = firstRowsByKey.get(key);
      if (firstRow) {
        addDuplicateError(row, firstRow);
        addDuplicateError(firstRow, row);
      } else {
        firstRowsByKey.set(key, row);
      }
    }
  }
}

/**
 * Decides what each row changes, and adds the errors that depend on the shop or on other rows.
 * Empties `rows`.
 */
export async function planRows(
  rows: MatchedRow[],
  staleProductIds = new Set<string>(),
): Promise<PlannedRow[]> {
  const plannedRows = await drainInBatches(rows, (row) => planRow(row, staleProductIds));
  addDuplicateErrors(plannedRows);
  return plannedRows;
}

export function describeRow(row: PlannedRow): PreviewRow {
  const { lineNumber, product, values, changedValues, staleQty, errors } = row;
  const label = values.name ?? product?.name ?? '';
  const sublabel = values.sku ?? product?.sku ?? '';
  if (errors.length > 0) {
    return { lineNumber, status: 'error', label, sublabel, changes: [], errors };
  }
  return {
    lineNumber,
    status: product ? 'update' : 'new',
    label,
    sublabel,
    unit: values.unit,
    changes: describeChanges(PRODUCT_IMPORT_FIELDS, product, changedValues),
    errors,
    staleQuantity:
      product && staleQty ? { fileQty: staleQty, qtyOnHand: product.qtyOnHand } : undefined,
  };
}
