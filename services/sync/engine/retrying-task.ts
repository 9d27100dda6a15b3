import pLimit from 'p-limit';

const MAX_ATTEMPT_COUNT = 5;
const FIRST_RETRY_DELAY_MS = 2000;

/** Runs an operation one at a time, and schedules its retries with jittered exponential backoff. */
export class RetryingTask<Result> {
  private readonly enqueue = pLimit(1);
  private nextRun: Promise<Result> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  /** `operation` reports failure through `recordFailure`, and never rejects. */
  constructor(private readonly operation: () => Promise<Result>) {}

  /** Resolves with the result of a run that starts after this call. Waiting callers share one run. */
  requestRun(): Promise<Result> {
    this.nextRun ??= this.enqueue(() => {
      this.nextRun = null;
      this.cancelRetry();
      return this.operation();
    });
    return this.nextRun;
  }

  waitUntilIdle(): Promise<void> {
    return this.enqueue(() => undefined);
  }

  recordSuccess(): void {
    this.failureCount = 0;
  }

  /** Schedules a retry. Returns false if the attempts are used up; the next request tries again. */
  recordFailure(): boolean {
    this.failureCount += 1;
    if (this.failureCount >= MAX_ATTEMPT_COUNT) {
      return false;
    }
    const delayMs = FIRST_RETRY_DELAY_MS * 2 ** (this.failureCount - 1) * (0.5 + Math.random());
    this.retryTimer = setTimeout(() => this.requestRun(), delayMs);
    return true;
  }

  hasFailed(): boolean {
    return this.failureCount > 0;
  }

  cancelRetry(): void {
    clearTimeout(this.retryTimer);
  }
}
