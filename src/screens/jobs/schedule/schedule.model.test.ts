import { buildJob } from '@test/records';
import { createFormatter } from '@/i18n/formatter';
import { createDefaultSchedule, findOverlappingJobs, isJobOverdue } from './schedule.model';

describe('findOverlappingJobs', () => {
  // From 14:00 to 16:00.
  const job = buildJob({ assigneeId: 'devon', scheduledAt: '2026-06-02T14:00:00.000Z' });
  const booking = { assigneeId: 'devon', scheduledAt: job.scheduledAt, durationMin: 60 };

  it.each([
    ['13:00', 0],
    ['13:01', 1],
    ['15:59', 1],
    ['16:00', 0],
  ])('gives an hour from %s an overlap count of %i', (time, expectedCount) => {
    const scheduledAt = `2026-06-02T${time}:00.000Z`;

    expect(findOverlappingJobs([job], { ...booking, scheduledAt })).toHaveLength(expectedCount);
  });

  it("ignores another detailer's job", () => {
    expect(findOverlappingJobs([job], { ...booking, assigneeId: 'morgan' })).toEqual([]);
  });

  it('ignores the job that is being rescheduled', () => {
    expect(findOverlappingJobs([job], { ...booking, jobId: job.id })).toEqual([]);
  });

  it('ignores a cancelled job', () => {
    expect(findOverlappingJobs([{ ...job, status: 'cancelled' }], booking)).toEqual([]);
  });

  it('finds no overlap between unassigned jobs', () => {
    const jobs = [{ ...job, assigneeId: null }];

    expect(findOverlappingJobs(jobs, { ...booking, assigneeId: null })).toEqual([]);
  });
});

describe('isJobOverdue', () => {
  it.each([
    ['America/Chicago', true],
    ['Europe/Berlin', false],
  ])('takes the day of the job in %s', (timeZone, isOverdueExpected) => {
    const job = buildJob({ scheduledAt: '2026-06-02T02:00:00.000Z' });

    expect(isJobOverdue(job, '2026-06-02', timeZone)).toBe(isOverdueExpected);
  });
});

describe('createDefaultSchedule', () => {
  const format = createFormatter({
    currency: 'USD',
    unitSystem: 'oz',
    timeZone: 'UTC',
    locale: 'en-US',
  });

  it.each([
    ['the next quarter hour by day', '2026-06-02T14:01:00Z', '2026-06-02T14:15:00.000Z'],
    ['the next morning in the evening', '2026-06-02T23:50:00Z', '2026-06-03T09:00:00.000Z'],
    ['that morning before dawn', '2026-06-02T04:00:00Z', '2026-06-02T09:00:00.000Z'],
  ])('proposes %s', (_, now, expectedTime) => {
    expect(createDefaultSchedule(new Date(now), format).scheduledAt).toBe(expectedTime);
  });
});
