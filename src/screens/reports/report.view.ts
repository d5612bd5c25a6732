import type { ReportBucket } from '@domain/jobReport';
import { getBucketUnit, type Period } from '@domain/periods';
import type { Profit } from '@domain/profit';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import type { Tone } from '@/theme/tones';
import type { ChartBar, ChartSegment } from './charts/chartSegment';
import { formatPeriod } from './reportPeriod.model';

export const PROFIT_TONES = {
  profit: 'accent',
  laborCost: 'violet',
  productCost: 'cyan',
  loss: 'danger',
} as const satisfies Record<string, Tone>;

const DAYS_PER_WEEK = 7;

/** Divides revenue into profit and costs. With a loss, the whole of it has the loss's tone. */
export function getProfitSegments(figures: Profit): ChartSegment[] {
  if (figures.profit.lt(0)) return [{ value: figures.revenue.toNumber(), tone: PROFIT_TONES.loss }];
  return (['profit', 'laborCost', 'productCost'] as const).map((part) => ({
    value: figures[part].toNumber(),
    tone: PROFIT_TONES[part],
  }));
}

interface ChartAxis {
  formatLabel(date: string): string;
  maxLabelCount: number;
}

function getChartAxis(period: Period, bucketCount: number, format: Formatter): ChartAxis {
  const unit = getBucketUnit(period);
  if (unit === 'year') return { formatLabel: (date) => date.slice(0, 4), maxLabelCount: 6 };
  if (unit === 'month')
    return { formatLabel: (date) => format.date(date, 'month'), maxLabelCount: 6 };
  if (unit === 'day' && bucketCount <= DAYS_PER_WEEK) {
    return { formatLabel: (date) => format.date(date, 'weekday'), maxLabelCount: DAYS_PER_WEEK };
  }
  return { formatLabel: (date) => format.date(date, 'monthAndDay'), maxLabelCount: 4 };
}

/** Returns one bar for each bucket. Days after `today` are left out, down to a week of bars. */
export function getRevenueChart(
  period: Period,
  allBuckets: readonly ReportBucket[],
  today: string,
  format: Formatter,
): { bars: ChartBar[]; maxLabelCount: number } {
  const buckets = allBuckets.filter(
    ({ period: { from, to } }, index) => from !== to || from <= today || index < DAYS_PER_WEEK,
  );
  const { formatLabel, maxLabelCount } = getChartAxis(period, allBuckets.length, format);
  const bars = buckets.map((bucket) => ({
    axisLabel: formatLabel(bucket.period.from),
    accessibilityLabel: i18n.t('reports:chart.bar', {
      period: formatPeriod(bucket.period, format),
      revenue: format.money(bucket.revenue),
      profit: format.money(bucket.profit),
    }),
    segments: getProfitSegments(bucket),
  }));
  return { bars, maxLabelCount };
}
