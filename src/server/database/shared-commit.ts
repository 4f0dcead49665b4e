import { setImmediate } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import type { Database } from './database';

/** Writes that arrive together share one wait for the disk. None resolves until it is durable. */
export class SharedCommit {
  private readonly waiting: (() => unknown)[] = [];
  private outcomes?: Promise<PromiseSettledResult<unknown>[]>;

  constructor(private readonly database: Database) {}

  /** `work` must throw before it writes or not at all, since nothing rolls it back alone. */
  async run<T>(work: () => T): Promise<T> {
    const index = this.waiting.push(work) - 1;
    if (index === 0) this.outcomes = setImmediate().then(() => this.commit(this.waiting.splice(0)));
    const outcome = (await this.outcomes)?.[index];
    if (outcome?.status === 'fulfilled') return outcome.value as T;
    throw outcome?.reason;
  }

  private commit(writes: (() => unknown)[]): PromiseSettledResult<unknown>[] {
    return this.database.transaction(() => writes.map(attempt)).immediate();
  }
}

function attempt(work: () => unknown): PromiseSettledResult<unknown> {
  try {
    return { status: 'fulfilled', value: work() };
  } catch (reason) {
    // SQLite may have rolled back the whole transaction, so its errors fail every write.
    if (reason instanceof Sqlite.SqliteError) throw reason;
    return { status: 'rejected', reason };
  }
}
