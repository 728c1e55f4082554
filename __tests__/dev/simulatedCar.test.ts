import { PLACES } from '../../dev/car/places';
import { CARS } from '../../dev/car/profiles';
import { roadKm } from '../../dev/car/roads';
import { createSimulatedCar } from '../../dev/car/simulatedCar';
import { createFakeClock } from '../../dev/device/fakeClock';
import { HOUR, MINUTE, SECOND } from '../../src/utils/clock';

function aCar(changes = {}) {
  const clock = createFakeClock(Date.UTC(2026, 5, 1, 8));
  const car = createSimulatedCar({ ...CARS.s, ...changes }, clock);
  const stateAfter = async ms => {
    await clock.advance(ms);
    return { ...car.now().state };
  };
  return { car, stateAfter };
}

it('drives the whole road, parks at its end and falls asleep', async () => {
  const { car, stateAfter } = aCar({ odometerKm: 1000 });
  const { home, office } = PLACES;
  car.drive({ to: 'office' });
  expect(await stateAfter(HOUR)).toMatchObject({
    gear: 'P',
    point: office.point,
    odometerKm: expect.closeTo(1000 + roadKm(home.point, office.point), 5),
    presence: 'asleep',
  });
});

it('drives the same, however often it is looked at', async () => {
  const [watched, alone] = [aCar(), aCar()];
  watched.car.drive({});
  alone.car.drive({});
  for (let look = 0; look < 100; look++) {
    await watched.stateAfter(3333);
  }
  expect(await alone.stateAfter(333_300)).toEqual(await watched.stateAfter(0));
});

it('stands in gear through a jam, and parks when its time is up', async () => {
  const { car, stateAfter } = aCar();
  car.drive({ minutes: 90 });
  await stateAfter(10 * MINUTE);
  car.jam(1200);
  expect(await stateAfter(19 * MINUTE)).toMatchObject({
    gear: 'D',
    speedKmh: 0,
    presence: 'online',
  });
  expect((await stateAfter(HOUR)).gear).toBe('D');
  expect((await stateAfter(MINUTE)).gear).toBe('P');
});

it('charges evenly on AC, up to its limit', async () => {
  const { car, stateAfter } = aCar({ soc: 50 });
  car.plugIn('AC');
  expect((await stateAfter(HOUR)).energyAddedKwh).toBeCloseTo(8.832);
  expect(await stateAfter(2 * HOUR)).toMatchObject({
    chargingState: 'Complete',
    soc: 80,
    powerKw: 0,
  });
});

it('tapers on DC', async () => {
  const { car, stateAfter } = aCar({ soc: 10 });
  car.plugIn('DC');
  expect((await stateAfter(120 * SECOND)).powerKw).toBe(-118);
  expect((await stateAfter(30 * MINUTE)).powerKw).toBeCloseTo(-45, -1);
});
