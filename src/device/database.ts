import SQLite, {
  type ResultSet,
  type SQLError,
} from 'react-native-sqlite-storage';
import type { SqlDriver, SqlValue } from '../types/sql';

type Failure = (error: SQLError) => void;

/** The library's published types lack `sqlBatch`, and misstate these callbacks. */
declare module 'react-native-sqlite-storage' {
  interface SQLiteDatabase {
    sqlBatch(
      statements: [string, SqlValue[]][],
      done: () => void,
      failed: Failure,
    ): void;
    executeSql(
      sql: string,
      params: SqlValue[],
      done: (result: ResultSet) => void,
      failed: Failure,
    ): void;
  }
}

/** The library's own promise mode reports a failed open as a success. */
const promised = <T>(
  call: (done: (value: T) => void, failed: Failure) => void,
) =>
  new Promise<T>((resolve, reject) =>
    call(resolve, error => reject(new Error(error.message))),
  );

export async function openDatabase(): Promise<SqlDriver> {
  const db = await promised<SQLite.SQLiteDatabase>((done, failed) =>
    // On iOS, `default` is the one folder that is kept out of cloud backups.
    SQLite.openDatabase(
      { name: 'odowatt.db', location: 'default' },
      done,
      failed,
    ),
  );
  return {
    async query(sql, params = []) {
      const result = await promised<ResultSet>((done, failed) =>
        db.executeSql(sql, params, done, failed),
      );
      return result.rows.raw();
    },
    batch: statements =>
      promised<void>((done, failed) =>
        db.sqlBatch(
          statements.map(({ sql, params = [] }) => [sql, params]),
          done,
          failed,
        ),
      ),
  };
}
