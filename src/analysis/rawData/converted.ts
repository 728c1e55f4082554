import { SECOND } from '../../utils/clock';
import type { Format } from '../../utils/format';
import { toMetric, type Quantity, type Unit } from '../../utils/units';
import type { RawNode } from './tree';

type Convert = (value: number, format: Format) => string | undefined;

/** No car's clock is past the year 2200. */
const LATEST = Date.UTC(2200, 0);

const sentIn =
  (unit: Unit, quantity: Quantity): Convert =>
  (value, format) =>
    format.text(quantity, toMetric(value, unit));

const moment =
  (ms: number): Convert =>
  (value, format) =>
    value > 0 && value * ms < LATEST ? format.dateTime(value * ms) : undefined;

const span =
  (seconds: number): Convert =>
  (value, format) =>
    format.duration(value * seconds);

/** The car sends these units whatever its own display is set to. */
const KNOWN_FIELDS: [RegExp, Convert][] = [
  [/^odometer$|battery_range$|(^|_)miles(_|$)/, sentIn('mi', 'distance')],
  [/^(speed|charge_rate)$|_mph$/, sentIn('mph', 'speed')],
  [/_temp(_setting)?$/, sentIn('C', 'temperature')],
  [/^tpms_(pressure|rcp)_/, sentIn('bar', 'pressure')],
  [
    /battery_level$|^charge_limit_soc|_perc$|_percent_open$|_energy_at_arrival$/,
    sentIn('percent', 'percent'),
  ],
  [/^(charger_)?power$/, sentIn('kw', 'power')],
  [/^charge_energy_added$/, sentIn('kwh', 'energy')],
  [/^charger_voltage$/, sentIn('volt', 'voltage')],
  [
    /^charge_(amps|current_request)|^charger_\w+_current$/,
    sentIn('amp', 'current'),
  ],
  [/^(timestamp|scheduled_time_ms)$/, moment(1)],
  [
    /^gps_as_of$|^tpms_last_seen_|^scheduled_(charging_start|departure)_time$/,
    moment(SECOND),
  ],
  [
    /_time_(minutes|app)$|^off_peak_hours_end_time$/,
    (value, format) => format.timeOfDay(value % (24 * 60)),
  ],
  [/(^|_)minutes_/, span(60)],
  [/^time_to_full_charge$/, span(3600)],
  [/_sec$/, span(1)],
];

/** The value of a known field in the owner's units. */
export function convertedValue(
  { key, text }: RawNode,
  format: Format,
): string | undefined {
  const value = parseFloat(text);
  const convert = KNOWN_FIELDS.find(([pattern]) => pattern.test(key))?.[1];
  return Number.isFinite(value) ? convert?.(value, format) : undefined;
}
