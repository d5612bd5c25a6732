import { describe, expect, it } from 'vitest';
import { getServiceDue } from './serviceReminders.ts';

describe('getServiceDue', () => {
  it.each([
    ['2030-06-15', undefined],
    ['2030-06-16', 'upcoming'],
    ['2030-06-30', 'due'],
    ['2030-09-28', 'due'],
    ['2030-09-29', 'lapsed'],
  ])('on %s gives a 60-day service from May 1 the status %s', (today, expectedStatus) => {
    expect(getServiceDue('2030-05-01', 60, today)?.status).toBe(expectedStatus);
  });

  it('does not list a weekly service on the day after it was done', () => {
    expect(getServiceDue('2030-05-01', 7, '2030-05-02')).toBeNull();
  });
});
