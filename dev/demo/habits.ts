import { DAY, HOUR } from '../../src/utils/clock';
import { momentsOf, wallClock } from '../../src/utils/zone';
import type { PlaceName } from '../car/places';

export interface Stop {
  to: PlaceName;
  /** When the car sets off, in hours after the first day's midnight. */
  hour: number;
  fastChargeTo?: number;
  note?: string;
}

/** An outing that comes round, from home and back. Sunday is weekday 0. */
export interface Habit {
  stops: Stop[];
  weekdays: number[];
  everyWeeks?: number;
}

const visit = (to: PlaceName, out: number, back: number): Stop[] => [
  { to, hour: out },
  { to: 'home', hour: back },
];

export const OUTINGS = {
  commute: visit('office', 7.6, 17),
  market: visit('market', 10, 11.3),
  gym: visit('gym', 18, 19.7),
  client: visit('client', 8.8, 14.5),
  lake: visit('lake', 11, 16),
  roadTrip: [
    { to: 'fastCharger', hour: 8.3, fastChargeTo: 90 },
    { to: 'cabin', hour: 11, note: 'Weekend at the cabin' },
    { to: 'fastCharger', hour: 24 + 13, fastChargeTo: 80 },
    { to: 'home', hour: 24 + 15 },
  ],
} satisfies Record<string, Stop[]>;

export interface Span {
  days: number;
  end: number;
  zone: string;
}

export const MORNING = 7 * HOUR;

const LONGEST_DRIVE = 3 * HOUR;

/** Each day that begins at home, with the stops of the first habit that fits it. */
export function planDays(habits: Habit[], { days, end, zone }: Span) {
  const today = wallClock(end, zone).startOf('day').valueOf();
  const plan: { midnight: number; stops: Stop[] }[] = [];
  let homeAt = -Infinity;
  for (let ago = days - 1; ago >= 0; ago--) {
    const day = today - ago * DAY;
    const midnight = momentsOf(day, zone).first;
    const returnAt = (stops: Stop[]) =>
      midnight + (stops.at(-1)?.hour ?? 0) * HOUR + LONGEST_DRIVE;
    const fits = ({ stops, weekdays, everyWeeks = 1 }: Habit) =>
      weekdays.includes(new Date(day).getUTCDay()) &&
      // Counted so that every habit came round in the week before the last.
      (Math.floor(ago / 7) - 1) % everyWeeks === 0 &&
      returnAt(stops) <= end;
    if (homeAt <= midnight && midnight + MORNING <= end) {
      const stops = habits.find(fits)?.stops ?? [];
      plan.push({ midnight, stops });
      homeAt = returnAt(stops);
    }
  }
  return plan;
}
