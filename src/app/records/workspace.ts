import { computed, signal } from '@angular/core';
import { Observable, Subscription } from 'rxjs';
import * as v from 'valibot';
import { Plan, Summary } from '../../rules/observation';
import { combine } from '../../rules/progress';
import type { User } from '../../rules/roster';
import { queue, writePlan } from '../../rules/status';
import type { LearnerStorage } from '../device/learner-storage';
import { Cached } from '../school/cached';
import { RotationOffer, SchoolApi } from '../school/school-api';
import { Outbox } from './outbox';
import { RecordStore } from './record-store';
import { SubmittedText } from './submitted-text';

const Summaries = v.array(Summary);

/** All that belongs to one sign-in. A late reply lands here, never with the next learner. */
export class Workspace {
  readonly store: RecordStore;
  readonly outbox: Outbox;
  readonly submittedText: SubmittedText;
  readonly rotations: Cached<RotationOffer[]>;
  readonly history: Cached<Summary[]>;
  readonly observations = computed(() => combine(this.store.records(), this.history.value() ?? []));
  readonly refreshing = computed(() => this.runningRefresh() !== null);

  private readonly runningRefresh = signal<Promise<void> | null>(null);
  private readonly subscriptions = new Subscription();

  constructor(
    readonly user: User,
    readonly api: SchoolApi,
    private readonly storage: LearnerStorage,
  ) {
    this.store = new RecordStore(storage);
    this.submittedText = new SubmittedText(storage);
    this.outbox = new Outbox(this.store, api, this.submittedText);
    this.rotations = new Cached(storage, 'rotations', v.array(RotationOffer));
    this.history = new Cached(storage, 'history', Summaries);
  }

  /** Reads what the device holds, and asks nothing of the service. */
  async open(): Promise<void> {
    this.subscriptions.add(this.store.changedElsewhere.subscribe());
    await Promise.all([this.store.load(), this.rotations.load(), this.history.load()]);
  }

  refreshOn(events: Observable<unknown>): void {
    this.subscriptions.add(events.subscribe(() => void this.refresh()));
  }

  close(): void {
    this.subscriptions.unsubscribe();
    this.outbox.stop();
  }

  /** Sends the queue and reloads the caches. Callers share one running reload. */
  refresh(): Promise<void> {
    void this.outbox.flush();
    const running =
      this.runningRefresh() ?? this.reload().finally(() => this.runningRefresh.set(null));
    this.runningRefresh.set(running);
    return running;
  }

  /** Resolves once the record is stored as Queued. Sending goes on behind. */
  async submit(id: string, plan: Plan): Promise<void> {
    await this.store.change(id, writePlan(plan), queue);
    void this.outbox.flush();
  }

  async erase(): Promise<void> {
    this.close();
    void this.api.logOut();
    await this.storage.erase();
  }

  private async reload(): Promise<void> {
    await Promise.all([this.reloadRotations(), this.reloadHistory()]);
  }

  private async reloadRotations(): Promise<void> {
    const rotations = await this.api.rotations();
    if (rotations && !this.subscriptions.closed) await this.rotations.replace(rotations);
  }

  private async reloadHistory(): Promise<void> {
    const history = await this.api.history();
    if (!history || this.subscriptions.closed) return;
    await this.history.replace(v.parse(Summaries, history));
    await this.submittedText.keepNewest(history);
  }
}
