import Big from 'big.js';
import { sumDecimals } from './decimal.ts';
import type { RecipeLine } from './services.ts';
import type { StockChange } from './stock.ts';

export const JOB_STATUSES = ['scheduled', 'in_progress', 'completed', 'cancelled'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export interface SopStep {
  id: string;
  text: string;
  photoKey: string | null;
  minutes: number | null;
}

export interface JobSop {
  id: string;
  title: string;
  steps: SopStep[];
}

export interface JobLine {
  id: string;
  serviceItemId: string | null;
  description: string;
  qty: number;
  unitPrice?: string;
  /** `durationMin` and `recipeLines` are for a quantity of 1. */
  durationMin: number;
  recipeLines: RecipeLine[];
  sopId: string | null;
}

export interface JobUsage {
  productId: string;
  concentratePlanned: string;
  concentrateUsed: string;
  /** False while `concentrateUsed` still follows the plan. */
  isEdited: boolean;
  /** The cost of one unit of concentrate when the product joined the job. */
  unitCost?: string;
}

export interface JobStepCheck {
  sopStepId: string;
  doneBy: string;
  doneAt: string;
}

interface JobState {
  status: JobStatus;
  startedAt: string | null;
  completedAt: string | null;
  cancelledAt: string | null;
}

export type JobAction = 'start' | 'complete' | 'cancel';

export function isJobOpen(job: { status: JobStatus }): boolean {
  return job.status === 'scheduled' || job.status === 'in_progress';
}

/**
 * Returns `job` after `action` at the instant `at`, or null when its status forbids the action.
 * Phones send actions late, so a repeat returns `job` itself, and the earliest start counts.
 */
export function applyJobAction<Job extends JobState>(
  job: Job,
  action: JobAction,
  at: string,
): Job | null {
  switch (action) {
    case 'start':
      if (job.status === 'scheduled') return { ...job, status: 'in_progress', startedAt: at };
      if (job.status === 'cancelled') return null;
      return job.startedAt && at < job.startedAt ? { ...job, startedAt: at } : job;
    case 'complete':
      if (job.status === 'in_progress') {
        const completedAt = job.startedAt && at < job.startedAt ? job.startedAt : at;
        return { ...job, status: 'completed', completedAt };
      }
      return job.status === 'completed' ? job : null;
    case 'cancel':
      if (isJobOpen(job)) return { ...job, status: 'cancelled', cancelledAt: at };
      return job.status === 'cancelled' ? job : null;
  }
}

export function withStepCheck(
  stepChecks: readonly JobStepCheck[],
  check: JobStepCheck,
  isDone: boolean,
): JobStepCheck[] {
  const otherChecks = stepChecks.filter(({ sopStepId }) => sopStepId !== check.sopStepId);
  return isDone ? [...otherChecks, check] : otherChecks;
}

export function calculateJobDurationMin(job: { lines: readonly JobLine[] }): number {
  return job.lines.reduce((total, line) => total + line.durationMin * line.qty, 0);
}

/** Returns the unrounded cost of the concentrate used. */
export function calculateJobProductCost(job: { usages: readonly JobUsage[] }): Big {
  return sumDecimals(
    job.usages.map((usage) => new Big(usage.concentrateUsed).times(usage.unitCost ?? '0')),
  );
}

interface StockedJob {
  status: JobStatus;
  usages: readonly JobUsage[];
}

/** An open job reserves its plan, a completed job has consumed its usage, and any other is void. */
function getStockClaim(job: StockedJob | null, productId: string): { reserved: Big; used: Big } {
  const usage = job?.usages.find((candidate) => candidate.productId === productId);
  return {
    reserved: new Big(job && usage && isJobOpen(job) ? usage.concentratePlanned : 0),
    used: new Big(usage && job?.status === 'completed' ? usage.concentrateUsed : 0),
  };
}

/** Returns how stock changes when a job goes from `before` (null when it is new) to `after`. */
export function getJobStockChanges(before: StockedJob | null, after: StockedJob): StockChange[] {
  const usages = [...(before?.usages ?? []), ...after.usages];
  return [...new Set(usages.map((usage) => usage.productId))]
    .map((productId) => {
      const claimBefore = getStockClaim(before, productId);
      const claimAfter = getStockClaim(after, productId);
      return {
        productId,
        onHandDelta: claimBefore.used.minus(claimAfter.used),
        reservedDelta: claimAfter.reserved.minus(claimBefore.reserved),
      };
    })
    .filter((change) => !change.onHandDelta.eq(0) || !change.reservedDelta.eq(0));
}
