import { computed, signal } from '@angular/core';
import { concatMap, Observable, share } from 'rxjs';
import { Change, DeviceRecord } from '../../rules';
import type { DeviceStorage } from '../device/storage';

const FOLDER = 'record/';

/** The observations begun on this device, one key each. Its signals show only what is stored. */
export class RecordStore {
  private readonly byId = signal<ReadonlyMap<string, DeviceRecord>>(new Map());
  private readonly damaged = signal(0);

  readonly records = computed(() => [...this.byId().values()]);
  readonly damagedCount = this.damaged.asReadonly();
  /** While subscribed, follows other tabs' writes and emits each record's id. */
  readonly changedElsewhere: Observable<string>;

  constructor(private readonly storage: DeviceStorage) {
    const reread = async (id: string): Promise<string> => {
      await this.change(id).catch(() => undefined);
      return id;
    };
    this.changedElsewhere = storage.changedElsewhere(FOLDER).pipe(concatMap(reread), share());
  }

  load(): Promise<void> {
    return this.storage.inTurn(async () => {
      const ids = await this.storage.list(FOLDER);
      const reads = await Promise.allSettled(ids.map((id) => this.read(id)));
      const records = reads.flatMap((read) => (read.status === 'fulfilled' && read.value) || []);
      this.byId.set(new Map(records.map((record) => [record.id, record])));
      this.damaged.set(reads.filter(({ status }) => status === 'rejected').length);
    });
  }

  get(id: string): DeviceRecord | undefined {
    return this.byId().get(id);
  }

  change(id: string, ...changes: Change[]): Promise<void> {
    return this.put(id, (stored) => stored && changes.reduce((last, next) => next(last), stored));
  }

  /** Starts from what is stored now, which another tab may have moved on or deleted. */
  put(id: string, next: (stored: DeviceRecord | null) => DeviceRecord | null): Promise<void> {
    return this.storage.inTurn(async () => {
      const stored = await this.read(id);
      const record = next(stored);
      if (!record) await this.storage.remove(FOLDER + id);
      else if (record !== stored) await this.storage.write(FOLDER + id, record);
      const records = new Map(this.byId());
      if (record) records.set(id, record);
      else records.delete(id);
      this.byId.set(records);
    });
  }

  private read(id: string): Promise<DeviceRecord | null> {
    return this.storage.read(FOLDER + id, DeviceRecord);
  }
}
