import { formatCountdown, withTimer } from './stepTimers.model';

describe('formatCountdown', () => {
  it.each([
    [1, '0:01'],
    [300_000, '5:00'],
    [3_605_000, '1:00:05'],
  ])('formats %i ms as %s', (remainingMs, expectedText) => {
    expect(formatCountdown(remainingMs)).toBe(expectedText);
  });
});

describe('withTimer', () => {
  it('drops a timer that ended over a day ago', () => {
    const timers = withTimer({ old: 0, recent: 50_000_000 }, 'new', 1, new Date(100_000_000));

    expect(timers).toEqual({ recent: 50_000_000, new: 100_060_000 });
  });
});
