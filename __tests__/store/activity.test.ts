import { MINUTE, SECOND } from '../../src/utils/clock';
import { aSignedInWorld, carOf, carsOf, pathsOf } from '../support/account';
import { S } from '../support/world';

let world;
beforeEach(async () => {
  world = await aSignedInWorld();
});

const watch = () => world.services.activity.watch(S);
const offline = () => world.services.connection.getState().offline;

async function readsWithin(ms) {
  world.control.clearRequests();
  await world.clock.advance(ms);
  return pathsOf(world, 'vehicle_data').length;
}

describe('a live screen', () => {
  test('left untouched reads nothing after five minutes, and the car falls asleep', async () => {
    watch();
    expect(await readsWithin(5 * MINUTE)).toBe(30);
    expect(await readsWithin(25 * MINUTE)).toBe(0);
    expect(pathsOf(world)).toEqual([]);

    world.services.activity.touch();
    expect(await readsWithin(MINUTE)).toBe(0);
    expect(carOf(world, S).state).toBe('asleep');
  });

  test('reads again at the next touch', async () => {
    watch();
    await world.clock.advance(6 * MINUTE);
    world.services.activity.touch();
    expect(await readsWithin(SECOND)).toBe(1);
  });

  test('shares its reads with another, and none are left once both are gone', async () => {
    const leaves = [watch(), watch()];
    expect(await readsWithin(25 * SECOND)).toBe(3);
    leaves.forEach(leave => leave());
    expect(await readsWithin(MINUTE)).toBe(0);
  });

  test('reads nothing in the background', async () => {
    watch();
    await world.clock.advance(SECOND);
    world.phone.ports.foreground.set(false);
    expect(await readsWithin(6 * MINUTE)).toBe(0);
    world.phone.ports.foreground.set(true);
    expect(await readsWithin(SECOND)).toBe(1);
  });

  test('leaves the reading to the recorder while that feeds it', async () => {
    const feed = async () =>
      carsOf(world).takeSnapshot(
        await world.services.api.readData(carOf(world, S)),
      );
    await feed();
    watch();
    for (let round = 0; round < 3; round++) {
      expect(await readsWithin(MINUTE)).toBe(0);
      await feed();
    }
    expect(await readsWithin(80 * SECOND)).toBe(1);
  });

  test('reads as soon as the car has woken', async () => {
    await world.services.settings.getState().changeCar(S, { pollSeconds: 60 });
    world.control.sleep(S);
    watch();
    await world.clock.until(carsOf(world).wake(S));
    await world.clock.advance(0);
    expect(carsOf(world).snapshots[S]).toHaveLength(1);
  });
});

describe('Offline', () => {
  test('follows the phone’s network, and keeps the last snapshot', async () => {
    watch();
    await world.clock.advance(SECOND);
    world.setAirplaneMode();
    expect(offline()).toBe(true);
    await world.clock.advance(MINUTE);
    expect(carsOf(world).snapshots[S]).toHaveLength(1);

    world.setAirplaneMode(false);
    expect(await readsWithin(SECOND)).toBe(1);
    expect(offline()).toBe(false);
  });

  test('clears by itself once the service answers, with no read of a car', async () => {
    world.faults.network = true;
    await expect(carsOf(world).refreshCar(S)).rejects.toMatchObject({
      reason: 'unreachable',
    });
    await world.clock.advance(10 * MINUTE);
    expect(offline()).toBe(true);

    world.faults.network = false;
    await world.clock.advance(30 * SECOND);
    expect(offline()).toBe(false);
    await world.clock.advance(10 * MINUTE);
    expect(pathsOf(world)).toEqual(['/owner/api/1/products']);
  });
});
