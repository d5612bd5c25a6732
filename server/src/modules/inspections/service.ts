import { eq } from 'drizzle-orm';
import type { ShopContext, ShopScope, Write } from '../../context.ts';
import { createNotFoundProblem, selectRows, updateRecord, withIds } from '../../db/records.ts';
import { writeShop } from '../../db/writeShop.ts';
import { Problem } from '../../http/problem.ts';
import { recordClientActivity } from '../clients/service.ts';
import { getDocumentableJob } from '../jobs/access.ts';
import { jobs } from '../jobs/tables.ts';
import type { InspectionDraft, SignedInspection } from './schemas.ts';
import { inspections, type InspectionRow } from './tables.ts';

async function findInspection(scope: ShopScope, jobId: string): Promise<InspectionRow | undefined> {
  const [inspection] = await selectRows(scope, inspections, {
    where: eq(inspections.jobId, jobId),
  });
  return inspection;
}

export async function getInspection(scope: ShopScope, jobId: string): Promise<InspectionRow> {
  const inspection = await findInspection(scope, jobId);
  if (!inspection) throw createNotFoundProblem(inspections, jobId);
  return inspection;
}

function assertUnsigned(inspection: InspectionRow | undefined): void {
  if (inspection?.signedAt) {
    const detail = `The inspection of job ${inspection.jobId} is signed and cannot change.`;
    throw new Problem(409, 'inspection_signed', detail);
  }
}

async function upsertInspection(
  write: Write,
  jobId: string,
  content: InspectionDraft | (SignedInspection & { signedAt: string }),
): Promise<void> {
  const values = { ...content, marks: withIds(write, content.marks), editedAt: write.editedAt };
  await write.db
    .insert(inspections)
    .values({ ...values, shopId: write.shop.id, id: write.createId(), jobId })
    .onConflictDoUpdate({ target: [inspections.shopId, inspections.jobId], set: values });
  await updateRecord(write, jobs, jobId);
}

export async function saveInspectionDraft(
  context: ShopContext,
  jobId: string,
  draft: InspectionDraft,
): Promise<InspectionRow> {
  await writeShop(context, async (write) => {
    await getDocumentableJob(write, jobId);
    const inspection = await findInspection(write, jobId);
    assertUnsigned(inspection);
    const isLatestDraft = !inspection || write.editedAt >= inspection.editedAt;
    if (isLatestDraft) await upsertInspection(write, jobId, draft);
    return jobId;
  });
  return getInspection(context, jobId);
}

/** `input` carries the marks and notes that the customer saw, so it replaces even a later draft. */
export async function signInspection(
  context: ShopContext,
  jobId: string,
  input: SignedInspection,
): Promise<InspectionRow> {
  await writeShop(context, async (write) => {
    const job = await getDocumentableJob(write, jobId);
    assertUnsigned(await findInspection(write, jobId));
    await upsertInspection(write, jobId, { ...input, signedAt: write.editedAt });
    await recordClientActivity(write, 'job.inspected', job);
    return jobId;
  });
  return getInspection(context, jobId);
}
