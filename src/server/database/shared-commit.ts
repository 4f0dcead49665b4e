import Sqlite from 'better-sqlite3';
import type { Database } from './database';

interface Write {
  /** Does the work, and returns what tells its caller the outcome. */
  readonly run: () => () => void;
  readonly fail: (error: unknown) => void;
}

/** Writes that arrive together share one wait for the disk. None resolves until it is durable. */
export class SharedCommit {
  private waiting: Write[] = [];

  constructor(private readonly database: Database) {}

  /** `work` must throw before it writes or not at all, since nothing rolls it back alone. */
  run<T>(work: () => T): Promise<T> {
    return new Promise((resolve, fail) => {
      const run = (): (() => void) => {
        const result = work();
        return () => resolve(result);
      };
      if (this.waiting.push({ run, fail }) === 1) setImmediate(() => this.commit());
    });
  }

  private commit(): void {
    const writes = this.waiting;
    this.waiting = [];
    try {
      const outcomes = this.database.transaction(() => writes.map(attempt)).immediate();
      for (const tell of outcomes) tell();
    } catch (error) {
      for (const { fail } of writes) fail(error);
    }
  }
}

function attempt({ run, fail }: Write): () => void {
  try {
    return run();
  } catch (error) {
    // SQLite may have rolled back the whole transaction, so its errors fail every write.
    if (error instanceof Sqlite.SqliteError) throw error;
    return () => fail(error);
  }
}
