import type { Clock } from '../clock';
import type { Database } from '../database/database';

/** Values that can be taken once, for a while. They are stored, so a restart breaks no sign-in. */
export class Tickets<Content> {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly kind: string,
    private readonly lifetimeMs: number,
  ) {}

  keep(id: string, content: Content): void {
    const now = this.clock().getTime();
    this.database.prepare('DELETE FROM tickets WHERE expiresAt <= ?').run(now);
    this.database
      .prepare('INSERT INTO tickets VALUES (?, ?, ?, ?)')
      .run(this.kind, id, JSON.stringify(content), now + this.lifetimeMs);
  }

  take(id: string): Content | null {
    const content = this.database
      .prepare<[string, string, number], string>(
        'DELETE FROM tickets WHERE kind = ? AND id = ? AND expiresAt > ? RETURNING content',
      )
      .pluck()
      .get(this.kind, id, this.clock().getTime());
    return content === undefined ? null : (JSON.parse(content) as Content);
  }
}
