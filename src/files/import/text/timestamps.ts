import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import utc from 'dayjs/plugin/utc';
import { DAY, HOUR, MINUTE, SECOND } from '../../../utils/clock';
import type { DateOrder } from '../types';

dayjs.extend(customParseFormat);
dayjs.extend(utc);

export interface Timestamp {
  /** Epoch milliseconds. A local time is encoded as if it were UTC. */
  ms: number;
  /** The text states no UTC offset. */
  isLocal: boolean;
  hasSeconds: boolean;
}

const MIN_TIME = Date.UTC(2008, 0);
const MAX_TIME = Date.UTC(2100, 0);
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

/** Captures date, hours, minutes, seconds, `a` or `p`, and UTC offset. */
const DATE_TIME =
  /^(.{6,20}?)(?:T|,?\s{1,3})(\d\d?):([0-5]\d)(?::([0-5]\d(?:[.,]\d+)?))?(?:\s?([ap])\.?m\.?)?\s?(Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i;
const YEAR_LAST_DATE = /^(\d\d?)([./-]) ?(\d\d?)\2 ?\d\d/;

const UNAMBIGUOUS_FORMATS = [
  'YYYY M D',
  'D MMM YYYY',
  'D MMM YY',
  'D MMMM YYYY',
  'MMM D YYYY',
  'MMMM D YYYY',
];
const ORDERED_FORMATS = {
  dmy: ['D M YYYY', 'D M YY'],
  mdy: ['M D YYYY', 'M D YY'],
  ambiguous: [],
};

/** Returns undefined if `text` starts with its year or names its month. */
export function detectDateOrder(
  text: string,
): DateOrder | 'ambiguous' | undefined {
  const [, first, separator, second] = YEAR_LAST_DATE.exec(text) ?? [];
  if (!separator) {
    return undefined;
  }
  // No locale writes the month first with dots.
  if (separator === '.' || Number(first) > 12) {
    return 'dmy';
  }
  return Number(second) > 12 ? 'mdy' : 'ambiguous';
}

/** Returns UTC midnight of the date, or NaN. */
function parseDate(text: string, dateOrder?: DateOrder): number {
  const detectedOrder = detectDateOrder(text);
  const formats = detectedOrder
    ? ORDERED_FORMATS[dateOrder ?? detectedOrder]
    : UNAMBIGUOUS_FORMATS;
  // Strict parsing needs one spelling, such as `5 Jan 2024`.
  const normalized = (text.toLowerCase().match(/[a-z]+|[1-9]\d*/g) ?? [])
    .join(' ')
    .replace(/[a-z]/, letter => letter.toUpperCase());
  const dates = formats.map(format => dayjs.utc(normalized, format, true));
  return dates.find(date => date.isValid())?.valueOf() ?? NaN;
}

function parseHours(text: string, meridiem?: string): number {
  const hours = Number(text);
  if (!meridiem) {
    return hours < 24 ? hours : NaN;
  }
  const isAfternoon = meridiem.toLowerCase() === 'p';
  return hours <= 12 ? (hours % 12) + (isAfternoon ? 12 : 0) : NaN;
}

function parseUtcOffset(text: string): number {
  const [, sign, hours = 0, minutes = 0] =
    /([+-])(\d\d):?(\d\d)?/.exec(text) ?? [];
  const offsetMs = Number(hours) * HOUR + Number(minutes) * MINUTE;
  return sign === '-' ? -offsetMs : offsetMs;
}

/** Parses a spreadsheet's serial day number, or Unix seconds or milliseconds. */
function parseNumericTimestamp(text: string): Timestamp {
  const value = Number(text.replace(',', '.'));
  if (value < MIN_TIME / SECOND) {
    const seconds = Math.round((value * DAY) / SECOND);
    const ms = SPREADSHEET_EPOCH + seconds * SECOND;
    return { ms, isLocal: true, hasSeconds: true };
  }
  const ms = Math.round(value < MIN_TIME ? value * SECOND : value);
  return { ms, isLocal: false, hasSeconds: true };
}

/** Returns a parser that gives undefined for an invalid timestamp. */
export function createTimestampParser(dateOrder?: DateOrder) {
  const midnightByDate = new Map<string, number>();

  function getMidnight(date: string): number {
    const midnight = midnightByDate.get(date) ?? parseDate(date, dateOrder);
    if (!Number.isNaN(midnight)) {
      midnightByDate.set(date, midnight);
    }
    return midnight;
  }

  function parseDateTime(match: RegExpExecArray): Timestamp {
    const [, date = '', hours = '', minutes, seconds, meridiem, offset] = match;
    const ms =
      getMidnight(date) +
      parseHours(hours, meridiem) * HOUR +
      Number(minutes) * MINUTE +
      Math.round(Number(seconds?.replace(',', '.') ?? 0) * SECOND) -
      (offset ? parseUtcOffset(offset) : 0);
    return { ms, isLocal: !offset, hasSeconds: !!seconds };
  }

  return (text: string): Timestamp | undefined => {
    const match = DATE_TIME.exec(text);
    const parsed = match ? parseDateTime(match) : parseNumericTimestamp(text);
    return parsed.ms >= MIN_TIME && parsed.ms < MAX_TIME ? parsed : undefined;
  };
}
