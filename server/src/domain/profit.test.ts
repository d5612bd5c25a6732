import { describe, expect, it } from 'vitest';
import { allocateProfitToLines } from './lineProfit.ts';
import {
  calculateJobProfit,
  calculateJobTime,
  calculateProfit,
  calculateProfitPerHour,
  type CostedJob,
} from './profit.ts';

const START_MS = Date.parse('2030-06-03T15:00:00.000Z');

const line = {
  id: 'line',
  serviceItemId: null,
  description: 'Detail',
  qty: 1,
  unitPrice: '100',
  durationMin: 180,
  recipeLines: [],
  sopId: null,
};

function createJob(elapsedMin: number, fields: Partial<CostedJob> = {}): CostedJob {
  return {
    startedAt: new Date(START_MS).toISOString(),
    completedAt: new Date(START_MS + elapsedMin * 60_000).toISOString(),
    lines: [line],
    usages: [],
    ...fields,
  };
}

describe('calculateProfit', () => {
  const input = { revenue: '130', productCost: '5', durationMin: 180 };

  it('deducts products and labor', () => {
    expect(calculateProfit({ ...input, laborRate: '25' }, 'USD').profit.toFixed()).toBe('50');
  });

  it('deducts only products when the shop has no labor rate', () => {
    expect(calculateProfit({ ...input, laborRate: null }, 'USD').profit.toFixed()).toBe('125');
  });
});

describe('calculateProfitPerHour', () => {
  it('divides by the duration in hours', () => {
    expect(calculateProfitPerHour('50', 150)?.toFixed()).toBe('20');
  });

  it('is null for a duration of 0', () => {
    expect(calculateProfitPerHour('50', 0)).toBeNull();
  });
});

describe('calculateJobTime', () => {
  it.each([
    [4, 180],
    [5, 5],
    [900, 900],
    [901, 180],
  ])('costs a 180-minute plan that took %i minutes as %i', (elapsedMin, expectedMin) => {
    expect(calculateJobTime(createJob(elapsedMin)).laborMin).toBe(expectedMin);
  });

  it('costs an open job by its plan', () => {
    expect(calculateJobTime(createJob(0, { completedAt: null })).laborMin).toBe(180);
  });
});

describe('allocateProfitToLines', () => {
  it('gives shares that add up to the job when they do not divide evenly', () => {
    const job = createJob(60, { lines: [line, line, line], discount: '200' });

    const shares = allocateProfitToLines(job, calculateJobProfit(job, 'USD'), 'USD');

    expect(shares.map((share) => share.revenue.toFixed())).toEqual(['33.33', '33.34', '33.33']);
  });

  it('divides labor equally among lines that have no duration', () => {
    const customLine = { ...line, durationMin: 0 };
    const job = createJob(60, { lines: [customLine, customLine], laborRate: '30' });

    const shares = allocateProfitToLines(job, calculateJobProfit(job, 'USD'), 'USD');

    expect(shares.map((share) => share.laborCost.toFixed())).toEqual(['15', '15']);
  });
});
