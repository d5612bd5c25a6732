import type { ShopContext, Write } from '../../context.ts';
import { getRow, updateRecord } from '../../db/records.ts';
import { writeShop } from '../../db/writeShop.ts';
import { Problem } from '../../http/problem.ts';
import { recordClientActivity } from '../clients/service.ts';
import { clients } from '../clients/tables.ts';
import { insertJob } from '../jobs/service.ts';
import type { EstimateAcceptance } from './schemas.ts';
import { assertEstimateOpen, assertNotExpired, getEstimate } from './service.ts';
import { estimates, type EstimateRow } from './tables.ts';

function assertAwaitingReply(estimate: EstimateRow): void {
  assertEstimateOpen(estimate);
  if (estimate.status === 'draft') {
    throw new Problem(409, 'estimate_not_sent', `Estimate ${estimate.id} is a draft.`);
  }
}

export async function saveAsSent(write: Write, estimate: EstimateRow): Promise<void> {
  await updateRecord(write, estimates, estimate.id, { status: 'sent', sentAt: write.editedAt });
  await recordClientActivity(write, 'estimate.sent', estimate);
}

export async function markEstimateSent(context: ShopContext, id: string): Promise<EstimateRow> {
  await writeShop(context, async (write) => {
    const estimate = await getRow(write, estimates, id);
    assertEstimateOpen(estimate);
    assertNotExpired(write, estimate);
    // Handed over offline, then edited on another phone: the new terms stay a draft.
    const isEditedSince = Object.values(estimate.fieldEditedAt).some((at) => at > write.editedAt);
    if (isEditedSince) await recordClientActivity(write, 'estimate.sent', estimate);
    else await saveAsSent(write, estimate);
    return id;
  });
  return getEstimate(context, id);
}

export async function acceptEstimate(
  context: ShopContext,
  id: string,
  acceptance: EstimateAcceptance,
): Promise<EstimateRow> {
  await writeShop(context, async (write) => {
    const estimate = await getRow(write, estimates, id);
    assertAwaitingReply(estimate);
    assertNotExpired(write, estimate);
    const { clientId, vehicleId, lines, discount, taxRate } = estimate;
    const { address } = await getRow(write, clients, clientId);
    const jobId = await insertJob(write, {
      id: acceptance.jobId,
      scheduledAt: acceptance.scheduledAt,
      assigneeId: acceptance.assigneeId,
      estimateId: id,
      clientId,
      vehicleId,
      lines,
      discount,
      taxRate,
      // Detailers read a job's notes, and an estimate's notes can quote prices.
      notes: '',
      address,
      lat: null,
      lng: null,
    });
    await updateRecord(write, estimates, id, { status: 'accepted', jobId });
    await recordClientActivity(write, 'estimate.accepted', estimate);
    return id;
  });
  return getEstimate(context, id);
}

export async function declineEstimate(context: ShopContext, id: string): Promise<EstimateRow> {
  await writeShop(context, async (write) => {
    const estimate = await getRow(write, estimates, id);
    if (estimate.status === 'declined') return id;
    assertAwaitingReply(estimate);
    await updateRecord(write, estimates, id, { status: 'declined' });
    await recordClientActivity(write, 'estimate.declined', estimate);
    return id;
  });
  return getEstimate(context, id);
}
