import { readTable } from '../../../csv/readTable.ts';
import type { ProductUnit } from '../../../domain/units.ts';
import { mapInBatches } from '../mapInBatches.ts';
import { createRowError } from '../rowErrors.ts';
import type { Importer } from '../service.ts';
import { insertProducts, updateProducts } from './apply.ts';
import { inventoryFormat, type ProductValues } from './columns.ts';
import { describeRow, isUnitChange, planRows, type PlannedRow } from './plan.ts';
import { loadProductIndex, type ProductIndex } from './productIndex.ts';
import { findRecentQuantities, saveQuantitySnapshot } from './quantitySnapshots.ts';
import { matchProduct, readProductRows, type MatchedRow } from './readRows.ts';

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
    values: isUnitChange(row) ? values : { ...changedValues, unit: values.unit },
    fileQty: values.qtyOnHand,
    staleQty,
  };
}

function rematchRow(row: PendingRow, index: ProductIndex, shouldApplyFileQty: boolean): MatchedRow {
  const { lineNumber, match, staleQty } = row;
  const values =
    shouldApplyFileQty && staleQty ? { ...row.values, qtyOnHand: staleQty } : row.values;
  if (!match) {
    const { product, errors } = matchProduct(index, values);
    return { lineNumber, product, values: { ...values, sku: product?.sku ?? values.sku }, errors };
  }

  const product = index.productsById.get(match.productId);
  const isIdentityTaken = product && index.isIdentityTaken({ ...product, ...values });
  const isOutdated = product?.unit !== match.unit || isIdentityTaken;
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

export const inventoryImporter: Importer<PendingRow> = {
  kind: 'inventory',

  async previewFile(scope, bytes) {
    const table = await readTable(bytes, inventoryFormat);
    const matchedRows = await readProductRows(table, await loadProductIndex(scope));
    const staleProductIds = await findRecentQuantities(scope, getChangedQuantities(matchedRows));
    const plannedRows = await planRows(matchedRows, staleProductIds);
    return {
      rows: await mapInBatches(plannedRows, describeRow),
      pendingRows: plannedRows.filter(isValidRow).map(createPendingRow),
      ignoredColumns: table.ignoredColumns,
    };
  },

  async applyRows(write, pendingRows, { shouldApplyFileQty, previewedAt }) {
    const index = await loadProductIndex(write);
    const plannedRows = await planRows(
      await mapInBatches(pendingRows, (row) => rematchRow(row, index, shouldApplyFileQty)),
    );
    const validRows = plannedRows
      .filter(isValidRow)
      .map((row) => ({ ...row, id: row.product?.id ?? write.createId() }));
    const changedRows = validRows.flatMap(({ product, changedValues }) =>
      product && Object.keys(changedValues).length > 0 ? { product, changedValues } : [],
    );
    await updateProducts(write, changedRows, previewedAt);
    await insertProducts(
      write,
      validRows.filter((row) => !row.product),
    );

    const fileQtyByLineNumber = new Map(pendingRows.map((row) => [row.lineNumber, row.fileQty]));
    const fileQuantities = validRows.flatMap(({ id, lineNumber }) => {
      const fileQty = fileQtyByLineNumber.get(lineNumber);
      return fileQty ? [[id, fileQty]] : [];
    });
    await saveQuantitySnapshot(write, Object.fromEntries(fileQuantities));
    return mapInBatches(plannedRows, describeRow);
  },
};
