import type { ShopContext } from '../../context.ts';
import { isLatestEdit } from '../../db/fieldEdits.ts';
import { getRow } from '../../db/records.ts';
import { writeShop } from '../../db/writeShop.ts';
import { withUsage } from '../../domain/jobPlan.ts';
import { withStepCheck } from '../../domain/jobs.ts';
import type { ProductUnit } from '../../domain/units.ts';
import { Problem } from '../../http/problem.ts';
import { assertExpectedUnit, lockProductUnits } from '../products/service.ts';
import { products } from '../products/tables.ts';
import { getWorkableJob } from './access.ts';
import { saveJob } from './service.ts';

// Each tick and each usage amount is a field of its own, so the latest edit wins for each.

export async function setStepCheck(
  context: ShopContext,
  { id, sopStepId }: { id: string; sopStepId: string },
  isDone: boolean,
): Promise<{ sopStepId: string; isDone: boolean }> {
  await writeShop(context, async (write) => {
    const job = await getWorkableJob(write, id);
    if (!job.sops.some((sop) => sop.steps.some((step) => step.id === sopStepId))) {
      throw new Problem(404, 'step_not_found', `Job ${id} has no step ${sopStepId}.`);
    }
    const field = `stepChecks.${sopStepId}`;
    if (!isLatestEdit(job.fieldEditedAt, field, write.editedAt)) return id;
    const check = { sopStepId, doneBy: write.userId, doneAt: write.editedAt };
    await saveJob(write, job, {
      stepChecks: withStepCheck(job.stepChecks, check, isDone),
      fieldEditedAt: { ...job.fieldEditedAt, [field]: write.editedAt },
    });
    return id;
  });
  const { stepChecks } = await getWorkableJob(context, id);
  return { sopStepId, isDone: stepChecks.some((check) => check.sopStepId === sopStepId) };
}

export async function setUsage(
  context: ShopContext,
  { id, productId }: { id: string; productId: string },
  { concentrateUsed, unit }: { concentrateUsed: string; unit?: ProductUnit },
): Promise<{ productId: string; concentrateUsed: string }> {
  await writeShop(context, async (write) => {
    const job = await getWorkableJob(write, id);
    const product = await getRow(write, products, productId);
    assertExpectedUnit(product, unit);
    const field = `usages.${productId}`;
    if (!isLatestEdit(job.fieldEditedAt, field, write.editedAt)) return id;
    await lockProductUnits(write, [productId]);
    await saveJob(write, job, {
      usages: withUsage(
        job.usages,
        { productId, concentrateUsed },
        new Map([[productId, product]]),
      ),
      fieldEditedAt: { ...job.fieldEditedAt, [field]: write.editedAt },
    });
    return id;
  });
  const { usages } = await getWorkableJob(context, id);
  const usage = usages.find((candidate) => candidate.productId === productId);
  return { productId, concentrateUsed: usage?.concentrateUsed ?? '0' };
}
