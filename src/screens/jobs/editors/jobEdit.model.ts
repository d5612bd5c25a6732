import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import type { EstimateLine } from '@domain/estimates';
import {
  createJobPlan,
  withJobLines,
  withoutJobLine,
  type Catalog,
  type JobPlan,
} from '@domain/jobPlan';
import type { Job } from '@/backend/types';
import { discountInputSchema, toDiscountInput } from '@/screens/estimates/discount.model';
import { workSchema } from '@/screens/services/work.model';
import { notesSchema } from './jobFields.model';

export const jobEditSchema = z.object({
  lines: workSchema.shape.lines,
  discount: discountInputSchema,
  notes: notesSchema,
});

export type JobEditForm = z.input<typeof jobEditSchema>;

export interface LineChanges {
  removedIds: string[];
  savedLines: EstimateLine[];
}

export function toJobEditForm(job: Job): JobEditForm {
  return {
    lines: job.lines.map(({ id, serviceItemId, description, qty, unitPrice = '0' }) => ({
      id,
      serviceItemId,
      description,
      qty,
      unitPrice,
    })),
    discount: toDiscountInput(job.discount ?? '0'),
    notes: job.notes,
  };
}

/** Each line is its own write, so a line that another phone added meanwhile survives. */
export function getLineChanges(
  originalLines: readonly EstimateLine[],
  editedLines: readonly EstimateLine[],
): LineChanges {
  const editedIds = new Set(editedLines.map(({ id }) => id));
  return {
    removedIds: originalLines.map(({ id }) => id).filter((id) => !editedIds.has(id)),
    savedLines: editedLines.filter((line) => !originalLines.some((other) => isEqual(other, line))),
  };
}

/** Returns the plan that `job` will have once `changes` are saved. */
export function previewJobPlan(job: Job, changes: LineChanges, catalog: Catalog): JobPlan {
  const addition = createJobPlan(changes.savedLines, job.vehicle.sizeId, catalog);
  return changes.removedIds.reduce(withoutJobLine, withJobLines(job, addition));
}
