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
    this.database.run('DELETE FROM tickets WHERE expiresAt <= ?', now);
    this.database.run(
      'INSERT INTO tickets VALUES (?, ?, ?, ?)',
      this.kind,
      id,
      JSON.stringify(content),
      now + this.lifetimeMs,
    );
  }

  take(id: string): Content | null {
    const [ticket] = this.database.rows<{ content: string }>(
      'DELETE FROM tickets WHERE kind = ? AND id = ? AND expiresAt > ? RETURNING content',
      this.kind,
      id,
      this.clock().getTime(),
    );
    return ticket ? (JSON.parse(ticket.content) as Content) : null;
  }
}
