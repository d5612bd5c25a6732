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

type Terms = Pick<EstimateRow, 'clientId' | 'vehicleId' | 'lines' | 'discount' | 'taxRate'>;

function getAcceptedTerms(estimate: EstimateRow, { terms }: EstimateAcceptance): Terms {
  const { clientId, vehicleId, discount } = terms ?? estimate;
  const { lines, taxRate } = terms?.snapshot ?? estimate;
  const estimateLines = lines.map(({ id, serviceItemId, description, qty, unitPrice }) => ({
    id,
    serviceItemId,
    description,
    qty,
    unitPrice,
  }));
  return { clientId, vehicleId, discount, taxRate, lines: estimateLines };
}

export async function acceptEstimate(
  context: ShopContext,
  id: string,
  acceptance: EstimateAcceptance,
): Promise<EstimateRow> {
  await writeShop(context, async (write) => {
    const estimate = await getRow(write, estimates, id);
    if (acceptance.terms) assertEstimateOpen(estimate);
    else assertAwaitingReply(estimate);
    assertNotExpired(write, estimate);
    const terms = getAcceptedTerms(estimate, acceptance);
    const { address } = await getRow(write, clients, terms.clientId);
    const jobId = await insertJob(write, {
      ...terms,
      snapshot: acceptance.terms?.snapshot,
      id: acceptance.jobId ?? id,
      scheduledAt: acceptance.scheduledAt,
      assigneeId: acceptance.assigneeId,
      estimateId: id,
      // Detailers read a job's notes, and an estimate's notes can quote prices.
      notes: '',
      address,
      lat: null,
      lng: null,
    });
    await updateRecord(write, estimates, id, { ...terms, status: 'accepted', jobId });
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
