import { createTestFormatter } from '@test/createTestFormatter';
import { buildJob, buildProduct } from '@test/records';
import type { Job } from '@/backend/types';
import {
  formatOrderText,
  listOrderLines,
  listShortJobs,
  suggestContainerCount,
} from './reorder.model';

it.each([
  // qtyOnHand, qtyReserved, reorderLevel, expected count of 50 oz containers
  ['20', '0', '20', '1'],
  ['100', '0', '100', '2'],
  ['100', '60', '100', '4'],
  ['0', '0', '0', '1'],
  ['-50', '0', '0', '2'],
])('for %s on hand, %s reserved and a level of %s suggests %s', (...amounts) => {
  const [qtyOnHand, qtyReserved, reorderLevel, expectedCount] = amounts;
  const product = buildProduct({ containerSize: '50', qtyOnHand, qtyReserved, reorderLevel });

  expect(suggestContainerCount(product).toFixed()).toBe(expectedCount);
});

it('shares the low products as text, with the total', () => {
  const lines = listOrderLines([
    buildProduct({
      name: 'Towel',
      unit: 'each',
      containerSize: '24',
      qtyOnHand: '30',
      costPerContainer: '28.8',
    }),
    buildProduct({ name: 'Degreaser', brand: 'Northline', sku: 'CLN-2', qtyOnHand: '32' }),
    buildProduct({ name: 'Shampoo', qtyOnHand: '33' }),
  ]);

  expect(formatOrderText(lines, 'Wash & Go', createTestFormatter()).split('\n')).toEqual([
    'Order for Wash & Go',
    '',
    '1 × 1 gal: Northline Degreaser (CLN-2)',
    '2 × pack of 24: Towel',
    '',
    'Estimated total: $121.60',
  ]);
});

describe('jobs that would run short', () => {
  const product = buildProduct({ qtyOnHand: '10' });

  function buildJobOnDay(day: number, amount: string, fields: Partial<Job> = {}) {
    const usage = {
      productId: product.id,
      concentratePlanned: amount,
      concentrateUsed: amount,
      isEdited: false,
    };
    const scheduledAt = `2026-06-0${day}T14:00:00.000Z`;
    return buildJob({ id: `day ${day}`, scheduledAt, usages: [usage], ...fields });
  }

  function listShortages(jobs: Job[]) {
    return listShortJobs(jobs, [product]).map(
      ({ job, shortages }) => `${job.id}: ${shortages[0]?.missingQty}`,
    );
  }

  it('are those after the stock runs out, each with its own shortage', () => {
    const jobs = [buildJobOnDay(3, '5'), buildJobOnDay(1, '6'), buildJobOnDay(2, '6')];

    expect(listShortages(jobs)).toEqual(['day 2: 2', 'day 3: 5']);
  });

  it('leave out a job that takes exactly the rest', () => {
    expect(listShortages([buildJobOnDay(1, '6'), buildJobOnDay(2, '4')])).toEqual([]);
  });

  it('ignore closed jobs', () => {
    const jobs = [buildJobOnDay(1, '50', { status: 'completed' }), buildJobOnDay(2, '4')];

    expect(listShortages(jobs)).toEqual([]);
  });
});
