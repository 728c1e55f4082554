import Papa from 'papaparse';
import type { Sample } from '../../src/types/sample';
import { SECOND } from '../../src/utils/clock';
import { round } from '../../src/utils/numbers';
import { fromMetric, type Unit } from '../../src/utils/units';
import { wallClock } from '../../src/utils/zone';

type Columns = Record<string, (sample: Sample) => unknown>;

const selectField = (field: keyof Sample, unit?: Unit) => (sample: Sample) => {
  const value = sample[field];
  return unit && typeof value === 'number'
    ? round(fromMetric(value, unit), 6)
    : value;
};

const selectTime = (zone: string) => (sample: Sample) =>
  wallClock(sample.t, zone).format('YYYY-MM-DD HH:mm:ss');

function writeCsv(samples: Sample[], columns: Columns, quotes = false) {
  const selectors = Object.values(columns);
  const rows = samples.map(sample =>
    selectors.map(select => select(sample) ?? ''),
  );
  return `${Papa.unparse([Object.keys(columns), ...rows], { quotes, newline: '\n' })}\n`;
}

/** Writes the columns of TeslaFi's export that the importer reads. */
export const writeTeslaFi = (samples: Sample[], vin: string, zone: string) =>
  writeCsv(samples, {
    Date: selectTime(zone),
    vehicle_id: () => vin.slice(-6),
    display_name: () => 'Old car',
    vin: () => vin,
    state: () => 'online',
    charger_phases: selectField('chargerPhases'),
    battery_range: selectField('ratedRangeKm', 'mi'),
    charger_power: selectField('chargerPowerKw'),
    charger_actual_current: selectField('chargerAmps'),
    usable_battery_level: selectField('usableSoc'),
    battery_level: selectField('soc'),
    charge_energy_added: selectField('energyAddedKwh'),
    charging_state: selectField('chargingState'),
    fast_charger_present: ({ current }) =>
      current === 'DC' ? 'True' : 'False',
    charger_voltage: selectField('chargerVolts'),
    charge_miles_added_rated: selectField('rangeAddedKm', 'mi'),
    inside_temp: selectField('insideTempC'),
    longitude: selectField('lon'),
    heading: selectField('headingDeg'),
    gps_as_of: ({ t }) => Math.floor(t / SECOND),
    latitude: selectField('lat'),
    speed: selectField('speedKmh', 'mph'),
    shift_state: ({ gear }) => gear ?? 'None',
    outside_temp: selectField('outsideTempC'),
    odometer: selectField('odometerKm', 'mi'),
    power: selectField('powerKw'),
    elevation: selectField('elevationM'),
  });

const TESSIE_DRIVING: Columns = {
  Latitude: selectField('lat'),
  Longitude: selectField('lon'),
  'Shift State': selectField('gear'),
  'Odometer (mi)': selectField('odometerKm', 'mi'),
  'Speed (mph)': selectField('speedKmh', 'mph'),
};

const TESSIE_CHARGING: Columns = {
  'Charging State': selectField('chargingState'),
  'Usable Battery Level (%)': selectField('usableSoc'),
  'Battery Range (mi)': selectField('ratedRangeKm', 'mi'),
  'Charger Phases': selectField('chargerPhases'),
  'Charger Power (kW)': selectField('chargerPowerKw'),
  'Charger Voltage (V)': selectField('chargerVolts'),
};

export const writeTessie = (
  samples: Sample[],
  zone: string,
  abbreviation: string,
) =>
  writeCsv(
    samples,
    {
      [`Timestamp (${abbreviation})`]: selectTime(zone),
      State: () => 'online',
      'Battery Level (%)': selectField('soc'),
      ...TESSIE_CHARGING,
      ...TESSIE_DRIVING,
      'Elevation (m)': selectField('elevationM'),
      'Power (kW)': selectField('powerKw'),
      'Current (A)': selectField('chargerAmps'),
      'Energy Added (kWh)': selectField('energyAddedKwh'),
      'Rated Range Added (mi)': selectField('rangeAddedKm', 'mi'),
      'Inside Temp (°F)': selectField('insideTempC', 'F'),
      'Outside Temp (°F)': selectField('outsideTempC', 'F'),
    },
    true,
  );

/** Returns the text of each file of Tessie's raw export, by file name. */
export function writeTessieRaw(samples: Sample[]): Record<string, string> {
  const writeTable = (columns: Columns) =>
    writeCsv(samples, { 'Timestamp (UTC)': selectTime('UTC'), ...columns });
  return {
    'driving_states.csv': writeTable(TESSIE_DRIVING),
    'charging_states.csv': writeTable({
      ...TESSIE_CHARGING,
      'Charger Current (A)': selectField('chargerAmps'),
    }),
    'climate_states.csv': writeTable({
      'Inside Temp (°C)': selectField('insideTempC'),
      'Outside Temp (°C)': selectField('outsideTempC'),
    }),
    'vehicle_states.csv': writeTable({
      Locked: () => 1,
      'Sentry Mode': () => 0,
    }),
  };
}
