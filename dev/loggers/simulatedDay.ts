import type { Sample } from '../../src/types/sample';
import { MINUTE, SECOND } from '../../src/utils/clock';
import { passTime } from '../car/cabin';
import type { PlaceName } from '../car/places';
import { CARS } from '../car/profiles';
import { createRandom } from '../car/random';
import { newCar } from '../car/state';
import { polledSample } from '../demo/sampleOf';
import { recordCharge, recordDrive } from '../demo/samples';

/**
 * A logger's polls over part of one day, in whole seconds: a drive with a
 * five-minute stop, a DC charge two minutes later, and the drive home.
 */
export function simulateDay({
  start = Date.UTC(2026, 4, 20, 8),
  seed = 1,
} = {}): Sample[] {
  const car = newCar({ ...CARS.s, soc: 50 }, start);
  const random = createRandom(seed);

  const waitMinutes = (minuteCount: number) =>
    Array.from({ length: minuteCount }, () => {
      passTime(car.state, MINUTE / 2);
      const sample = polledSample(car);
      passTime(car.state, MINUTE / 2);
      return sample;
    });
  const driveTo = (place: PlaceName) =>
    recordDrive(car, { stops: [place], source: 'poll', random });

  return [
    ...waitMinutes(15),
    ...driveTo('market'),
    ...waitMinutes(5),
    ...driveTo('office'),
    ...waitMinutes(2),
    ...recordCharge(car, 'DC', 70),
    ...waitMinutes(20),
    ...driveTo('home'),
    ...waitMinutes(15),
  ].map(sample => ({
    chargingState: 'Disconnected',
    ...sample,
    t: Math.floor(sample.t / SECOND) * SECOND,
  }));
}
