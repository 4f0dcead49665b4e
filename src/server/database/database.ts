import Sqlite from 'better-sqlite3';

/** A connection that prepares each of its statements once. */
export class Database extends Sqlite {
  private readonly statements = new Map<string, Sqlite.Statement>();

  /** Kept with the database, so that one database's tokens and seals are worthless against another. */
  get signingKey(): string {
    return this.statement('SELECT secret FROM signingKey').pluck().get() as string;
  }

  rows<Row>(sql: string, ...parameters: unknown[]): Row[] {
    return this.statement(sql).all(...parameters) as Row[];
  }

  /** Gives the number of rows that changed. */
  run(sql: string, ...parameters: unknown[]): number {
    return this.statement(sql).run(...parameters).changes;
  }

  private statement(sql: string): Sqlite.Statement {
    const statement = this.statements.get(sql) ?? this.prepare(sql);
    this.statements.set(sql, statement);
    return statement;
  }
}
