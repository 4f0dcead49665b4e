import { filter, map, Observable } from 'rxjs';
import type * as v from 'valibot';
import type { DeviceStorage } from './storage';

/** One learner's part of the device's storage. Nothing read or written through it is another's. */
export class LearnerStorage {
  private readonly prefix: string;
  private erased = false;

  constructor(
    private readonly device: DeviceStorage,
    learnerId: string,
  ) {
    this.prefix = `learner:${encodeURIComponent(learnerId)}/`;
  }

  inTurn<T>(task: () => Promise<T>): Promise<T> {
    return this.device.inTurn(task);
  }

  /** The names of the entries in a folder such as "record/". */
  async list(folder: string): Promise<string[]> {
    const start = this.prefix + folder;
    const keys = await this.device.keys();
    return keys.filter((key) => key.startsWith(start)).map((key) => key.slice(start.length));
  }

  changedElsewhere(folder: string): Observable<string> {
    const start = this.prefix + folder;
    return this.device.changedElsewhere.pipe(
      filter((key) => key.startsWith(start)),
      map((key) => key.slice(start.length)),
    );
  }

  read<T>(key: string, shape: v.GenericSchema<unknown, T>): Promise<T | null> {
    return this.device.read(this.prefix + key, shape);
  }

  async write(key: string, value: unknown): Promise<void> {
    if (this.erased) throw new Error('The learner has signed out');
    await this.device.write(this.prefix + key, value);
  }

  /** For what the service can give again. Resolves to whether it was stored. */
  writeIfPossible(key: string, value: unknown): Promise<boolean> {
    return this.inTurn(() => this.write(key, value)).then(
      () => true,
      () => false,
    );
  }

  remove(key: string): Promise<void> {
    return this.device.remove(this.prefix + key);
  }

  /** Also refuses later writes, so that a late reply leaves nothing behind. */
  erase(): Promise<void> {
    this.erased = true;
    return this.inTurn(async () => {
      await Promise.all((await this.list('')).map((key) => this.remove(key)));
    });
  }
}
