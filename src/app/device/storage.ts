import type { PreferencesPlugin } from '@capacitor/preferences';
import type { Observable } from 'rxjs';
import * as v from 'valibot';

export type KeyValues = Pick<PreferencesPlugin, 'get' | 'set' | 'remove' | 'keys'>;

/** The layout of all stored values. Raising it needs a migration in `read`. */
const FORMAT = 1;
const Entry = v.object({ format: v.literal(FORMAT), value: v.unknown() });

/** Entries under this path segment are copies of what the service holds, and give way to others. */
export const SPARE = 'spare/';

export class DeviceStorage {
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly preferences: KeyValues,
    /** The keys that another tab writes or removes. */
    readonly changedElsewhere: Observable<string>,
  ) {}

  /** Storage has no transactions, so tasks that read and then write take turns. */
  inTurn<T>(task: () => Promise<T>): Promise<T> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  async keys(): Promise<string[]> {
    return (await this.preferences.keys()).keys;
  }

  /** Null if there is no entry. Rejects if the entry is damaged, and leaves it where it is. */
  async read<T>(key: string, shape: v.GenericSchema<unknown, T>): Promise<T | null> {
    const { value } = await this.preferences.get({ key });
    return value === null ? null : v.parse(shape, v.parse(Entry, JSON.parse(value)).value);
  }

  async write(key: string, value: unknown): Promise<void> {
    const entry = { key, value: JSON.stringify({ format: FORMAT, value }) };
    try {
      await this.preferences.set(entry);
    } catch (error) {
      if (isSpare(key) || !isStorageFull(error)) throw error;
      await Promise.all((await this.keys()).filter(isSpare).map((spare) => this.remove(spare)));
      await this.preferences.set(entry);
    }
  }

  remove(key: string): Promise<void> {
    return this.preferences.remove({ key });
  }
}

export function isStorageFull(error: unknown): boolean {
  return error instanceof DOMException && error.name === 'QuotaExceededError';
}

function isSpare(key: string): boolean {
  return key.includes(`/${SPARE}`);
}
