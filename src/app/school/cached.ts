import { signal } from '@angular/core';
import type * as v from 'valibot';
import type { DeviceStorage } from '../device/storage';

/** The last whole answer from the service, kept for use offline. Null until there has been one. */
export class Cached<T> {
  private readonly latest = signal<T | null>(null);

  readonly value = this.latest.asReadonly();

  constructor(
    private readonly storage: DeviceStorage,
    private readonly key: string,
    private readonly shape: v.GenericSchema<unknown, T>,
  ) {}

  async load(): Promise<void> {
    // A damaged cache is as good as none: the next refresh replaces it.
    this.latest.set(await this.storage.read(this.key, this.shape).catch(() => null));
  }

  /** Resolves to whether it was stored. If not, the older copy stays and this one serves for now. */
  replace(value: T): Promise<boolean> {
    this.latest.set(value);
    return this.storage.writeIfPossible(this.key, value);
  }
}
