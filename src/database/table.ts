import type { SqlDriver, SqlRow, SqlValue, Statement } from '../types/sql';

/** A statement that knows what it changes, so that screens can follow. */
export interface Write extends Statement {
  table: string;
}

/** What every table module works on. */
export interface Sql {
  query: SqlDriver['query'];
  /** Carries out all of the writes or none. */
  write(writes: Write[]): Promise<void>;
}

export interface Codec {
  write(value: unknown): SqlValue;
  read(value: string | number): unknown;
}

export const plain: Codec = {
  write: value => value as SqlValue,
  read: value => value,
};

export const flag: Codec = { write: Number, read: Boolean };

export const json: Codec = {
  write: value => JSON.stringify(value),
  read: value => JSON.parse(String(value)),
};

/**
 * Maps rows to a table whose columns are named like their fields. Values are
 * always bound, and clauses are always the app's own text.
 */
export function defineTable<Row extends object>(
  name: string,
  codecs: Record<keyof Row & string, Codec>,
) {
  type Column = keyof Row & string;
  const columns = Object.keys(codecs) as Column[];

  const values = (row: Partial<Row>, names: Column[]): SqlValue[] =>
    names.map(column => {
      const value = row[column] ?? null;
      return value === null ? null : codecs[column].write(value);
    });

  const decode = (stored: SqlRow): Row => {
    const row: Record<string, unknown> = {};
    for (const column of columns) {
      const value = stored[column] ?? null;
      row[column] = value === null ? null : codecs[column].read(value);
    }
    return row as Row;
  };

  const insert = (conflict: 'REPLACE' | 'IGNORE') => {
    const marks = columns.map(() => '?').join();
    const sql = `INSERT OR ${conflict} INTO ${name} (${columns.join()}) VALUES (${marks})`;
    return (params: SqlValue[]): Write => ({ table: name, sql, params });
  };
  const put = insert('REPLACE');
  const add = insert('IGNORE');

  return {
    name,
    columns,
    decode,
    /** Inserts the row, in place of one with its key. */
    put: (row: Row) => put(values(row, columns)),
    /** Inserts the row, unless one has its key. */
    add: (row: Row) => add(values(row, columns)),
    /** As `add`, for a row in its stored form. A column that it lacks is null. */
    addStored: (stored: SqlRow) =>
      add(columns.map(column => stored[column] ?? null)),
    update(changes: Partial<Row>, where: string, params: SqlValue[]): Write {
      const changed = columns.filter(column => column in changes);
      const list = changed.map(column => `${column} = ?`).join();
      return {
        table: name,
        sql: `UPDATE ${name} SET ${list} WHERE ${where}`,
        params: [...values(changes, changed), ...params],
      };
    },
    remove: (where = '1', params: SqlValue[] = []): Write => ({
      table: name,
      sql: `DELETE FROM ${name} WHERE ${where}`,
      params,
    }),
    async select(sql: Sql, clause = '', params: SqlValue[] = []) {
      const rows = await sql.query(`SELECT * FROM ${name} ${clause}`, params);
      return rows.map(decode);
    },
  };
}
