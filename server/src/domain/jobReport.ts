import Big from 'big.js';
import type { JobLine, JobUsage } from './jobs.ts';
import { allocateProfitToLines } from './lineProfit.ts';
import {
  getBucketUnit,
  getInstantRange,
  isInRange,
  splitPeriod,
  type InstantRange,
  type Period,
} from './periods.ts';
import { calculateJobProfit, type CostedJob, type Profit } from './profit.ts';

export interface ReportTotals extends Profit {
  tax: Big;
  laborMin: number;
  jobCount: number;
}

export interface ReportBucket extends ReportTotals {
  period: Period;
}

export interface ServiceTotals extends Profit {
  /** Null for the row that holds all custom lines. */
  serviceItemId: string | null;
  qty: number;
}

export interface ProductTotals {
  productId: string;
  concentrateUsed: Big;
  /** Unrounded. */
  cost: Big;
  jobCount: number;
}

/** The figures of the jobs completed in a period. */
export interface JobReport {
  totals: ReportTotals;
  buckets: ReportBucket[];
  /** By descending revenue. */
  services: ServiceTotals[];
  /** By descending cost. */
  products: ProductTotals[];
}

const ZERO = new Big(0);
const NO_PROFIT: Profit = { revenue: ZERO, productCost: ZERO, laborCost: ZERO, profit: ZERO };
const NO_TOTALS: ReportTotals = { ...NO_PROFIT, tax: ZERO, laborMin: 0, jobCount: 0 };

function addProfits(first: Profit, second: Profit): Profit {
  return {
    revenue: first.revenue.plus(second.revenue),
    productCost: first.productCost.plus(second.productCost),
    laborCost: first.laborCost.plus(second.laborCost),
    profit: first.profit.plus(second.profit),
  };
}

function addTotals(first: ReportTotals, second: ReportTotals): ReportTotals {
  return {
    tax: first.tax.plus(second.tax),
    laborMin: first.laborMin + second.laborMin,
    jobCount: first.jobCount + second.jobCount,
    ...addProfits(first, second),
  };
}

/** Sums jobs one at a time, so that a caller can read a long period in pages. */
export class JobReportBuilder {
  private readonly buckets: { period: Period; range: InstantRange; totals: ReportTotals }[];
  private readonly services = new Map<string | null, ServiceTotals>();
  private readonly products = new Map<string, ProductTotals>();
  private readonly currency: string;

  constructor(period: Period, shop: { currency: string; timeZone: string }) {
    this.currency = shop.currency;
    this.buckets = splitPeriod(period, getBucketUnit(period)).map((part) => ({
      period: part,
      range: getInstantRange(part, shop.timeZone),
      totals: NO_TOTALS,
    }));
  }

  /** Ignores a job that was not completed in the period. */
  addJob(job: CostedJob): void {
    const bucket = this.buckets.find(({ range }) => isInRange(job.completedAt, range));
    if (!bucket) return;
    const jobProfit = calculateJobProfit(job, this.currency);
    bucket.totals = addTotals(bucket.totals, { jobCount: 1, ...jobProfit });
    for (const lineProfit of allocateProfitToLines(job, jobProfit, this.currency)) {
      this.addLine(lineProfit.line, lineProfit);
    }
    for (const usage of job.usages) this.addUsage(usage);
  }

  buildReport(): JobReport {
    return {
      totals: this.buckets.map((bucket) => bucket.totals).reduce(addTotals, NO_TOTALS),
      buckets: this.buckets.map(({ period, totals }) => ({ ...totals, period })),
      services: [...this.services.values()].sort((a, b) => b.revenue.cmp(a.revenue)),
      products: [...this.products.values()].sort((a, b) => b.cost.cmp(a.cost)),
    };
  }

  private addLine({ serviceItemId, qty }: JobLine, lineProfit: Profit): void {
    const previous = this.services.get(serviceItemId);
    this.services.set(serviceItemId, {
      serviceItemId,
      qty: (previous?.qty ?? 0) + qty,
      ...addProfits(previous ?? NO_PROFIT, lineProfit),
    });
  }

  private addUsage({ productId, concentrateUsed, unitCost = '0' }: JobUsage): void {
    const amount = new Big(concentrateUsed);
    if (amount.eq(ZERO)) return;
    const previous = this.products.get(productId);
    this.products.set(productId, {
      productId,
      concentrateUsed: amount.plus(previous?.concentrateUsed ?? ZERO),
      cost: amount.times(unitCost).plus(previous?.cost ?? ZERO),
      jobCount: (previous?.jobCount ?? 0) + 1,
    });
  }
}
