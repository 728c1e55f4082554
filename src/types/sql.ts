export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

export interface Statement {
  sql: string;
  params?: SqlValue[];
}

export interface SqlDriver {
  /** Runs one statement, outside any transaction. */
  query(sql: string, params?: SqlValue[]): Promise<SqlRow[]>;
  /** Runs all of the statements or none. */
  batch(statements: Statement[]): Promise<void>;
}
