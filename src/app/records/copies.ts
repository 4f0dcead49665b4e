import { signal } from '@angular/core';
import * as v from 'valibot';
import { Copy, Observation } from '../../rules';
import { DeviceStorage, SPARE } from '../device/storage';

/** iOS holds about 4 MB and reports no failure past it, so spare copies stay well below. */
const BUDGET_CHARACTERS = 1_000_000;
/** Changes whenever a tab stores a history's text, which may since have been redacted. */
const EDITION_KEY = 'history-edition';

/** Whole copies of submitted observations. The stored ones are spare, and give way. */
export class Copies {
  private readonly inMemory = signal<ReadonlyMap<string, Copy>>(new Map());
  private edition: string | null = null;

  constructor(private readonly storage: DeviceStorage) {}

  /** Starts again from what is stored. */
  async load(): Promise<void> {
    this.edition = await this.storedEdition();
    this.inMemory.set(new Map());
  }

  /** Another tab has stored text, so what this one remembers or awaits may be older. */
  async areOvertaken(): Promise<boolean> {
    return (await this.storedEdition()) !== this.edition;
  }

  storedIds(): Promise<string[]> {
    return this.storage.list(SPARE);
  }

  /** Null if the text is not on the device. A reactive caller is run again when text arrives. */
  async get(id: string): Promise<Copy | null> {
    const remembered = this.inMemory().get(id);
    if (remembered && !(await this.areOvertaken())) return remembered;
    return this.storage.read(SPARE + id, Copy).catch(() => null);
  }

  /** Keeps copies for as long as the app runs, even if the stored ones give way. */
  async hold(ids: readonly string[]): Promise<void> {
    const held = new Map<string, Copy>();
    for (const id of ids) {
      const copy = await this.get(id);
      if (copy) held.set(id, copy);
    }
    if (held.size > 0) this.inMemory.update((copies) => new Map([...copies, ...held]));
  }

  unstore(id: string): Promise<void> {
    return this.storage.remove(SPARE + id);
  }

  async keepHistory(history: readonly Observation[]): Promise<void> {
    const edition = crypto.randomUUID();
    if (await this.storage.writeIfPossible(EDITION_KEY, edition)) this.edition = edition;
    await this.keep(history);
  }

  /** Stores the newest, which come last. A copy that cannot be replaced is removed. */
  async keep(observations: readonly Observation[]): Promise<void> {
    const added = observations.map((observation) => [observation.id, observation] as const);
    this.inMemory.update((copies) => new Map([...copies, ...added]));
    let room = BUDGET_CHARACTERS;
    for (const [id, observation] of added.reverse()) {
      if (room >= 0) room -= JSON.stringify(observation).length;
      const kept = room >= 0 && (await this.storage.writeIfPossible(SPARE + id, observation));
      if (!kept) await this.unstore(id);
    }
  }

  private storedEdition(): Promise<string | null> {
    return this.storage.read(EDITION_KEY, v.string()).catch(() => null);
  }
}
