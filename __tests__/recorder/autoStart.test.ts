import { HOUR, MINUTE, SECOND } from '../../src/utils/clock';
import { MOVING_FIX, setUpRecorder, STATIONARY_FIX } from '../support/recorder';
import { S, X } from '../support/world';

async function armRecorder() {
  const harness = await setUpRecorder({ source: 'poll' });
  expect(await harness.getRecorder().arm(S)).toBe(true);
  return harness;
}

const createFixToNorth = (metres, accuracyM) => ({
  ...STATIONARY_FIX,
  lat: STATIONARY_FIX.lat + metres / 111_195,
  accuracyM,
});

test('arming starts the service', async () => {
  const { phone } = await armRecorder();
  expect(phone.notice.title).toBe('Automatic start is on');
});

test('an armed car is read only once the phone reaches driving speed', async () => {
  const { control, advanceWithLocation, getLiveState } = await armRecorder();
  control.drive(S);
  control.drive(X);
  await advanceWithLocation(10 * MINUTE, { ...STATIONARY_FIX, speedKmh: 6 });
  expect(control.requests()).toEqual([]);
  await advanceWithLocation(5 * SECOND, MOVING_FIX);
  expect(getLiveState(S).recording.kind).toBe('drive');
  expect(getLiveState(X)).toBeUndefined();
});

test('fixes without a speed count by the distance that their accuracy cannot explain', async () => {
  const { control, advanceWithLocation, getLiveState } = await armRecorder();
  control.drive(S);
  for (const driftM of [0, 150, 0, 150, 0]) {
    await advanceWithLocation(5 * SECOND, createFixToNorth(driftM, 100));
  }
  expect(control.requests()).toEqual([]);
  for (const metres of [70, 140, 210, 280, 350, 420]) {
    await advanceWithLocation(5 * SECOND, createFixToNorth(metres, 20));
  }
  expect(getLiveState()).toBeDefined();
});

test('on a train the checks back off until the car falls asleep', async () => {
  const {
    control,
    advanceWithLocation,
    listRecordings,
    countPolls,
    getLiveState,
  } = await armRecorder();
  await advanceWithLocation(2 * HOUR, MOVING_FIX);
  expect(countPolls()).toBeLessThanOrEqual(7);
  expect(control.requests().length).toBeLessThan(20);
  expect(await listRecordings()).toEqual([]);

  await advanceWithLocation(3 * MINUTE);
  control.drive(S);
  await advanceWithLocation(5 * SECOND, MOVING_FIX);
  expect(getLiveState()).toBeDefined();
});

test('a road trip needs one tap, and the service never stops on the way', async () => {
  const { world, control, advanceWithLocation, listRecordings, phone } =
    await armRecorder();
  const onServiceStop = jest.fn();
  world.phone.onChange(() => {
    if (!phone.notice || phone.locationWatchers === 0) {
      onServiceStop();
    }
  });
  world.freezeTimers(true);
  control.set(S, { soc: 30 });

  control.drive(S);
  await advanceWithLocation(5 * MINUTE, MOVING_FIX);
  control.plugIn(S, 'DC');
  await advanceWithLocation(5 * MINUTE);
  control.unplug(S);
  await advanceWithLocation(MINUTE);
  control.drive(S);
  await advanceWithLocation(MINUTE, MOVING_FIX);
  control.plugIn(S, 'DC');
  await advanceWithLocation(MINUTE);
  control.drive(S);
  await advanceWithLocation(MINUTE);

  expect((await listRecordings()).reverse()).toMatchObject([
    { kind: 'drive', status: 'completed' },
    { kind: 'charge', status: 'completed', stats: { current: 'DC' } },
    { kind: 'drive', status: 'completed' },
    { kind: 'charge', status: 'completed' },
    { kind: 'drive', status: 'recording' },
  ]);
  expect(onServiceStop).not.toHaveBeenCalled();
});

test('a drive that the owner stops on the road is not started again on that journey', async () => {
  const { control, advanceWithLocation, getRecorder, getLiveState } =
    await armRecorder();
  control.drive(S);
  await advanceWithLocation(MINUTE, MOVING_FIX);
  await getRecorder().stop(S);
  await advanceWithLocation(30 * MINUTE, MOVING_FIX);
  expect(getLiveState()).toBeUndefined();
  await advanceWithLocation(3 * MINUTE);
  await advanceWithLocation(5 * SECOND, MOVING_FIX);
  expect(getLiveState()).toBeDefined();
});

test("the notice's Stop during a check starts no recording", async () => {
  const { world, control, advance, listRecordings, phone } =
    await armRecorder();
  control.drive(S);
  world.phone.move(MOVING_FIX);
  world.phone.pressStop();
  await advance(MINUTE);
  expect(await listRecordings()).toEqual([]);
  expect(phone).toMatchObject({ notice: null, locationWatchers: 0 });
});

test('checks that fail while the phone is offline do not lengthen the backoff', async () => {
  const { world, control, advanceWithLocation, getLiveState } =
    await armRecorder();
  control.drive(S);
  world.faults.network = true;
  await advanceWithLocation(10 * MINUTE, MOVING_FIX);
  world.faults.network = false;
  await advanceWithLocation(30 * SECOND, MOVING_FIX);
  expect(getLiveState()).toBeDefined();
});

test('a rejected grant posts a notice that automatic start is off', async () => {
  const { control, advanceWithLocation, phone } = await armRecorder();
  control.revokeTokens();
  await advanceWithLocation(5 * SECOND, MOVING_FIX);
  expect(phone.announced).toMatchObject([{ title: 'Automatic start is off' }]);
});

describe('after a kill', () => {
  async function armAndRelaunch() {
    const harness = await armRecorder();
    await harness.world.relaunch();
    return harness;
  }

  test('the car is disarmed, and the launch says so', async () => {
    const { getRecorder } = await armAndRelaunch();
    expect(getRecorder()).toMatchObject({
      armed: [],
      cutShort: { recordings: 0, disarmed: true },
    });
  });

  test('the warning survives a launch that the owner did not see', async () => {
    const { world, getRecorder } = await armAndRelaunch();
    await world.relaunch();
    expect(getRecorder().cutShort.disarmed).toBe(true);
  });

  test('a dismissed warning does not return', async () => {
    const { world, advance, getRecorder } = await armAndRelaunch();
    getRecorder().dismissCutShort();
    await advance(0);
    await world.relaunch();
    expect(getRecorder().cutShort).toBeNull();
  });

  test('arming again removes the warning', async () => {
    const { getRecorder } = await armAndRelaunch();
    await getRecorder().arm(S);
    expect(getRecorder().cutShort).toBeNull();
  });
});

test('it cannot be armed without location', async () => {
  const { getRecorder, phone } = await setUpRecorder();
  phone.locationAllowed = false;
  expect(await getRecorder().arm(S)).toBe(false);
  expect(getRecorder().armed).toEqual([]);
});

test('a charge after a streamed drive starts within one polling interval', async () => {
  const { control, advance, recordDrive, getRecorder, getLiveState } =
    await setUpRecorder();
  await getRecorder().arm(S);
  await recordDrive(MINUTE + SECOND);
  control.plugIn(S, 'DC');
  await advance(12 * SECOND);
  expect(getLiveState().recording.kind).toBe('charge');
});
