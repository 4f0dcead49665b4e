import { signal } from '@angular/core';
import { RequestFailure } from './requests';
import { Trouble, troubleOf } from './trouble';

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 60_000;
/** A faulty Retry-After must not park the queue for good. */
const LONGEST_RETRY_AFTER_MS = 3_600_000;

/** Runs a task until it succeeds, with a wait that doubles. One try is under way at a time. */
export class Retry {
  private readonly failure = signal<Trouble | null>(null);
  private readonly attempt = signal<Promise<void> | null>(null);
  private aborter = new AbortController();
  private timer?: ReturnType<typeof setTimeout>;

  /** Why the last try failed. It stays until one succeeds. */
  readonly trouble = this.failure.asReadonly();
  readonly running = this.attempt.asReadonly();

  constructor(private readonly task: (signal: AbortSignal) => Promise<void>) {}

  /** Tries now, in place of any try under way. Resolves when this one ends, well or not. */
  start(delayMs = FIRST_DELAY_MS): Promise<void> {
    this.stop();
    const { signal } = (this.aborter = new AbortController());
    const attempt = Promise.resolve(this.attempt()).then(() => this.run(signal, delayMs));
    this.attempt.set(attempt);
    return attempt;
  }

  stop(): void {
    clearTimeout(this.timer);
    this.aborter.abort();
  }

  private async run(signal: AbortSignal, delayMs: number): Promise<void> {
    if (signal.aborted) return;
    try {
      await this.task(signal);
      if (!signal.aborted) this.failure.set(null);
    } catch (error) {
      if (signal.aborted) return;
      this.failure.set(troubleOf(error));
      const askedMs = error instanceof RequestFailure ? error.retryAfterMs : 0;
      this.timer = setTimeout(
        () => void this.start(Math.min(delayMs * 2, LONGEST_DELAY_MS)),
        Math.max(delayMs, Math.min(askedMs, LONGEST_RETRY_AFTER_MS)),
      );
    }
    if (!signal.aborted) this.attempt.set(null);
  }
}
