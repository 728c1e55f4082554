import { HOUR, MINUTE, SECOND } from '../../src/utils/clock';
import { carOf } from '../support/account';
import { S, X } from '../support/world';
import { aScene, longestStep, stepsOf } from './scene';

async function polling() {
  const scene = await aScene({ source: 'poll' });
  await scene.driveFor(MINUTE);
  return scene;
}

describe('a drive', () => {
  test('is polled at the chosen interval, one poll at a time', async () => {
    const { world, control, advance, samples, reads } = await polling();
    expect(stepsOf(await samples())).toEqual(Array(6).fill(10 * SECOND));
    await world.services.settings.getState().changeCar(S, { pollSeconds: 5 });
    control.clearRequests();
    control.failNext('vehicle_data', 'silence');
    await advance(19 * SECOND);
    expect(reads()).toBe(1);
    await advance(11 * SECOND);
    expect(reads()).toBe(4);
  });

  test.each(['poll', 'stream'])(
    'by %s completes after ten minutes parked',
    async source => {
      const { control, advance, driveFor, live, newest, phone, reads } =
        await aScene({ source });
      const before = control.state(S).odometerKm;
      await driveFor(2 * MINUTE);
      control.park(S);
      await advance(10 * MINUTE - SECOND);
      expect(live().phase).toBe('parked');
      await advance(21 * SECOND);

      const { status, stats } = await newest();
      expect(status).toBe('completed');
      expect(stats.distanceKm).toBeCloseTo(
        control.state(S).odometerKm - before,
        0.5,
      );
      expect(stats.durationS).toBeLessThanOrEqual(130);
      expect(phone.announced).toMatchObject([{ title: 'Drive recorded' }]);
      control.clearRequests();
      await advance(30 * MINUTE);
      expect(reads()).toBe(0);
    },
  );

  test('stays one recording through a dropout, which shows as a gap', async () => {
    const { control, advance, live } = await polling();
    control.set(S, { inCoverage: false });
    await advance(3 * MINUTE);
    expect(live().trouble.reason).toBe('carUnavailable');
    control.set(S, { inCoverage: true });
    await advance(MINUTE);
    expect(live()).toMatchObject({
      trouble: null,
      recording: { stats: { gapS: 190 } },
    });
  });

  test('that ends underground completes at its last sample after 30 minutes', async () => {
    const { world, control, advance, newest, reads } = await polling();
    const endedAt = world.clock.now();
    control.set(S, { inCoverage: false });
    control.clearRequests();
    await advance(30 * MINUTE - SECOND);
    expect((await newest()).status).toBe('recording');
    await advance(SECOND);
    expect(await newest()).toMatchObject({ status: 'completed', endedAt });
    expect(reads()).toBe(1);
  });

  test("updates the car's state on screen when it loses its signal", async () => {
    const { world, control, advance } = await polling();
    control.set(S, { inCoverage: false });
    await advance(20 * SECOND);
    expect(carOf(world, S).state).toBe('offline');
  });

  test('completes when only the requests for car data time out', async () => {
    const { control, advance, newest } = await polling();
    control.failNext('vehicle_data', 'silence', Infinity);
    await advance(31 * MINUTE);
    expect((await newest()).status).toBe('completed');
  });

  test("outlasts the phone's own outage", async () => {
    const { world, advance, live } = await polling();
    world.setAirplaneMode(true);
    await advance(45 * MINUTE);
    world.setAirplaneMode(false);
    await advance(10 * SECOND);
    expect(live().recording.sampleCount).toBe(8);
  });

  test('sits out a rate limit without a call, then goes on', async () => {
    const { control, advance, live } = await polling();
    control.clearRequests();
    control.rateLimit(2400);
    await advance(40 * MINUTE - SECOND);
    expect(control.requests()).toHaveLength(1);
    expect(live().trouble.reason).toBe('rateLimited');
    await advance(20 * SECOND);
    expect(live().trouble).toBeNull();
  });

  test.each([5 * HOUR, -5 * HOUR])(
    "ignores a jump of %d ms in the phone's clock",
    async jump => {
      const { world, advance, live, samples } = await polling();
      world.jumpPhoneClock(jump);
      await advance(MINUTE);
      expect(live().recording.sampleCount).toBeGreaterThanOrEqual(12);
      expect(longestStep(await samples())).toBeLessThanOrEqual(11 * SECOND);
    },
  );

  test('goes on with a refreshed token', async () => {
    const { control, advance, samples } = await polling();
    control.expireTokens();
    await advance(MINUTE);
    expect(await samples()).toHaveLength(13);
  });

  test('reads nothing while paused, and shows even a short pause as a gap', async () => {
    const { control, advance, driveFor, recorder, newest, live } =
      await aScene();
    await driveFor(10 * SECOND);
    await recorder().pause(S);
    control.clearRequests();
    await advance(15 * SECOND);
    expect([control.requests().length, control.openStreams()]).toEqual([0, 0]);
    expect((await newest()).status).toBe('paused');

    await recorder().resume(S);
    await advance(5 * SECOND);
    expect((await newest()).status).toBe('recording');
    expect(live().recording.stats.gapS).toBeCloseTo(15, 0);
  });

  test('that is resumed after a long lunch waits ten minutes again', async () => {
    const { control, advance, recorder, live } = await polling();
    control.park(S);
    await advance(5 * MINUTE);
    await recorder().pause(S);
    await advance(HOUR);
    control.wake(S);
    await recorder().resume(S);
    await advance(9 * MINUTE);
    expect(live().phase).toBe('parked');
  });

  test('leaves its row alone between start and end, so that lists do not reload', async () => {
    const { world, advance } = await polling();
    const reload = jest.fn();
    world.services.database.onChange(['recordings'], reload);
    await advance(MINUTE);
    expect(reload).not.toHaveBeenCalled();
  });
});

