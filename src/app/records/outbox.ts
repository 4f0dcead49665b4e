import type { DeviceRecord } from '../../rules/observation';
import { acknowledge, reject } from '../../rules/status';
import type { SchoolApi } from '../school/school-api';
import type { RecordStore } from './record-store';
import type { SubmittedText } from './submitted-text';

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 60_000;
/** A faulty Retry-After must not park the queue for good. */
const LONGEST_RETRY_AFTER_MS = 3_600_000;

/** Sends Queued records, each on its own, until the service accepts or refuses it. */
export class Outbox {
  private readonly sending = new Map<string, Promise<void>>();
  private readonly retries = new Map<string, ReturnType<typeof setTimeout>>();
  private stopped = false;

  constructor(
    private readonly store: RecordStore,
    private readonly api: Pick<SchoolApi, 'submit'>,
    private readonly submittedText: Pick<SubmittedText, 'keep'>,
  ) {}

  /** Tries every Queued record now, and resolves when each has had its try. */
  async flush(): Promise<void> {
    const queued = this.store.records().filter(({ status }) => status === 'Queued');
    await Promise.all(queued.map(({ id }) => this.send(id, FIRST_DELAY_MS)));
  }

  stop(): void {
    this.stopped = true;
    for (const timer of this.retries.values()) clearTimeout(timer);
  }

  private send(id: string, delayMs: number): Promise<void> {
    const record = this.store.get(id);
    if (this.stopped || record?.status !== 'Queued') return Promise.resolve();
    clearTimeout(this.retries.get(id));
    const attempt = this.sending.get(id) ?? this.attempt(record, delayMs);
    this.sending.set(id, attempt);
    return attempt;
  }

  private async attempt(record: DeviceRecord, delayMs: number): Promise<void> {
    const { id } = record;
    const reply = await this.api.submit(record);
    try {
      if (reply.kind === 'ok') {
        if (!this.stopped) await this.submittedText.keep(reply.value);
        await this.store.change(id, acknowledge(reply.value));
      } else if (reply.kind === 'refused' && reply.status === 422) {
        await this.store.change(id, reject(reply.reason));
      }
    } catch {
      // The answer could not be stored. The record is still Queued, and a resend gets it again.
    }
    this.sending.delete(id);
    if (this.stopped || this.store.get(id)?.status !== 'Queued') return;

    const askedMs = reply.kind === 'unreachable' ? reply.retryAfterMs : 0;
    const waitMs = Math.max(delayMs, Math.min(askedMs, LONGEST_RETRY_AFTER_MS));
    const retry = (): void => void this.send(id, Math.min(delayMs * 2, LONGEST_DELAY_MS));
    this.retries.set(id, setTimeout(retry, waitMs));
  }
}
