import { CARS } from '../../dev/car/profiles';
import { loadDemoYear } from '../../dev/demo/demoYear';
import { driveSamples } from '../../dev/demo/samples';
import { createWorld } from '../../dev/world';
import { summarize } from '../../src/analysis/summary';
import { median } from '../../src/utils/numbers';
import { Y } from '../support/world';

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

describe('the demo year', () => {
  let world, recordings, drives, charges;

  beforeAll(async () => {
    world = await createWorld();
    await world.signIn('one');
    await loadDemoYear(world.services);
    recordings = (await world.services.database.recordings.list()).reverse();
    drives = recordings.filter(({ kind }) => kind === 'drive');
    charges = recordings.filter(({ kind }) => kind === 'charge');
  });

  it('runs without overlap up to now, and to the live odometer', () => {
    const times = recordings.flatMap(r => [r.startedAt, r.endedAt]);
    times.push(world.clock.now());
    expect(times).toEqual([...times].sort((a, b) => a - b));
    expect(drives.at(-1).stats.odometerEndKm).toBeCloseTo(CARS.y.odometerKm);
    expect(new Set(recordings.map(({ vin }) => vin))).toEqual(new Set([Y]));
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
    expect(stats.filter(({ socEnd }) => socEnd === 100)).toHaveLength(5);
    expect(stats.filter(({ current }) => current === 'DC')).toHaveLength(10);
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

    const readings = await world.services.database.batteryReadings.of(Y);
    const range = some => median(some.map(r => r.ratedRangeKm / r.soc));
    expect(readings.length).toBeGreaterThan(350);
    expect(
      range(readings.slice(-30)) / range(readings.slice(0, 30)),
    ).toBeCloseTo(0.99);
  });

  it('adds nothing the second time', async () => {
    await loadDemoYear(world.services);
    expect(await world.services.database.recordings.list()).toHaveLength(
      recordings.length,
    );
  });
});
