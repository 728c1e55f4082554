import fc from 'fast-check';
import initSqlJs from 'sql.js';
import { sqlJsDriver } from '../../dev/device/sqlJsDriver';
import { HOUR, SECOND } from '../../src/utils/clock';
import { S } from '../support/world';
import { aScene, stepsOf } from './scene';

const DRIVES = process.env.SOAK === '1' ? 10_000 : 200;

const FAULTS = {
  drop: ({ control }) => control.dropStream(),
  stale: ({ control }) => control.garbleStream('stale'),
  repeated: ({ control }) => control.garbleStream('repeated'),
  garbage: ({ control }) => control.garbleStream('garbage'),
  garbledReply: ({ control }) => control.failNext('', { status: 200, body: '<html>' }),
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

const aDrive = fc.record({
  seed: fc.nat(),
  source: fc.constantFrom('stream', 'stream', 'poll'),
  latencyMs: fc.constantFrom(0, 300),
  killed: fc.boolean(),
  stretches: fc.array(
    fc.record({
      fault: fc.constantFrom(...Object.keys(FAULTS)),
      ms: fc.integer({ min: 100, max: 16 * SECOND }),
      passes: fc.boolean(),
    }),
    { minLength: 4, maxLength: 10 },
  ),
});

/** Notes each reading that reaches the recorder newer than all before it. */
function overhear({ services: { api }, clock }) {
  const { openStream, readData } = api;
  const heard = [];
  const note = t =>
    t > (heard.at(-1)?.t ?? 0) && heard.push({ t, at: clock.now() });
  api.openStream = (car, onEvent) =>
    openStream(car, event => {
      note(event.sample?.t);
      onEvent(event);
    });
  api.readData = async car => {
    const snapshot = await readData(car);
    note(snapshot.reading.t);
    return snapshot;
  };
  return heard;
}

async function survives({ stretches, killed, ...options }, driver) {
  const { world, advance, driveFor, recorder, newest, samples } = await aScene({ ...options, driver });
  const heard = overhear(world);
  await driveFor(2 * SECOND);

  let saved = '';
  async function expectSavedToSurvive() {
    const all = await samples();
    const text = all.map(({ t, odometerKm, lat }) => `${t} ${odometerKm} ${lat};`).join('');
    expect(text.slice(0, saved.length)).toBe(saved);
    saved = text;
    return all;
  }

  for (const { fault, ms, passes } of stretches) {
    FAULTS[fault](world);
    await advance(ms);
    if (passes) {
      endOutages(world);
    }
    await expectSavedToSurvive();
  }

  const safeUntil = world.clock.now() - (killed ? SECOND : 0);
  const owed = heard.filter(({ at }) => at <= safeUntil);
  await (killed ? world.relaunch() : recorder().stop(S));
  await advance(0);

  const all = await expectSavedToSurvive();
  const times = new Set(all.map(sample => sample.t));
  expect(owed.filter(({ t }) => !times.has(t))).toEqual([]);
  expect(stepsOf(all).filter(step => step <= 0)).toEqual([]);
  expect(await newest()).toMatchObject({
    status: killed ? 'failed' : 'completed',
    sampleCount: all.length,
    endedAt: all.at(-1).t,
  });
  expect(world.services.account.getState().connections).toEqual(['owner']);
}

test(
  `${DRIVES} drives lose nothing to faults, and at most a second to a kill`,
  async () => {
    const { Database } = await initSqlJs();
    const holds = fc.asyncProperty(aDrive, drive => {
      const file = new Database();
      return survives(drive, sqlJsDriver(file)).finally(() => file.close());
    });
    await fc.assert(holds, { seed: 1, numRuns: DRIVES, endOnFailure: true });
  },
  DRIVES * 3 * SECOND,
);
