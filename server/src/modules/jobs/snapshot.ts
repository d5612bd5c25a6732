import { z } from 'zod';
import type { ShopScope } from '../../context.ts';
import { getRowMap } from '../../db/records.ts';
import { createJobPlan, type JobPlan } from '../../domain/jobPlan.ts';
import { LIMITS } from '../../domain/limits.ts';
import {
  createItemsInput,
  decimalInput,
  durationMinInput,
  idInput,
  nameInput,
  percentInput,
} from '../../http/inputSchemas.ts';
import { products } from '../products/tables.ts';
import { lineInput, priceLines, type LineInput } from '../services/lines.ts';
import { recipeLineInput } from '../services/schemas.ts';
import { services } from '../services/tables.ts';
import { stepInput } from '../sops/schemas.ts';
import { loadCatalog } from './catalog.ts';

const WITH_ID = { id: idInput };

const jobLineInput = lineInput.extend({
  ...WITH_ID,
  description: nameInput,
  unitPrice: decimalInput,
  durationMin: durationMinInput,
  recipeLines: z.array(recipeLineInput.extend(WITH_ID)).max(LIMITS.lineCount),
  sopId: idInput.nullable(),
});

const jobSopInput = z.object({
  ...WITH_ID,
  title: nameInput,
  steps: createItemsInput(stepInput.extend(WITH_ID), LIMITS.stepCount, 'too_many_steps'),
});

const jobUsageInput = z.object({
  productId: idInput,
  concentratePlanned: decimalInput,
  concentrateUsed: decimalInput,
  isEdited: z.boolean(),
  unitCost: z.string().regex(/^\d{1,20}(\.\d{1,20})?$/),
});

const planFields = {
  sops: z.array(jobSopInput).max(LIMITS.lineCount),
  usages: z
    .array(jobUsageInput)
    .refine(
      (usages) => new Set(usages.map((usage) => usage.productId)).size === usages.length,
      'Must not repeat a productId',
    ),
};

export const jobSnapshotSchema = z
  .object({
    taxRate: percentInput,
    laborRate: decimalInput.nullable(),
    lines: createItemsInput(jobLineInput, LIMITS.lineCount, 'too_many_lines'),
    ...planFields,
  })
  .meta({
    id: 'JobSnapshot',
    description:
      'What a phone copied when the user booked the job, which can be long before the request.',
  });

export const jobLineSnapshotSchema = z
  .object({ lines: z.array(jobLineInput).length(1), ...planFields })
  .meta({
    id: 'JobLineSnapshot',
    description: 'What a phone copied for one line when the user added it to the job.',
  });

export type JobSnapshot = z.infer<typeof jobSnapshotSchema>;

/** Copies the shop's current catalog and labor rate, for a request that brings no snapshot. */
export async function createSnapshot(
  scope: ShopScope,
  terms: { lines: LineInput[]; taxRate: string },
  sizeId: string | null,
): Promise<JobSnapshot> {
  const lines = await priceLines(scope, terms.lines, sizeId);
  const plan = createJobPlan(lines, sizeId, await loadCatalog(scope, lines));
  return { ...plan, taxRate: terms.taxRate, laborRate: scope.shop.laborRate };
}

/** Throws a 404 problem unless the services and products of `snapshot` are in the shop. */
export async function assertSnapshotInShop(
  scope: ShopScope,
  { lines, usages }: JobPlan,
): Promise<void> {
  const productUses = [...usages, ...lines.flatMap((line) => line.recipeLines)];
  await getRowMap(
    scope,
    services,
    lines.flatMap((line) => line.serviceItemId ?? []),
  );
  await getRowMap(
    scope,
    products,
    productUses.map((use) => use.productId),
  );
}
