import { describe, expect, it } from 'vitest';
import { getBucketUnit, getPeriod, getStartOfDate, splitPeriod } from './periods.ts';

describe('getPeriod', () => {
  it.each([
    ['week', '2030-06-09', '2030-06-03', '2030-06-09'],
    ['week', '2030-01-01', '2029-12-31', '2030-01-06'],
    ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
    ['month', '2030-12-31', '2030-12-01', '2030-12-31'],
    ['year', '2030-06-09', '2030-01-01', '2030-12-31'],
  ] as const)('gives the %s of %s as %s to %s', (unit, date, from, to) => {
    expect(getPeriod(unit, date)).toEqual({ from, to });
  });
});

describe('getBucketUnit', () => {
  it.each([
    ['2030-01-31', 'day'],
    ['2030-02-01', 'week'],
    ['2030-12-31', 'month'],
    ['2034-12-31', 'year'],
  ])('divides 2030-01-01 to %s by %s', (to, expectedUnit) => {
    expect(getBucketUnit({ from: '2030-01-01', to })).toBe(expectedUnit);
  });
});

describe('splitPeriod', () => {
  it('cuts the first and the last part to the period', () => {
    expect(splitPeriod({ from: '2030-01-15', to: '2030-03-10' }, 'month')).toEqual([
      { from: '2030-01-15', to: '2030-01-31' },
      { from: '2030-02-01', to: '2030-02-28' },
      { from: '2030-03-01', to: '2030-03-10' },
    ]);
  });
});

describe('getStartOfDate', () => {
  it.each([
    ['2024-03-10', 'America/Chicago', '2024-03-10T06:00:00.000Z'],
    ['2024-03-11', 'America/Chicago', '2024-03-11T05:00:00.000Z'],
    ['2024-06-01', 'Asia/Kathmandu', '2024-05-31T18:15:00.000Z'],
    ['2024-06-01', 'Pacific/Kiritimati', '2024-05-31T10:00:00.000Z'],
    ['2024-09-08', 'America/Santiago', '2024-09-08T04:00:00.000Z'],
  ])('starts %s in %s at %s', (date, timeZone, expectedInstant) => {
    expect(getStartOfDate(date, timeZone)).toBe(expectedInstant);
  });
});
