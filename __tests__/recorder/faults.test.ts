import fc from 'fast-check';
import initSqlJs from 'sql.js';
import { sqlJsDriver } from '../../dev/device/sqlJsDriver';
import { HOUR, SECOND } from '../../src/utils/clock';
import { getIntervals, setUpRecorder } from '../support/recorder';
import { S } from '../support/world';

const DRIVE_COUNT = process.env.SOAK === '1' ? 10_000 : 200;

const FAULTS = {
  drop: ({ control }) => control.dropStream(),
  stale: ({ control }) => control.garbleStream('stale'),
  repeated: ({ control }) => control.garbleStream('repeated'),
  garbage: ({ control }) => control.garbleStream('garbage'),
  garbledReply: ({ control }) =>
    control.failNext('', { status: 200, body: '<html>' }),
  silentStream: ({ control }) => control.silenceStream(),
  expiredToken: ({ control }) => control.expireTokens(),
  rateLimit: ({ control }) => control.rateLimit(12),
  serviceFault: ({ control }) => control.failNext('', { status: 503 }, 2),
  tokenHostFault: ({ control }) => control.failNext('/token', { status: 500 }),
  timeout: ({ control }) => control.failNext('', 'silence'),
  airplaneMode: world => world.setAirplaneMode(),
  tunnel: ({ faults }) => (faults.network = true),
  carOutOfReach: ({ control }) => control.set(S, { inCoverage: false }),
  clockForward: world => world.jumpPhoneClock(3 * HOUR),
  clockBack: world => world.jumpPhoneClock(-3 * HOUR),
};

function endOutages(world) {
  world.setAirplaneMode(false);
  world.faults.network = false;
  world.control.silenceStream(false);
  world.control.set(S, { inCoverage: true });
}

const driveArbitrary = fc.record({
  seed: fc.nat(),
  source: fc.constantFrom('stream', 'stream', 'poll'),
  latencyMs: fc.constantFrom(0, 300),
  killed: fc.boolean(),
  faultPeriods: fc.array(
    fc.record({
      fault: fc.constantFrom(...Object.keys(FAULTS)),
      durationMs: fc.integer({ min: 100, max: 16 * SECOND }),
      endsOutages: fc.boolean(),
    }),
    { minLength: 4, maxLength: 10 },
  ),
});

/** Returns an array that collects each reading whose timestamp `t` exceeds all earlier ones. */
function spyOnReadings({ services: { api }, clock }) {
  const { openStream, readData } = api;
  const received = [];
  function addReading(t) {
    if (t > (received.at(-1)?.t ?? 0)) {
      received.push({ t, receivedAt: clock.now() });
    }
  }
  api.openStream = (car, onEvent) =>
    openStream(car, event => {
      addReading(event.sample?.t);
      onEvent(event);
    });
  api.readData = async car => {
    const snapshot = await readData(car);
    addReading(snapshot.reading.t);
    return snapshot;
  };
  return received;
}

async function checkDrive({ faultPeriods, killed, ...options }, driver) {
  const {
    world,
    advance,
    recordDrive,
    getRecorder,
    readRecording,
    readSamples,
  } = await setUpRecorder({ ...options, driver });
  // An outage can lose a refresh reply, and no client recovers from that without the grace period.
  world.control.enableRefreshGrace();
  const received = spyOnReadings(world);
  await recordDrive(2 * SECOND);

  let previousText = '';
  async function expectSamplesAppendOnly() {
    const samples = await readSamples();
    const text = samples
      .map(({ t, odometerKm, lat }) => `${t} ${odometerKm} ${lat};`)
      .join('');
    expect(text.slice(0, previousText.length)).toBe(previousText);
    previousText = text;
    return samples;
  }

  for (const { fault, durationMs, endsOutages } of faultPeriods) {
    FAULTS[fault](world);
    await advance(durationMs);
    if (endsOutages) {
      endOutages(world);
    }
    await expectSamplesAppendOnly();
  }

  const flushedUntil = world.clock.now() - (killed ? SECOND : 0);
  const expectedReadings = received.filter(
    ({ receivedAt }) => receivedAt <= flushedUntil,
  );
  await (killed ? world.relaunch() : getRecorder().stop(S));
  await advance(0);

  const samples = await expectSamplesAppendOnly();
  const times = new Set(samples.map(sample => sample.t));
  expect(expectedReadings.filter(({ t }) => !times.has(t))).toEqual([]);
  expect(getIntervals(samples).filter(intervalMs => intervalMs <= 0)).toEqual(
    [],
  );
  expect(await readRecording()).toMatchObject({
    status: killed ? 'failed' : 'completed',
    sampleCount: samples.length,
    endedAt: samples.at(-1).t,
  });
  expect(world.services.account.getState().connections).toEqual(['owner']);
}

test(
  `${DRIVE_COUNT} drives lose nothing to faults, and at most a second to a kill`,
  async () => {
    const { Database } = await initSqlJs();
    const property = fc.asyncProperty(driveArbitrary, drive => {
      const database = new Database();
      return checkDrive(drive, sqlJsDriver(database)).finally(() =>
        database.close(),
      );
    });
    await fc.assert(property, {
      seed: 1,
      numRuns: DRIVE_COUNT,
      endOnFailure: true,
    });
  },
  DRIVE_COUNT * 3 * SECOND,
);
