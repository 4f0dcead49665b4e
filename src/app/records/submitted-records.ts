import { computed, signal } from '@angular/core';
import * as v from 'valibot';
import { acknowledge, Copy, Observation, recall, Summary } from '../../rules';
import { DeviceStorage, SPARE } from '../device/storage';
import { Cached } from '../school/cached';
import type { SchoolApi } from '../school/school-api';
import type { RecordStore } from './record-store';

/** iOS holds about 4 MB and reports no failure past it, so spare copies stay well below. */
const BUDGET_CHARACTERS = 1_000_000;
const Summaries = v.array(Summary);

/**
 * All that the device knows of what the service has accepted. Counts rest on the history and on
 * each record's receipt, which never give way. Whole copies are spare, and do.
 */
export class SubmittedRecords {
  private readonly history: Cached<Summary[]>;
  private readonly tag: Cached<string | null>;
  private readonly received = signal<ReadonlyMap<string, Observation>>(new Map());

  /** Null until the service has given it once. */
  readonly listed = computed(() => this.history.value());

  constructor(
    private readonly storage: DeviceStorage,
    private readonly store: RecordStore,
    private readonly api: SchoolApi,
  ) {
    this.history = new Cached(storage, 'history', Summaries);
    this.tag = new Cached(storage, 'history-tag', v.nullable(v.string()));
  }

  async load(): Promise<void> {
    await Promise.all([this.history.load(), this.tag.load()]);
  }

  /** Null if the text is not on the device. A reactive caller is run again when text arrives. */
  async copyOf(id: string): Promise<Copy | null> {
    return this.received().get(id) ?? this.storage.read(SPARE + id, Copy).catch(() => null);
  }

  async add(accepted: Observation): Promise<void> {
    // A history got there first, and its text may be newer than this reply's.
    if (this.store.get(accepted.id)?.status === 'Submitted') return;
    await this.keepCopies([accepted]);
    await this.store.change(accepted.id, acknowledge(accepted));
  }

  /** Takes the service's word over what was known before asking. */
  async reconcile(signal: AbortSignal): Promise<void> {
    const receipts = this.store.records().filter(({ status }) => status === 'Submitted');
    const known = new Map([...receipts, ...(this.listed() ?? [])].map((one) => [one.id, one]));
    const reply = await this.api.history(await this.tagIfWhole(), signal);

    for (const { id } of reply?.value ?? this.listed() ?? []) known.delete(id);
    await this.recall([...known.values()]);
    if (reply) await this.replace(reply.value, reply.tag);
  }

  /** "Unchanged" is no use to a device that has dropped some of the text. */
  private async tagIfWhole(): Promise<string | null> {
    const copies = new Set(await this.storage.list(SPARE));
    return this.listed()?.every(({ id }) => copies.has(id)) ? this.tag.value() : null;
  }

  private async recall(missing: readonly Summary[]): Promise<void> {
    // All are read first, since on a full device the first write drops the other copies.
    const copies = await Promise.all(missing.map(({ id }) => this.copyOf(id)));
    for (const [index, summary] of missing.entries()) {
      await this.store.put(summary.id, (stored) => recall(summary, stored, copies[index] ?? null));
      await this.storage.remove(SPARE + summary.id);
    }
  }

  /** The tag is stored last, so that it never vouches for a history that was half written. */
  private async replace(history: Observation[], tag: string | null): Promise<void> {
    await this.tag.replace(null);
    const stored = await this.history.replace(v.parse(Summaries, history));
    await this.keepCopies(history);
    for (const accepted of history) {
      const status = this.store.get(accepted.id)?.status ?? 'Submitted';
      if (status !== 'Submitted') await this.store.change(accepted.id, acknowledge(accepted));
    }
    if (stored) await this.tag.replace(tag);
  }

  /** Stores the newest, which come last. A copy that cannot be replaced is removed. */
  private async keepCopies(observations: readonly Observation[]): Promise<void> {
    const added = observations.map((observation) => [observation.id, observation] as const);
    this.received.update((received) => new Map([...received, ...added]));
    let room = BUDGET_CHARACTERS;
    for (const [id, observation] of added.reverse()) {
      if (room >= 0) room -= JSON.stringify(observation).length;
      const kept = room >= 0 && (await this.storage.writeIfPossible(SPARE + id, observation));
      if (!kept) await this.storage.remove(SPARE + id);
    }
  }
}
