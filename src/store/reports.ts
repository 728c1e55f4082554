import type { Dayjs } from 'dayjs';
import { buildBatteryReport } from '../analysis/battery/batteryReport';
import { shiftPeriod, type Period } from '../analysis/reports/period';
import { buildTotalsReport } from '../analysis/reports/totalsReport';
import type { Database } from '../database';

/** `localNow` is the phone's wall-clock time. */
export async function loadTotalsReport(
  database: Database,
  vin: string,
  period: Period,
  localNow: Dayjs,
) {
  const days = { from: shiftPeriod(period, -1).from, to: period.to };
  const recordings = await database.recordings.listStats({ vin, days });
  return buildTotalsReport(recordings, period, localNow);
}

export async function loadBatteryReport(database: Database, vin: string) {
  // In this order, parsing the statistics and building the report are separate tasks.
  const charges = await database.recordings.listStats({ vin, kind: 'charge' });
  const dailyReadings = await database.batteryReadings.of(vin);
  return buildBatteryReport(dailyReadings, charges);
}
