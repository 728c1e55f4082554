import { MINUTE, SECOND } from '../../src/utils/clock';
import { isListed, vehicleFromVin } from '../../src/utils/vin';
import { aSignedInWorld, carOf, carsOf, pathsOf } from '../support/account';
import { aReading, aRecording } from '../support/builders';
import { S, THREE, X, Y } from '../support/world';

let world;
beforeEach(async () => {
  world = await aSignedInWorld();
});

const listed = () =>
  carsOf(world)
    .vehicles.filter(isListed)
    .map(car => car.vin);

async function take(vin, changes) {
  await world.clock.advance(SECOND);
  await carsOf(world).takeSnapshot({
    vin,
    takenAt: world.clock.now(),
    raw: '{}',
    reading: aReading(changes),
  });
}

describe('the list', () => {
  test('holds the account’s cars, and no other product', () => {
    expect(carsOf(world).vehicles).toMatchObject([
      {
        vin: S,
        displayName: 'Silver Arrow',
        model: 'S',
        modelYear: 2016,
        needsSigning: false,
      },
      {
        vin: THREE,
        displayName: 'Blue Comet',
        model: '3',
        modelYear: 2021,
        needsSigning: true,
      },
      {
        vin: X,
        displayName: 'Falcon',
        model: 'X',
        modelYear: 2020,
        needsSigning: false,
      },
    ]);
  });

  test('stores a 17-digit id without rounding it', async () => {
    await world.relaunch();
    expect(carOf(world, S).id).toBe('31415926535897931');
  });

  test('reads each online car once, with its position, and leaves a sleeping one', async () => {
    world.control.sleep(X);
    await carsOf(world).refreshAll();
    expect([S, THREE, X].map(vin => world.control.awakeCalls(vin))).toEqual([
      1, 1, 0,
    ]);
    expect(
      carsOf(world).snapshots[THREE][0].reading.drive.position,
    ).toBeDefined();
    expect(carOf(world, X).state).toBe('asleep');
  });

  test('deletes nothing when it comes back empty, and finds the car again by VIN', async () => {
    await world.services.database.recordings.save(aRecording({ vin: S }));
    await carsOf(world).refreshCar(S);
    const id = world.control.changeId(S);
    world.control.hideCars();
    await expect(carsOf(world).refreshCar(S)).rejects.toMatchObject({
      reason: 'notFound',
    });
    await carsOf(world).refreshList();
    expect(listed()).toEqual([]);

    world.control.hideCars(false);
    await carsOf(world).refreshList();
    expect(carOf(world, S).id).toBe(id);
    expect(carsOf(world).snapshots[S]).toHaveLength(1);
    expect(
      await world.services.database.recordings.list({ vin: S }),
    ).toHaveLength(1);
  });

  test('is asked once when a car’s id changes under a caller', async () => {
    const car = carOf(world, S);
    world.control.changeId(S);
    await world.services.api.readData(car);
    await world.services.api.readData(car);
    expect(world.control.requests().map(({ status }) => status)).toEqual([
      404, 200, 200, 200,
    ]);
  });

  test('never shows another account’s cars, even before it has loaded', async () => {
    await world.services.signOut();
    world.control.failNext('/products', { status: 500 });
    await world.signIn('one');
    expect(listed()).toEqual([]);
    await carsOf(world).refreshAll();
    await world.relaunch();
    expect(listed()).toEqual([Y]);
    expect(carsOf(world).vehicles).toHaveLength(4);
  });

  test('follows a car that an import adds, and sends no call for it', async () => {
    await world.services.database.vehicles.save([vehicleFromVin(Y)]);
    await world.clock.advance(0);
    expect(carOf(world, Y).model).toBe('Y');
    await expect(carsOf(world).refreshCar(Y)).rejects.toMatchObject({
      reason: 'notFound',
    });
    expect(pathsOf(world, '/vehicles/')).toEqual([]);
  });

  test.each([
    [null, `Model Y ${Y.slice(-6)}`],
    ['', `Model Y ${Y.slice(-6)}`],
    ['Tea & "Toast"', 'Tea & "Toast"'],
    ['Blåbær ⚡🚗', 'Blåbær ⚡🚗'],
  ])('calls a car named %j %s', async (name, shown) => {
    world.control.set(Y, { name });
    await world.signIn('one');
    await world.relaunch();
    expect(world.services.formatFor(Y).carName(carOf(world, Y))).toBe(shown);
  });

  test('does not undo what a refused command has shown', async () => {
    await carsOf(world).setNeedsSigning(S, true);
    await carsOf(world).refreshList();
    expect(carOf(world, S).needsSigning).toBe(true);
  });
});

describe('snapshots', () => {
  const levels = () =>
    carsOf(world).snapshots[S].map(({ reading }) => reading.battery.level);

  test('an older reading never replaces a newer one', async () => {
    const t = world.clock.now();
    await take(S, { t, battery: { level: 70 } });
    await take(S, { t: t + 2, battery: { level: 72 } });
    await take(S, { t: t + 1, battery: { level: 71 } });
    expect(levels()).toEqual([72, 70]);
    await world.relaunch();
    expect(levels()).toEqual([72, 70]);
  });

  test('a reading stamped in the future blocks no later one', async () => {
    await take(S, { t: Date.parse('2040-01-01'), battery: { level: 70 } });
    await take(S, { t: world.clock.now(), battery: { level: 69 } });
    expect(levels()).toEqual([69, 70]);
  });

  test('the first car takes its display’s units, and the next those last used', async () => {
    const settings = world.services.settings.getState;
    await take(S, { display: { distanceUnit: 'mi', tempUnit: 'F' } });
    await settings().changeCar(S, { pollSeconds: 99 });
    await take(X, { display: { distanceUnit: 'km', tempUnit: 'C' } });
    await settings().changeCar(X, { tempUnit: 'C' });
    expect(settings().cars).toMatchObject({
      [S]: {
        distanceUnit: 'mi',
        tempUnit: 'F',
        pressureUnit: 'psi',
        pollSeconds: 60,
      },
      [X]: {
        distanceUnit: 'mi',
        tempUnit: 'C',
        pressureUnit: 'psi',
        pollSeconds: 60,
      },
    });
  });
});

describe('a sleeping car', () => {
  test.each(['asleep', 'offline'])(
    'that says %s is not read, and can be woken',
    async state => {
      world.control.sleep(S, state);
      expect(await carsOf(world).refreshCar(S)).toBeNull();
      expect(carOf(world, S).state).toBe(state);
      expect(pathsOf(world, 'vehicle_data')).toEqual([]);

      const { wake } = carsOf(world);
      expect(await world.clock.until(Promise.all([wake(S), wake(S)]))).toEqual([
        true,
        true,
      ]);
      expect(pathsOf(world, 'wake_up')).toHaveLength(1);
      expect(carOf(world, S).state).toBe('online');
    },
  );

  test('that does not wake is checked every 3 s for 60 s', async () => {
    world.control.set(S, { wakeDelayS: 120 });
    world.control.sleep(S);
    const start = world.clock.now();
    expect(await world.clock.until(carsOf(world).wake(S))).toBe(false);
    expect(
      world.control.requests().map(({ t }) => (t - start) / SECOND),
    ).toEqual(Array.from({ length: 21 }, (_, index) => index * 3));
    expect(world.clock.now() - start).toBe(MINUTE);
    expect(carsOf(world).waking).toEqual([]);
  });
});
