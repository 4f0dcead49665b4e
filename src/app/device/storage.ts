import type { PreferencesPlugin } from '@capacitor/preferences';
import { filter, map, Observable } from 'rxjs';
import * as v from 'valibot';

/** The layout of all stored values. Raising it needs a migration in `read`. */
const FORMAT = 1;
const Entry = v.object({ format: v.literal(FORMAT), value: v.unknown() });

/** Entries in this folder are copies of what the service holds, and give way to others. */
export const SPARE = 'spare/';

export class DeviceStorage {
  private erased = false;

  constructor(
    private readonly preferences: Pick<PreferencesPlugin, 'get' | 'set' | 'remove' | 'keys'>,
    private readonly keysChangedElsewhere: Observable<string>,
    private readonly prefix = '',
    /** Shared by all parts, so that a learner's writes stay in order across sign-ins. */
    private readonly queue: { last: Promise<unknown> } = { last: Promise.resolve() },
  ) {}

  /** One learner's part of the storage. Nothing read or written through it is another's. */
  ofLearner(id: string): DeviceStorage {
    const prefix = `learner:${encodeURIComponent(id)}/`;
    return new DeviceStorage(this.preferences, this.keysChangedElsewhere, prefix, this.queue);
  }

  /** Storage has no transactions, so tasks that read and then write take turns. */
  inTurn<T>(task: () => Promise<T>): Promise<T> {
    const result = this.queue.last.then(task);
    this.queue.last = result.catch(() => undefined);
    return result;
  }

  /** The names of the entries in a folder such as "record/". */
  async list(folder: string): Promise<string[]> {
    const start = this.prefix + folder;
    const { keys } = await this.preferences.keys();
    return keys.filter((key) => key.startsWith(start)).map((key) => key.slice(start.length));
  }

  /** The names of the entries in a folder that another tab writes or removes. */
  changedElsewhere(folder: string): Observable<string> {
    const start = this.prefix + folder;
    return this.keysChangedElsewhere.pipe(
      filter((key) => key.startsWith(start)),
      map((key) => key.slice(start.length)),
    );
  }

  /** Null if there is no entry. Rejects if the entry is damaged, and leaves it where it is. */
  async read<T>(key: string, shape: v.GenericSchema<unknown, T>): Promise<T | null> {
    const { value } = await this.preferences.get({ key: this.prefix + key });
    return value === null ? null : v.parse(shape, v.parse(Entry, JSON.parse(value)).value);
  }

  async write(key: string, value: unknown): Promise<void> {
    if (this.erased) throw new Error('The learner has signed out');
    const entry = { key: this.prefix + key, value: JSON.stringify({ format: FORMAT, value }) };
    try {
      await this.preferences.set(entry);
    } catch (error) {
      if (key.startsWith(SPARE) || !isStorageFull(error)) throw error;
      await this.dropEveryLearnersSpares();
      await this.preferences.set(entry);
    }
  }

  /** For what the service can give again. Resolves to whether it was stored. */
  writeIfPossible(key: string, value: unknown): Promise<boolean> {
    const stored = this.inTurn(() => this.write(key, value)).then(() => true);
    return stored.catch(() => false);
  }

  remove(key: string): Promise<void> {
    return this.preferences.remove({ key: this.prefix + key });
  }

  /** Also refuses later writes, so that a late reply leaves nothing behind. */
  async erase(): Promise<void> {
    this.erased = true;
    await this.inTurn(async () => {
      const keys = await this.list('');
      await Promise.all(keys.map((key) => this.remove(key)));
    });
  }

  private async dropEveryLearnersSpares(): Promise<void> {
    const { keys } = await this.preferences.keys();
    const spares = keys.filter((key) => key.includes(`/${SPARE}`));
    await Promise.all(spares.map((key) => this.preferences.remove({ key })));
  }
}

export function isStorageFull(error: unknown): boolean {
  return error instanceof DOMException && error.name === 'QuotaExceededError';
}
