import type { Sample } from '../../types/sample';
import { toPosition } from '../../utils/geo';
import { toMetric, type Unit } from '../../utils/units';
import { createRefusal } from './refusal';
import { InvalidRowError } from './rowLog';
import {
  normalizeKey,
  parseNumber,
  readCell,
  type DecimalMark,
} from './text/cells';

/** The units that a header can name, by their normalized spelling. */
const UNITS = {
  distance: { mi: 'mi', miles: 'mi', km: 'km' },
  speed: { mph: 'mph', kmh: 'kmh', kph: 'kmh', kmph: 'kmh' },
  temperature: { c: 'C', f: 'F' },
  length: { m: 'm', ft: 'ft' },
} satisfies Record<string, Record<string, Unit>>;

type Dimension = keyof typeof UNITS;

/** A metric value outside `min` and `max` makes its row invalid. */
interface FieldRule {
  min: number;
  max: number;
  dimension?: Dimension;
}

const FIELD_RULES = {
  lat: { min: -90, max: 90 },
  lon: { min: -180, max: 180 },
  headingDeg: { min: 0, max: 360 },
  elevationM: { min: -2000, max: 9000, dimension: 'length' },
  speedKmh: { min: -100, max: 450, dimension: 'speed' },
  powerKw: { min: -2000, max: 2000 },
  odometerKm: { min: 0, max: 5e6, dimension: 'distance' },
  soc: { min: 0, max: 101 },
  usableSoc: { min: 0, max: 101 },
  ratedRangeKm: { min: 0, max: 2000, dimension: 'distance' },
  insideTempC: { min: -80, max: 120, dimension: 'temperature' },
  outsideTempC: { min: -80, max: 120, dimension: 'temperature' },
  energyAddedKwh: { min: 0, max: 1000 },
  rangeAddedKm: { min: 0, max: 10_000, dimension: 'distance' },
  chargerPowerKw: { min: -2000, max: 2000 },
  chargerVolts: { min: 0, max: 2000 },
  chargerAmps: { min: 0, max: 2000 },
  chargerPhases: { min: 0, max: 3 },
} satisfies Partial<Record<keyof Sample, FieldRule>>;

type NumberField = keyof typeof FIELD_RULES;

export interface NumberColumns {
  /** The column name of each sample field that the table can hold. */
  names: Partial<Record<NumberField, string>>;
  /** For columns whose header names no unit. */
  defaultUnits?: Record<Dimension, Unit>;
}

/** Splits each title, such as `Speed (mph)`, into a normalized name and unit. */
export function parseHeader(titles: string[]) {
  const parts = titles.map(title => title.split(/[([]/).map(normalizeKey));
  const keys = parts.map(([key]) => key);
  const findIndex = (name: string) => keys.indexOf(normalizeKey(name));
  const namedCount = keys.map(Boolean).lastIndexOf(true) + 1;

  return {
    /** Returns -1 if there is no such column. */
    findIndex,
    hasColumn: (name: string) => findIndex(name) >= 0,
    getTitle: (index: number) => titles[index]?.trim() ?? '',
    getUnit: (index: number) => parts[index]?.[1],
    /** Rejects a row that is truncated, or whose cells have shifted. */
    checkColumnCount(cells: string[]) {
      const extraText = cells.slice(titles.length).join('').trim();
      if (cells.length < namedCount || extraText !== '') {
        throw new InvalidRowError('columnCount');
      }
    },
  };
}

export type Header = ReturnType<typeof parseHeader>;

function resolveUnit(
  header: Header,
  index: number,
  dimension: Dimension,
  { defaultUnits }: NumberColumns,
): Unit {
  const spelling = header.getUnit(index);
  const unit = spelling
    ? new Map<string, Unit>(Object.entries(UNITS[dimension])).get(spelling)
    : defaultUnits?.[dimension];
  if (!unit) {
    throw createRefusal('unknownUnit', { column: header.getTitle(index) });
  }
  return unit;
}

/** Lists those of `columns` that `header` has. */
export function locateColumns(header: Header, columns: NumberColumns) {
  return (Object.entries(columns.names) as [NumberField, string][])
    .filter(([, name]) => header.hasColumn(name))
    .map(([field, name]) => {
      const { min, max, dimension }: FieldRule = FIELD_RULES[field];
      const index = header.findIndex(name);
      const unit = dimension && resolveUnit(header, index, dimension, columns);
      return { field, index, unit, min, max };
    });
}

/** Returns a function that parses a row's numbers into a metric sample at time `t`. */
export function createNumbersParser(
  header: Header,
  columns: NumberColumns,
  decimalMark: DecimalMark,
) {
  const located = locateColumns(header, columns);

  return (cells: string[], t: number): Sample => {
    const sample: Sample = { t };
    for (const { field, index, unit, min, max } of located) {
      const text = readCell(cells, index);
      if (text !== undefined) {
        const parsed = parseNumber(text, decimalMark);
        const value = unit ? toMetric(parsed, unit) : parsed;
        if (!(value >= min && value <= max)) {
          const column = header.getTitle(index);
          throw new InvalidRowError('invalidNumber', column, text);
        }
        sample[field] = value;
      }
    }
    if (!toPosition(sample.lat, sample.lon)) {
      sample.lat = sample.lon = undefined;
    }
    sample.odometerKm ||= undefined;
    return sample;
  };
}

/** Parses a `fast_charger_present` cell. */
export function parseChargeCurrent(text?: string): Sample['current'] {
  if (text === undefined) {
    return undefined;
  }
  if (/^(t|true|yes|1([.,]0)?)$/i.test(text)) {
    return 'DC';
  }
  return /^(f|false|no|0([.,]0)?)$/i.test(text) ? 'AC' : undefined;
}
