import { CARS } from '../../dev/car/profiles';
import { loadDemoYear } from '../../dev/demo/demoYear';
import { chargeSamples, driveSamples } from '../../dev/demo/samples';
import { summarize } from '../../src/analysis/summary';
import { loadCostReport } from '../../src/store/costReport';
import { loadLogbook } from '../../src/store/logbook';
import { median } from '../../src/utils/numbers';
import { aVehicle } from '../support/builders';
import { aWorld, X } from '../support/world';

describe('a generated drive', () => {
  it('depends on its seed alone', () => {
    const drive = seed => driveSamples({ seed, minutes: 1 });
    expect(drive(1)).toEqual(drive(1));
    expect(drive(1)).not.toEqual(drive(2));
  });

  it('holds four frames a second, polls, hills and regeneration', () => {
    const samples = driveSamples({ minutes: 20 });
    const { stats } = summarize('drive', samples);
    expect(samples.length).toBeCloseTo(4800, -1);
    expect(samples.filter(s => s.outsideTempC).length).toBeCloseTo(41, -1);
    expect(stats.whPerKm).toBeGreaterThan(150);
    expect(stats.whPerKm).toBeLessThan(300);
    expect(stats.energyRegenKwh).toBeGreaterThan(0.1);
    expect(stats.climbM).toBeGreaterThan(50);
  });
});

it.each(['AC', 'DC'])('generates a whole %s charge', current => {
  const samples = chargeSamples({ current, fromSoc: 30, toSoc: 70 });
  expect(summarize('charge', samples).stats).toMatchObject({
    current,
    socStart: 30,
    socEnd: 70,
    energyAddedKwh: 29.97,
    gapS: 0,
  });
});

describe('the demo year', () => {
  let world, recordings, drives, charges;

  beforeAll(async () => {
    world = await aWorld();
    await world.services.database.vehicles.save([aVehicle({ vin: X })]);
    await loadDemoYear(world.services);
    recordings = (await world.services.database.recordings.list()).reverse();
    drives = recordings.filter(({ kind }) => kind === 'drive');
    charges = recordings.filter(({ kind }) => kind === 'charge');
  });

  it('runs without overlap up to now, and to the live odometer', () => {
    const times = recordings.flatMap(r => [r.startedAt, r.endedAt]);
    times.push(world.clock.now());
    expect(times).toEqual([...times].sort((a, b) => a - b));
    expect(drives.at(-1).stats.odometerEndKm).toBeCloseTo(CARS.x.odometerKm);
    expect(new Set(recordings.map(({ vin }) => vin))).toEqual(new Set([X]));
  });

  it('holds the mishaps of a real year', () => {
    const unrecorded = drives.filter(
      ({ stats }, index) =>
        drives[index + 1]?.stats.odometerStartKm - stats.odometerEndKm > 1,
    );
    expect(unrecorded.length).toBeGreaterThan(5);
    expect(drives.filter(({ status }) => status === 'failed')).toHaveLength(1);
    expect(drives.filter(({ stats }) => stats.gapS > 0)).toHaveLength(1);
  });

  it('charges fully before each road trip, and fast both ways', () => {
    const stats = charges.map(charge => charge.stats);
    expect(stats.filter(({ socEnd }) => socEnd === 100)).toHaveLength(4);
    expect(stats.filter(({ current }) => current === 'DC')).toHaveLength(8);
    expect(Math.min(...stats.map(s => s.socStart))).toBeGreaterThan(5);
  });

  it('uses more in winter, and wears the battery a little', async () => {
    const usedIn = month =>
      median(
        drives
          .filter(
            ({ startedAt }) => new Date(startedAt).getUTCMonth() === month,
          )
          .map(({ stats }) => stats.whPerKm),
      );
    expect(usedIn(0) / usedIn(6)).toBeGreaterThan(1.15);

    const readings = await world.services.database.batteryReadings.of(X);
    const full = readings.filter(({ soc }) => soc === 100);
    expect(readings.length).toBeGreaterThan(350);
    expect(full[0].ratedRangeKm - full.at(-1).ratedRangeKm).toBeCloseTo(1.2, 0);
  });

  const ALL_DAYS = { from: '2000-01-01', to: '2100-01-01' };

  it('has logbook marks on drives, on gaps and by default', async () => {
    const entries = await loadLogbook(world.services, {
      vin: X,
      days: ALL_DAYS,
      distanceUnit: 'km',
    });
    expect(entries.map(({ kind, mark }) => `${kind}/${mark?.source}`)).toEqual(
      expect.arrayContaining(['drive/own', 'drive/route', 'unrecorded/own']),
    );
  });

  it('has charges with a tariff, with an entered total and with no price', async () => {
    const report = await loadCostReport(world.services, X, ALL_DAYS);
    expect(new Set(report.charges.map(({ cost }) => cost.source))).toEqual(
      new Set(['tariff', 'entered', 'unpriced']),
    );
  });

  it('adds nothing the second time', async () => {
    await loadDemoYear(world.services);
    expect(await world.services.database.recordings.list()).toHaveLength(
      recordings.length,
    );
  });
});
