import { HOUR, MINUTE, SECOND } from '../../src/utils/clock';
import { getMaxInterval, setUpRecorder } from '../support/recorder';
import { S, X } from '../support/world';

test('with timers frozen, location updates run the polls, the timeouts and the stop', async () => {
  const {
    world,
    control,
    recordDrive,
    advanceWithLocation,
    readSamples,
    readRecording,
  } = await setUpRecorder({
    source: 'poll',
  });
  await recordDrive(0);
  world.phone.ports.foreground.set(false);
  world.freezeTimers(true);
  await advanceWithLocation(15 * MINUTE);
  expect(await readSamples()).toHaveLength(91);

  control.failNext('vehicle_data', 'silence');
  await advanceWithLocation(10 * SECOND);
  world.jumpPhoneClock(-HOUR);
  await advanceWithLocation(MINUTE);
  expect(getMaxInterval(await readSamples())).toBe(30 * SECOND);

  control.park(S);
  await advanceWithLocation(11 * MINUTE);
  expect((await readRecording()).status).toBe('completed');
});

test("two cars share one service, whose notice shows each one's figure", async () => {
  const { control, advance, recordDrive, getRecorder, phone } =
    await setUpRecorder({
      source: 'poll',
    });
  await recordDrive(2 * MINUTE);
  expect(phone.notice).toMatchObject({
    title: 'Recording a drive',
    stopLabel: 'Stop',
  });
  control.plugIn(X);
  await getRecorder().start(X, 'charge');
  await advance(2 * MINUTE);
  expect(phone.notice.body).toMatch(
    /^Silver Arrow: [1-9]\.\d km · Falcon: 0\.[1-9]\d kWh$/,
  );
  expect(phone.locationWatchers).toBe(1);
  await getRecorder().stop(S);
  expect(phone.notice.title).toBe('Recording a charge');
});

test.each([
  ['Stop', 'completed', ({ getRecorder }) => getRecorder().stop(S)],
  ["the notice's Stop", 'completed', ({ world }) => world.phone.pressStop()],
  ['parking', 'completed', ({ control }) => control.park(S)],
  ['signing out', 'completed', ({ world }) => world.services.signOut()],
  ['a rejected grant', 'failed', ({ control }) => control.revokeTokens()],
  [
    'deleting all',
    undefined,
    ({ world }) => world.services.deleteAllRecordings(),
  ],
  ['deleting the car', undefined, ({ world }) => world.services.deleteCar(S)],
])('the service stops on %s', async (_, expectedStatus, endRecording) => {
  const harness = await setUpRecorder();
  await harness.recordDrive(5 * SECOND);
  await endRecording(harness);
  await harness.advance(11 * MINUTE);
  expect(harness.phone).toMatchObject({ notice: null, locationWatchers: 0 });
  expect(harness.control.openStreams()).toBe(0);
  expect((await harness.readRecording())?.status).toBe(expectedStatus);
});

test('a rejected grant keeps the drive so far, disarms, and tells the owner', async () => {
  const { control, advance, recordDrive, getRecorder, readRecording, phone } =
    await setUpRecorder({
      source: 'poll',
    });
  await getRecorder().arm(S);
  await recordDrive(MINUTE);
  control.revokeTokens();
  await advance(10 * SECOND);
  expect(await readRecording()).toMatchObject({
    sampleCount: 7,
    stats: { durationS: 60 },
  });
  expect(getRecorder().armed).toEqual([]);
  expect(phone.announced).toMatchObject([
    { title: 'Recording stopped: sign in again' },
  ]);
});

test('without location it records in the foreground, and says so until allowed', async () => {
  const { recordDrive, getRecorder, readSamples, phone } = await setUpRecorder({
    source: 'poll',
  });
  phone.locationAllowed = false;
  await recordDrive(MINUTE);
  expect(await readSamples()).toHaveLength(7);
  expect(getRecorder().foregroundOnly).toBe(true);
  expect(phone).toMatchObject({ notice: null, locationWatchers: 0 });

  phone.locationAllowed = true;
  await getRecorder().allowBackground();
  expect(getRecorder().foregroundOnly).toBe(false);
  expect(phone.notice.title).toBe('Recording a drive');
});

describe('a location error', () => {
  async function failLocation() {
    const harness = await setUpRecorder({ source: 'poll' });
    await harness.recordDrive(SECOND);
    harness.world.phone.emitLocationError();
    return harness;
  }

  test('raises the foreground-only warning', async () => {
    const { getRecorder } = await failLocation();
    expect(getRecorder().foregroundOnly).toBe(true);
  });

  test('is cleared by the next location update', async () => {
    const { getRecorder, advanceWithLocation } = await failLocation();
    await advanceWithLocation(5 * SECOND);
    expect(getRecorder().foregroundOnly).toBe(false);
  });

  test('makes a retry replace the location watch', async () => {
    const { world, getRecorder, phone } = await failLocation();
    const watch = jest.spyOn(world.ports.device.location, 'watch');
    await getRecorder().allowBackground();
    expect(watch).toHaveBeenCalledTimes(1);
    expect(phone.locationWatchers).toBe(1);
  });
});

describe('with the notification prompt open', () => {
  async function armWithOpenPrompt() {
    const harness = await setUpRecorder();
    let answerPrompt;
    jest
      .spyOn(harness.world.ports.device.backgroundService, 'requestPermission')
      .mockReturnValue(new Promise(resolve => (answerPrompt = resolve)));
    await harness.getRecorder().arm(S);
    await harness.advance(0);
    return { ...harness, answerPrompt };
  }

  test('the answer posts the notice again', async () => {
    const { world, advance, answerPrompt } = await armWithOpenPrompt();
    const show = jest.spyOn(world.ports.device.backgroundService, 'show');
    answerPrompt();
    await advance(0);
    expect(show).toHaveBeenCalledTimes(1);
  });

  test('a late answer does not restart a stopped service', async () => {
    const { advance, getRecorder, phone, answerPrompt } =
      await armWithOpenPrompt();
    getRecorder().disarm(S);
    answerPrompt();
    await advance(0);
    expect(phone.notice).toBeNull();
  });
});

test.each(['start', 'arm'])(
  '%s after a sign-out starts no service',
  async action => {
    const { world, advance, getRecorder, phone } = await setUpRecorder();
    await world.services.signOut();
    await getRecorder()[action](S, 'drive');
    await advance(0);
    expect(phone).toMatchObject({ notice: null, locationWatchers: 0 });
  },
);

test.each([
  ['drive', 'Recording stopped: the car gave no readings'],
  ['charge', 'Recording stopped: charging did not begin'],
])('an empty %s is not announced as recorded', async (kind, title) => {
  const { control, advance, getRecorder, phone } = await setUpRecorder({
    source: 'poll',
  });
  control.sleep(S);
  await getRecorder().start(S, kind);
  await advance(30 * MINUTE);
  expect(phone.announced).toMatchObject([{ title }]);
});
