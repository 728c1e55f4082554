import type { SqlDriver } from '../types/sql';
import { createEmitter } from '../utils/emitter';
import { batteryReadings } from './batteryReadings';
import { createChargeTotalQueries } from './chargeTotals';
import { commandLog } from './commandLog';
import { createDriveMarkQueries } from './driveMarks';
import { erase } from './erase';
import { createGapMarkQueries } from './gapMarks';
import { migrate } from './migrations';
import { createOdometerQueries } from './odometer';
import { overviews } from './overviews';
import { createPlaceQueries } from './places';
import { recordings } from './recordings';
import { createRouteMarkQueries } from './routeMarks';
import { samples } from './samples';
import { settings } from './settings';
import { snapshots } from './snapshots';
import type { Sql } from './table';
import { createTariffQueries } from './tariffs';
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
  places: createPlaceQueries(sql),
  tariffs: createTariffQueries(sql),
  chargeTotals: createChargeTotalQueries(sql),
  driveMarks: createDriveMarkQueries(sql),
  gapMarks: createGapMarkQueries(sql),
  routeMarks: createRouteMarkQueries(sql),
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
    odometer: createOdometerQueries(sql),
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
