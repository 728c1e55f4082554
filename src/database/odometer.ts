import type { OdometerReading } from '../types/logbook';
import type { RecordingStatsRow } from '../types/recording';
import { isKnown } from '../utils/numbers';
import { recordingsTable } from './recordings';
import { snapshots } from './snapshots';
import type { Sql } from './table';

const DIRECTIONS = {
  before: 'startedAt < ? ORDER BY startedAt DESC',
  after: 'startedAt > ? ORDER BY startedAt',
};

/** Queries for the logbook that span the tables holding odometer values. */
export const createOdometerQueries = (sql: Sql) => ({
  /** Returns the nearest ended recording in `direction` from time `t` that satisfies `predicate`. */
  async findRecording(
    vin: string,
    direction: keyof typeof DIRECTIONS,
    t: number,
    predicate: (recording: RecordingStatsRow) => boolean,
  ): Promise<RecordingStatsRow | undefined> {
    let recording: RecordingStatsRow | undefined;
    do {
      [recording] = (await recordingsTable.select(
        sql,
        `WHERE vin = ? AND stats IS NOT NULL AND ${DIRECTIONS[direction]} LIMIT 1`,
        [vin, recording?.startedAt ?? t],
      )) as RecordingStatsRow[];
    } while (recording && !predicate(recording));
    return recording;
  },

  /** The daily readings of the UTC days `fromDay` to `toDay`. */
  async listDailyReadings(
    vin: string,
    fromDay: string,
    toDay: string,
  ): Promise<OdometerReading[]> {
    const rows = await sql.query(
      `SELECT t, odometerKm FROM batteryReadings
        WHERE vin = ? AND day BETWEEN ? AND ? AND odometerKm > 0`,
      [vin, fromDay, toDay],
    );
    return rows.map(row => ({
      t: Number(row.t),
      odometerKm: Number(row.odometerKm),
      position: null,
    }));
  },

  async getLatestReading(vin: string): Promise<OdometerReading | null> {
    const [snapshot] = await snapshots(sql).latest(vin);
    const { odometerKm, position = null } = snapshot?.reading.drive ?? {};
    return snapshot && isKnown(odometerKm)
      ? { t: snapshot.reading.t, odometerKm, position }
      : null;
  },
});
