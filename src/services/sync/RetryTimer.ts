const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Calls `retry` after a delay that doubles with each consecutive failure. */
export class RetryTimer {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private delayMs = INITIAL_DELAY_MS;

  constructor(private readonly retry: () => void) {}

  /** Has no effect while a retry is already scheduled. */
  schedule(): void {
    this.timer ??= setTimeout(() => {
      this.timer = undefined;
      this.delayMs = Math.min(this.delayMs * 2, MAX_DELAY_MS);
      this.retry();
    }, this.delayMs);
  }

  /** Cancels the scheduled retry, and restores the initial delay. */
  reset(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.delayMs = INITIAL_DELAY_MS;
  }
}
