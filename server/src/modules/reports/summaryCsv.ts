import type { ShopScope } from '../../context.ts';
import { writeCsv, type CsvColumn } from '../../csv/writeCsv.ts';
import type { Period } from '../../domain/periods.ts';
import type { Report } from './schemas.ts';
import { getReport } from './service.ts';

interface SummaryRow extends Partial<Omit<Report['totals'], 'jobCount'>> {
  section: string;
  item: string;
  count?: number;
  value?: string | null;
  unit: string;
}

function createNumberColumn(heading: string, field: keyof SummaryRow): CsvColumn<SummaryRow> {
  return { heading, type: 'number', getValue: (row) => row[field] ?? null };
}

const COLUMNS: CsvColumn<SummaryRow>[] = [
  { heading: 'Section', type: 'text', getValue: (row) => row.section },
  { heading: 'Item', type: 'text', getValue: (row) => row.item },
  createNumberColumn('Count', 'count'),
  createNumberColumn('Revenue', 'revenue'),
  createNumberColumn('Product cost', 'productCost'),
  createNumberColumn('Labor', 'laborCost'),
  createNumberColumn('Profit', 'profit'),
  createNumberColumn('Tax', 'tax'),
  createNumberColumn('Value', 'value'),
  { heading: 'Unit', type: 'text', getValue: (row) => row.unit },
];

function describePeriod({ from, to }: Period): string {
  return from === to ? from : `${from} to ${to}`;
}

function createRows(report: Report, period: Period): SummaryRow[] {
  const { totals, winRate, currency: unit } = report;
  const createEstimateRow = (item: string, count: number): SummaryRow => ({
    section: 'Estimates',
    item,
    count,
    unit: '',
  });
  return [
    { ...totals, section: 'Total', item: describePeriod(period), count: totals.jobCount, unit },
    ...report.buckets.map((bucket) => ({
      ...bucket,
      section: 'Period',
      item: describePeriod(bucket),
      count: bucket.jobCount,
      unit,
    })),
    ...report.services.map((service) => ({
      ...service,
      section: 'Service',
      item: service.name ?? 'Custom work',
      count: service.qty,
      unit,
    })),
    ...report.products.map((product) => ({
      section: 'Product used',
      item: product.name,
      count: product.jobCount,
      productCost: product.cost,
      value: product.concentrateUsed,
      unit: product.unit,
    })),
    createEstimateRow('Accepted', winRate.acceptedCount),
    createEstimateRow('Declined', winRate.declinedCount),
    createEstimateRow('Expired', winRate.expiredCount),
    createEstimateRow('Awaiting reply', winRate.awaitingCount),
    { section: 'Estimates', item: 'Win rate', value: winRate.percent, unit: '%' },
    { section: 'Stock', item: 'Value on hand today', value: report.stockValue, unit },
  ];
}

export async function writeSummaryCsv(scope: ShopScope, period: Period): Promise<string> {
  return writeCsv(COLUMNS, createRows(await getReport(scope, period), period));
}
