const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface RetryLoop {
  /** Runs the task now, or again right after the current run. Does nothing during a backoff. */
  requestRun(): void;
  /** Ends any backoff, then runs the task. */
  restart(): void;
  /** Runs nothing more until `restart`. */
  pause(): void;
}

/** Returns a jittered exponential delay. `random` is from 0 to 1. */
export function getRetryDelayMs(failureCount: number, random: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + random / 2);
}

/** Repeats `task`, which resolves to whether it succeeded: every `intervalMs`, or with backoff. */
export function createRetryLoop(task: () => Promise<boolean>, intervalMs: number): RetryLoop {
  let isPaused = true;
  let isRunning = false;
  let isRerunRequested = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function run(): Promise<void> {
    clearTimeout(timer);
    isRerunRequested = isRunning;
    if (isPaused || isRunning) return;

    isRunning = true;
    const isSuccess = await task();
    isRunning = false;
    failureCount = isSuccess ? 0 : failureCount + 1;
    if (isPaused) return;
    const delayMs = isSuccess ? intervalMs : getRetryDelayMs(failureCount, Math.random());
    timer = setTimeout(run, isRerunRequested ? 0 : delayMs);
  }

  return {
    requestRun() {
      if (failureCount === 0) void run();
    },
    restart() {
      isPaused = false;
      failureCount = 0;
      void run();
    },
    pause() {
      isPaused = true;
      clearTimeout(timer);
    },
  };
}
