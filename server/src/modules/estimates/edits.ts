import { isDeepStrictEqual } from 'node:util';
import type { ShopContext, Write } from '../../context.ts';
import { selectLatestEdits } from '../../db/fieldEdits.ts';
import { getRow, updateRecord } from '../../db/records.ts';
import { writeShop } from '../../db/writeShop.ts';
import { getLocalDate } from '../../domain/dates.ts';
import { repriceLines } from '../../domain/estimateLines.ts';
import {
  DRAFT_STATE,
  getDefaultValidUntil,
  isPastValidity,
  type EstimateLine,
} from '../../domain/estimates.ts';
import { loadCatalog } from '../jobs/catalog.ts';
import { priceLines } from '../services/lines.ts';
import { getClientVehicle } from '../vehicles/service.ts';
import type { EstimatePatch } from './schemas.ts';
import { assertDiscountAllowed, assertEstimateOpen, getEstimate } from './service.ts';
import { estimates, type EstimateRow } from './tables.ts';

/** Returns the lines of `estimate` as priced for a vehicle of size `toSizeId`. */
async function repriceForSize(
  write: Write,
  estimate: EstimateRow,
  toSizeId: string | null,
): Promise<EstimateLine[]> {
  const { sizeId: fromSizeId } = await getClientVehicle(write, estimate);
  const { services } = await loadCatalog(write, estimate.lines);
  return repriceLines(estimate.lines, services, { fromSizeId, toSizeId });
}

/** Applies `patch`. If that changes the terms, the estimate becomes a draft of a new revision. */
async function saveEdit(write: Write, estimate: EstimateRow, patch: EstimatePatch): Promise<void> {
  const {
    fieldEditedAt,
    lines: lineInputs,
    ...fields
  } = selectLatestEdits(estimate.fieldEditedAt, patch, write.editedAt);
  const { sizeId } = await getClientVehicle(write, { ...estimate, ...fields });
  const lines = lineInputs
    ? await priceLines(write, lineInputs, sizeId)
    : await repriceForSize(write, estimate, sizeId);
  const editedEstimate = { ...estimate, ...fields, lines };
  assertDiscountAllowed(write, editedEstimate);

  const changes = isDeepStrictEqual(editedEstimate, estimate)
    ? {}
    : { ...fields, lines, ...DRAFT_STATE, revision: estimate.revision + 1 };
  await updateRecord(write, estimates, estimate.id, { ...changes, fieldEditedAt });
}

export async function updateEstimate(
  context: ShopContext,
  id: string,
  patch: EstimatePatch,
): Promise<EstimateRow> {
  await writeShop(context, async (write) => {
    const estimate = await getRow(write, estimates, id);
    assertEstimateOpen(estimate);
    await saveEdit(write, estimate, patch);
    return id;
  });
  return getEstimate(context, id);
}

/** Leaves an estimate that is still valid unchanged: another phone may have renewed it first. */
export async function renewEstimate(context: ShopContext, id: string): Promise<EstimateRow> {
  await writeShop(context, async (write) => {
    const estimate = await getRow(write, estimates, id);
    assertEstimateOpen(estimate);
    const today = getLocalDate(write.editedAt, write.shop.timeZone);
    if (isPastValidity(estimate, today)) {
      await saveEdit(write, estimate, { validUntil: getDefaultValidUntil(today) });
    }
    return id;
  });
  return getEstimate(context, id);
}
