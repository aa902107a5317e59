import { calculateRetryDelay } from './backoff';

/** Runs `step` until `hasWork` is false: one call at a time, with backoff after a failure. */
export class RetryLoop {
  isStopped = false;
  private isRunning = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly hasWork: () => boolean,
    private readonly step: () => Promise<void>,
  ) {}

  /** Runs now, even if a retry is scheduled. Does nothing while a step is in flight. */
  async run(): Promise<void> {
    if (this.isRunning) {
      return;
    }
    clearTimeout(this.retryTimer);
    this.isRunning = true;
    try {
      while (!this.isStopped && this.hasWork()) {
        await this.step();
        this.failureCount = 0;
      }
    } catch (error) {
      if (!this.isStopped) {
        const delayMs = calculateRetryDelay(this.failureCount++, error);
        this.retryTimer = setTimeout(() => this.run(), delayMs);
      }
    } finally {
      this.isRunning = false;
    }
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }
}