describe('a charge', () => {
  test.each(['AC', 'DC'])(
    'on %s is polled, and completes when unplugged',
    async current => {
      const { control, advance, recorder, newest, samples } = await aScene();
      control.set(S, { soc: 20 });
      await recorder().start(S, 'charge');
      await advance(MINUTE - SECOND);
      control.plugIn(S, current);
      await advance(10 * MINUTE);
      expect(control.openStreams()).toBe(0);
      control.unplug(S);
      await advance(10 * SECOND);

      const all = await samples();
      const peakPowerKw = Math.max(...all.map(sample => sample.chargerPowerKw));
      const recording = await newest();
      expect(recording).toMatchObject({
        status: 'completed',
        source: 'poll',
        stats: { current, peakPowerKw, socStart: 20 },
      });
      expect(recording.stats.energyAddedKwh).toBeGreaterThan(1);
      expect(recording.stats.energyAddedKwh).toBeCloseTo(
        all.at(-1).energyAddedKwh,
        0,
      );
    },
  );

  test.each(['wake', 'sleep'])(
    'that never begins ends after 30 minutes (%s)',
    async how => {
      const { control, advance, recorder, live } = await aScene();
      control[how](S);
      await recorder().start(S, 'charge');
      await advance(30 * MINUTE - SECOND);
      expect(live().phase).toBe('awaitingCharge');
      await advance(SECOND);
      expect(live()).toBeUndefined();
    },
  );
});

test('two cars record at once, each bound to its own car', async () => {
  const { world, control, advance, recorder, stored } = await polling();
  control.plugIn(X);
  await recorder().start(X, 'charge');
  await recorder().start(X, 'drive');
  await world.services.settings.getState().change({ activeVin: X });
  await advance(5 * MINUTE);
  await recorder().stopAll();
  expect(await stored()).toMatchObject([
    { vin: X, kind: 'charge', sampleCount: 31, stats: { current: 'AC' } },
    { vin: S, kind: 'drive', sampleCount: 37, stats: { durationS: 360 } },
  ]);
});
