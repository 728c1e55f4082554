import { MINUTE, SECOND } from '../../src/utils/clock';
import { getMaxInterval, setUpRecorder } from '../support/recorder';
import { S } from '../support/world';

/** Drops the stream, and returns the seconds until it is open again. */
async function measureBackoff({ control, advance }) {
  control.dropStream();
  await advance(0);
  let seconds = 0;
  while (control.openStreams() === 0) {
    await advance(SECOND);
    seconds++;
  }
  await advance(2 * SECOND);
  return seconds;
}

async function measureBackoffs(harness, dropCount) {
  const backoffsS = [];
  while (backoffsS.length < dropCount) {
    backoffsS.push(await measureBackoff(harness));
  }
  return backoffsS;
}

async function startStreamedDrive(options) {
  const harness = await setUpRecorder(options);
  await harness.recordDrive(5 * SECOND);
  return harness;
}

test('frames are stored at full rate, with a poll every 30 s for the temperatures', async () => {
  const {
    control,
    advance,
    getRecorder,
    readRecording,
    readSamples,
    countPolls,
  } = await startStreamedDrive({
    latencyMs: 400,
  });
  await advance(20 * SECOND);
  expect(countPolls()).toBe(1);
  await advance(10 * SECOND);
  expect(countPolls()).toBe(2);
  await getRecorder().stop(S);
  await advance(SECOND);

  const samples = await readSamples();
  expect(samples.filter(sample => sample.coarse).length).toBeGreaterThan(120);
  expect(samples.filter(sample => 'outsideTempC' in sample)).toHaveLength(2);
  expect(await readRecording()).toMatchObject({
    source: 'stream',
    sampleCount: samples.length,
  });
  expect(control.openStreams()).toBe(0);
});

test('five drops back off from 1 s to 30 s, and the sixth falls back for ten minutes', async () => {
  const harness = await startStreamedDrive();
  expect(await measureBackoffs(harness, 7)).toEqual([
    1, 3, 7, 15, 30, 600, 600,
  ]);
  expect(harness.getLiveState().feed).toBe('stream');
  expect(getMaxInterval(await harness.readSamples())).toBeLessThanOrEqual(
    10 * SECOND,
  );
});

test('even the shortest backoff has its poll', async () => {
  const harness = await startStreamedDrive();
  await measureBackoff(harness);
  expect(harness.countPolls()).toBe(2);
});

test('five healthy minutes reset the count, and four do not', async () => {
  const harness = await startStreamedDrive();
  await measureBackoffs(harness, 2);
  await harness.advance(4 * MINUTE);
  expect(await measureBackoff(harness)).toBe(7);
  await harness.advance(5 * MINUTE + 10 * SECOND);
  expect(await measureBackoff(harness)).toBe(1);
});

test('a long red light is not counted as a drop: polls continue, and frames return as the car moves', async () => {
  const harness = await startStreamedDrive();
  harness.control.jam(S, 120);
  await harness.advance(150 * SECOND);
  const samples = await harness.readSamples();
  expect(
    samples.slice(-20).filter(sample => sample.coarse).length,
  ).toBeGreaterThan(17);
  expect(getMaxInterval(samples)).toBeLessThanOrEqual(11 * SECOND);
  expect(await measureBackoff(harness)).toBe(1);
});

test('an open socket that is silent for 30 s is a drop', async () => {
  const { control, advance, getLiveState, readSamples } =
    await startStreamedDrive();
  control.silenceStream();
  await advance(29 * SECOND);
  expect(getLiveState().feed).toBe('stream');
  await advance(SECOND);
  expect(getLiveState().feed).toBe('backoff');
  await advance(4 * MINUTE);
  expect(getLiveState().feed).toBe('fallback');
  expect(getMaxInterval(await readSamples())).toBeLessThanOrEqual(11 * SECOND);
});

test.each([
  ['airplane mode', (world, on) => world.setAirplaneMode(on)],
  ['a tunnel', (world, on) => (world.faults.network = on)],
])(
  '%s is not counted as a drop, however long and often',
  async (_, setOutage) => {
    const harness = await startStreamedDrive();
    for (const seconds of [3, 3, 3, 3, 3, 3, 300]) {
      setOutage(harness.world, true);
      await harness.advance(seconds * SECOND);
      setOutage(harness.world, false);
      await harness.advance(12 * SECOND);
      expect(harness.getLiveState().feed).toBe('stream');
    }
    expect(await measureBackoff(harness)).toBe(1);
  },
);

test('a refused token is refreshed once, then the recording falls back to polling without a sign-out', async () => {
  const { world, control, recordDrive, getLiveState } = await setUpRecorder();
  control.refuseStream('token', 99);
  await recordDrive(2 * MINUTE);
  expect(control.requests('/token')).toHaveLength(1);
  expect(getLiveState()).toMatchObject({
    feed: 'fallback',
    recording: { sampleCount: 13 },
  });
  expect(world.services.account.getState().connections).toEqual(['owner']);
});

test('frames trigger polls and saves while timers are frozen', async () => {
  const { world, advance, countPolls, readSamples } =
    await startStreamedDrive();
  world.freezeTimers(true);
  await advance(28 * SECOND);
  expect(countPolls()).toBe(2);
  expect(
    world.clock.now() - (await readSamples()).at(-1).t,
  ).toBeLessThanOrEqual(SECOND);
});

test('a recording started on a sleeping car streams as soon as the car drives', async () => {
  const { control, advance, getRecorder, getLiveState } = await setUpRecorder();
  control.sleep(S);
  await getRecorder().start(S, 'drive');
  await advance(3 * MINUTE);
  control.drive(S);
  await advance(12 * SECOND);
  expect(getLiveState()).toMatchObject({
    feed: 'stream',
    latest: { coarse: true },
  });
});

test('the stream returns within seconds of a tunnel, whatever the polling interval', async () => {
  const { world, control, advance } = await startStreamedDrive();
  await world.services.settings.getState().changeCar(S, { pollSeconds: 60 });
  world.faults.network = true;
  await advance(20 * SECOND);
  world.faults.network = false;
  await advance(6 * SECOND);
  expect(control.openStreams()).toBe(1);
});

test('the stream resumes after a stop in traffic while requests for car data time out', async () => {
  const { world, control, advance, getLiveState } = await startStreamedDrive();
  control.failNext('vehicle_data', 'silence', Infinity);
  control.jam(S, 60);
  await advance(2 * MINUTE);
  expect(world.clock.now() - getLiveState().latest.t).toBeLessThanOrEqual(
    SECOND,
  );
});
