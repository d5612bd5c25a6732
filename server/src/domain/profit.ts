import Big from 'big.js';
import type { Decimal } from './decimal.ts';
import {
  calculateJobDurationMin,
  calculateJobProductCost,
  type JobLine,
  type JobUsage,
} from './jobs.ts';
import { roundMoney } from './money.ts';
import { calculateTotals } from './totals.ts';

const MINUTES_PER_HOUR = 60;
const MILLISECONDS_PER_MINUTE = 60_000;

/** A job that took less than this was started and completed after the work was done. */
const MIN_WORKED_MIN = 5;
/** A job that overran its plan by more than this was left in progress overnight. */
const MAX_OVERRUN_MIN = 12 * MINUTES_PER_HOUR;

interface ProfitInput {
  /** The discounted price before tax. */
  revenue: Decimal;
  productCost: Decimal;
  durationMin: number;
  /** The cost of one hour of labor, or null when the shop has set none. */
  laborRate: Decimal | null;
}

/** Amounts in whole minor units, so that `revenue` equals the sum of the other three. */
export interface Profit {
  revenue: Big;
  productCost: Big;
  laborCost: Big;
  profit: Big;
}

export interface CostedJob {
  startedAt: string | null;
  completedAt: string | null;
  lines: readonly JobLine[];
  usages: readonly JobUsage[];
  discount?: string;
  taxRate?: string;
  laborRate?: string | null;
}

interface JobTime {
  plannedMin: number;
  /** The time from start to completion, or null for a job that is not completed. */
  elapsedMin: number | null;
  /** The time that labor is costed on: `elapsedMin` if it is plausible, else `plannedMin`. */
  laborMin: number;
}

export function calculateProfit(input: ProfitInput, currency: string): Profit {
  const revenue = roundMoney(input.revenue, currency);
  const productCost = roundMoney(input.productCost, currency);
  const laborCost = roundMoney(
    new Big(input.laborRate ?? 0).times(input.durationMin).div(MINUTES_PER_HOUR),
    currency,
  );
  return { revenue, productCost, laborCost, profit: revenue.minus(productCost).minus(laborCost) };
}

/** Returns the unrounded profit per hour, or null when `durationMin` is 0. */
export function calculateProfitPerHour(profit: Decimal, durationMin: number): Big | null {
  return durationMin === 0 ? null : new Big(profit).times(MINUTES_PER_HOUR).div(durationMin);
}

export function calculateJobTime(job: CostedJob): JobTime {
  const plannedMin = calculateJobDurationMin(job);
  if (job.startedAt === null || job.completedAt === null) {
    return { plannedMin, elapsedMin: null, laborMin: plannedMin };
  }
  const elapsedMs = Date.parse(job.completedAt) - Date.parse(job.startedAt);
  const elapsedMin = Math.max(0, Math.round(elapsedMs / MILLISECONDS_PER_MINUTE));
  const isPlausible = elapsedMin >= MIN_WORKED_MIN && elapsedMin <= plannedMin + MAX_OVERRUN_MIN;
  return { plannedMin, elapsedMin, laborMin: isPlausible ? elapsedMin : plannedMin };
}

/** Returns a job's profit from its own snapshot, so that later price changes leave it alone. */
export function calculateJobProfit(
  job: CostedJob,
  currency: string,
): Profit & { tax: Big; laborMin: number } {
  const { netTotal, tax } = calculateTotals(job, currency);
  const { laborMin } = calculateJobTime(job);
  const input = {
    revenue: netTotal,
    productCost: calculateJobProductCost(job),
    durationMin: laborMin,
    laborRate: job.laborRate ?? null,
  };
  return { tax, laborMin, ...calculateProfit(input, currency) };
}
