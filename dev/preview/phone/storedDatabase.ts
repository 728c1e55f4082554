import initSqlJs from 'sql.js';
import type { SqlDriver, Statement } from '../../../src/types/sql';
import { sqlJsDriver } from '../../device/sqlJsDriver';
import type { SharedClock } from './sharedClock';

const STORE = 'entries';

/** The SQLite file, then each batch written since. */
type Entries = [file?: Blob, ...batches: Statement[][]];

const resultOf = <T>(request: IDBRequest<T>) =>
  new Promise<T>((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

async function openDisk() {
  const opening = indexedDB.open('odowatt');
  opening.onupgradeneeded = () =>
    opening.result.createObjectStore(STORE, { autoIncrement: true });
  const disk = await resultOf(opening);

  const write = (change: (store: IDBObjectStore) => void) =>
    new Promise((resolve, reject) => {
      const transaction = disk.transaction(STORE, 'readwrite');
      transaction.oncomplete = resolve;
      transaction.onabort = () => reject(transaction.error);
      change(transaction.objectStore(STORE));
      transaction.commit();
    });

  return {
    read: () =>
      resultOf(
        disk.transaction(STORE).objectStore(STORE).getAll(),
      ) as Promise<Entries>,
    append: (batch: Statement[]) => write(store => store.add(batch)),
    replace: (file: Uint8Array) =>
      write(store => {
        store.clear();
        // IndexedDB limits the size of a typed array, but not of a Blob.
        store.add(new Blob([file.slice()]));
      }),
  };
}

/**
 * SQLite in memory, kept in IndexedDB. A write resolves only once it is stored.
 * Saving the whole file each time would be too slow, so writes go to a journal,
 * which the next launch folds into the file.
 */
export async function openStoredDatabase(
  clock: SharedClock,
): Promise<SqlDriver> {
  const [sqlJs, disk] = await Promise.all([
    initSqlJs({ locateFile: () => '/preview/sqlite.wasm' }),
    openDisk(),
  ]);
  const [file, ...journal] = await disk.read();
  const database = new sqlJs.Database(
    file && new Uint8Array(await file.arrayBuffer()),
  );
  const driver = sqlJsDriver(database);
  const saveFile = () => clock.waitFor(disk.replace(database.export()));

  for (const batch of journal) {
    await driver.batch(batch);
  }
  if (!file || journal.length > 0) {
    await saveFile();
  }

  return {
    async query(sql, params) {
      const rows = await driver.query(sql, params);
      if (sql === 'VACUUM') {
        await saveFile();
      }
      return rows;
    },
    async batch(statements) {
      await driver.batch(statements);
      await clock.waitFor(disk.append(statements));
    },
  };
}
