import type { SqlDriver } from '../types/sql';
import { createEmitter } from '../utils/emitter';
import { batteryReadings } from './batteryReadings';
import { chargeTotals } from './chargeTotals';
import { commandLog } from './commandLog';
import { driveMarks } from './driveMarks';
import { erase } from './erase';
import { gapMarks } from './gapMarks';
import { migrate } from './migrations';
import { odometer } from './odometer';
import { overviews } from './overviews';
import { places } from './places';
import { recordings } from './recordings';
import { routeMarks } from './routeMarks';
import { samples } from './samples';
import { settings } from './settings';
import { snapshots } from './snapshots';
import type { Sql } from './table';
import { tariffs } from './tariffs';
import { transfer } from './transfer';
import { vehicles } from './vehicles';

/** A module per table, under the table's name. */
const tableModules = (sql: Sql) => ({
  vehicles: vehicles(sql),
  snapshots: snapshots(sql),
  batteryReadings: batteryReadings(sql),
  recordings: recordings(sql),
  overviews: overviews(sql),
  samples: samples(sql),
  commandLog: commandLog(sql),
  settings: settings(sql),
  places: places(sql),
  tariffs: tariffs(sql),
  chargeTotals: chargeTotals(sql),
  driveMarks: driveMarks(sql),
  gapMarks: gapMarks(sql),
  routeMarks: routeMarks(sql),
});

export type TableName = keyof ReturnType<typeof tableModules>;

/** Rejects with `NewerDatabaseError`, having changed nothing, on a newer release's file. */
export async function openDatabase(driver: SqlDriver) {
  const versionFound = await migrate(driver);
  // Deleted rows hold places that the owner has been: overwrite them.
  await driver.query('PRAGMA secure_delete = 1');

  const changes = createEmitter<Set<string>>();
  const sql: Sql = {
    query: (text, params) => driver.query(text, params),
    async write(writes) {
      if (writes.length > 0) {
        await driver.batch(writes);
        changes.emit(new Set(writes.map(write => write.table)));
      }
    },
  };

  return {
    ...tableModules(sql),
    /** True on the first launch after installing. */
    isNew: versionFound === 0,
    erase: erase(sql),
    odometer: odometer(sql),
    transfer: transfer(sql),
    /** For modules of this folder whose work spans tables. */
    sql,
    onChange: (tables: readonly TableName[], listener: () => void) =>
      changes.listen(changed => {
        if (tables.some(table => changed.has(table))) {
          listener();
        }
      }),
  };
}

export type Database = Awaited<ReturnType<typeof openDatabase>>;
