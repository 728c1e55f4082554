import { MINUTE, SECOND } from '../../src/utils/clock';
import { S } from '../support/world';
import { aScene, longestStep } from './scene';

/** Drops the stream, and gives the seconds until it is open again. */
async function dropAndWait({ control, advance }) {
  control.dropStream();
  let seconds = 0;
  for (await advance(0); control.openStreams() === 0; seconds++) {
    await advance(SECOND);
  }
  await advance(2 * SECOND);
  return seconds;
}

async function waitsAfterDrops(scene, count) {
  const waits = [];
  while (waits.length < count) {
    waits.push(await dropAndWait(scene));
  }
  return waits;
}

async function streaming(options) {
  const scene = await aScene(options);
  await scene.driveFor(5 * SECOND);
  return scene;
}

test('frames are stored at full rate, with a poll every 30 s for the temperatures', async () => {
  const { control, advance, recorder, newest, samples, reads } =
    await streaming({
      latencyMs: 400,
    });
  await advance(20 * SECOND);
  expect(reads()).toBe(1);
  await advance(10 * SECOND);
  expect(reads()).toBe(2);
  await recorder().stop(S);
  await advance(SECOND);

  const all = await samples();
  expect(all.filter(sample => sample.coarse).length).toBeGreaterThan(120);
  expect(all.filter(sample => 'outsideTempC' in sample)).toHaveLength(2);
  expect(await newest()).toMatchObject({
    source: 'stream',
    sampleCount: all.length,
  });
  expect(control.openStreams()).toBe(0);
});

test('five drops back off from 1 s to 30 s, and the sixth falls back for ten minutes', async () => {
  const scene = await streaming();
  expect(await waitsAfterDrops(scene, 7)).toEqual([1, 3, 7, 15, 30, 600, 600]);
  expect(scene.live().feed).toBe('stream');
  expect(longestStep(await scene.samples())).toBeLessThanOrEqual(10 * SECOND);
});

test('even the shortest backoff has its poll', async () => {
  const scene = await streaming();
  await dropAndWait(scene);
  expect(scene.reads()).toBe(2);
});

test('five healthy minutes reset the count, and four do not', async () => {
  const scene = await streaming();
  await waitsAfterDrops(scene, 2);
  await scene.advance(4 * MINUTE);
  expect(await dropAndWait(scene)).toBe(7);
  await scene.advance(5 * MINUTE + 10 * SECOND);
  expect(await dropAndWait(scene)).toBe(1);
});

test('a long red light is no drop: polls go on, and frames return as the car moves', async () => {
  const scene = await streaming();
  scene.control.jam(S, 120);
  await scene.advance(150 * SECOND);
  const all = await scene.samples();
  expect(all.slice(-20).filter(sample => sample.coarse).length).toBeGreaterThan(
    17,
  );
  expect(longestStep(all)).toBeLessThanOrEqual(11 * SECOND);
  expect(await dropAndWait(scene)).toBe(1);
});

test('an open socket that is silent for 30 s is a drop', async () => {
  const { control, advance, live, samples } = await streaming();
  control.silenceStream();
  await advance(29 * SECOND);
  expect(live().feed).toBe('stream');
  await advance(SECOND);
  expect(live().feed).toBe('backoff');
  await advance(4 * MINUTE);
  expect(live().feed).toBe('fallback');
  expect(longestStep(await samples())).toBeLessThanOrEqual(11 * SECOND);
});

test.each([
  ['airplane mode', (world, on) => world.setAirplaneMode(on)],
  ['a tunnel', (world, on) => (world.faults.network = on)],
])('%s is no drop, however long and often', async (_, cut) => {
  const scene = await streaming();
  for (const seconds of [3, 3, 3, 3, 3, 3, 300]) {
    cut(scene.world, true);
    await scene.advance(seconds * SECOND);
    cut(scene.world, false);
    await scene.advance(12 * SECOND);
    expect(scene.live().feed).toBe('stream');
  }
  expect(await dropAndWait(scene)).toBe(1);
});

test('a refused token is refreshed once, then polls take over with nobody signed out', async () => {
  const { world, control, driveFor, live } = await aScene();
  control.refuseStream('token', 99);
  await driveFor(2 * MINUTE);
  expect(control.requests('/token')).toHaveLength(1);
  expect(live()).toMatchObject({
    feed: 'fallback',
    recording: { sampleCount: 13 },
  });
  expect(world.services.account.getState().connections).toEqual(['owner']);
});

test('frames keep polls and saves going while timers are frozen', async () => {
  const { world, advance, reads, samples } = await streaming();
  world.freezeTimers(true);
  await advance(28 * SECOND);
  expect(reads()).toBe(2);
  expect(world.clock.now() - (await samples()).at(-1).t).toBeLessThanOrEqual(
    SECOND,
  );
});

test('a recording started on a sleeping car streams as soon as the car drives', async () => {
  const { control, advance, recorder, live } = await aScene();
  control.sleep(S);
  await recorder().start(S, 'drive');
  await advance(3 * MINUTE);
  control.drive(S);
  await advance(12 * SECOND);
  expect(live()).toMatchObject({ feed: 'stream', latest: { coarse: true } });
});

test('the stream returns within seconds of a tunnel, whatever the polling interval', async () => {
  const { world, control, advance } = await streaming();
  await world.services.settings.getState().changeCar(S, { pollSeconds: 60 });
  world.faults.network = true;
  await advance(20 * SECOND);
  world.faults.network = false;
  await advance(6 * SECOND);
  expect(control.openStreams()).toBe(1);
});

test('the stream resumes after a stop in traffic while requests for car data time out', async () => {
  const { world, control, advance, live } = await streaming();
  control.failNext('vehicle_data', 'silence', Infinity);
  control.jam(S, 60);
  await advance(2 * MINUTE);
  expect(world.clock.now() - live().latest.t).toBeLessThanOrEqual(SECOND);
});
