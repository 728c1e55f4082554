import type { Header, NumberColumns } from '../columns';
import type { ImportFormat } from '../types';

/** Rows with the same time are joined in this order. */
export const CSV_STREAMS = { climate: 0, charging: 1, driving: 2, complete: 3 };

export interface CsvTableSchema {
  format: ImportFormat;
  /** Absent for a table that holds nothing that a recording stores. */
  stream?: number;
  timeColumn: string;
  /** A header matches if it has `timeColumn` and a column of each of these groups. */
  signature: string[][];
  /** Without one of these, drives or charges would be missed silently. */
  requiredColumns?: string[];
  numbers: NumberColumns;
}

const TESLAFI_NUMBERS: NumberColumns = {
  defaultUnits: { distance: 'mi', speed: 'mph', temperature: 'C', length: 'm' },
  names: {
    lat: 'latitude',
    lon: 'longitude',
    headingDeg: 'heading',
    elevationM: 'elevation',
    speedKmh: 'speed',
    powerKw: 'power',
    odometerKm: 'odometer',
    soc: 'battery_level',
    usableSoc: 'usable_battery_level',
    ratedRangeKm: 'battery_range',
    insideTempC: 'inside_temp',
    outsideTempC: 'outside_temp',
    energyAddedKwh: 'charge_energy_added',
    rangeAddedKm: 'charge_miles_added_rated',
    chargerPowerKw: 'charger_power',
    chargerVolts: 'charger_voltage',
    chargerAmps: 'charger_actual_current',
    chargerPhases: 'charger_phases',
  },
};

/** Tessie's other titles equal TeslaFi's once normalized, and state their units. */
const TESSIE_NUMBERS: NumberColumns = {
  names: {
    ...TESLAFI_NUMBERS.names,
    energyAddedKwh: 'Energy Added',
    rangeAddedKm: 'Rated Range Added',
    chargerAmps: 'Current',
  },
};

const TESSIE_RAW = {
  format: 'tessieRaw',
  timeColumn: 'Timestamp',
  numbers: {
    names: {
      ...TESSIE_NUMBERS.names,
      soc: 'Usable Battery Level',
      chargerAmps: 'Charger Current',
    },
  },
} as const;

const DRIVING_COLUMNS = ['shift_state', 'speed', 'odometer'];
const CHARGING_COLUMNS = ['charging_state', 'battery_level', 'battery_range'];

const CSV_TABLES: CsvTableSchema[] = [
  {
    format: 'teslaFi',
    stream: CSV_STREAMS.complete,
    timeColumn: 'Date',
    signature: [DRIVING_COLUMNS, CHARGING_COLUMNS],
    requiredColumns: ['shift_state', 'charging_state'],
    numbers: TESLAFI_NUMBERS,
  },
  {
    format: 'tessie',
    stream: CSV_STREAMS.complete,
    timeColumn: 'Timestamp',
    signature: [DRIVING_COLUMNS, CHARGING_COLUMNS],
    requiredColumns: ['Shift State', 'Charging State'],
    numbers: TESSIE_NUMBERS,
  },
  { ...TESSIE_RAW, stream: CSV_STREAMS.driving, signature: [['Shift State']] },
  {
    ...TESSIE_RAW,
    stream: CSV_STREAMS.charging,
    signature: [['Charging State']],
  },
  { ...TESSIE_RAW, stream: CSV_STREAMS.climate, signature: [['Outside Temp']] },
];

/** The raw export's battery, lock and tyre pressure files. */
const UNUSED_TESSIE_TABLE: CsvTableSchema = { ...TESSIE_RAW, signature: [] };

/** Returns the zone abbreviation in a title such as `Timestamp (PST)` or `Timestamp (GMT-7)`. */
export function getZoneAbbreviation(header: Header, table: CsvTableSchema) {
  const title = header.getTitle(header.findIndex(table.timeColumn));
  return /[([](.+)[)\]]/.exec(title)?.[1]?.trim().toUpperCase();
}

export function detectTable(header: Header): CsvTableSchema | undefined {
  const table = CSV_TABLES.find(
    ({ timeColumn, signature }) =>
      header.hasColumn(timeColumn) &&
      signature.every(group => group.some(header.hasColumn)),
  );
  const isUtc = getZoneAbbreviation(header, UNUSED_TESSIE_TABLE) === 'UTC';
  return table ?? (isUtc ? UNUSED_TESSIE_TABLE : undefined);
}
