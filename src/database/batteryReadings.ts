import type { BatteryReading, Snapshot } from '../types/vehicle';
import { dayOf } from '../utils/zone';
import { defineTable, plain, type Sql, type Write } from './table';

export const batteryReadingsTable = defineTable<BatteryReading>(
  'batteryReadings',
  {
    vin: plain,
    day: plain,
    t: plain,
    odometerKm: plain,
    soc: plain,
    usableSoc: plain,
    ratedRangeKm: plain,
    energyAddedKwh: plain,
    rangeAddedKm: plain,
  },
);

/** Keeps the day's fullest reading, where a whole percent is the smallest error. */
export function keepBatteryReading({ vin, reading }: Snapshot): Write[] {
  const { t, battery, charging, drive } = reading;
  if (!battery.level || !battery.ratedRangeKm) {
    return [];
  }
  const day = dayOf(t, 'UTC');
  return [
    batteryReadingsTable.remove('vin = ? AND day = ? AND soc < ?', [
      vin,
      day,
      battery.level,
    ]),
    batteryReadingsTable.add({
      vin,
      day,
      t,
      odometerKm: drive.odometerKm ?? null,
      soc: battery.level,
      usableSoc: battery.usableLevel ?? null,
      ratedRangeKm: battery.ratedRangeKm,
      energyAddedKwh: charging.energyAddedKwh ?? null,
      rangeAddedKm: charging.rangeAddedKm ?? null,
    }),
  ];
}

export const batteryReadings = (sql: Sql) => ({
  of: (vin: string) =>
    batteryReadingsTable.select(sql, 'WHERE vin = ? ORDER BY day', [vin]),
});
