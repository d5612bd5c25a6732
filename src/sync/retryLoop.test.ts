import { createRetryLoop, getRetryDelayMs } from './retryLoop';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startLoop(isSuccess: boolean) {
  const task = jest.fn(async () => isSuccess);
  const loop = createRetryLoop(task, 10_000);
  loop.restart();
  return { task, loop };
}

it('doubles the retry delay up to a minute', () => {
  expect([1, 2, 3, 20].map((failureCount) => getRetryDelayMs(failureCount, 1))).toEqual([
    1000, 2000, 4000, 60_000,
  ]);
});

it('repeats a successful task at the interval', async () => {
  const { task } = startLoop(true);

  await jest.advanceTimersByTimeAsync(25_000);

  expect(task).toHaveBeenCalledTimes(3);
});

it('runs once more for the requests made during a run', async () => {
  const { task, loop } = startLoop(true);

  loop.requestRun();
  loop.requestRun();
  await jest.advanceTimersByTimeAsync(1);

  expect(task).toHaveBeenCalledTimes(2);
});

it('ignores a request during a backoff', async () => {
  const { task, loop } = startLoop(false);
  await jest.advanceTimersByTimeAsync(1);

  loop.requestRun();

  expect(task).toHaveBeenCalledTimes(1);
});

it('ends a backoff on restart', async () => {
  const { task, loop } = startLoop(false);
  await jest.advanceTimersByTimeAsync(1);

  loop.restart();

  expect(task).toHaveBeenCalledTimes(2);
});

it('runs nothing while paused', async () => {
  const { task, loop } = startLoop(true);

  loop.pause();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(task).toHaveBeenCalledTimes(1);
});
