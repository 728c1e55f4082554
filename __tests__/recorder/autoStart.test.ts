import { HOUR, MINUTE, SECOND } from '../../src/utils/clock';
import { S, X } from '../support/world';
import { aScene, MOVING, STILL } from './scene';

async function armed() {
  const scene = await aScene({ source: 'poll' });
  expect(await scene.recorder().arm(S)).toBe(true);
  return scene;
}

const metresNorth = (metres, accuracyM) => ({
  ...STILL,
  lat: STILL.lat + metres / 111_195,
  accuracyM,
});

test('arming starts the service, and reads nothing until the phone moves fast', async () => {
  const { control, carryPhone, phone, live } = await armed();
  expect(phone.notice.title).toBe('Automatic start is on');
  control.drive(S);
  control.drive(X);
  await carryPhone(10 * MINUTE, { ...STILL, speedKmh: 6 });
  expect(control.requests()).toEqual([]);
  await carryPhone(5 * SECOND, MOVING);
  expect(live(S).recording.kind).toBe('drive');
  expect(live(X)).toBeUndefined();
});

test('fixes without a speed count by the distance that their accuracy cannot explain', async () => {
  const { control, carryPhone, live } = await armed();
  control.drive(S);
  for (const wander of [0, 150, 0, 150, 0]) {
    await carryPhone(5 * SECOND, metresNorth(wander, 100));
  }
  expect(control.requests()).toEqual([]);
  for (const metres of [70, 140, 210, 280, 350, 420]) {
    await carryPhone(5 * SECOND, metresNorth(metres, 20));
  }
  expect(live()).toBeDefined();
});

test('on a train the checks back off until the car falls asleep', async () => {
  const { control, carryPhone, stored, reads, live } = await armed();
  await carryPhone(2 * HOUR, MOVING);
  expect(reads()).toBeLessThanOrEqual(7);
  expect(control.requests().length).toBeLessThan(20);
  expect(await stored()).toEqual([]);

  await carryPhone(3 * MINUTE);
  control.drive(S);
  await carryPhone(5 * SECOND, MOVING);
  expect(live()).toBeDefined();
});

test('a road trip needs one tap, and the service never stops on the way', async () => {
  const { world, control, carryPhone, stored, phone } = await armed();
  const stopped = jest.fn();
  world.phone.onChange(
    () => (phone.notice && phone.locationWatchers) || stopped(),
  );
  world.freezeTimers(true);
  control.set(S, { soc: 30 });

  control.drive(S);
  await carryPhone(5 * MINUTE, MOVING);
  control.plugIn(S, 'DC');
  await carryPhone(5 * MINUTE);
  control.unplug(S);
  await carryPhone(MINUTE);
  control.drive(S);
  await carryPhone(MINUTE, MOVING);
  control.plugIn(S, 'DC');
  await carryPhone(MINUTE);
  control.drive(S);
  await carryPhone(MINUTE);

  expect((await stored()).reverse()).toMatchObject([
    { kind: 'drive', status: 'completed' },
    { kind: 'charge', status: 'completed', stats: { current: 'DC' } },
    { kind: 'drive', status: 'completed' },
    { kind: 'charge', status: 'completed' },
    { kind: 'drive', status: 'recording' },
  ]);
  expect(stopped).not.toHaveBeenCalled();
});

test('a drive that the owner stops on the road is not started again on that journey', async () => {
  const { control, carryPhone, recorder, live } = await armed();
  control.drive(S);
  await carryPhone(MINUTE, MOVING);
  await recorder().stop(S);
  await carryPhone(30 * MINUTE, MOVING);
  expect(live()).toBeUndefined();
  await carryPhone(3 * MINUTE);
  await carryPhone(5 * SECOND, MOVING);
  expect(live()).toBeDefined();
});

test("disarming during a check starts nothing, and the notice's Stop disarms", async () => {
  const { world, control, advance, stored, phone } = await armed();
  control.drive(S);
  world.phone.move(MOVING);
  world.phone.pressStop();
  await advance(MINUTE);
  expect(await stored()).toEqual([]);
  expect(phone).toMatchObject({ notice: null, locationWatchers: 0 });
});

test('checks that fail while the phone is offline do not lengthen the backoff', async () => {
  const { world, control, carryPhone, live } = await armed();
  control.drive(S);
  world.faults.network = true;
  await carryPhone(10 * MINUTE, MOVING);
  world.faults.network = false;
  await carryPhone(30 * SECOND, MOVING);
  expect(live()).toBeDefined();
});

test('a rejected grant posts a notice that automatic start is off', async () => {
  const { control, carryPhone, phone } = await armed();
  control.revokeTokens();
  await carryPhone(5 * SECOND, MOVING);
  expect(phone.announced).toMatchObject([{ title: 'Automatic start is off' }]);
});

describe('after a kill', () => {
  async function armAndRelaunch() {
    const scene = await armed();
    await scene.world.relaunch();
    return scene;
  }

  test('the car is disarmed, and the launch says so', async () => {
    const { recorder } = await armAndRelaunch();
    expect(recorder()).toMatchObject({
      armed: [],
      cutShort: { recordings: 0, disarmed: true },
    });
  });

  test('the warning survives a launch that the owner did not see', async () => {
    const { world, recorder } = await armAndRelaunch();
    await world.relaunch();
    expect(recorder().cutShort.disarmed).toBe(true);
  });

  test('a dismissed warning does not return', async () => {
    const { world, advance, recorder } = await armAndRelaunch();
    recorder().dismissCutShort();
    await advance(0);
    await world.relaunch();
    expect(recorder().cutShort).toBeNull();
  });

  test('arming again removes the warning', async () => {
    const { recorder } = await armAndRelaunch();
    await recorder().arm(S);
    expect(recorder().cutShort).toBeNull();
  });
});

test('it cannot be armed without location', async () => {
  const { recorder, phone } = await aScene();
  phone.locationAllowed = false;
  expect(await recorder().arm(S)).toBe(false);
  expect(recorder().armed).toEqual([]);
});
