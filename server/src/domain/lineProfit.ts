import Big from 'big.js';
import { sumDecimals } from './decimal.ts';
import { calculateConcentrateAmount } from './dilution.ts';
import type { JobLine } from './jobs.ts';
import { roundMoney } from './money.ts';
import type { CostedJob, Profit } from './profit.ts';
import { calculateLineTotal } from './totals.ts';

/**
 * Divides `amount` in proportion to `weights`, or equally if they are all zero. Rounding the
 * running total makes the shares whole minor units that add up to `amount` exactly.
 */
function allocateAmount(amount: Big, weights: readonly Big[], currency: string): Big[] {
  const hasWeight = weights.some((weight) => weight.gt(0));
  const usedWeights = hasWeight ? weights : weights.map(() => new Big(1));
  const totalWeight = sumDecimals(usedWeights);
  let runningWeight = new Big(0);
  let allocated = new Big(0);
  return usedWeights.map((weight) => {
    runningWeight = runningWeight.plus(weight);
    const runningAmount = runningWeight.eq(totalWeight)
      ? amount
      : roundMoney(amount.times(runningWeight).div(totalWeight), currency);
    const share = runningAmount.minus(allocated);
    allocated = runningAmount;
    return share;
  });
}

function calculatePlannedCost(line: JobLine, job: CostedJob): Big {
  const costs = line.recipeLines.map(({ productId, rtuAmount, dilutionN }) => {
    const unitCost = job.usages.find((usage) => usage.productId === productId)?.unitCost ?? '0';
    return calculateConcentrateAmount(new Big(rtuAmount).times(unitCost), dilutionN);
  });
  return sumDecimals(costs).times(line.qty);
}

/**
 * Divides a job's profit among its lines: revenue by their prices, product cost by their recipes'
 * costs, and labor by their planned durations.
 */
export function allocateProfitToLines(
  job: CostedJob,
  jobProfit: Profit,
  currency: string,
): (Profit & { line: JobLine })[] {
  if (job.lines.length <= 1) return job.lines.map((line) => ({ line, ...jobProfit }));

  const allocateBy = (amount: Big, getWeight: (line: JobLine) => Big): Big[] =>
    allocateAmount(amount, job.lines.map(getWeight), currency);
  const revenues = allocateBy(jobProfit.revenue, (line) => calculateLineTotal(line, currency));
  const productCosts = allocateBy(jobProfit.productCost, (line) => calculatePlannedCost(line, job));
  const laborCosts = allocateBy(
    jobProfit.laborCost,
    (line) => new Big(line.durationMin * line.qty),
  );

  return job.lines.map((line, index) => {
    const revenue = revenues[index] ?? new Big(0);
    const productCost = productCosts[index] ?? new Big(0);
    const laborCost = laborCosts[index] ?? new Big(0);
    const profit = revenue.minus(productCost).minus(laborCost);
    return { line, revenue, productCost, laborCost, profit };
  });
}
