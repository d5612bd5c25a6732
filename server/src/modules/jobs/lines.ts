import type { ShopContext, Write } from '../../context.ts';
import { isLatestEdit } from '../../db/fieldEdits.ts';
import { getRow } from '../../db/records.ts';
import { writeShop } from '../../db/writeShop.ts';
import { createJobPlan, withJobLines, withoutJobLine, type JobPlan } from '../../domain/jobPlan.ts';
import { LIMITS } from '../../domain/limits.ts';
import { Problem } from '../../http/problem.ts';
import { priceLines } from '../services/lines.ts';
import { getClientVehicle } from '../vehicles/service.ts';
import { loadCatalog } from './catalog.ts';
import { loadJob } from './loadJobs.ts';
import type { Job, JobLineEdit } from './schemas.ts';
import { assertJobOpen, saveJob } from './service.ts';
import { assertSnapshotInShop } from './snapshot.ts';
import { jobs, type JobRow } from './tables.ts';

interface LineParams {
  id: string;
  lineId: string;
}

async function replanOpenJob(
  context: ShopContext,
  { id, lineId }: LineParams,
  createPlan: (write: Write, job: JobRow) => Promise<JobPlan>,
): Promise<Job> {
  await writeShop(context, async (write) => {
    const job = await getRow(write, jobs, id);
    assertJobOpen(job);
    const field = `lines.${lineId}`;
    if (!isLatestEdit(job.fieldEditedAt, field, write.editedAt)) return id;
    const plan = await createPlan(write, job);
    if (plan.lines.length > LIMITS.lineCount) {
      throw new Problem(422, 'too_many_lines', `A job has at most ${LIMITS.lineCount} lines.`);
    }
    const fieldEditedAt = { ...job.fieldEditedAt, [field]: write.editedAt };
    await saveJob(write, job, { ...plan, fieldEditedAt });
    return id;
  });
  return loadJob(context, id);
}

export function setJobLine(
  context: ShopContext,
  params: LineParams,
  { snapshot, ...input }: JobLineEdit,
): Promise<Job> {
  return replanOpenJob(context, params, async (write, job) => {
    const { sizeId } = await getClientVehicle(write, job);
    // A line keeps its copied description and price unless `input` gives new ones.
    const savedLine = job.lines.find(
      ({ id, serviceItemId }) => id === params.lineId && serviceItemId === input.serviceItemId,
    );
    const { description = savedLine?.description, unitPrice = savedLine?.unitPrice } = input;
    const lineInput = { ...input, id: params.lineId, description, unitPrice };
    const lines = await priceLines(write, [lineInput], sizeId);
    if (!snapshot) {
      return withJobLines(job, createJobPlan(lines, sizeId, await loadCatalog(write, lines)));
    }
    await assertSnapshotInShop(write, snapshot);
    // The request names and prices the line. `snapshot` gives its duration, recipe and SOP.
    const copiedLines = snapshot.lines.map((copiedLine) => ({ ...copiedLine, ...lines[0] }));
    return withJobLines(job, { ...snapshot, lines: copiedLines });
  });
}

export function deleteJobLine(context: ShopContext, params: LineParams): Promise<Job> {
  return replanOpenJob(context, params, async (_write, job) => withoutJobLine(job, params.lineId));
}
