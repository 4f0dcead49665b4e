import { computed } from '@angular/core';
import { Observable, Subscription } from 'rxjs';
import * as v from 'valibot';
import * as rules from '../../rules';
import type { DeviceStorage } from '../device/storage';
import { Cached } from '../school/cached';
import { Retry } from '../school/retry';
import { RotationOffer, SchoolApi } from '../school/school-api';
import { Outbox } from './outbox';
import { RecordStore } from './record-store';
import { SubmittedRecords } from './submitted-records';

/**
 * All that belongs to one sign-in, and all that screens may ask of it. A late reply lands here,
 * never with the next learner.
 */
export class Workspace {
  private readonly store: RecordStore;
  private readonly submitted: SubmittedRecords;
  private readonly outbox: Outbox;
  private readonly profile: Cached<rules.User>;
  private readonly offers: Cached<RotationOffer[]>;
  private readonly reload = new Retry((signal) => this.reloadAll(signal));
  private readonly subscriptions = new Subscription();

  /** Emits the id of each record that another tab writes. */
  readonly changedElsewhere: Observable<string>;
  readonly user = computed(() => this.profile.value() ?? this.userAtSignIn);
  readonly rotations = computed(() => this.offers.value());
  readonly observations = computed(() =>
    rules.combine(this.store.records(), this.submitted.listed() ?? []),
  );
  readonly unsent = computed(() => {
    const unsent = this.observations().filter(({ status }) => status !== 'Submitted');
    return unsent.flatMap(({ id }) => this.record(id) ?? []);
  });
  readonly historyIsLoaded = computed(() => this.submitted.listed() !== null);
  readonly lockedId = computed(() => this.store.records().find(rules.isLocked)?.id);
  readonly openPlanId = computed(() => this.store.records().find(rules.isPlanOpen)?.id);
  readonly damagedCount = computed(() => this.store.damagedCount());
  readonly refreshing = computed(() => this.reload.running() !== null);
  readonly trouble = computed(() => this.outbox.trouble() ?? this.reload.trouble());

  constructor(
    private readonly userAtSignIn: rules.User,
    private readonly api: SchoolApi,
    private readonly storage: DeviceStorage,
  ) {
    this.store = new RecordStore(storage);
    this.submitted = new SubmittedRecords(storage, this.store, api);
    this.changedElsewhere = this.store.changedElsewhere;
    this.outbox = new Outbox(this.store, api, this.submitted, () => {
      // The service answers again, so the notice need not wait for its timer.
      if (this.reload.trouble() && !this.refreshing()) void this.reload.start();
    });
    this.profile = new Cached(storage, 'user', rules.User);
    this.offers = new Cached(storage, 'rotations', v.array(RotationOffer));
  }

  /** Reads what the device holds, and asks nothing of the service. */
  async open(): Promise<void> {
    this.subscriptions.add(this.store.changedElsewhere.subscribe());
    const parts = [this.store, this.submitted, this.profile, this.offers];
    await Promise.all(parts.map((part) => part.load()));
  }

  close(): void {
    this.subscriptions.unsubscribe();
    this.outbox.stop();
    this.reload.stop();
  }

  async erase(): Promise<void> {
    this.close();
    this.api.logOut();
    await this.storage.erase();
  }

  refreshOn(events: Observable<unknown>): void {
    this.subscriptions.add(events.subscribe(() => void this.refresh()));
  }

  /** Sends the queue and reloads the caches. It asks afresh, since an earlier try may hang. */
  async refresh(): Promise<void> {
    if (!this.subscriptions.closed) await Promise.all([this.outbox.flush(), this.reload.start()]);
  }

  /** A tab that was frozen may not have heard of other tabs' writes. */
  rereadRecords(): Promise<void> {
    return this.store.load();
  }

  record(id: string): rules.DeviceRecord | undefined {
    return this.store.get(id);
  }

  /** Null if it is not on the device. A reactive caller is run again when it changes. */
  async textOf(id: string): Promise<rules.Narrative | null> {
    const record = this.store.get(id);
    return record && record.status !== 'Submitted' ? record : this.submitted.copies.get(id);
  }

  /** Adding an id again does nothing, so a repeated tap makes one record. */
  add(draft: rules.DeviceRecord): Promise<void> {
    return this.store.put(draft.id, (stored) => stored ?? draft);
  }

  change(id: string, ...changes: rules.Change[]): Promise<void> {
    return this.store.change(id, ...changes);
  }

  delete(id: string): Promise<void> {
    return this.store.put(id, (stored) => (stored && rules.isUnfinished(stored) ? null : stored));
  }

  /** Resolves once the record is stored as Queued. Sending goes on behind. */
  async submit(id: string, plan: rules.Plan): Promise<void> {
    await this.store.change(id, rules.writePlan(plan), rules.queue);
    void this.outbox.flush();
  }

  /** Each part is kept if it arrives whole, and the refresh fails if any does not. */
  private async reloadAll(signal: AbortSignal): Promise<void> {
    const parts = [
      this.api.user(signal).then((user) => this.profile.replace(user)),
      this.reloadOffers(signal),
      this.submitted.reconcile(signal).finally(() => this.outbox.sendUntried()),
    ];
    await Promise.allSettled(parts);
    await Promise.all(parts);
  }

  private async reloadOffers(signal: AbortSignal): Promise<void> {
    const withDrafts = this.drafts().map(({ rotationId }) => rotationId);
    const offers = await this.api.rotations(withDrafts, signal);
    // A Draft that was begun meanwhile may be on a rotation that has just closed.
    const withoutLists = offers.filter(({ id, active }) => !active && !withDrafts.includes(id));
    if (this.drafts().some(({ rotationId }) => withoutLists.some(({ id }) => id === rotationId))) {
      return this.reloadOffers(signal);
    }
    await this.offers.replace(offers);
    const observers = offers.flatMap((offer) => offer.observers);
    for (const { id, observerId } of this.drafts()) {
      const observer = observers.find((one) => one.id === observerId);
      if (observer) await this.store.change(id, rules.respellObserver(observer));
    }
  }

  private drafts(): rules.DeviceRecord[] {
    return this.store.records().filter(({ status }) => status === 'Draft');
  }
}
