import type {SqlExecutor} from './Database';

/** JSON documents by kind and id, such as reports, scripts and drafts. */
export class Documents {
  constructor(private readonly sql: SqlExecutor) {}

  /** Returns the documents of a kind in order of creation. */
  async list<Value>(kind: string): Promise<Value[]> {
    const rows = await this.sql.execute<{json: string}>(
      'SELECT json FROM documents WHERE kind = ? ORDER BY rowid',
      [kind],
    );
    return rows.map(row => JSON.parse(row.json));
  }

  async get<Value>(kind: string, id: string): Promise<Value | null> {
    const [row] = await this.sql.execute<{json: string}>(
      'SELECT json FROM documents WHERE kind = ? AND id = ?',
      [kind, id],
    );
    return row ? JSON.parse(row.json) : null;
  }

  async put<Value>(kind: string, id: string, value: Value): Promise<void> {
    await this.sql.execute(
      'INSERT INTO documents VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET json = excluded.json',
      [kind, id, JSON.stringify(value)],
    );
  }

  async remove(kind: string, id: string): Promise<void> {
    await this.sql.execute('DELETE FROM documents WHERE kind = ? AND id = ?', [kind, id]);
  }
}
