import type { Snapshot } from '../types/vehicle';
import { keepBatteryReading } from './batteryReadings';
import { defineTable, json, plain, type Sql } from './table';

const KEPT_PER_CAR = 2;

export const snapshotsTable = defineTable<Snapshot>('snapshots', {
  vin: plain,
  takenAt: plain,
  raw: plain,
  reading: json,
});

// Ordered by arrival, since the phone's clock can be set back.
const NEWEST = `WHERE vin = ? ORDER BY rowid DESC LIMIT ${KEPT_PER_CAR}`;

export const snapshots = (sql: Sql) => ({
  /** The newest, then the one before it. */
  latest: (vin: string) => snapshotsTable.select(sql, NEWEST, [vin]),
  save: (snapshot: Snapshot) =>
    sql.write([
      snapshotsTable.put(snapshot),
      snapshotsTable.remove(
        `vin = ? AND rowid NOT IN (SELECT rowid FROM snapshots ${NEWEST})`,
        [snapshot.vin, snapshot.vin],
      ),
      ...keepBatteryReading(snapshot),
    ]),
});
