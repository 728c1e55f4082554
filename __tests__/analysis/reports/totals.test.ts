import {
  describeTotals,
  formatChange,
  formatMetric,
} from '../../../src/analysis/reports/totalsFigures';
import { i18n } from '../../../src/locales';
import { HOUR } from '../../../src/utils/clock';
import { aFormat } from '../../support/format';
import { createCharge, createDrive, loadReport, NO_POWER } from './fixtures';

const { t } = i18n;
const format = aFormat();
const JUNE = '2026-06-10T08:00:00Z';
const MAY = '2026-05-10T08:00:00Z';

const loadTotals = async (recordings, options) =>
  (await loadReport(recordings, options)).totals;

describe('calendar boundaries', () => {
  test('a drive at 00:30 local time on 1 August counts in August only', async () => {
    const drives = [createDrive('2026-08-01T00:30:00+02:00')];
    const july = await loadTotals(drives, { day: '2026-07-01' });
    const august = await loadTotals(drives, { day: '2026-08-01' });
    expect([july.distanceKm, august.distanceKm]).toEqual([0, 10]);
  });

  test('a drive across midnight at a month’s end counts once, on its start day', async () => {
    const endedAt = Date.parse('2026-07-01T00:10:00+02:00');
    const drives = [createDrive('2026-06-30T23:55:00+02:00', {}, { endedAt })];
    const june = await loadReport(drives);
    const july = await loadTotals(drives, { day: '2026-07-01' });
    expect(june.buckets[29].totals.distanceKm).toBe(10);
    expect(july.distanceKm).toBe(0);
  });

  test.each([
    ['spring', '2026-03-23', 23],
    ['autumn', '2026-10-19', 25],
  ])(
    'the week of the %s clock change counts each hour once',
    async (_, monday, sundayHours) => {
      const firstTime = Date.parse(monday) - 24.5 * HOUR;
      const hourlyDrives = Array.from({ length: 9 * 24 }, (__, index) =>
        createDrive(new Date(firstTime + index * HOUR).toISOString()),
      );
      const report = await loadReport(hourlyDrives, {
        unit: 'week',
        day: monday,
      });
      const driveCounts = report.buckets.map(
        bucket => bucket.totals.driveCount,
      );
      expect(driveCounts).toEqual([24, 24, 24, 24, 24, 24, sundayHours]);
      expect(report.totals.driveCount).toBe(6 * 24 + sundayHours);
    },
  );

  test('the recording’s time zone determines its day, not the phone’s', async () => {
    const drive = createDrive(
      '2026-06-30T20:00:00-07:00',
      {},
      { zone: 'America/Los_Angeles' },
    );
    expect((await loadTotals([drive])).driveCount).toBe(1);
  });
});

describe('counted recordings', () => {
  test('a failed recording counts', async () => {
    const drive = createDrive(JUNE, {}, { status: 'failed' });
    expect((await loadTotals([drive])).distanceKm).toBe(10);
  });

  test.each([
    [
      'a running recording',
      createDrive(JUNE, {}, { status: 'recording', stats: null }),
    ],
    ['another car’s drive', createDrive(JUNE, {}, { vin: 'OTHER' })],
    ['a drive that never moved', createDrive(JUNE, { durationS: 0 })],
    ['a charge without samples', createCharge(JUNE, { durationS: null })],
  ])('%s does not count', async (_, recording) => {
    expect(await loadTotals([recording])).toMatchObject({
      driveCount: 0,
      chargeCount: 0,
    });
  });

  test('recordings with equal start times are read once across pages', async () => {
    const drives = Array(401).fill(createDrive(JUNE));
    expect((await loadTotals(drives)).driveCount).toBe(401);
  });

  test('a charge to max ends at 99 % or more', async () => {
    const charges = [98, 99, 100, null].map(socEnd =>
      createCharge(JUNE, { socEnd }),
    );
    expect(await loadTotals(charges)).toMatchObject({
      chargeCount: 4,
      chargeToMaxCount: 2,
    });
  });
});

describe('average consumption', () => {
  test('is total energy over total distance, not a mean of means', async () => {
    const totals = await loadTotals([
      createDrive(JUNE, { coveredKm: 1, energyUsedKwh: 0.5 }),
      createDrive(JUNE, { coveredKm: 99, energyUsedKwh: 14.5 }),
    ]);
    expect(totals.whPerKm).toBe(150);
  });

  test.each([
    ['distance inside a gap', { distanceKm: 50 }],
    ['a drive without power readings', NO_POWER],
    ['a drive without an odometer', { distanceKm: null, coveredKm: null }],
  ])('excludes %s', async (_, stats) => {
    const totals = await loadTotals([
      createDrive(JUNE),
      createDrive(JUNE, stats),
    ]);
    expect(totals.whPerKm).toBe(200);
  });

  test('is a dash under 0.1 km', async () => {
    const totals = await loadTotals([createDrive(JUNE, { coveredKm: 0.05 })]);
    expect(formatMetric(t, format, 'whPerKm', totals).value).toBe('—');
  });

  test('states the distance that it excludes', async () => {
    const totals = await loadTotals([createDrive(JUNE, { distanceKm: 50 })]);
    expect(describeTotals(t, format, 'drive', totals)).toMatch(
      /leaves out 40\skm/,
    );
  });
});

test('energy is not available, rather than 0, if no drive has power readings', async () => {
  const totals = await loadTotals([createDrive(JUNE, NO_POWER)]);
  expect(formatMetric(t, format, 'energyUsedKwh', totals).value).toBe(
    'not available',
  );
});

describe('change from the previous period', () => {
  const loadChange = async (key, recordings, options) =>
    formatChange(t, format, key, await loadReport(recordings, options));

  test('is a percentage for a quantity', async () => {
    const drives = [createDrive(MAY, { distanceKm: 40 }), createDrive(JUNE)];
    expect(await loadChange('distanceKm', drives)).toMatch(/^−75\s% vs May$/);
  });

  test('is a difference for a count', async () => {
    const recordings = [createDrive(MAY), createCharge(JUNE)];
    expect(await loadChange('chargeCount', recordings)).toBe('+1 vs May');
  });

  test('is absent if the previous period has no recordings', async () => {
    expect(await loadChange('driveCount', [createDrive(JUNE)])).toBeUndefined();
  });

  test('is absent if the previous quantity is 0', async () => {
    const recordings = [createCharge(MAY), createDrive(JUNE)];
    expect(await loadChange('distanceKm', recordings)).toBeUndefined();
  });

  test('compares a running period up to the same day and time', async () => {
    const drives = [
      createDrive('2026-05-10T08:00:00+02:00'),
      createDrive('2026-05-10T17:00:00+02:00'),
      createDrive('2026-05-20T08:00:00+02:00'),
      createDrive('2026-06-10T08:00:00+02:00'),
    ];
    const now = '2026-06-10T12:00:00+02:00';
    expect(await loadChange('distanceKm', drives, { now })).toBe('Same as May');
  });

  test('compares the morning of 30 March with all of February', async () => {
    const { baseline } = await loadReport(
      [createDrive('2026-02-28T22:00:00+01:00')],
      { day: '2026-03-01', now: '2026-03-30T08:00:00+02:00' },
    );
    expect(baseline.totals.driveCount).toBe(1);
  });
});
