import type { Gear, Sample } from '../../../types/sample';
import { createNumbersParser, parseChargeCurrent } from '../columns';
import { normalizeKey, readCell, type DecimalMark } from '../text/cells';
import type { CsvLayout } from './parser';

/** No on-board charger takes more, so a higher power is DC. */
const MAX_AC_POWER_KW = 23;

const GEARS = new Map<string, Gear>([
  ['p', 'P'],
  ['r', 'R'],
  ['n', 'N'],
  ['d', 'D'],
  ['park', 'P'],
  ['reverse', 'R'],
  ['neutral', 'N'],
  ['drive', 'D'],
]);

const CHARGING_STATES = new Map(
  [
    'Charging',
    'Complete',
    'Disconnected',
    'NoPower',
    'Starting',
    'Stopped',
  ].map(state => [normalizeKey(state), state]),
);

/** Without `text`, a positive charger power still proves a charge. */
function parseChargingState(text: string | undefined, sample: Sample) {
  if (text === undefined) {
    return (sample.chargerPowerKw ?? 0) > 0 ? 'Charging' : undefined;
  }
  return CHARGING_STATES.get(normalizeKey(text)) ?? text;
}

function inferChargeCurrent(sample: Sample): Sample['current'] {
  if ((sample.chargerPowerKw ?? 0) > MAX_AC_POWER_KW) {
    return 'DC';
  }
  return sample.chargerPhases ? 'AC' : undefined;
}

/** The row of a sleeping or unreachable car is missing data, not a parked sample. */
export const hasReading = (sample: Sample): boolean =>
  (sample.soc ??
    sample.odometerKm ??
    sample.gear ??
    sample.speedKmh ??
    sample.lat ??
    sample.chargingState ??
    sample.outsideTempC ??
    sample.insideTempC) !== undefined;

/** Any values in a row with such a `state` repeat an earlier reading. */
export const isUnreachable = (state = ''): boolean =>
  /^(asleep|offline)$/i.test(state);

/** Returns a function that parses a row into a sample at time `t`. */
export function createSampleParser(
  { table, header }: CsvLayout,
  decimalMark: DecimalMark = '.',
) {
  const parseNumbers = createNumbersParser(header, table.numbers, decimalMark);
  const gearIndex = header.findIndex('shift_state');
  const stateIndex = header.findIndex('charging_state');
  const fastChargerIndex = header.findIndex('fast_charger_present');

  return (cells: string[], t: number): Sample => {
    const sample = parseNumbers(cells, t);
    const state = parseChargingState(readCell(cells, stateIndex), sample);
    sample.gear = GEARS.get(normalizeKey(readCell(cells, gearIndex) ?? ''));
    sample.chargingState = state;
    if (state && state !== 'Disconnected') {
      sample.current =
        parseChargeCurrent(readCell(cells, fastChargerIndex)) ??
        inferChargeCurrent(sample);
    }
    return sample;
  };
}
