import { HOUR, MINUTE, SECOND } from '../../src/utils/clock';
import { carOf } from '../support/account';
import {
  getIntervals,
  getMaxInterval,
  setUpRecorder,
} from '../support/recorder';
import { S, X } from '../support/world';

async function startPolledDrive() {
  const harness = await setUpRecorder({ source: 'poll' });
  await harness.recordDrive(MINUTE);
  return harness;
}

describe('a drive', () => {
  test('is polled at the configured interval', async () => {
    const { readSamples } = await startPolledDrive();
    expect(getIntervals(await readSamples())).toEqual(
      Array(6).fill(10 * SECOND),
    );
  });

  test('has at most one poll in flight', async () => {
    const { world, control, advance, countPolls } = await startPolledDrive();
    await world.services.settings.getState().changeCar(S, { pollSeconds: 5 });
    control.clearRequests();
    control.failNext('vehicle_data', 'silence');
    await advance(19 * SECOND);
    expect(countPolls()).toBe(1);
    await advance(11 * SECOND);
    expect(countPolls()).toBe(4);
  });

  test.each(['poll', 'stream'])(
    'by %s completes after ten minutes parked',
    async source => {
      const {
        control,
        advance,
        recordDrive,
        getLiveState,
        readRecording,
        phone,
        countPolls,
      } = await setUpRecorder({ source });
      const startOdometerKm = control.state(S).odometerKm;
      await recordDrive(2 * MINUTE);
      control.park(S);
      await advance(10 * MINUTE - SECOND);
      expect(getLiveState().phase).toBe('parked');
      await advance(21 * SECOND);

      const { status, stats } = await readRecording();
      expect(status).toBe('completed');
      expect(stats.distanceKm).toBeCloseTo(
        control.state(S).odometerKm - startOdometerKm,
        0.5,
      );
      expect(stats.durationS).toBeLessThanOrEqual(130);
      expect(phone.announced).toMatchObject([{ title: 'Drive recorded' }]);
      control.clearRequests();
      await advance(30 * MINUTE);
      expect(countPolls()).toBe(0);
    },
  );

  test('keeps a sample whose reply has no position', async () => {
    const { world, control, recordDrive, readSamples } = await setUpRecorder({
      source: 'poll',
    });
    const t = world.clock.now();
    const driveState = {
      power: 0,
      shift_state: null,
      speed: null,
      timestamp: t,
    };
    control.serveData(
      S,
      JSON.stringify({ response: { drive_state: driveState } }),
    );
    await recordDrive(2 * SECOND);
    expect(await readSamples()).toEqual([{ t, powerKw: 0 }]);
  });

  test('stays one recording through a dropout, which shows as a gap', async () => {
    const { control, advance, getLiveState } = await startPolledDrive();
    control.set(S, { inCoverage: false });
    await advance(3 * MINUTE);
    expect(getLiveState().trouble.reason).toBe('carUnavailable');
    control.set(S, { inCoverage: true });
    await advance(MINUTE);
    expect(getLiveState()).toMatchObject({
      trouble: null,
      recording: { stats: { gapS: 190 } },
    });
  });

  test('that ends underground completes at its last sample after 30 minutes', async () => {
    const { world, control, advance, readRecording, countPolls } =
      await startPolledDrive();
    const endedAt = world.clock.now();
    control.set(S, { inCoverage: false });
    control.clearRequests();
    await advance(30 * MINUTE - SECOND);
    expect((await readRecording()).status).toBe('recording');
    await advance(SECOND);
    expect(await readRecording()).toMatchObject({
      status: 'completed',
      endedAt,
    });
    expect(countPolls()).toBe(1);
  });

  test("updates the car's state on screen when it loses its signal", async () => {
    const { world, control, advance } = await startPolledDrive();
    control.set(S, { inCoverage: false });
    await advance(20 * SECOND);
    expect(carOf(world, S).state).toBe('offline');
  });

  test('completes when only the requests for car data time out', async () => {
    const { control, advance, readRecording } = await startPolledDrive();
    control.failNext('vehicle_data', 'silence', Infinity);
    await advance(31 * MINUTE);
    expect((await readRecording()).status).toBe('completed');
  });

  test("continues after the phone's own outage", async () => {
    const { world, advance, getLiveState } = await startPolledDrive();
    world.setAirplaneMode(true);
    await advance(45 * MINUTE);
    world.setAirplaneMode(false);
    await advance(10 * SECOND);
    expect(getLiveState().recording.sampleCount).toBe(8);
  });

  test('sends no request during a rate limit, then continues', async () => {
    const { control, advance, getLiveState } = await startPolledDrive();
    control.clearRequests();
    control.rateLimit(2400);
    await advance(40 * MINUTE - SECOND);
    expect(control.requests()).toHaveLength(1);
    expect(getLiveState().trouble.reason).toBe('rateLimited');
    await advance(20 * SECOND);
    expect(getLiveState().trouble).toBeNull();
  });

  test.each([5 * HOUR, -5 * HOUR])(
    "ignores a jump of %d ms in the phone's clock",
    async jumpMs => {
      const { world, advance, getLiveState, readSamples } =
        await startPolledDrive();
      world.jumpPhoneClock(jumpMs);
      await advance(MINUTE);
      expect(getLiveState().recording.sampleCount).toBeGreaterThanOrEqual(12);
      expect(getMaxInterval(await readSamples())).toBeLessThanOrEqual(
        11 * SECOND,
      );
    },
  );

  test('continues with a refreshed token', async () => {
    const { control, advance, readSamples } = await startPolledDrive();
    control.expireTokens();
    await advance(MINUTE);
    expect(await readSamples()).toHaveLength(13);
  });

  test('reads nothing while paused, and shows even a short pause as a gap', async () => {
    const {
      control,
      advance,
      recordDrive,
      getRecorder,
      readRecording,
      getLiveState,
    } = await setUpRecorder();
    await recordDrive(10 * SECOND);
    await getRecorder().pause(S);
    control.clearRequests();
    await advance(15 * SECOND);
    expect([control.requests().length, control.openStreams()]).toEqual([0, 0]);
    expect((await readRecording()).status).toBe('paused');

    await getRecorder().resume(S);
    await advance(5 * SECOND);
    expect((await readRecording()).status).toBe('recording');
    expect(getLiveState().recording.stats.gapS).toBeCloseTo(15, 0);
  });

  test('that is resumed after an hour restarts the parked timeout', async () => {
    const { control, advance, getRecorder, getLiveState } =
      await startPolledDrive();
    control.park(S);
    await advance(5 * MINUTE);
    await getRecorder().pause(S);
    await advance(HOUR);
    control.wake(S);
    await getRecorder().resume(S);
    await advance(9 * MINUTE);
    expect(getLiveState().phase).toBe('parked');
  });

  test('does not update its row between start and end, so that lists do not reload', async () => {
    const { world, advance } = await startPolledDrive();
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
      const { control, advance, getRecorder, readRecording, readSamples } =
        await setUpRecorder();
      control.set(S, { soc: 20 });
      await getRecorder().start(S, 'charge');
      await advance(MINUTE - SECOND);
      control.plugIn(S, current);
      await advance(10 * MINUTE);
      expect(control.openStreams()).toBe(0);
      control.unplug(S);
      await advance(10 * SECOND);

      const samples = await readSamples();
      const peakPowerKw = Math.max(
        ...samples.map(sample => sample.chargerPowerKw),
      );
      const recording = await readRecording();
      expect(recording).toMatchObject({
        status: 'completed',
        source: 'poll',
        stats: { current, peakPowerKw, socStart: 20 },
      });
      expect(recording.stats.energyAddedKwh).toBeGreaterThan(1);
      expect(recording.stats.energyAddedKwh).toBeCloseTo(
        samples.at(-1).energyAddedKwh,
        0,
      );
    },
  );

  test.each(['wake', 'sleep'])(
    'that never begins ends after 30 minutes (%s)',
    async carAction => {
      const { control, advance, getRecorder, getLiveState } =
        await setUpRecorder();
      control[carAction](S);
      await getRecorder().start(S, 'charge');
      await advance(30 * MINUTE - SECOND);
      expect(getLiveState().phase).toBe('awaitingCharge');
      await advance(SECOND);
      expect(getLiveState()).toBeUndefined();
    },
  );
});

test('two cars record at once, each bound to its own car', async () => {
  const { world, control, advance, getRecorder, listRecordings } =
    await startPolledDrive();
  control.plugIn(X);
  await getRecorder().start(X, 'charge');
  await getRecorder().start(X, 'drive');
  await world.services.settings.getState().change({ activeVin: X });
  await advance(5 * MINUTE);
  await getRecorder().stopAll();
  expect(await listRecordings()).toMatchObject([
    { vin: X, kind: 'charge', sampleCount: 31, stats: { current: 'AC' } },
    { vin: S, kind: 'drive', sampleCount: 37, stats: { durationS: 360 } },
  ]);
});
