import { describe, expect, it } from 'vitest';
import type { JobStatus } from './jobs.ts';
import { calculateClientBalance, calculateJobBalance } from './payments.ts';

/** Returns a job of 108.25 with tax. */
function createJob(status: JobStatus, ...amounts: string[]) {
  const payments = amounts.map((amount) => ({ amount, voidedAt: null as string | null }));
  return { status, lines: [{ qty: 1, unitPrice: '100' }], taxRate: '8.25', payments };
}

describe('calculateJobBalance', () => {
  it.each([
    [[], '108.25', 'unpaid'],
    [['0.1', '0.2'], '107.95', 'partial'],
    [['100', '8.25'], '0', 'paid'],
    [['110'], '-1.75', 'paid'],
  ])('after the payments %j leaves %s, which is %s', (amounts, expectedBalance, expectedStatus) => {
    const { balance, status } = calculateJobBalance(createJob('completed', ...amounts), 'USD');

    expect([balance.toFixed(), status]).toEqual([expectedBalance, expectedStatus]);
  });

  it('ignores a void payment', () => {
    const payments = [{ amount: '50', voidedAt: '2030-06-03T15:00:00.000Z' }];

    const { balance } = calculateJobBalance({ ...createJob('completed'), payments }, 'USD');

    expect(balance.toFixed()).toBe('108.25');
  });
});

describe('calculateClientBalance', () => {
  const { owed, deposits, credit } = calculateClientBalance(
    [
      createJob('completed', '8.25'),
      createJob('completed', '110'),
      createJob('scheduled', '25'),
      createJob('cancelled', '40'),
    ],
    'USD',
  );

  it('owes only on completed jobs', () => {
    expect(owed.toFixed()).toBe('100');
  });

  it('counts payments on open jobs as deposits', () => {
    expect(deposits.toFixed()).toBe('25');
  });

  it("counts an overpayment and a cancelled job's deposit as credit", () => {
    expect(credit.toFixed()).toBe('41.75');
  });
});
