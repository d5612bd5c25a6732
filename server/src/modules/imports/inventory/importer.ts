import { drainInBatches } from '../../../batches.ts';
import type { ShopScope, Write } from '../../../context.ts';
import { readTable } from '../../../csv/readTable.ts';
import { getProductIdentityKey } from '../../../domain/products.ts';
import type { ProductUnit } from '../../../domain/units.ts';
import { createRowError } from '../rowErrors.ts';
import type { Importer, RowOutcome } from '../service.ts';
import { inventoryFormat, type ProductValues } from './columns.ts';
import { insertProducts, type ProductInsert } from './insertProducts.ts';
import { describeRow, isUnitChange, planRows, type PlannedRow } from './plan.ts';
import { loadProductIndex, type ProductIndex } from './productIndex.ts';
import { findRecentQuantities, saveQuantitySnapshot } from './quantitySnapshots.ts';
import { matchProduct, readProductRows, type MatchedRow } from './readRows.ts';
import type { StoredProduct } from './storedProducts.ts';
import { updateProducts, type ProductUpdate } from './updateProducts.ts';

interface PendingRow {
  lineNumber: number;
  /** The product that the preview matched, and its unit at the time. */
  match?: { productId: string; unit: ProductUnit };
  /** For a match, only what the preview showed as changes, so that later edits are not undone. */
  values: Partial<ProductValues>;
  fileQty?: string;
  staleQty?: string;
}

function createPendingRow(row: PlannedRow): PendingRow {
  const { lineNumber, product, values, changedValues, staleQty } = row;
  return {
    lineNumber,
    match: product && { productId: product.id, unit: product.unit },
    values: isUnitChange(row) ? values : { unit: values.unit, ...changedValues },
    fileQty: values.qtyOnHand,
    staleQty,
  };
}

function isIdentityTaken(
  index: ProductIndex,
  product: StoredProduct,
  { sku = product.sku, name = product.name }: Partial<ProductValues>,
): boolean {
  const identityKey = getProductIdentityKey({ sku, name });
  if (identityKey === product.identityKey) return false;
  return index.findMatches({ sku, name }).some((match) => match.identityKey === identityKey);
}

function rematchRow(
  row: PendingRow,
  index: ProductIndex & { productsById: Map<string, StoredProduct> },
  shouldApplyFileQty: boolean,
): MatchedRow {
  const { lineNumber, match, staleQty } = row;
  const values =
    shouldApplyFileQty && staleQty ? { ...row.values, qtyOnHand: staleQty } : row.values;
  if (!match) {
    const { product, errors } = matchProduct(index, values);
    return { lineNumber, product, values: { ...values, sku: product?.sku ?? values.sku }, errors };
  }

  const product = index.productsById.get(match.productId);
  const isOutdated = product?.unit !== match.unit || isIdentityTaken(index, product, values);
  const errors = isOutdated ? [createRowError('record_changed')] : [];
  return { lineNumber, product, values, errors };
}

function isValidRow(row: PlannedRow): boolean {
  return row.errors.length === 0;
}

function getChangedQuantities(rows: MatchedRow[]): Record<string, string> {
  return Object.fromEntries(
    rows.flatMap(({ product, values: { qtyOnHand } }) =>
      product && qtyOnHand && qtyOnHand !== product.qtyOnHand ? [[product.id, qtyOnHand]] : [],
    ),
  );
}

async function matchFile(
  scope: ShopScope,
  bytes: Buffer,
): Promise<{ matchedRows: MatchedRow[]; ignoredColumns: string[] }> {
  const [table, index] = await Promise.all([
    readTable(bytes, inventoryFormat),
    loadProductIndex(scope),
  ]);
  const matchedRows = await readProductRows(table, index);
  return { matchedRows, ignoredColumns: table.ignoredColumns };
}

async function replanRows(
  write: Write,
  pendingRows: PendingRow[],
  shouldApplyFileQty: boolean,
): Promise<PlannedRow[]> {
  const { products, findMatches } = await loadProductIndex(write);
  const productsById = new Map(products.map((product) => [product.id, product]));
  const index = { products, productsById, findMatches };
  return planRows(
    await drainInBatches(pendingRows, (row) => rematchRow(row, index, shouldApplyFileQty)),
  );
}

export const inventoryImporter: Importer<PendingRow> = {
  kind: 'inventory',

  async previewFile(scope, bytes) {
    const { matchedRows, ignoredColumns } = await matchFile(scope, bytes);
    const staleProductIds = await findRecentQuantities(scope, getChangedQuantities(matchedRows));
    const plannedRows = await planRows(matchedRows, staleProductIds);
    const pendingRows = plannedRows.filter(isValidRow).map(createPendingRow);
    return { rows: await drainInBatches(plannedRows, describeRow), pendingRows, ignoredColumns };
  },

  async applyRows(write, pendingRows, { shouldApplyFileQty, previewedAt }) {
    const fileQuantities = pendingRows.map((row) => row.fileQty);
    const plannedRows = await replanRows(write, pendingRows, shouldApplyFileQty);
    const inserts: ProductInsert[] = [];
    const updates: ProductUpdate[] = [];
    const fileQtyByProductId: Record<string, string> = {};
    const outcomes = plannedRows.map((row, index): RowOutcome => {
      const { lineNumber, product, changedValues } = row;
      if (!isValidRow(row)) return { lineNumber, status: 'error', hasChanges: false };
      const id = product?.id ?? write.createId();
      const hasChanges = Object.keys(changedValues).length > 0;
      if (!product) inserts.push({ id, values: changedValues });
      else if (hasChanges) updates.push({ product, changedValues });
      const fileQty = fileQuantities[index];
      if (fileQty) fileQtyByProductId[id] = fileQty;
      return { lineNumber, status: product ? 'update' : 'new', hasChanges };
    });
    await updateProducts(write, updates, previewedAt);
    await insertProducts(write, inserts);
    await saveQuantitySnapshot(write, fileQtyByProductId);
    return outcomes;
  },
};
