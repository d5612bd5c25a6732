import type { Job, Product } from '@/backend/types';
import { buildJob, buildProduct, buildSop, USER_ID } from './records';

/** Returns a started job with a two-step SOP, which plans 2 oz of one product mixed at 1:10. */
export function buildStartedJobRecords(
  jobFields: Partial<Job> = {},
  productFields: Partial<Product> = {},
) {
  const product = buildProduct({ qtyReserved: '2', ...productFields });
  const sop = buildSop();
  const recipeLines = [
    { id: 'recipe-line', productId: product.id, rtuAmount: '22', dilutionN: '10' },
  ];
  const job = buildJob({
    status: 'in_progress',
    startedAt: '2026-06-02T14:00:00.000Z',
    assigneeId: USER_ID,
    lines: buildJob().lines.map((line) => ({ ...line, recipeLines, sopId: sop.id })),
    sops: [sop],
    usages: [
      {
        productId: product.id,
        concentratePlanned: '2',
        concentrateUsed: '2',
        isEdited: false,
        unitCost: '0.5',
      },
    ],
    ...jobFields,
  });
  return { job, product, params: { jobId: job.id }, records: { jobs: [job], products: [product] } };
}
