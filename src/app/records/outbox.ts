import { computed } from '@angular/core';
import { reject } from '../../rules';
import { failedWith } from '../school/requests';
import { Retry } from '../school/retry';
import type { SchoolApi } from '../school/school-api';
import type { RecordStore } from './record-store';
import type { SubmittedRecords } from './submitted-records';

/** Sends Queued records, each on its own, until the service accepts or refuses it. */
export class Outbox {
  private readonly senders = new Map<string, Retry>();
  private stopped = false;

  readonly trouble = computed(() => {
    const failing = this.dueSenders().find((sender) => sender.trouble());
    return failing?.trouble();
  });

  constructor(
    private readonly store: RecordStore,
    private readonly api: SchoolApi,
    private readonly submitted: SubmittedRecords,
    private readonly onAccepted: () => void,
  ) {}

  /** Tries every Queued record now, and resolves when each has had its try. */
  async flush(): Promise<void> {
    await Promise.all(this.dueSenders().map((sender) => sender.running() ?? sender.start()));
  }

  /** Leaves those that have failed to their timers. */
  sendUntried(): void {
    for (const sender of this.dueSenders()) {
      if (!sender.running() && !sender.trouble()) void sender.start();
    }
  }

  stop(): void {
    this.stopped = true;
    for (const sender of this.senders.values()) sender.stop();
  }

  private dueSenders(): Retry[] {
    if (this.stopped) return [];
    const queued = this.store.records().filter(({ status }) => status === 'Queued');
    return queued.map(({ id }) => {
      const sender = this.senders.get(id) ?? new Retry(() => this.send(id));
      this.senders.set(id, sender);
      return sender;
    });
  }

  /** If the answer cannot be stored, the record stays Queued and a resend gets it again. */
  private async send(id: string): Promise<void> {
    const record = await this.store.reread(id);
    if (this.stopped || record?.status !== 'Queued') return;
    try {
      const accepted = await this.api.submit(record);
      if (this.stopped) return;
      await this.submitted.add(accepted);
      this.onAccepted();
    } catch (error) {
      if (!failedWith(422, error)) throw error;
      if (!this.stopped) await this.store.change(id, reject(error.message));
    }
  }
}
