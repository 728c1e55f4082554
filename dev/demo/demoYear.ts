import type { Services } from '../../src/services';
import { partOf, unattended } from '../../src/utils/job';
import { CARS } from '../car/profiles';
import { LOGINS } from '../service/accounts';
import { annotateHistory } from './annotations';
import { OUTINGS, type Habit } from './habits';
import { loadHistory } from './history';
import type { Life, Luck } from './life';
import { saveDemoPlaces } from './places';

const COMMUTER: Habit[] = [
  { stops: OUTINGS.roadTrip, weekdays: [6], everyWeeks: 11 },
  { stops: OUTINGS.client, weekdays: [3], everyWeeks: 3 },
  { stops: OUTINGS.commute, weekdays: [1, 2, 4] },
  { stops: OUTINGS.market, weekdays: [6], everyWeeks: 2 },
];

const SECOND_CAR: Habit[] = [
  { stops: OUTINGS.roadTrip, weekdays: [4], everyWeeks: 19 },
  { stops: OUTINGS.client, weekdays: [2] },
  { stops: OUTINGS.gym, weekdays: [5], everyWeeks: 2 },
];

const WEEKEND_CAR: Habit[] = [
  { stops: OUTINGS.roadTrip, weekdays: [5], everyWeeks: 14 },
  { stops: OUTINGS.lake, weekdays: [0], everyWeeks: 2 },
  { stops: OUTINGS.market, weekdays: [0] },
];

const MISHAPS: Record<number, Luck> = { 4: 'gap', 7: 'killed' };

/** Only the latest drives are streamed, which keeps the year quick to load. */
function luck(drivesAgo: number): Luck {
  if (drivesAgo % 17 === 12) {
    return 'missed';
  }
  return MISHAPS[drivesAgo] ?? (drivesAgo < 2 ? 'stream' : 'poll');
}

const LIVES: Life[] = [
  { profile: CARS.s, habits: COMMUTER, luck },
  { profile: CARS.three, habits: SECOND_CAR, luck },
  { profile: CARS.x, habits: WEEKEND_CAR, luck },
  { profile: CARS.y, habits: COMMUTER, luck },
];

/**
 * Gives each stand-in car that the app knows the year before its first
 * recording. If the app knows none, the cars of the login "Several cars" get one.
 */
export async function loadDemoYear(
  { database, clock, device, settings }: Services,
  job = unattended,
) {
  const livesOf = (cars: { vin: string }[]) =>
    LIVES.filter(({ profile }) => cars.some(car => car.vin === profile.vin));
  const known = livesOf(await database.vehicles.all());
  const lives = known.length > 0 ? known : livesOf(LOGINS.several.cars);

  for (const [index, life] of lives.entries()) {
    const { vin, newCapacityKwh } = life.profile;
    const recorded = await database.recordings.list({ vin });
    const end = Math.floor(recorded.at(-1)?.startedAt ?? clock.now());
    const span = { days: 365, end, zone: device.region.timeZone() };
    const carJob = partOf(
      job,
      index / lives.length,
      (index + 1) / lives.length,
    );
    if (await loadHistory(database, life, span, carJob)) {
      await saveDemoPlaces(database, end);
      await annotateHistory(database, vin, span);
    }
    const { cars, changeCar } = settings.getState();
    if (cars[vin] && !cars[vin].asNewCapacityKwh) {
      await changeCar(vin, { asNewCapacityKwh: newCapacityKwh });
    }
  }
}
