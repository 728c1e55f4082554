import type { Database } from 'sql.js';
import type { SqlDriver, SqlRow, SqlValue } from '../../src/types/sql';

/** Android binds a query's parameters as text, and null as '', so this does too. */
const asAndroidBinds = (value: SqlValue) => String(value ?? '');

/** Real SQLite, through sql.js. */
export const sqlJsDriver = (db: Database): SqlDriver => ({
  async query(sql, params = []) {
    const statement = db.prepare(sql, params.map(asAndroidBinds));
    try {
      const rows: SqlRow[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as SqlRow);
      }
      return rows;
    } finally {
      statement.free();
    }
  },
  async batch(statements) {
    db.run('BEGIN');
    try {
      statements.forEach(({ sql, params }) => db.run(sql, params));
    } catch (error) {
      db.run('ROLLBACK');
      throw error;
    }
    db.run('COMMIT');
  },
});
