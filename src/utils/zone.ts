import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { DAY, MINUTE } from './clock';

// dayjs's own timezone plugin parses `toLocaleString`, which Hermes spells
// differently, so offsets come straight from Intl.
dayjs.extend(utc);

/** Clocks change on a quarter of an hour, and at most once in a day. */
const QUARTER = 15 * MINUTE;

const zones = new Map<string, (t: number) => number>();

/** Throws a RangeError for an unknown zone. Intl is slow on a phone, so each answer is kept. */
function offsetsOf(zone: string): (t: number) => number {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone: zone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  const known = new Map<number, number>();
  return t => {
    let offset = known.get(t);
    if (offset === undefined) {
      const [month = 1, day = 1, year = 0, hour = 0, minute = 0] =
        format.format(t).match(/\d+/g)?.map(Number) ?? [];
      offset = Date.UTC(year, month - 1, day, hour % 24, minute) - t;
      known.set(t, offset);
    }
    return offset;
  };
}

/** Milliseconds that the zone's clocks are ahead of UTC at that moment. */
export function offsetAt(t: number, zone: string): number {
  let offset = zones.get(zone);
  if (!offset) {
    offset = offsetsOf(zone);
    zones.set(zone, offset);
  }
  const midnight = Math.floor(t / DAY) * DAY;
  const atMidnight = offset(midnight);
  return atMidnight === offset(midnight + DAY)
    ? atMidnight
    : offset(Math.floor(t / QUARTER) * QUARTER);
}

/** What the zone's clocks show at that moment, held as if it were UTC. */
export const wallClock = (t: number, zone: string): Dayjs =>
  dayjs.utc(t + offsetAt(t, zone));

/**
 * The moments at which the zone's clocks show `wall` (held as if it were UTC).
 * They differ only in the hour that comes twice. A skipped time moves forward.
 */
export function momentsOf(
  wall: number,
  zone: string,
): { first: number; last: number } {
  const before = wall - offsetAt(wall - DAY, zone);
  const after = wall - offsetAt(wall + DAY, zone);
  const [first = before, last = first] = [before, after].filter(
    t => t + offsetAt(t, zone) === wall,
  );
  return { first, last };
}

export const DAY_FORMAT = 'YYYY-MM-DD';

/** The calendar day, as `YYYY-MM-DD`. */
export const dayOf = (t: number, zone: string): string =>
  new Date(t + offsetAt(t, zone)).toISOString().slice(0, DAY_FORMAT.length);

/** A `YYYY-MM-DD` day, for calendar arithmetic and formatting. */
export const calendarDay = (day: string): Dayjs => dayjs.utc(day);

/** Epoch milliseconds that enclose the `YYYY-MM-DD` days `from` to `to` in every time zone. */
export const getTimeBounds = ({ from, to }: { from: string; to: string }) => ({
  minT: Date.parse(from) - DAY,
  maxT: Date.parse(to) + 2 * DAY,
});

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** ISO 8601 with milliseconds and the zone's offset, such as `2026-10-25T02:30:00.250+02:00`. */
export function formatIsoTime(t: number, zone: string): string {
  const offset = offsetAt(t, zone);
  const offsetMinutes = Math.abs(offset) / MINUTE;
  const sign = offset < 0 ? '-' : '+';
  const hours = padTwoDigits(Math.floor(offsetMinutes / 60));
  const minutes = padTwoDigits(offsetMinutes % 60);
  return new Date(t + offset)
    .toISOString()
    .replace('Z', `${sign}${hours}:${minutes}`);
}
