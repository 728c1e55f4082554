import { findPlace, getPlacePair } from '../../src/analysis/places/findPlace';
import type { Database } from '../../src/database';
import type { Category } from '../../src/types/logbook';
import type { Place, Rate } from '../../src/types/places';
import { calendarDay, DAY_FORMAT, dayOf } from '../../src/utils/zone';
import { PLACES, type PlaceName } from '../car/places';
import { madeUpId } from './history';

interface DemoPlace extends Partial<
  Pick<Place, 'address' | 'radiusM' | 'lossPercent'>
> {
  key: PlaceName;
  tariffs?: { monthsAgo: number; rates: Rate[] }[];
}

const createDayNightRates = (dayPrice: number, nightPrice: number): Rate[] => [
  { fromMinute: 6 * 60, pricePerKwh: dayPrice },
  { fromMinute: 23 * 60, pricePerKwh: nightPrice },
];

/** The lake and the cabin stay unnamed, and older fast charges stay unpriced. */
const DEMO_PLACES: DemoPlace[] = [
  {
    key: 'home',
    address: '14 Linden Way',
    lossPercent: 9,
    tariffs: [
      { monthsAgo: 60, rates: createDayNightRates(0.36, 0.24) },
      { monthsAgo: 5, rates: createDayNightRates(0.33, 0.21) },
    ],
  },
  { key: 'office', address: '2 Foundry Square', radiusM: 200 },
  { key: 'client', address: '80 Harbour Road', radiusM: 150 },
  { key: 'market' },
  { key: 'gym' },
  {
    key: 'fastCharger',
    tariffs: [{ monthsAgo: 1, rates: [{ fromMinute: 0, pricePerKwh: 0.49 }] }],
  },
];

const ROUTE_MARKS: [PlaceName, PlaceName, Category][] = [
  ['home', 'office', 'commute'],
  ['home', 'market', 'private'],
  ['home', 'gym', 'private'],
];

/** Stores the demo's places, tariffs and route marks. A position that has a place keeps it. */
export async function saveDemoPlaces(database: Database, now: number) {
  const existingPlaces = await database.places.list();
  const month = calendarDay(dayOf(now, 'UTC')).startOf('month');
  for (const { key, tariffs = [], ...details } of DEMO_PLACES) {
    const { name, position } = PLACES[key];
    if (!findPlace(existingPlaces, position)) {
      await database.places.save({
        id: madeUpId('place', key),
        name,
        address: null,
        radiusM: 100,
        lossPercent: 0,
        ...position,
        ...details,
        tariffs: tariffs.map(({ monthsAgo, rates }) => ({
          fromDay: month.subtract(monthsAgo, 'month').format(DAY_FORMAT),
          rates,
        })),
      });
    }
  }

  if ((await database.routeMarks.list()).length > 0) {
    return;
  }
  const places = await database.places.list();
  for (const [from, to, category] of ROUTE_MARKS) {
    const pair = getPlacePair(
      findPlace(places, PLACES[from].position),
      findPlace(places, PLACES[to].position),
    );
    if (pair) {
      await database.routeMarks.save({
        ...pair,
        category,
        purpose: null,
        markedAt: month.subtract(1, 'year').valueOf(),
      });
    }
  }
}
