import { eq, max } from 'drizzle-orm';
import type { ShopContext, ShopScope, Write } from '../../context.ts';
import { listRecords, type Page } from '../../db/pages.ts';
import { getRow, insertRecord, updateRecord } from '../../db/records.ts';
import { editRow, writeShop } from '../../db/writeShop.ts';
import { getLocalDate } from '../../domain/dates.ts';
import {
  getDefaultValidUntil,
  getEstimateStatus,
  isEstimateClosed,
  isPastValidity,
} from '../../domain/estimates.ts';
import { calculateTotals, type PricedDocument } from '../../domain/totals.ts';
import type { PageQuery } from '../../http/inputSchemas.ts';
import { Problem } from '../../http/problem.ts';
import { recordClientActivity } from '../clients/service.ts';
import { priceLines } from '../services/lines.ts';
import { getClientVehicle } from '../vehicles/service.ts';
import type { NewEstimate } from './schemas.ts';
import { estimates, type EstimateRow } from './tables.ts';

function withCurrentStatus({ getNow, shop }: ShopScope, estimate: EstimateRow): EstimateRow {
  return {
    ...estimate,
    status: getEstimateStatus(estimate, getLocalDate(getNow(), shop.timeZone)),
  };
}

export async function getEstimate(scope: ShopScope, id: string): Promise<EstimateRow> {
  return withCurrentStatus(scope, await getRow(scope, estimates, id));
}

export async function listEstimates(
  scope: ShopScope,
  query: PageQuery,
): Promise<Page<EstimateRow>> {
  const page = await listRecords(scope, estimates, query);
  return { ...page, items: page.items.map((estimate) => withCurrentStatus(scope, estimate)) };
}

export function assertEstimateOpen(estimate: EstimateRow): void {
  if (isEstimateClosed(estimate)) {
    const detail = `Estimate ${estimate.id} is already ${estimate.status}.`;
    throw new Problem(409, `estimate_already_${estimate.status}`, detail);
  }
}

/** Judges expiry at the time of the edit, so that an action taken offline in time holds. */
export function assertNotExpired(scope: ShopScope, estimate: EstimateRow): void {
  if (isPastValidity(estimate, getLocalDate(scope.editedAt, scope.shop.timeZone))) {
    const detail = `Estimate ${estimate.id} was valid until ${estimate.validUntil}.`;
    throw new Problem(409, 'estimate_expired', detail);
  }
}

export function assertDiscountAllowed(scope: ShopScope, estimate: Required<PricedDocument>): void {
  const { subtotal } = calculateTotals(estimate, scope.shop.currency);
  if (subtotal.lt(estimate.discount)) {
    const detail = `discount ${estimate.discount} is over the subtotal ${subtotal.toFixed()}.`;
    throw new Problem(422, 'discount_over_subtotal', detail);
  }
}

async function getNextNumber({ db, shop }: Write): Promise<number> {
  const [latest] = await db
    .select({ number: max(estimates.number) })
    .from(estimates)
    .where(eq(estimates.shopId, shop.id));
  return (latest?.number ?? 0) + 1;
}

export async function createEstimate(
  context: ShopContext,
  input: NewEstimate,
): Promise<EstimateRow> {
  const estimateId = await writeShop(context, async (write) => {
    const { sizeId } = await getClientVehicle(write, input);
    const today = getLocalDate(write.editedAt, write.shop.timeZone);
    const values = {
      ...input,
      lines: await priceLines(write, input.lines, sizeId),
      taxRate: input.taxRate ?? write.shop.taxRate,
      validUntil: input.validUntil ?? getDefaultValidUntil(today),
    };
    assertDiscountAllowed(write, values);
    const number = await getNextNumber(write);
    const id = await insertRecord(write, estimates, { ...values, number, status: 'draft' });
    await recordClientActivity(write, 'estimate.created', { id, clientId: input.clientId });
    return id;
  });
  return getEstimate(context, estimateId);
}

export async function archiveEstimate(context: ShopContext, id: string): Promise<void> {
  await editRow(context, estimates, id, async (write, estimate) => {
    if (estimate.archivedAt) return;
    await updateRecord(write, estimates, id, { archivedAt: write.editedAt });
    await recordClientActivity(write, 'estimate.deleted', estimate);
  });
}
