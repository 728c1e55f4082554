import fc from 'fast-check';
import { calculateLogbookTotals } from '../../src/analysis/logbook/totals';
import { saveEntryMark } from '../../src/store/logbook';
import { CATEGORIES } from '../../src/types/logbook';
import { DAY, HOUR } from '../../src/utils/clock';
import { round, sum } from '../../src/utils/numbers';
import { fromMetric, KM_PER_MILE } from '../../src/utils/units';
import { dayOf } from '../../src/utils/zone';
import { VIN } from '../support/builders';
import { emptyDatabase } from '../support/database';
import {
  createDrive,
  createMark,
  loadEntries,
  saveOdometerReading,
  saveRecordings,
} from '../support/logbook';

/** Ten days before the clocks change in Europe. */
const START_T = Date.parse('2026-10-15T00:00Z');
const START_KM = 50_000.123;
const OPTIONS = { seed: 8, numRuns: 40 };

const getDay = dayIndex => dayOf(START_T + dayIndex * DAY, 'UTC');
const roundToStreamStep = km => round(km / KM_PER_MILE, 1) * KM_PER_MILE;

const dayIndexArbitrary = fc.integer({ min: -2, max: 30 });

const historyArbitrary = fc.record({
  events: fc.array(
    fc.record({
      type: fc.constantFrom('polled', 'streamed', 'missed', 'reading'),
      delayHours: fc.oneof(
        fc.integer({ min: 1, max: 4 }),
        fc.integer({ min: 1, max: 120 }),
      ),
      distanceM: fc.oneof(fc.nat(600), fc.nat(200_000)),
      zone: fc.constantFrom(
        'Europe/Berlin',
        'Europe/Lisbon',
        'Pacific/Auckland',
      ),
    }),
    { minLength: 5, maxLength: 20 },
  ),
  marks: fc.array(
    fc.record({
      entryIndex: fc.nat(),
      category: fc.constantFrom(...CATEGORIES),
      dayIndex: dayIndexArbitrary,
    }),
    { maxLength: 6 },
  ),
  distanceUnit: fc.constantFrom('km', 'mi'),
});

let database;
beforeAll(async () => {
  database = await emptyDatabase();
});

/** Stores the events between two polled drives, and returns the true final odometer. */
async function storeHistory({ events, marks }) {
  await database.erase.everything();
  const boundary = {
    type: 'polled',
    delayHours: 1,
    distanceM: 5000,
    zone: 'UTC',
  };
  let t = START_T;
  let endKm = START_KM;
  for (const { type, delayHours, distanceM, zone } of [
    boundary,
    ...events,
    boundary,
  ]) {
    t += delayHours * HOUR;
    const time = new Date(t).toISOString();
    const startKm = endKm;
    endKm += distanceM / 1000;
    if (type === 'reading') {
      await saveOdometerReading(database, time, endKm);
    } else if (type !== 'missed') {
      const observeKm = type === 'streamed' ? roundToStreamStep : Number;
      await saveRecordings(
        database,
        createDrive(time, observeKm(startKm), observeKm(endKm), { zone }),
      );
    }
  }
  const entries = await loadEntries(database);
  for (const { entryIndex, category, dayIndex } of marks) {
    await saveEntryMark(
      database,
      VIN,
      entries[entryIndex % entries.length],
      createMark(category, { day: getDay(dayIndex) }),
    );
  }
  return endKm;
}

const sumCategoriesKm = entries =>
  sum(calculateLogbookTotals(entries).groups.map(group => group.distanceKm));

test("the categories add up to the odometer's change for any period", () =>
  fc.assert(
    fc.asyncProperty(
      historyArbitrary,
      dayIndexArbitrary,
      fc.nat(20),
      async (history, firstIndex, dayCount) => {
        await storeHistory(history);
        const entries = await loadEntries(database, {
          from: getDay(firstIndex),
          to: getDay(firstIndex + dayCount),
          distanceUnit: history.distanceUnit,
        });
        const { odometerStartKm = 0, odometerEndKm = 0 } =
          calculateLogbookTotals(entries);
        expect(sumCategoriesKm(entries)).toBeCloseTo(
          odometerEndKm - odometerStartKm,
          6,
        );
      },
    ),
    OPTIONS,
  ));

test('the categories of consecutive periods add up to the distance really driven', () =>
  fc.assert(
    fc.asyncProperty(
      historyArbitrary,
      dayIndexArbitrary,
      fc.nat(10),
      async (history, firstIndex, dayCount) => {
        const { distanceUnit } = history;
        const endKm = await storeHistory(history);
        const periods = [
          { to: getDay(firstIndex - 1) },
          { from: getDay(firstIndex), to: getDay(firstIndex + dayCount) },
          { from: getDay(firstIndex + dayCount + 1) },
        ];
        const logbooks = await Promise.all(
          periods.map(days => loadEntries(database, { ...days, distanceUnit })),
        );
        const toDisplayed = km => round(fromMetric(km, distanceUnit), 1);
        expect(
          fromMetric(sum(logbooks.map(sumCategoriesKm)), distanceUnit),
        ).toBeCloseTo(toDisplayed(endKm) - toDisplayed(START_KM), 6);
      },
    ),
    OPTIONS,
  ));

test('a period has the same entries as that part of the whole history', () =>
  fc.assert(
    fc.asyncProperty(
      historyArbitrary,
      dayIndexArbitrary,
      fc.nat(10),
      async (history, firstIndex, dayCount) => {
        await storeHistory(history);
        const [from, to] = [getDay(firstIndex), getDay(firstIndex + dayCount)];
        const expected = (await loadEntries(database)).filter(
          ({ day }) => from <= day && day <= to,
        );
        expect(await loadEntries(database, { from, to })).toEqual(expected);
      },
    ),
    OPTIONS,
  ));
