import { createUsageBuffer } from './usageBuffer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createUsageBuffer', () => {
  it('saves only the last amount of a run of taps', async () => {
    const saveAmount = jest.fn();
    const buffer = createUsageBuffer(saveAmount);

    for (const amount of ['1', '2', '3']) {
      buffer.setAmount('cleaner', amount);
      await jest.advanceTimersByTimeAsync(1000);
    }
    await jest.runAllTimersAsync();

    expect(saveAmount.mock.calls).toEqual([['cleaner', '3']]);
  });

  it('saves an amount once when two flushes overlap', async () => {
    const saveAmount = jest.fn();
    const buffer = createUsageBuffer(saveAmount);
    buffer.setAmount('cleaner', '1');

    await Promise.all([buffer.flush(), buffer.flush()]);

    expect(saveAmount).toHaveBeenCalledTimes(1);
  });

  it('keeps an amount that was set during a save', async () => {
    const buffer = createUsageBuffer(async () => buffer.setAmount('cleaner', '2'));
    buffer.setAmount('cleaner', '1');

    await buffer.flush();

    expect(buffer.store.getState()).toEqual({ cleaner: '2' });
  });
});
