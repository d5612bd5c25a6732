import { drainInBatches } from '../../batches.ts';
import type { ShopScope } from '../../context.ts';
import { getRowMap } from '../../db/records.ts';
import { getLocalDate } from '../../domain/dates.ts';
import { JobReportBuilder, type JobReport, type ReportTotals } from '../../domain/jobReport.ts';
import { toMoneyString } from '../../domain/money.ts';
import type { Period } from '../../domain/periods.ts';
import type { Profit } from '../../domain/profit.ts';
import { calculateStockValue } from '../../domain/stockValue.ts';
import { calculateWinRate } from '../../domain/winRate.ts';
import { services } from '../services/tables.ts';
import {
  selectCostedJobs,
  selectProductLabels,
  selectSentEstimates,
  selectStockedProducts,
} from './queries.ts';
import type { Report } from './schemas.ts';

function presentProfit(profit: Profit, currency: string): Record<keyof Profit, string> {
  return {
    revenue: toMoneyString(profit.revenue, currency),
    productCost: toMoneyString(profit.productCost, currency),
    laborCost: toMoneyString(profit.laborCost, currency),
    profit: toMoneyString(profit.profit, currency),
  };
}

function presentTotals(totals: ReportTotals, currency: string): Report['totals'] {
  const tax = toMoneyString(totals.tax, currency);
  return { ...presentProfit(totals, currency), tax, jobCount: totals.jobCount };
}

async function presentServices(scope: ShopScope, report: JobReport): Promise<Report['services']> {
  const serviceIds = report.services.flatMap((row) => row.serviceItemId ?? []);
  const servicesById = await getRowMap(scope, services, serviceIds);
  return report.services.map(({ serviceItemId, qty, ...profit }) => ({
    serviceItemId,
    name: servicesById.get(serviceItemId ?? '')?.name ?? null,
    qty,
    ...presentProfit(profit, scope.shop.currency),
  }));
}

async function presentProducts(scope: ShopScope, report: JobReport): Promise<Report['products']> {
  const productIds = report.products.map((row) => row.productId);
  const labels = await selectProductLabels(scope, productIds);
  const productsById = new Map(labels.map((product) => [product.id, product]));
  return report.products.map((row) => {
    const product = productsById.get(row.productId);
    if (!product) throw new Error(`The shop has no product ${row.productId}.`);
    return {
      productId: row.productId,
      jobCount: row.jobCount,
      name: product.name,
      unit: product.unit,
      concentrateUsed: row.concentrateUsed.toFixed(),
      cost: toMoneyString(row.cost, scope.shop.currency),
    };
  });
}

async function getWinRate(scope: ShopScope, period: Period): Promise<Report['winRate']> {
  const today = getLocalDate(scope.getNow(), scope.shop.timeZone);
  const winRate = calculateWinRate(await selectSentEstimates(scope, period), today);
  return { ...winRate, percent: winRate.percent?.toFixed(1) ?? null };
}

export async function getReport(scope: ShopScope, period: Period): Promise<Report> {
  const { currency } = scope.shop;
  const builder = new JobReportBuilder(period, scope.shop);
  await drainInBatches(await selectCostedJobs(scope, period), (job) => builder.addJob(job));
  const report = builder.buildReport();
  return {
    currency,
    totals: presentTotals(report.totals, currency),
    buckets: report.buckets.map((bucket) => ({
      ...bucket.period,
      ...presentTotals(bucket, currency),
    })),
    services: await presentServices(scope, report),
    products: await presentProducts(scope, report),
    winRate: await getWinRate(scope, period),
    stockValue: toMoneyString(calculateStockValue(await selectStockedProducts(scope)), currency),
  };
}
