import { HOUR, MINUTE, SECOND } from '../../../utils/clock';
import { locateColumns } from '../columns';
import { detectDecimalMark, readCell, type DecimalMark } from '../text/cells';
import { createTimestampParser, detectDateOrder } from '../text/timestamps';
import type { DateOrder, ImportFormat, OffsetHint } from '../types';
import { findVinInFileName, parseVin } from '../vehicles';
import type { CsvLayout, RowParser } from './parser';
import { getZoneAbbreviation } from './tables';

/** The offset hint is optional, so the search for it is bounded. */
const MAX_HINT_ROW_COUNT = 5000;
const OFFSET_STEP_MS = 15 * MINUTE;
const MAX_OFFSET_MS = 14 * HOUR;
const MAX_FIX_AGE_MS = 2 * MINUTE;
/** The row order is known once the steps in one direction outnumber the others by this many. */
const MIN_STEP_MAJORITY = 10;

/** What must be known of a CSV document before its first row can be parsed. */
export interface CsvDialect {
  format: ImportFormat;
  zoneAbbreviation?: string;
  hasLocalTimes?: boolean;
  offsetHint?: OffsetHint;
  dateOrder?: DateOrder;
  /** The first date, if no date in the document reveals `dateOrder`. */
  ambiguousDate?: string;
  decimalMark?: DecimalMark;
  isNewestFirst?: boolean;
  /** False if no row has a number, as when the car slept throughout. */
  hasReadings?: boolean;
  /** The first VIN in the rows, or else the one in the file name. */
  vin?: string;
}

/** Compares a row's local time with its GPS fix time, which is in Unix seconds. */
function deriveOffsetHint(localMs: number, fixSeconds: number) {
  const t = fixSeconds * SECOND;
  const offsetMs = Math.round((localMs - t) / OFFSET_STEP_MS) * OFFSET_STEP_MS;
  const isPlausible =
    Math.abs(offsetMs) <= MAX_OFFSET_MS &&
    Math.abs(localMs - t - offsetMs) <= MAX_FIX_AGE_MS;
  return isPlausible ? { t, offsetMs } : undefined;
}

/** A row parser that fills in its `dialect`, and is done as soon as that is complete. */
export function createDialectDetector(
  fileName: string,
  { table, header }: CsvLayout,
): RowParser & { dialect: CsvDialect } {
  const dialect: CsvDialect = {
    format: table.format,
    zoneAbbreviation: getZoneAbbreviation(header, table),
    vin: findVinInFileName(fileName),
  };
  const numberColumns = locateColumns(header, table.numbers);
  const timeIndex = header.findIndex(table.timeColumn);
  const vinIndex = header.findIndex('vin');
  const speedIndex = header.findIndex('speed');
  const fixTimeIndex = header.findIndex('gps_as_of');
  const parseTimestamp = createTimestampParser();
  const parseDayFirst = createTimestampParser('dmy');
  let hasUnambiguousDate = false;
  let firstVin: string | undefined;
  let rowCount = 0;
  let previousMs: number | undefined;
  /** Steps forward in time minus steps backward. */
  let stepBalance = 0;

  function inspectRowOrder(ms: number) {
    stepBalance += Math.sign(ms - (previousMs ?? ms));
    previousMs = ms;
    dialect.isNewestFirst = stepBalance < 0;
  }

  function inspectTimestamp(cells: string[]) {
    const text = readCell(cells, timeIndex) ?? '';
    const order = detectDateOrder(text);
    const timestamp =
      order === 'ambiguous' ? parseDayFirst(text) : parseTimestamp(text);
    if (!timestamp) {
      return;
    }
    inspectRowOrder(timestamp.ms);
    dialect.hasLocalTimes ||=
      timestamp.isLocal && dialect.zoneAbbreviation !== 'UTC';
    if (order !== 'ambiguous') {
      hasUnambiguousDate = true;
      dialect.dateOrder ??= order;
      dialect.ambiguousDate = undefined;
    } else if (!hasUnambiguousDate) {
      dialect.ambiguousDate ??= text;
    }
    // The fix time of a parked car is stale.
    if (parseFloat(readCell(cells, speedIndex) ?? '') > 0) {
      const fixSeconds = Number(readCell(cells, fixTimeIndex));
      dialect.offsetHint ??= deriveOffsetHint(timestamp.ms, fixSeconds);
    }
  }

  function inspectNumbers(cells: string[]) {
    for (const { index } of numberColumns) {
      const text = readCell(cells, index);
      if (text !== undefined) {
        dialect.hasReadings = true;
        dialect.decimalMark ??= detectDecimalMark(text);
      }
    }
  }

  return {
    dialect,
    parseRow(cells) {
      rowCount += 1;
      inspectTimestamp(cells);
      inspectNumbers(cells);
      firstVin ??= parseVin(readCell(cells, vinIndex));
      dialect.vin = firstVin ?? dialect.vin;
    },
    isDone: () =>
      hasUnambiguousDate &&
      !!dialect.decimalMark &&
      Math.abs(stepBalance) >= MIN_STEP_MAJORITY &&
      (vinIndex < 0 || !!firstVin) &&
      (fixTimeIndex < 0 ||
        !!dialect.offsetHint ||
        rowCount > MAX_HINT_ROW_COUNT),
    end: () => undefined,
  };
}
