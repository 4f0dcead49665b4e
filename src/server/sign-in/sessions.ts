import type { Statement } from 'better-sqlite3';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import { signingKeyOf } from '../database/signing-key';
import { randomSecret } from './secrets';

export interface Session {
  readonly id: string;
  readonly learnerId: string;
  readonly expiresAt: number;
}

export const SESSION_SECONDS = 14 * 24 * 60 * 60;

export class Sessions {
  readonly signingKey: string;
  private readonly current: Statement<[string, number], Session>;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {
    this.signingKey = signingKeyOf(database);
    this.current = database.prepare('SELECT * FROM sessions WHERE id = ? AND expiresAt > ?');
  }

  begin(learnerId: string): Session {
    const now = this.clock().getTime();
    const session = { id: randomSecret(), learnerId, expiresAt: now + SESSION_SECONDS * 1000 };
    this.database.prepare('DELETE FROM sessions WHERE expiresAt <= ?').run(now);
    this.database.prepare('INSERT INTO sessions VALUES (@id, @learnerId, @expiresAt)').run(session);
    return session;
  }

  find(id: string): Session | null {
    return this.current.get(id, this.clock().getTime()) ?? null;
  }

  end(id: string): void {
    this.database.prepare('DELETE FROM sessions WHERE id = ?').run(id);
  }
}
