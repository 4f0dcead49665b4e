import type { Clock } from '../clock';
import type { Database } from '../database/database';
import { randomSecret } from './secrets';

export interface Session {
  readonly id: string;
  readonly learnerId: string;
  readonly expiresAt: number;
}

export const SESSION_SECONDS = 14 * 24 * 60 * 60;

export class Sessions {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  begin(learnerId: string): Session {
    const now = this.clock().getTime();
    const session = { id: randomSecret(), learnerId, expiresAt: now + SESSION_SECONDS * 1000 };
    this.database.run('DELETE FROM sessions WHERE expiresAt <= ?', now);
    this.database.run('INSERT INTO sessions VALUES (@id, @learnerId, @expiresAt)', session);
    return session;
  }

  find(id: string): Session | null {
    const query = 'SELECT * FROM sessions WHERE id = ? AND expiresAt > ?';
    return this.database.rows<Session>(query, id, this.clock().getTime())[0] ?? null;
  }

  end(id: string): void {
    this.database.run('DELETE FROM sessions WHERE id = ?', id);
  }
}
