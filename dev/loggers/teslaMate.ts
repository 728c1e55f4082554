import { isCharging, isParked } from '../../src/analysis/steps';
import type { Sample } from '../../src/types/sample';
import { round } from '../../src/utils/numbers';
import { wallClock } from '../../src/utils/zone';

type Row = Record<string, string | number | undefined>;

export const SAMPLE_TOKEN = 'sample-refresh-token';

const formatValue = (value: Row[string]) =>
  typeof value === 'number' ? round(value, 6) : (value ?? '\\N');

function buildSharedColumns(sample: Sample): Row {
  return {
    date: wallClock(sample.t, 'UTC').format('YYYY-MM-DD HH:mm:ss.SSS'),
    battery_level: sample.soc,
    usable_battery_level: sample.usableSoc,
    rated_battery_range_km: sample.coarse ? undefined : sample.ratedRangeKm,
    outside_temp: sample.outsideTempC,
  };
}

/**
 * Returns the rows of TeslaMate's tables for one car, by table name. The reading
 * that ends a drive or a charge is stored as its last row.
 */
export function buildTeslaMateTables(
  samples: Sample[],
  vin: string,
  carId = 1,
) {
  const positions: Row[] = [];
  const charges: Row[] = [];
  const processes: Row[] = [];
  let driveId: string | undefined;
  let processId: string | undefined;

  for (const [index, sample] of samples.entries()) {
    const id = `${index + 1}${carId}`;
    if (!isParked(sample)) {
      driveId ??= id;
    }
    if (isCharging(sample) && !processId) {
      processId = id;
      processes.push({ id, car_id: carId, position_id: id });
    }
    positions.push({
      id,
      ...buildSharedColumns(sample),
      latitude: sample.lat,
      longitude: sample.lon,
      speed: sample.speedKmh,
      power: sample.powerKw,
      odometer: sample.odometerKm,
      elevation: sample.elevationM,
      inside_temp: sample.insideTempC,
      car_id: carId,
      drive_id: driveId,
    });
    if (processId) {
      charges.push({
        id,
        ...buildSharedColumns(sample),
        charge_energy_added: sample.energyAddedKwh,
        charger_actual_current: sample.chargerAmps,
        charger_phases: sample.chargerPhases,
        charger_power: sample.chargerPowerKw,
        charger_voltage: sample.chargerVolts,
        fast_charger_present: sample.current === 'DC' ? 't' : 'f',
        charging_process_id: processId,
      });
    }
    driveId = isParked(sample) ? undefined : driveId;
    processId = isCharging(sample) ? processId : undefined;
  }

  return {
    'private.tokens': [{ id: carId, refresh: SAMPLE_TOKEN }],
    'public.cars': [{ id: carId, vin, name: 'Old car' }],
    'public.charges': charges,
    'public.charging_processes': processes,
    'public.positions': positions,
  };
}

/** Writes `tables` in the plain format of `pg_dump`, in their given order. */
export function writeTeslaMate(tables: Record<string, Row[]>): string {
  const blocks = Object.entries(tables).map(([name, rows]) => {
    const columns = Object.keys(rows[0] ?? { id: 0 }).join(', ');
    const lines = rows.map(
      row => `${Object.values(row).map(formatValue).join('\t')}\n`,
    );
    return `COPY ${name} (${columns}) FROM stdin;\n${lines.join('')}\\.\n`;
  });
  return ['--\n-- PostgreSQL database dump\n--\n', ...blocks].join('\n');
}
