import { loadDemoYear } from '../../dev/demo/demoYear';
import { inputFile } from '../../dev/device/memoryFiles';
import { getPeriod } from '../../src/analysis/reports/period';
import { loadCostReport } from '../../src/store/costReport';
import { loadLogbook } from '../../src/store/logbook';
import { loadBatteryReport, loadTotalsReport } from '../../src/store/reports';
import { unattended } from '../../src/utils/job';
import { wallClock } from '../../src/utils/zone';
import { everyTable } from '../support/everyTable';
import { aWorld, S, THREE, X } from '../support/world';

const NOW = Date.UTC(2026, 11, 31, 20);
const YEAR = getPeriod('year', '2026-12-31');

async function loadReports(services, vin) {
  const { database } = services;
  return {
    totals: await loadTotalsReport(database, vin, YEAR, wallClock(NOW, 'UTC')),
    battery: await loadBatteryReport(database, vin),
    logbook: await loadLogbook(services, {
      vin,
      days: YEAR,
      distanceUnit: 'km',
    }),
    cost: await loadCostReport(services, vin, YEAR),
  };
}

async function captureState({ services }) {
  return {
    tables: await everyTable(services.database),
    reports: await Promise.all(
      [S, THREE, X].map(vin => loadReports(services, vin)),
    ),
  };
}

describe('the demo year, backed up, deleted and restored', () => {
  let expected, tablesAfterDeletion, actual;

  beforeAll(async () => {
    const world = await aWorld({ start: NOW });
    const { services, owner } = world;
    await loadDemoYear(services);
    await services.settings
      .getState()
      .changeCar(S, { distanceUnit: 'mi', asNewCapacityKwh: 80 });
    await services.settings.getState().change({ currency: 'NOK' });
    await services.backups.backUp('', unattended);
    expected = await captureState(world);

    await services.deleteAllRecordings();
    tablesAfterDeletion = await everyTable(services.database);

    const backup = inputFile('backup', owner.shared[0].bytes);
    await services.backups.restore(backup, '', unattended);
    actual = await captureState(world);
  });

  test('has recordings, logbook entries and costs to compare', () => {
    const [{ logbook, cost }] = expected.reports;
    expect(expected.tables.recordings.length).toBeGreaterThan(500);
    expect(logbook.length).toBeGreaterThan(100);
    expect(cost.amount).toBeGreaterThan(0);
  });

  test('leaves every table empty before the restore', () => {
    expect(Object.values(tablesAfterDeletion).flat()).toEqual([]);
  });

  test('has equal tables', () => {
    expect(actual.tables).toEqual(expected.tables);
  });

  test('has equal reports', () => {
    expect(actual.reports).toEqual(expected.reports);
  });
});
